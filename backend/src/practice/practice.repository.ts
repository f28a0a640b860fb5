import { Injectable } from '@nestjs/common';
import { and, between, desc, eq, inArray, isNotNull, ne, notExists } from 'drizzle-orm';

import { attempts } from '../attempts/attempts.tables.js';
import { tests } from '../catalog/catalog.tables.js';
import { Database } from '../common/database/database.js';
import { isAnyOf } from '../common/database/any-of.js';
import { attemptResults } from '../results/results.tables.js';
import type { PracticeResult, PracticeTest } from './practice.schemas.js';

@Injectable()
export class PracticeRepository {
  constructor(private readonly database: Database) {}

  async findOwnedTest(ownerId: string, testId: string): Promise<PracticeTest | undefined> {
    const { id, title, questionCount, durationMin } = tests;
    const [test] = await this.database
      .select({ id, title, questionCount, durationMin })
      .from(tests)
      .where(and(eq(id, testId), eq(tests.ownerId, ownerId)));
    return test;
  }

  async listRecentResults(userId: string, limit: number): Promise<PracticeResult[]> {
    const { attemptId, submittedAt, score, maxScore } = attemptResults;
    const rows = await this.database
      .select({ attemptId, title: tests.title, submittedAt, score, maxScore })
      .from(attemptResults)
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .where(and(eq(attemptResults.userId, userId), eq(tests.ownerId, userId)))
      .orderBy(desc(submittedAt), desc(attemptId))
      .limit(limit);
    return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
  }

  /** Deletes the practice tests created in the interval that have only discarded attempts or none. */
  async deleteUnusedTests(createdFrom: Date, createdUntil: Date): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const isUnused = notExists(
        transaction
          .select()
          .from(attempts)
          .where(and(eq(attempts.testId, tests.id), ne(attempts.status, 'abandoned'))),
      );
      const isCreatedInInterval = between(tests.createdAt, createdFrom, createdUntil);
      const lockedRows = await transaction
        .select({ id: tests.id })
        .from(tests)
        .where(and(isNotNull(tests.ownerId), isCreatedInInterval, isUnused))
        .for('update', { skipLocked: true });
      // An attempt may have started between the snapshot of the first statement and its lock.
      const lockedIds = lockedRows.map(({ id }) => id);
      const unusedIds = transaction
        .select({ id: tests.id })
        .from(tests)
        .where(and(isAnyOf(tests.id, lockedIds), isUnused));
      await transaction.delete(attempts).where(inArray(attempts.testId, unusedIds));
      await transaction.delete(tests).where(inArray(tests.id, unusedIds));
    });
  }
}
