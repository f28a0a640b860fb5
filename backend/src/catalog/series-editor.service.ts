import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { isConstraintViolation } from '../common/database/constraint-violation.js';
import type { Transaction } from '../common/database/database.js';
import { ApiError, InvalidFieldError, NotFoundError } from '../common/errors/api-error.js';
import { ContentLock } from '../questions/content-lock.js';
import type { SeriesRow } from './catalog.tables.js';
import { SeriesRepository } from './series.repository.js';
import { MAX_SERIES_TEST_COUNT, type SeriesInput } from './series.schemas.js';

@Injectable()
export class SeriesEditorService {
  constructor(
    private readonly repository: SeriesRepository,
    private readonly contentLock: ContentLock,
    private readonly clock: Clock,
  ) {}

  createSeries({ testIds, ...fields }: SeriesInput): Promise<SeriesRow> {
    return this.saveSeries(testIds, (transaction) =>
      this.repository.insertSeries(transaction, { ...fields, createdAt: this.clock.now() }),
    );
  }

  updateSeries(id: string, { testIds, ...changes }: Partial<SeriesInput>): Promise<SeriesRow> {
    return this.saveSeries(testIds, async (transaction) => {
      const row = await this.repository.updateSeries(transaction, id, changes);
      if (!row) {
        throw new NotFoundError('series', id);
      }
      return row;
    });
  }

  async deleteSeries(id: string): Promise<void> {
    await this.contentLock.runInTransaction(async (transaction) => {
      if ((await this.repository.listTestPositions(transaction, id)).length > 0) {
        throw new ApiError(
          409,
          'seriesHasTests',
          `series ${id} cannot be deleted while it has tests`,
        );
      }
      if (await this.repository.hasPurchase(transaction, id)) {
        throw new ApiError(
          409,
          'seriesHasPurchases',
          `series ${id} has purchases and can only be unpublished`,
        );
      }
      if (!(await this.repository.deleteSeries(transaction, id))) {
        throw new NotFoundError('series', id);
      }
    });
  }

  /** Returns the position of a test that is added at the end of the series. */
  async getNextPosition(transaction: Transaction, seriesId: string): Promise<number> {
    if (!(await this.repository.findById(transaction, seriesId))) {
      throw new InvalidFieldError(
        'seriesId',
        'unknownSeries',
        `must be the id of a series, received ${seriesId}`,
      );
    }
    const tests = await this.repository.listTestPositions(transaction, seriesId);
    if (tests.length >= MAX_SERIES_TEST_COUNT) {
      throw new InvalidFieldError(
        'seriesId',
        'seriesFull',
        `must name a series with fewer than ${MAX_SERIES_TEST_COUNT} tests`,
      );
    }
    return (tests.at(-1)?.position ?? 0) + 1;
  }

  private async saveSeries(
    testIds: string[] | undefined,
    writeRow: (transaction: Transaction) => Promise<SeriesRow>,
  ): Promise<SeriesRow> {
    try {
      return await this.contentLock.runInTransaction(async (transaction) => {
        const row = await writeRow(transaction);
        if (testIds) {
          await this.assignTests(transaction, row.id, testIds);
        }
        return row;
      });
    } catch (error) {
      if (isConstraintViolation(error, 'series_store_product_id_unique')) {
        throw new InvalidFieldError(
          'storeProductId',
          'storeProductIdTaken',
          'must not belong to another series',
        );
      }
      throw error;
    }
  }

  private async assignTests(
    transaction: Transaction,
    id: string,
    testIds: string[],
  ): Promise<void> {
    const currentTests = await this.repository.listTestPositions(transaction, id);
    const omittedTest = currentTests.find((test) => !testIds.includes(test.id));
    if (omittedTest) {
      throw new ApiError(
        409,
        'seriesTestsChanged',
        `testIds must list every test of the series, but lacks ${omittedTest.id}`,
      );
    }
    if ((await this.repository.assignTests(transaction, id, testIds)) < testIds.length) {
      throw new InvalidFieldError('testIds', 'unknownTest', 'must hold only ids of tests');
    }
  }
}
