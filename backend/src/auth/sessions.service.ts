import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Executor } from '../common/database/database.js';
import { addMs, DAY_MS } from '../common/durations.js';
import type { AuthUser } from '../common/http/access.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { generateToken, hashToken } from '../common/tokens.js';
import { SessionsRepository } from './sessions.repository.js';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly clock: Clock,
    private readonly periodicTasks: PeriodicTasks,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'deleteExpiredSessions',
      intervalMs: DAY_MS,
      run: () => this.repository.deleteExpiredSessions(this.clock.now()),
    });
  }

  /** Returns the bearer token of a new login session. */
  async createSession(executor: Executor, userId: string): Promise<string> {
    const token = generateToken();
    await this.repository.insertSession(executor, {
      userId,
      tokenHash: hashToken(token),
      expiresAt: addMs(this.clock.now(), SESSION_LIFETIME_MS),
    });
    return token;
  }

  /** Renews a session past half of its lifetime, so that an active user is never signed out. */
  async authenticateToken(token: string): Promise<AuthUser | undefined> {
    const session = await this.repository.findSession(hashToken(token));
    const now = this.clock.now();
    if (!session || session.expiresAt <= now) {
      return undefined;
    }
    if (session.expiresAt < addMs(now, SESSION_LIFETIME_MS / 2)) {
      await this.repository.updateExpiry(session.user.sessionId, addMs(now, SESSION_LIFETIME_MS));
    }
    return session.user;
  }

  async endUserSessions(executor: Executor, userId: string, exceptId?: string): Promise<void> {
    await this.repository.deleteUserSessions(executor, userId, exceptId);
  }

  async endSession(sessionId: string): Promise<void> {
    await this.repository.deleteSession(sessionId);
  }
}
