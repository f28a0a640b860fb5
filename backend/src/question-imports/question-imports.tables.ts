import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, instant } from '../common/database/columns.js';
import { questions } from '../questions/questions.tables.js';
import {
  type FileSummary,
  importStatusSchema,
  type RejectionCode,
} from './question-imports.schemas.js';
import type { QuestionColumn } from './rows/question-columns.js';
import type { ParsedQuestion } from './rows/question-row.js';

export const importStatusEnum = pgEnum('import_status', importStatusSchema.enum);

export const questionImports = pgTable(
  'question_imports',
  {
    id: uuid().primaryKey().defaultRandom(),
    fileName: text().notNull(),
    status: importStatusEnum().notNull(),
    publish: boolean().notNull().default(false),
    openForPractice: boolean().notNull().default(false),
    rowCount: integer().notNull().default(0),
    publishedCount: integer().notNull().default(0),
    draftCount: integer().notNull().default(0),
    duplicateCount: integer().notNull().default(0),
    rejectedCount: integer().notNull().default(0),
    /** Null while the status is `reading`. */
    summary: jsonb().$type<FileSummary>(),
    /** The last row of the last committed batch. */
    checkpointRowNumber: integer().notNull().default(0),
    /** The failed runs since the last checkpoint. */
    failureCount: integer().notNull().default(0),
    /** A running import is resumed from this time on; each checkpoint extends it. */
    leaseExpiresAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('question_imports_created_index').on(table.createdAt, table.id),
    index('question_imports_lease_index')
      .on(table.leaseExpiresAt)
      .where(sql`${table.status} = 'running'`),
  ],
);
export type ImportRow = typeof questionImports.$inferSelect;

/** The valid rows of a file that have yet to reach the question bank. */
export const stagedRows = pgTable(
  'question_import_rows',
  {
    importId: uuid()
      .notNull()
      .references(() => questionImports.id, { onDelete: 'cascade' }),
    rowNumber: integer().notNull(),
    isSample: boolean().notNull(),
    isDraftOnly: boolean().notNull(),
    topic: jsonb().$type<ParsedQuestion['topic']>(),
    input: jsonb().$type<ParsedQuestion['input']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.rowNumber] })],
);
export type StagedRow = typeof stagedRows.$inferSelect;

/** The images of staged rows, as they were in the archive. */
export const stagedImages = pgTable(
  'question_import_images',
  {
    importId: uuid()
      .notNull()
      .references(() => questionImports.id, { onDelete: 'cascade' }),
    /** What staged rows hold in place of the image's URL. */
    reference: text().notNull(),
    path: text().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.reference] })],
);
export type StagedImage = typeof stagedImages.$inferSelect;

/** The question that each skipped row repeats, so that a test built from the file lacks none. */
export const duplicateRows = pgTable(
  'question_import_duplicates',
  {
    importId: uuid()
      .notNull()
      .references(() => questionImports.id, { onDelete: 'cascade' }),
    rowNumber: integer().notNull(),
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.rowNumber] }),
    index('question_import_duplicates_question_index').on(table.questionId),
  ],
);
export type DuplicateRow = typeof duplicateRows.$inferSelect;

export const rowRejections = pgTable(
  'question_import_rejections',
  {
    importId: uuid()
      .notNull()
      .references(() => questionImports.id, { onDelete: 'cascade' }),
    rowNumber: integer().notNull(),
    column: text('column_name').$type<QuestionColumn>(),
    code: text().$type<RejectionCode>().notNull(),
    value: text().notNull(),
    detail: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.rowNumber] })],
);
