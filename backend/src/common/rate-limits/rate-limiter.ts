import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';

import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { getFirstRow } from '../database/first-row.js';
import { addMs, HOUR_MS, SECOND_MS } from '../durations.js';
import { RateLimitError } from '../errors/api-error.js';
import { PeriodicTasks } from '../jobs/periodic-tasks.js';
import { hashToken } from '../tokens.js';
import { rateLimitCounters as counters } from './rate-limits.tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Fixed-window counters in PostgreSQL, shared by all server instances. */
@Injectable()
export class RateLimiter implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly periodicTasks: PeriodicTasks,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'deleteExpiredRateLimitCounters',
      intervalMs: HOUR_MS,
      run: async () => {
        await this.database.delete(counters).where(lte(counters.windowEndsAt, this.clock.now()));
      },
    });
  }

  /** Counts one request by `subject` (a user id, email or IP address); throws 429 past the limit. */
  async consume(limit: RateLimit, subject: string): Promise<void> {
    const now = this.clock.now();
    const isExpired = lte(counters.windowEndsAt, now);
    const rows = await this.database
      .insert(counters)
      .values({
        keyHash: getKeyHash(limit, subject),
        requestCount: 1,
        windowEndsAt: addMs(now, limit.windowMs),
      })
      .onConflictDoUpdate({
        target: counters.keyHash,
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${counters.requestCount} + 1 end`,
          windowEndsAt: sql`case when ${isExpired} then excluded.window_ends_at else ${counters.windowEndsAt} end`,
        },
      })
      .returning();

    const { requestCount, windowEndsAt } = getFirstRow(rows);
    if (requestCount > limit.maxCount) {
      throw new RateLimitError(
        `${limit.name} is limited to ${limit.maxCount} in ${limit.windowMs / SECOND_MS} seconds`,
        Math.ceil((windowEndsAt.getTime() - now.getTime()) / SECOND_MS),
      );
    }
  }

  /** Takes back one request, for a limit that counts only failures. */
  async refund(limit: RateLimit, subject: string): Promise<void> {
    await this.database
      .update(counters)
      .set({ requestCount: sql`greatest(${counters.requestCount} - 1, 0)` })
      .where(eq(counters.keyHash, getKeyHash(limit, subject)));
  }

  /** Sets the count of `subject` to zero. */
  async reset(limit: RateLimit, subject: string): Promise<void> {
    await this.database.delete(counters).where(eq(counters.keyHash, getKeyHash(limit, subject)));
  }
}

function getKeyHash(limit: RateLimit, subject: string): string {
  return hashToken(`${limit.name}:${subject}`);
}
