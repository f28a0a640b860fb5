import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import type { Executor, Transaction } from '../common/database/database.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { EntitlementsService } from '../purchases/entitlements.service.js';
import { isSeriesLocked, isTestVisible, type Viewer } from './access-rules.js';
import type { TestRow } from './catalog.tables.js';
import { TestsRepository, type TestWithSeries } from './tests.repository.js';

export interface VisibleTest extends TestWithSeries {
  isLocked: boolean;
}

@Injectable()
export class TestAccessService {
  constructor(
    private readonly repository: TestsRepository,
    private readonly entitlementsService: EntitlementsService,
    private readonly clock: Clock,
  ) {}

  /**
   * Returns the test if the user may start a new attempt at it. Until the transaction ends, no
   * editor can change the test's structure or keys, so insert the attempt in the same transaction.
   */
  async lockStartableTest(
    transaction: Transaction,
    viewer: Viewer,
    testId: string,
  ): Promise<TestRow> {
    if (viewer.role !== 'student' && viewer.role !== 'editor') {
      throw new ApiError(
        403,
        'forbidden',
        `role must be student or editor, received ${viewer.role}`,
      );
    }
    const row = await this.repository.lockForStart(transaction, testId);
    const { test, isLocked } = await this.checkAccess(transaction, viewer, testId, row);
    if (isLocked) {
      throw new ApiError(
        403,
        'purchaseRequired',
        `series ${test.seriesId} requires a paid purchase`,
      );
    }
    if (!test.published && (await this.repository.hasUngradableQuestion(transaction, testId))) {
      throw new ApiError(
        409,
        'testIncomplete',
        `test ${testId} has a question that lacks its options, answer or topic`,
      );
    }
    if (
      test.ownerId !== null &&
      (await this.repository.hasReservedQuestion(transaction, testId, viewer.id, this.clock.now()))
    ) {
      throw new ApiError(
        409,
        'practiceOutdated',
        `practice test ${testId} shares a question with a published test that is not submitted`,
      );
    }
    return test;
  }

  async getVisibleTest(executor: Executor, viewer: Viewer, testId: string): Promise<VisibleTest> {
    const row = await this.repository.findWithSeries(executor, testId);
    return this.checkAccess(executor, viewer, testId, row);
  }

  private async checkAccess(
    executor: Executor,
    viewer: Viewer,
    testId: string,
    row: TestWithSeries | undefined,
  ): Promise<VisibleTest> {
    if (!row || !isTestVisible(viewer, row.test, row.series)) {
      throw new NotFoundError('test', testId);
    }
    const { test, series } = row;
    if (series === null || series.priceInr === 0) {
      return { test, series, isLocked: false };
    }
    const ownedIds = await this.entitlementsService.findOwnedSeriesIds(executor, viewer.id, [
      series.id,
    ]);
    return { test, series, isLocked: isSeriesLocked(viewer, series, ownedIds.has(series.id)) };
  }
}
