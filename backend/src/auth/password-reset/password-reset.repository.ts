import { Injectable } from '@nestjs/common';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import { Database, type Executor } from '../../common/database/database.js';
import { type PasswordResetTokenRow, passwordResetTokens } from '../auth.tables.js';

@Injectable()
export class PasswordResetRepository {
  constructor(private readonly database: Database) {}

  async saveToken(token: PasswordResetTokenRow): Promise<void> {
    await this.database
      .insert(passwordResetTokens)
      .values(token)
      .onConflictDoUpdate({ target: passwordResetTokens.userId, set: token });
  }

  async hasValidToken(tokenHash: string, now: Date): Promise<boolean> {
    return (await this.database.$count(passwordResetTokens, matchValidToken(tokenHash, now))) > 0;
  }

  /** Returns the user id of a valid token. Deleting the row makes the token single-use. */
  async consumeToken(
    executor: Executor,
    tokenHash: string,
    now: Date,
  ): Promise<string | undefined> {
    const [row] = await executor
      .delete(passwordResetTokens)
      .where(matchValidToken(tokenHash, now))
      .returning();
    return row?.userId;
  }
}

function matchValidToken(tokenHash: string, now: Date): SQL | undefined {
  return and(eq(passwordResetTokens.tokenHash, tokenHash), gt(passwordResetTokens.expiresAt, now));
}
