import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { attempts } from '../attempts/attempts.tables.js';
import { instant } from '../common/database/columns.js';
import { questions } from '../questions/questions.tables.js';
import { MARKS } from '../results/results.tables.js';
import type { KeyChange } from './regrades.schemas.js';

/** Sorts before every generated id. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const regrades = pgTable(
  'regrades',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Increases with each insert; the sort key of a question's regrades. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    change: jsonb().$type<KeyChange>().notNull(),
    /** The last processed attempt, in the order of test id and attempt id. */
    checkpointTestId: uuid().notNull().default(NIL_UUID),
    checkpointAttemptId: uuid().notNull().default(NIL_UUID),
    /** The submitted attempts at the start. */
    attemptCount: integer().notNull(),
    processedCount: integer().notNull().default(0),
    changedCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    checkpointAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    index('regrades_question_index').on(table.questionId, table.ordinal),
    index('regrades_running_index')
      .on(table.ordinal)
      .where(sql`${table.completedAt} is null`),
  ],
);

/** One row each time a regrade changes the marks of an attempt. Its result lists them. */
export const scoreChanges = pgTable(
  'score_changes',
  {
    attemptId: uuid()
      .notNull()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    /** The version of the test that gave `newScore`. */
    contentVersion: integer().notNull(),
    oldScore: numeric(MARKS).notNull(),
    newScore: numeric(MARKS).notNull(),
    /** The questions whose marks changed, in the order of the paper. */
    questionIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.attemptId, table.contentVersion] })],
);

export type RegradeRow = typeof regrades.$inferSelect;
export type NewRegradeRow = typeof regrades.$inferInsert;
export type ScoreChangeRow = typeof scoreChanges.$inferSelect;
