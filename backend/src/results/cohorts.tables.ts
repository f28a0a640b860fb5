import {
  bigint,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';

import { outcomeEnum } from '../grading/grading.tables.js';

// The cohort of a test is its ranked attempts, so it holds each student once. These tables have no
// foreign keys: a row is deleted when its last student leaves it.

/**
 * A ranked result that has joined (`sign` 1) or left (-1) its cohort and is not yet in the tables
 * below. A submit writes this one row instead of waiting for a shared row of every question.
 */
export const cohortDeltas = pgTable(
  'cohort_deltas',
  {
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    testId: uuid().notNull(),
    sign: smallint().notNull(),
    sections: jsonb().notNull(),
    /** This and the next two arrays hold one element per question. */
    questionIds: uuid().array().notNull(),
    outcomes: outcomeEnum().array().notNull(),
    /** Null for a question on which no time was spent. */
    timesSec: smallint().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.testId, table.id] })],
);

export const questionCohorts = pgTable(
  'question_cohorts',
  {
    testId: uuid().notNull(),
    questionId: uuid().notNull(),
    studentCount: integer().notNull(),
    correctCount: integer().notNull(),
    bonusCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.testId, table.questionId] })],
);

export const questionTimeBins = pgTable(
  'question_time_bins',
  {
    testId: uuid().notNull(),
    questionId: uuid().notNull(),
    timeSec: smallint().notNull(),
    seenCount: integer().notNull(),
    correctCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.testId, table.questionId, table.timeSec] })],
);

/** Sums over the cohort, for each entry of a result's `sections`. */
export const sectionCohorts = pgTable(
  'section_cohorts',
  {
    testId: uuid().notNull(),
    sectionIndex: smallint().notNull(),
    studentCount: integer().notNull(),
    score: numeric({ mode: 'number' }).notNull(),
    correctCount: integer().notNull(),
    wrongCount: integer().notNull(),
    timeSec: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.testId, table.sectionIndex] })],
);

/** What a read needs of a test's questions, in one row. The lists are in the order of the paper. */
export const testCohorts = pgTable('test_cohorts', {
  testId: uuid().primaryKey(),
  studentCount: integer().notNull(),
  /** Null for a question that a regrade gave full marks. */
  correctShares: json().$type<(number | null)[]>().notNull(),
  medianTimesSec: json().$type<(number | null)[]>().notNull(),
  /** The median time of the correct solvers; null while they are too few. */
  solverTimesSec: json().$type<(number | null)[]>().notNull(),
});

export type TestCohort = typeof testCohorts.$inferSelect;
export type SectionCohort = typeof sectionCohorts.$inferSelect;
