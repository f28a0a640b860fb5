import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns.js';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** A hash of the limit's name and its subject, so that no email or address is stored. */
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  windowEndsAt: instant().notNull(),
});
