import { Injectable } from '@nestjs/common';
import { and, eq, lte, ne, sql } from 'drizzle-orm';

import { Database, type Executor } from '../common/database/database.js';
import type { AuthUser } from '../common/http/access.js';
import { users } from '../users/users.tables.js';
import { loginSessions, type NewLoginSessionRow } from './auth.tables.js';

@Injectable()
export class SessionsRepository {
  // Runs on every request, so its SQL is built and planned once.
  private readonly findSessionQuery;

  constructor(private readonly database: Database) {
    this.findSessionQuery = database
      .select({
        user: { id: users.id, role: users.role, sessionId: loginSessions.id },
        expiresAt: loginSessions.expiresAt,
      })
      .from(loginSessions)
      .innerJoin(users, eq(users.id, loginSessions.userId))
      .where(eq(loginSessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session');
  }

  async insertSession(executor: Executor, session: NewLoginSessionRow): Promise<void> {
    await executor.insert(loginSessions).values(session);
  }

  async findSession(tokenHash: string): Promise<{ user: AuthUser; expiresAt: Date } | undefined> {
    const [row] = await this.findSessionQuery.execute({ tokenHash });
    return row;
  }

  async updateExpiry(id: string, expiresAt: Date): Promise<void> {
    await this.database.update(loginSessions).set({ expiresAt }).where(eq(loginSessions.id, id));
  }

  async deleteSession(id: string): Promise<void> {
    await this.database.delete(loginSessions).where(eq(loginSessions.id, id));
  }

  async deleteUserSessions(executor: Executor, userId: string, exceptId?: string): Promise<void> {
    const isNotExcepted = exceptId === undefined ? undefined : ne(loginSessions.id, exceptId);
    await executor
      .delete(loginSessions)
      .where(and(eq(loginSessions.userId, userId), isNotExcepted));
  }

  async deleteExpiredSessions(now: Date): Promise<void> {
    await this.database.delete(loginSessions).where(lte(loginSessions.expiresAt, now));
  }
}
