import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';

import { attempts } from '../attempts/attempts.tables.js';
import { instant } from '../common/database/columns.js';
import { difficultyEnum, examEnum } from '../common/database/enums.tables.js';
import type { Subject } from '../common/enums.js';
import type { ScoreSummary } from '../grading/grading.schemas.js';
import { answerValue, outcomeEnum } from '../grading/grading.tables.js';
import { users } from '../users/users.tables.js';
import type { AttemptTrace } from './attempt-trace.js';
import type { SectionResult } from './results.schemas.js';

export const MARKS = { precision: 10, scale: 4, mode: 'number' } as const;

export type SubjectResult = ScoreSummary & { subject: Subject };

/** One row per submitted attempt, with the totals that reports read. */
export const attemptResults = pgTable(
  'attempt_results',
  {
    attemptId: uuid()
      .primaryKey()
      .references(() => attempts.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    testId: uuid().notNull(),
    exam: examEnum().notNull(),
    /** The version of the test whose key graded this attempt. */
    contentVersion: integer().notNull(),
    submittedAt: instant().notNull(),
    /** False for an editor's attempt, which enters no statistic. */
    isCounted: boolean().notNull(),
    isRanked: boolean().notNull(),
    /** Kept so that a removal subtracts exactly what was added to the topic statistics. */
    masteryWeight: numeric().notNull(),
    score: numeric(MARKS).notNull(),
    maxScore: numeric(MARKS).notNull(),
    questionCount: smallint().notNull(),
    correctCount: smallint().notNull(),
    partialCount: smallint().notNull(),
    wrongCount: smallint().notNull(),
    skippedCount: smallint().notNull(),
    bonusCount: smallint().notNull(),
    accuracy: doublePrecision(),
    /** The time on questions. `timeUsedSec` is the time from start to submit. */
    timeSec: integer().notNull(),
    timeUsedSec: integer().notNull(),
    sections: jsonb().$type<SectionResult[]>().notNull(),
    subjects: jsonb().$type<SubjectResult[]>().notNull(),
    /** Orders equal scores, so that a leaderboard's cursor needs no attempt id. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index('attempt_results_user_index').on(table.userId, table.submittedAt),
    index('attempt_results_leaderboard_index')
      .on(table.testId, sql`(-${table.score})`, table.ordinal)
      .where(sql`${table.isRanked}`),
  ],
);

/**
 * One row per question of a submitted attempt. It has no foreign keys, whose checks would run for
 * each question of each submit; ResultsRepository deletes the rows together with their result.
 */
export const gradedResponses = pgTable(
  'graded_responses',
  {
    attemptId: uuid().notNull(),
    questionId: uuid().notNull(),
    topicId: uuid().notNull(),
    /** A copy, so that reports need no join with the questions. It does not follow later edits. */
    difficulty: difficultyEnum().notNull(),
    outcome: outcomeEnum().notNull(),
    timeMs: integer().notNull(),
    marked: boolean().notNull(),
    visited: boolean().notNull(),
    marks: numeric(MARKS).notNull(),
    /** A copy from the section, whose marks cannot change once the test has an attempt. */
    marksCorrect: numeric(MARKS).notNull(),
    value: answerValue(),
  },
  (table) => [
    primaryKey({ columns: [table.attemptId, table.questionId] }),
    index('graded_responses_question_index').on(table.questionId),
  ],
);

/** Apart from `attemptResults`, whose rows it would make several times wider. */
export const attemptTraces = pgTable('attempt_traces', {
  attemptId: uuid()
    .primaryKey()
    .references(() => attemptResults.attemptId, { onDelete: 'cascade' }),
  trace: json().$type<AttemptTrace>().notNull(),
});

export const scoreHistograms = pgTable(
  'score_histograms',
  {
    /** No foreign key: its check would lock the test after the attempt, the reverse of an edit. */
    testId: uuid().notNull(),
    score: numeric(MARKS).notNull(),
    rankedCount: integer().notNull(),
    attemptCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.testId, table.score] })],
);

/** Mastery is `weightedCorrect / weightedAttempted`, at any time; see mastery-weight.ts. */
export const topicStats = pgTable(
  'topic_stats',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topicId: uuid().notNull(),
    attempted: integer().notNull(),
    correct: integer().notNull(),
    timeMs: bigint({ mode: 'number' }).notNull(),
    weightedAttempted: numeric().notNull(),
    weightedCorrect: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.topicId] })],
);

export type AttemptResultRow = Omit<typeof attemptResults.$inferSelect, 'ordinal'>;
export type GradedResponseRow = typeof gradedResponses.$inferSelect;
