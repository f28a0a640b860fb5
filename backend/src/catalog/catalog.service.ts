import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Database } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { EntitlementsService } from '../purchases/entitlements.service.js';
import { getProductId } from '../purchases/product-ids.js';
import { isSeriesLocked, isTestVisible, type Viewer } from './access-rules.js';
import { CatalogRepository, type SeriesTotals } from './catalog.repository.js';
import type { SeriesDetail, SeriesQuery, SeriesSummary, TestDetail } from './catalog.schemas.js';
import type { SeriesRow } from './catalog.tables.js';
import { SeriesRepository } from './series.repository.js';
import { TestAccessService } from './test-access.service.js';
import { findMainSubject, toSeriesTest } from './test-facts.js';
import { TestsRepository } from './tests.repository.js';

const EMPTY_TOTALS: SeriesTotals = {
  testCount: 0,
  completedCount: 0,
  questionCount: 0,
  difficultyMix: { simple: 0, intermediate: 0, difficult: 0 },
  mainSubjects: [],
};

/** Reads series and tests as `viewer` may see them. An editor also sees draft tests. */
@Injectable()
export class CatalogService {
  constructor(
    private readonly repository: CatalogRepository,
    private readonly seriesRepository: SeriesRepository,
    private readonly testsRepository: TestsRepository,
    private readonly testAccessService: TestAccessService,
    private readonly entitlementsService: EntitlementsService,
    private readonly database: Database,
  ) {}

  async listSeries(
    viewer: Viewer,
    query: SeriesQuery & { published?: boolean },
  ): Promise<Page<SeriesSummary>> {
    const rows = await this.repository.listSeries({
      ...query,
      includesDraftTests: viewer.role === 'editor',
      beforeOrdinal: decodeCursor(query.cursor, z.int()),
    });
    const { items, nextCursor } = toPage(rows, query.limit, (row) => row.ordinal);
    return { items: await this.summarizeSeries(viewer, items), nextCursor };
  }

  async getSeries(viewer: Viewer, id: string): Promise<SeriesDetail> {
    const series = await this.seriesRepository.findById(this.database, id);
    if (!series || (!series.published && viewer.role !== 'editor')) {
      throw new NotFoundError('series', id);
    }
    const summary = getFirstRow(await this.summarizeSeries(viewer, [series]));
    const tests = (await this.repository.listSeriesTests(id)).filter((test) =>
      isTestVisible(viewer, test, series),
    );
    const attempts = await this.repository.listAttempts(
      viewer.id,
      tests.map((test) => test.id),
    );
    return {
      ...summary,
      tests: tests.map((test) =>
        toSeriesTest(
          test,
          attempts.filter((attempt) => attempt.testId === test.id),
          summary.isLocked,
        ),
      ),
    };
  }

  async getTest(viewer: Viewer, id: string): Promise<TestDetail> {
    const { test, series, isLocked } = await this.testAccessService.getVisibleTest(
      this.database,
      viewer,
      id,
    );
    const attempts = await this.repository.listAttempts(viewer.id, [id]);
    return {
      ...toSeriesTest(test, attempts, isLocked),
      seriesId: test.seriesId,
      seriesTitle: series?.title ?? null,
      isNextAttemptRanked: viewer.role === 'student' && series !== null && attempts.length === 0,
      phaseDurationsMin: test.phaseDurationsMin,
      sections: await this.testsRepository.listSections(this.database, id),
    };
  }

  private async summarizeSeries(viewer: Viewer, rows: SeriesRow[]): Promise<SeriesSummary[]> {
    const ids = rows.map((row) => row.id);
    const totalsById = await this.repository.getSeriesTotals(
      ids,
      viewer.id,
      viewer.role === 'editor',
    );
    const ownedIds = await this.entitlementsService.findOwnedSeriesIds(
      this.database,
      viewer.id,
      ids,
    );
    return rows.map((row) => {
      const { mainSubjects, ...totals } = totalsById.get(row.id) ?? EMPTY_TOTALS;
      const isOwned = ownedIds.has(row.id);
      return {
        id: row.id,
        title: row.title,
        exam: row.exam,
        kind: row.kind,
        priceInr: row.priceInr,
        storeProductId: row.storeProductId,
        productId: getProductId(row),
        published: row.published,
        isOwned,
        isLocked: isSeriesLocked(viewer, row, isOwned),
        ...totals,
        mainSubject: findMainSubject(mainSubjects),
      };
    });
  }
}
