import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { examEnum } from '../common/database/enums.tables.js';
import { users } from '../users/users.tables.js';

const weekColumns = {
  exam: examEnum().notNull(),
  /** A Monday, in India Standard Time. */
  weekStart: date().notNull(),
  score: numeric({ precision: 14, scale: 4, mode: 'number' }).notNull(),
};

/** A student's ranked scores in one exam and week. A row with `testCount` 0 is on no leaderboard. */
export const weeklyScores = pgTable(
  'weekly_scores',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...weekColumns,
    testCount: integer().notNull(),
    /** Orders equal scores, so that a leaderboard's cursor needs no user id. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.exam, table.weekStart] }),
    index('weekly_scores_leaderboard_index')
      .on(table.exam, table.weekStart, sql`(-${table.score})`, table.ordinal)
      .where(sql`${table.testCount} > 0`),
  ],
);

/** The number of students at each weekly score, from which ranks follow. A count can be 0. */
export const weeklyScoreHistograms = pgTable(
  'weekly_score_histograms',
  { ...weekColumns, studentCount: integer().notNull() },
  (table) => [primaryKey({ columns: [table.exam, table.weekStart, table.score] })],
);
