import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../common/database/columns.js';
import { answerValue } from '../grading/grading.tables.js';
import { users } from '../users/users.tables.js';
import { mistakeCauseSchema } from './revision.schemas.js';

export const mistakeCauseEnum = pgEnum('mistake_cause', mistakeCauseSchema.enum);

/** What FSRS knows about a card after a review. */
export interface CardMemory {
  stability: number;
  difficulty: number;
  /** The India day number of that review. */
  dayNumber: number;
}

/** One row per student and question that the student has answered wrongly or annotated. */
export const revisionCards = pgTable(
  'revision_cards',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** No foreign key, whose check would run for each wrong answer of each submit. */
    questionId: uuid().notNull(),
    /** The time of the latest mistake, or else of the first annotation; the notebook's sort key. */
    addedAt: instant().notNull(),
    /** The student's wrong graded responses to the question. 0 means that it is no mistake. */
    mistakeCount: integer().notNull().default(0),
    /** Null when the mistake is fixed, and when `mistakeCount` is 0. */
    dueAt: instant(),
    /** Consecutive correct reviews since the latest mistake. */
    correctStreak: smallint().notNull().default(0),
    /** Null until the first review after the latest mistake. */
    memory: jsonb().$type<CardMemory>(),
    reviewCount: integer().notNull().default(0),
    lastReviewValue: answerValue(),
    cause: mistakeCauseEnum(),
    note: text().notNull().default(''),
    isBookmarked: boolean().notNull().default(false),
  },
  // Each index is written on submit, so the student's due cards are read through the primary key.
  (table) => [
    primaryKey({ columns: [table.userId, table.questionId] }),
    index('revision_cards_notebook_index').on(table.userId, table.addedAt, table.questionId),
  ],
);

export type RevisionCardRow = typeof revisionCards.$inferSelect;
