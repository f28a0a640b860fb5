import { Injectable } from '@nestjs/common';
import { and, eq, not } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import {
  googleIdentities,
  type GoogleIdentityRow,
  type PasswordCredentialRow,
  passwordCredentials,
} from './auth.tables.js';

@Injectable()
export class CredentialsRepository {
  constructor(private readonly database: Database) {}

  async savePassword(executor: Executor, credential: PasswordCredentialRow): Promise<void> {
    await executor
      .insert(passwordCredentials)
      .values(credential)
      .onConflictDoUpdate({ target: passwordCredentials.userId, set: credential });
  }

  async findPassword(userId: string): Promise<PasswordCredentialRow | undefined> {
    const [row] = await this.database
      .select()
      .from(passwordCredentials)
      .where(eq(passwordCredentials.userId, userId));
    return row;
  }

  async insertGoogleIdentity(executor: Executor, identity: GoogleIdentityRow): Promise<void> {
    await executor.insert(googleIdentities).values(identity).onConflictDoNothing();
  }

  async findGoogleUserId(subject: string): Promise<string | undefined> {
    const [row] = await this.database
      .select()
      .from(googleIdentities)
      .where(eq(googleIdentities.subject, subject));
    return row?.userId;
  }

  async hasGoogleIdentity(userId: string): Promise<boolean> {
    return (await this.database.$count(googleIdentities, eq(googleIdentities.userId, userId))) > 0;
  }

  /** Deletes the credentials whose holder never proved ownership of the email; returns how many. */
  async deleteUnverified(executor: Executor, userId: string): Promise<number> {
    let deletedCount = 0;
    for (const table of [passwordCredentials, googleIdentities]) {
      const { rowCount } = await executor
        .delete(table)
        .where(and(eq(table.userId, userId), not(table.isEmailVerified)));
      deletedCount += rowCount ?? 0;
    }
    return deletedCount;
  }
}
