import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import { Database, type Executor, type Transaction } from '../common/database/database.js';
import { insertRows } from '../common/database/insert-rows.js';
import type { ContentColumns } from './question-content.js';
import type { QuestionDocuments } from './questions.schemas.js';
import {
  type KeyColumns,
  type NewQuestionRow,
  type QuestionRow,
  questions,
} from './questions.tables.js';

@Injectable()
export class QuestionsRepository {
  constructor(private readonly database: Database) {}

  insertQuestions(executor: Executor, rows: NewQuestionRow[]): Promise<void> {
    return insertRows(executor, questions, rows);
  }

  /** Keeps two concurrent imports from both inserting one question. */
  async lockBulkInserts(transaction: Transaction): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('question bulk insert'))`);
  }

  async findIdsByHash(executor: Executor, contentHashes: string[]): Promise<Map<string, string>> {
    const rows = await executor
      .select({ contentHash: questions.contentHash, id: questions.id })
      .from(questions)
      .where(isAnyOf(questions.contentHash, contentHashes));
    return new Map(rows.map((row) => [row.contentHash, row.id]));
  }

  async findDocuments(ids: string[]): Promise<Map<string, QuestionDocuments>> {
    const rows = await this.database
      .select({
        id: questions.id,
        textDocument: questions.textDocument,
        optionDocuments: questions.optionDocuments,
        explanationDocument: questions.explanationDocument,
      })
      .from(questions)
      .where(isAnyOf(questions.id, ids));
    return new Map(rows.map(({ id, ...documents }) => [id, documents]));
  }

  /** The lock blocks other updates, but not the inserts of answers that refer to the question. */
  async lockQuestion(transaction: Transaction, id: string): Promise<QuestionRow | undefined> {
    const [row] = await transaction
      .select()
      .from(questions)
      .where(eq(questions.id, id))
      .for('no key update');
    return row;
  }

  async updateQuestion(
    executor: Executor,
    id: string,
    columns: ContentColumns | KeyColumns,
    updatedAt: Date,
  ): Promise<void> {
    await executor
      .update(questions)
      .set({ ...columns, updatedAt, version: sql`${questions.version} + 1` })
      .where(eq(questions.id, id));
  }

  async deleteQuestion(executor: Executor, id: string): Promise<void> {
    await executor.delete(questions).where(eq(questions.id, id));
  }
}
