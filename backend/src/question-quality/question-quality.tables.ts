import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { tests } from '../catalog/catalog.tables.js';
import { instant } from '../common/database/columns.js';
import { answerValue } from '../grading/grading.tables.js';
import { questions } from '../questions/questions.tables.js';
import { users } from '../users/users.tables.js';
import { reportReasonSchema, reportStatusSchema } from './question-reports.schemas.js';

export const reportReasonEnum = pgEnum('question_report_reason', reportReasonSchema.enum);
export const reportStatusEnum = pgEnum('question_report_status', reportStatusSchema.enum);

export const questionReports = pgTable(
  'question_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: reportReasonEnum().notNull(),
    comment: text().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('question_reports_open_unique')
      .on(table.questionId, table.userId)
      .where(sql`${table.status} = 'open'`),
    index('question_reports_question_index').on(table.questionId, table.createdAt, table.id),
    index('question_reports_user_index').on(table.userId),
  ],
);

/** The state of a test when its key flags were last computed. */
export const keyAnalyses = pgTable('key_analyses', {
  testId: uuid()
    .primaryKey()
    .references(() => tests.id, { onDelete: 'cascade' }),
  contentVersion: integer().notNull(),
  rankedCount: integer().notNull(),
});

/** A question to which most high scorers of a test gave one answer that the key marks wrong. */
export const keyFlags = pgTable(
  'key_flags',
  {
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    testId: uuid()
      .notNull()
      .references(() => keyAnalyses.testId, { onDelete: 'cascade' }),
    value: answerValue().notNull(),
    chosenCount: integer().notNull(),
    answeredCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.questionId, table.testId] }),
    index('key_flags_test_index').on(table.testId),
  ],
);

/** An editor has checked the current key of these questions, which hides their flags. */
export const confirmedKeys = pgTable('confirmed_keys', {
  questionId: uuid()
    .primaryKey()
    .references(() => questions.id, { onDelete: 'cascade' }),
});

export type QuestionReportRow = typeof questionReports.$inferSelect;
export type NewQuestionReportRow = typeof questionReports.$inferInsert;
