import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database, type Executor } from '../common/database/database.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { ContentLock } from './content-lock.js';
import { type PickCriteria, QuestionBankRepository } from './question-bank.repository.js';
import type {
  BulkAction,
  BulkActionResult,
  QuestionCount,
  QuestionFilter,
  QuestionQuery,
} from './question-bank.schemas.js';
import { QuestionCountsRepository } from './question-counts.repository.js';
import type { Question } from './questions.schemas.js';

const MAX_COUNT = 10_000;
const MAX_LISTED_BLOCKED_COUNT = 100;
/** Keeps one request far below the app's timeout. */
const BULK_BATCH_SIZE = 2000;

@Injectable()
export class QuestionBankService {
  constructor(
    private readonly repository: QuestionBankRepository,
    private readonly countsRepository: QuestionCountsRepository,
    private readonly contentLock: ContentLock,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listQuestions({ cursor, limit, ...filter }: QuestionQuery): Promise<Page<Question>> {
    const keys = await this.repository.listKeys(filter, limit + 1, decodeCursor(cursor, z.int()));
    const { items, nextCursor } = toPage(keys, limit, (key) => key.ordinal);
    return {
      items: await this.findQuestions(
        this.database,
        items.map((key) => key.id),
      ),
      nextCursor,
    };
  }

  async countQuestions(filter: QuestionFilter): Promise<QuestionCount> {
    const count = await this.repository.countUpTo(filter, MAX_COUNT + 1);
    return { count: Math.min(count, MAX_COUNT), isCapped: count > MAX_COUNT };
  }

  /** Returns the questions in the order of `ids`; an unknown id is left out. */
  findQuestions(executor: Executor, ids: string[]): Promise<Question[]> {
    return this.repository.findByIds(executor, ids);
  }

  /** Returns fewer than `count` ids when fewer questions qualify. */
  pickQuestionIds(criteria: PickCriteria, count: number): Promise<string[]> {
    return this.repository.pickIds(criteria, count);
  }

  listImportedIds(
    importId: string,
    rowNumbers: [first: number, last: number],
    limit: number,
  ): Promise<string[]> {
    return this.repository.listImportedIds(importId, rowNumbers, limit);
  }

  async applyBulkAction(bulkAction: BulkAction): Promise<BulkActionResult> {
    const changedCount = await this.contentLock.runInTransaction(async (transaction) => {
      const topicIds = await this.repository.applyBulkAction(
        transaction,
        bulkAction,
        BULK_BATCH_SIZE,
        this.clock.now(),
      );
      if (bulkAction.action === 'publish') {
        await this.countsRepository.recountQuestions(transaction, topicIds);
      }
      return topicIds.length;
    });
    const blocked =
      bulkAction.action === 'publish'
        ? await this.repository.listIncomplete(bulkAction, MAX_LISTED_BLOCKED_COUNT)
        : [];
    return {
      changedCount,
      hasMore: changedCount === BULK_BATCH_SIZE,
      blockedCount: blocked[0]?.totalCount ?? 0,
      blocked,
    };
  }
}
