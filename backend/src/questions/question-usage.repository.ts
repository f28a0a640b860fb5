import { Injectable } from '@nestjs/common';
import { and, eq, exists, isNotNull } from 'drizzle-orm';

import { attempts } from '../attempts/attempts.tables.js';
import { testQuestions, tests } from '../catalog/catalog.tables.js';
import type { Executor, Transaction } from '../common/database/database.js';
import type { QuestionDetail } from './questions.schemas.js';

export type QuestionUsage = Pick<QuestionDetail, 'tests' | 'isAttempted'> & {
  /** Unlike `tests`, this also covers private practice tests. */
  isInAnyTest: boolean;
};

@Injectable()
export class QuestionUsageRepository {
  /** Waits for attempts that are starting on the question's tests, and blocks new ones. */
  async lockTests(transaction: Transaction, questionId: string): Promise<void> {
    await transaction
      .select({ id: tests.id })
      .from(tests)
      .innerJoin(testQuestions, eq(testQuestions.testId, tests.id))
      .where(eq(testQuestions.questionId, questionId))
      .orderBy(tests.id)
      .for('update', { of: tests });
  }

  async getUsage(executor: Executor, questionId: string): Promise<QuestionUsage> {
    const hasQuestion = eq(testQuestions.questionId, questionId);
    const seriesTests = await executor
      .select({ id: tests.id, title: tests.title, published: tests.published })
      .from(tests)
      .innerJoin(testQuestions, eq(testQuestions.testId, tests.id))
      .where(and(hasQuestion, isNotNull(tests.seriesId)))
      .orderBy(tests.ordinal);
    const hasAttempt = exists(
      executor.select().from(attempts).where(eq(attempts.testId, testQuestions.testId)),
    );
    return {
      tests: seriesTests,
      isInAnyTest: (await executor.$count(testQuestions, hasQuestion)) > 0,
      isAttempted: (await executor.$count(testQuestions, and(hasQuestion, hasAttempt))) > 0,
    };
  }
}
