import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import { passwordCredentials } from './auth.tables.js';

@Injectable()
export class CredentialsRepository {
  constructor(private readonly database: Database) {}

  async insertPasswordHash(executor: Executor, userId: string, hash: string): Promise<void> {
    await executor.insert(passwordCredentials).values({ userId, passwordHash: hash });
  }

  async findPasswordHash(userId: string): Promise<string | undefined> {
    const [row] = await this.database
      .select()
      .from(passwordCredentials)
      .where(eq(passwordCredentials.userId, userId));
    return row?.passwordHash;
  }
}
