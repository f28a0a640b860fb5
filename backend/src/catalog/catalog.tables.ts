import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { examEnum, questionTypeEnum, subjectEnum } from '../common/database/enums.tables.js';
import { questions } from '../questions/questions.tables.js';
import { users } from '../users/users.tables.js';
import { testKindSchema } from './catalog.schemas.js';

export const testKindEnum = pgEnum('test_kind', testKindSchema.enum);

export const series = pgTable(
  'series',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Increases with each insert; the sort key of the catalogue. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    title: text().notNull(),
    exam: examEnum().notNull(),
    kind: testKindEnum().notNull(),
    priceInr: integer().notNull(),
    storeProductId: text().unique('series_store_product_id_unique'),
    published: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('series_ordinal_index').on(table.ordinal)],
);

export const tests = pgTable(
  'tests',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Increases with each insert; the sort key of the editor's list. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    seriesId: uuid().references(() => series.id),
    /** The student whose private practice test this is. Such a test has no series. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The sort key within the series. */
    position: integer().notNull().default(0),
    title: text().notNull(),
    kind: testKindEnum().notNull(),
    exam: examEnum().notNull(),
    durationMin: smallint().notNull(),
    /** Consecutive timed phases that add up to `durationMin`; empty when there are none. */
    phaseDurationsMin: smallint().array().notNull(),
    published: boolean().notNull(),
    /** Detects conflicting edits of the test. */
    version: integer().notNull().default(1),
    /** Increases whenever the paper or the solutions change, also through a question or topic. */
    contentVersion: integer().notNull().default(0),
    questionCount: smallint().notNull().default(0),
    maxScore: numeric({ precision: 8, scale: 2, mode: 'number' }).notNull().default(0),
    simpleCount: smallint().notNull().default(0),
    intermediateCount: smallint().notNull().default(0),
    difficultCount: smallint().notNull().default(0),
    subjects: subjectEnum().array().notNull().default([]),
    /** The subject of more than half of the questions, when there is one. */
    mainSubject: subjectEnum(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('tests_series_index').on(table.seriesId, table.position),
    index('tests_owner_index').on(table.ownerId),
    index('tests_practice_created_index')
      .on(table.createdAt)
      .where(sql`${table.ownerId} is not null`),
    index('tests_ordinal_index')
      .on(table.ordinal)
      .where(sql`${table.seriesId} is not null`),
    check('tests_has_series_or_owner', sql`num_nonnulls(${table.seriesId}, ${table.ownerId}) = 1`),
  ],
);

export const testSections = pgTable(
  'test_sections',
  {
    testId: uuid()
      .notNull()
      .references(() => tests.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
    name: text().notNull(),
    questionType: questionTypeEnum().notNull(),
    questionCount: smallint().notNull(),
    marksCorrect: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    marksWrong: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull(),
    hasPartialMarking: boolean().notNull(),
    maxAnsweredCount: smallint(),
    /** Index in the test's `phaseDurationsMin`; null when that is empty. */
    phaseIndex: smallint(),
  },
  (table) => [
    primaryKey({ columns: [table.testId, table.position] }),
    check('test_sections_marks_sign', sql`${table.marksCorrect} > 0 and ${table.marksWrong} <= 0`),
  ],
);

export const testQuestions = pgTable(
  'test_questions',
  {
    testId: uuid()
      .notNull()
      .references(() => tests.id, { onDelete: 'cascade' }),
    questionId: uuid()
      .notNull()
      .references(() => questions.id),
    sectionPosition: smallint().notNull(),
    /** Counts from 0 across the whole test. */
    position: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.testId, table.questionId] }),
    index('test_questions_question_index').on(table.questionId, table.testId),
  ],
);

export type SeriesRow = typeof series.$inferSelect;
export type TestRow = typeof tests.$inferSelect;
export type NewTestRow = typeof tests.$inferInsert;
