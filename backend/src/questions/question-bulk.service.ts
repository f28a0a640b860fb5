import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Transaction } from '../common/database/database.js';
import { listMissingFields, toContentColumns } from './question-content.js';
import { QuestionCountsRepository } from './question-counts.repository.js';
import { QuestionTypesetter, type TypesetQuestion } from './question-typesetter.js';
import { QuestionsRepository } from './questions.repository.js';
import type { QuestionDocuments, QuestionInput } from './questions.schemas.js';
import type { NewQuestionRow } from './questions.tables.js';

export interface BulkQuestion {
  input: QuestionInput;
  documents: QuestionDocuments;
  importId?: string;
  importRowNumber?: number;
}

export interface BulkInsertResult {
  /** For a duplicate, the id of the question that it repeats. */
  id: string;
  isDuplicate: boolean;
}

@Injectable()
export class QuestionBulkService {
  constructor(
    private readonly repository: QuestionsRepository,
    private readonly countsRepository: QuestionCountsRepository,
    private readonly typesetter: QuestionTypesetter,
    private readonly clock: Clock,
  ) {}

  /** Returns a result per input, in order. Call it outside a transaction. */
  typesetQuestions(inputs: QuestionInput[]): Promise<TypesetQuestion[]> {
    return this.typesetter.typesetQuestions(inputs, 'bulk');
  }

  /**
   * Returns a result per question, in order. Skips duplicates of the bank and of earlier items, and
   * stores an incomplete question as a draft.
   */
  async insertQuestions(
    transaction: Transaction,
    bulkQuestions: BulkQuestion[],
  ): Promise<BulkInsertResult[]> {
    const now = this.clock.now();
    const rows = bulkQuestions.map(({ input, documents, importId, importRowNumber }) => ({
      ...toContentColumns(input, documents),
      status: listMissingFields(input).length > 0 ? 'draft' : input.status,
      id: randomUUID(),
      importId,
      importRowNumber,
      createdAt: now,
      updatedAt: now,
    }));

    await this.repository.lockBulkInserts(transaction);
    const idsByHash = await this.repository.findIdsByHash(
      transaction,
      rows.map((row) => row.contentHash),
    );
    const newRows: NewQuestionRow[] = [];
    const results = rows.map((row) => {
      const existingId = idsByHash.get(row.contentHash);
      if (existingId) {
        return { id: existingId, isDuplicate: true };
      }
      idsByHash.set(row.contentHash, row.id);
      newRows.push(row);
      return { id: row.id, isDuplicate: false };
    });
    await this.repository.insertQuestions(transaction, newRows);
    const newIds = results.filter(({ isDuplicate }) => !isDuplicate).map(({ id }) => id);
    await this.countsRepository.addNewQuestions(transaction, newIds);
    return results;
  }
}
