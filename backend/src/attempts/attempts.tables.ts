import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { tests } from '../catalog/catalog.tables.js';
import { instant } from '../common/database/columns.js';
import { answerValue } from '../grading/grading.tables.js';
import { submissionKindSchema, unrankedReasonSchema } from '../results/results.schemas.js';
import { users } from '../users/users.tables.js';
import { exitActionSchema } from './answers.schemas.js';
import { attemptStatusSchema } from './attempts.schemas.js';

export const attemptStatusEnum = pgEnum('attempt_status', attemptStatusSchema.enum);
export const submissionKindEnum = pgEnum('submission_kind', submissionKindSchema.enum);
export const unrankedReasonEnum = pgEnum('unranked_reason', unrankedReasonSchema.enum);
export const exitActionEnum = pgEnum('exit_action', exitActionSchema.enum);

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    testId: uuid()
      .notNull()
      .references(() => tests.id),
    /** Counts from 1 for each user and test, discarded attempts included. */
    attemptNumber: integer().notNull(),
    status: attemptStatusEnum().notNull(),
    /** Null for a ranked attempt. */
    unrankedReason: unrankedReasonEnum(),
    /** A practice test, or one that the user had submitted before: the attempt may imply the key. */
    isKeyKnown: boolean().notNull(),
    startedAt: instant().notNull(),
    endsAt: instant().notNull(),
    /** Never later than `endsAt`. */
    submittedAt: instant(),
    submissionKind: submissionKindEnum(),
    timeUsedMs: integer(),
    /** When the key first reached the user while a late submit was still possible. */
    keyServedAt: instant(),
    /**
     * The content version at which a regrade last processed this attempt, or 0. A statement that
     * waits for the row lock sees the current value of this column, but not that of the test's.
     */
    regradeVersion: integer().notNull().default(0),
    visitCount: integer().notNull().default(0),
    valueChangeCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex('attempts_number_unique').on(table.userId, table.testId, table.attemptNumber),
    uniqueIndex('attempts_in_progress_unique')
      .on(table.userId, table.testId)
      .where(sql`${table.status} = 'inProgress'`),
    index('attempts_deadline_index')
      .on(table.endsAt)
      .where(sql`${table.status} = 'inProgress'`),
    index('attempts_test_index').on(table.testId, table.id),
    check(
      'attempts_submitted_has_submission',
      sql`num_nonnulls(${table.submittedAt}, ${table.submissionKind}, ${table.timeUsedMs}) = case ${table.status} when 'submitted' then 3 else 0 end`,
    ),
  ],
);

const answerKeyColumns = {
  attemptId: uuid()
    .notNull()
    .references(() => attempts.id, { onDelete: 'cascade' }),
  questionId: uuid().notNull(),
};

/** The merged state of each question. A stamp is null until its field is first set. */
export const attemptAnswers = pgTable(
  'attempt_answers',
  {
    ...answerKeyColumns,
    value: answerValue(),
    valueChangedAtMs: integer(),
    marked: boolean().notNull(),
    markedChangedAtMs: integer(),
  },
  (table) => [primaryKey({ columns: [table.attemptId, table.questionId] })],
);

/** Every value that a question has held. A null `value` is a cleared answer. */
export const attemptValueChanges = pgTable(
  'attempt_value_changes',
  { ...answerKeyColumns, changedAtMs: integer().notNull(), value: answerValue() },
  (table) => [primaryKey({ columns: [table.attemptId, table.questionId, table.changedAtMs] })],
);

export const attemptVisits = pgTable(
  'attempt_visits',
  {
    ...answerKeyColumns,
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    exitAction: exitActionEnum(),
  },
  (table) => [primaryKey({ columns: [table.attemptId, table.questionId, table.startMs] })],
);

export type AttemptRow = typeof attempts.$inferSelect;
