import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import {
  difficultyEnum,
  examEnum,
  questionTypeEnum,
  subjectEnum,
} from '../common/database/enums.tables.js';
import type { RichDocument } from '../rich-text/rich-text.schemas.js';
import {
  type GradingOverride,
  type MissingField,
  type NumericRange,
  questionStatusSchema,
} from './questions.schemas.js';

export const questionStatusEnum = pgEnum('question_status', questionStatusSchema.enum);

export const QUESTION_TOPIC_CONSTRAINT = 'questions_topic_id_topics_id_fk';

export const topics = pgTable(
  'topics',
  {
    id: uuid().primaryKey().defaultRandom(),
    exams: examEnum().array().notNull(),
    subject: subjectEnum().notNull(),
    chapter: text().notNull(),
    name: text().notNull(),
  },
  (table) => [
    uniqueIndex('topics_name_unique').on(
      table.subject,
      sql`lower(${table.chapter})`,
      sql`lower(${table.name})`,
    ),
  ],
);

export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Increases with each insert; the sort key of the question bank. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    type: questionTypeEnum().notNull(),
    topicId: uuid().references(() => topics.id),
    difficulty: difficultyEnum().notNull(),
    sourceYear: smallint(),
    status: questionStatusEnum().notNull(),
    isOpenForPractice: boolean().notNull(),
    missingFields: text().array().$type<MissingField[]>().notNull(),
    /** Option indexes from 0, in ascending order. */
    correctOptions: smallint().array().notNull(),
    numericRanges: jsonb().$type<NumericRange[]>().notNull(),
    gradingOverride: jsonb().$type<GradingOverride>(),
    version: integer().notNull().default(1),
    contentHash: text().notNull(),
    importId: uuid(),
    importRowNumber: integer(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    excerpt: text().notNull(),
    /** The text and options as plain text in lower case. */
    searchText: text().notNull(),
    text: text().notNull(),
    imageUrl: text(),
    options: text().array().notNull(),
    explanation: text().notNull(),
    /** Ends with the image at `imageUrl`, when there is one. */
    textDocument: jsonb().$type<RichDocument>().notNull(),
    optionDocuments: jsonb().$type<RichDocument[]>().notNull(),
    explanationDocument: jsonb().$type<RichDocument>().notNull(),
  },
  (table) => [
    // The trailing columns let the bank's filters, counts and section filling read only an index.
    index('questions_ordinal_index').on(
      table.ordinal,
      table.topicId,
      table.status,
      table.type,
      table.difficulty,
      table.sourceYear,
      table.isOpenForPractice,
      table.id,
    ),
    index('questions_topic_index').on(
      table.topicId,
      table.status,
      table.type,
      table.isOpenForPractice,
      table.difficulty,
      table.id,
    ),
    index('questions_incomplete_index')
      .on(table.ordinal)
      .where(sql`cardinality(${table.missingFields}) > 0`),
    index('questions_practice_index')
      .on(table.topicId, table.difficulty, table.id)
      .where(sql`${table.isOpenForPractice} and ${table.status} = 'published'`),
    index('questions_regraded_index')
      .on(table.id)
      .where(sql`${table.gradingOverride} is not null`),
    index('questions_content_hash_index').on(table.contentHash),
    index('questions_import_index').on(table.importId, table.importRowNumber),
    index('questions_search_index').using('gin', table.searchText.op('gin_trgm_ops')),
    check(
      'questions_published_is_complete',
      sql`${table.status} = 'draft' or cardinality(${table.missingFields}) = 0`,
    ),
  ],
);

/** Written by QuestionCountsRepository. A topic that never had a question may have no row. */
export const questionCounts = pgTable('question_counts', {
  topicId: uuid()
    .primaryKey()
    .references(() => topics.id, { onDelete: 'cascade' }),
  questionCount: integer().notNull(),
  publishedCount: integer().notNull(),
});

export type QuestionRow = typeof questions.$inferSelect;
export type NewQuestionRow = typeof questions.$inferInsert;
export type KeyColumns = Pick<QuestionRow, 'correctOptions' | 'numericRanges' | 'gradingOverride'>;
