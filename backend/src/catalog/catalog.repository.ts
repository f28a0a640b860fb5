import { Injectable } from '@nestjs/common';
import { and, desc, eq, exists, ilike, lt, or, sql } from 'drizzle-orm';

import { attempts } from '../attempts/attempts.tables.js';
import { isAnyOf } from '../common/database/any-of.js';
import { Database } from '../common/database/database.js';
import { toContainsPattern } from '../common/database/like-pattern.js';
import type { Subject } from '../common/enums.js';
import { attemptResults } from '../results/results.tables.js';
import type { SeriesQuery, SeriesSummary } from './catalog.schemas.js';
import { series, type SeriesRow, type TestRow, tests } from './catalog.tables.js';

export type SeriesTotals = Pick<
  SeriesSummary,
  'testCount' | 'completedCount' | 'questionCount' | 'difficultyMix'
> & {
  /** One item per test. */
  mainSubjects: (Subject | null)[];
};

export type AttemptFacts = Pick<
  typeof attempts.$inferSelect,
  'id' | 'testId' | 'status' | 'endsAt'
> & { score: number | null };

export interface SeriesListOptions extends SeriesQuery {
  published?: boolean;
  includesDraftTests: boolean;
  beforeOrdinal?: number;
}

@Injectable()
export class CatalogRepository {
  constructor(private readonly database: Database) {}

  listSeries({
    exam,
    kind,
    search,
    published,
    includesDraftTests,
    beforeOrdinal,
    limit,
  }: SeriesListOptions): Promise<SeriesRow[]> {
    const pattern = toContainsPattern(search ?? '');
    const matchingTests = this.database
      .select({ id: tests.id })
      .from(tests)
      .where(
        and(
          eq(tests.seriesId, series.id),
          ilike(tests.title, pattern),
          includesDraftTests ? undefined : eq(tests.published, true),
        ),
      );
    return this.database
      .select()
      .from(series)
      .where(
        and(
          exam && eq(series.exam, exam),
          kind && eq(series.kind, kind),
          published === undefined ? undefined : eq(series.published, published),
          search ? or(ilike(series.title, pattern), exists(matchingTests)) : undefined,
          beforeOrdinal === undefined ? undefined : lt(series.ordinal, beforeOrdinal),
        ),
      )
      .orderBy(desc(series.ordinal))
      .limit(limit + 1);
  }

  /** A series without tests has no entry. */
  async getSeriesTotals(
    seriesIds: string[],
    userId: string,
    includesDraftTests: boolean,
  ): Promise<Map<string | null, SeriesTotals>> {
    const submittedTestIds = this.database
      .select({ testId: attempts.testId })
      .from(attempts)
      .where(and(eq(attempts.userId, userId), eq(attempts.status, 'submitted')));
    const rows = await this.database
      .select({
        seriesId: tests.seriesId,
        testCount: sql<number>`count(*)::int`,
        completedCount: sql<number>`(count(*) filter (where ${tests.id} in ${submittedTestIds}))::int`,
        questionCount: sql<number>`sum(${tests.questionCount})::int`,
        difficultyMix: {
          simple: sql<number>`sum(${tests.simpleCount})::int`,
          intermediate: sql<number>`sum(${tests.intermediateCount})::int`,
          difficult: sql<number>`sum(${tests.difficultCount})::int`,
        },
        mainSubjects: sql<(Subject | null)[]>`json_agg(${tests.mainSubject})`,
      })
      .from(tests)
      .where(
        and(
          isAnyOf(tests.seriesId, seriesIds),
          includesDraftTests ? undefined : eq(tests.published, true),
        ),
      )
      .groupBy(tests.seriesId);
    return new Map(rows.map(({ seriesId, ...totals }) => [seriesId, totals]));
  }

  listSeriesTests(seriesId: string): Promise<TestRow[]> {
    return this.database
      .select()
      .from(tests)
      .where(eq(tests.seriesId, seriesId))
      .orderBy(tests.position);
  }

  /** Oldest first within each test. */
  listAttempts(userId: string, testIds: string[]): Promise<AttemptFacts[]> {
    return this.database
      .select({
        id: attempts.id,
        testId: attempts.testId,
        status: attempts.status,
        endsAt: attempts.endsAt,
        score: attemptResults.score,
      })
      .from(attempts)
      .leftJoin(attemptResults, eq(attemptResults.attemptId, attempts.id))
      .where(and(eq(attempts.userId, userId), isAnyOf(attempts.testId, testIds)))
      .orderBy(attempts.attemptNumber);
  }
}
