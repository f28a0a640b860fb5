import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';

import { tests } from '../../catalog/catalog.tables.js';
import { Database } from '../../common/database/database.js';
import { attemptResults } from '../../results/results.tables.js';
import { isSeriesResult } from '../../results/series-results.js';
import { matchesReportScope, type ReportScope } from '../report-scope.js';
import type { ReportAttempt, ReportAttemptSortKey } from './performance.schemas.js';
import type { ScoredAttempt } from './score-trends.js';

type ReportAttemptRow = Omit<ReportAttempt, 'submittedAt'> & { submittedAt: Date };

const { attemptId, submittedAt, score, maxScore, timeSec, subjects } = attemptResults;
const scoreColumns = { testTitle: tests.title, submittedAt, score, maxScore };

const rankSelection = sql<number | null>`case when ${attemptResults.isRanked} then (
  select 1 + coalesce(sum(ranked_count), 0)::int from score_histograms as bin
  where bin.test_id = ${attemptResults.testId} and bin.score > ${score}) end`;

@Injectable()
export class PerformanceRepository {
  constructor(private readonly database: Database) {}

  /** Lists every attempt of the scope, oldest first. */
  async listScores(scope: ReportScope): Promise<ScoredAttempt[]> {
    const rows = await this.database
      .select({ ...scoreColumns, timeSec, subjects })
      .from(attemptResults)
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .where(and(matchesReportScope(scope), isSeriesResult))
      .orderBy(submittedAt, attemptId);
    return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
  }

  /** Lists the attempts that follow `after`, newest first. */
  listAttempts(
    scope: ReportScope,
    after: ReportAttemptSortKey | undefined,
    limit: number,
  ): Promise<ReportAttemptRow[]> {
    const isAfterCursor = after && sql`(${submittedAt}, ${attemptId}) < (${after[0]}, ${after[1]})`;
    return this.database
      .select({
        attemptId,
        ...scoreColumns,
        kind: tests.kind,
        mainSubject: tests.mainSubject,
        rank: rankSelection,
      })
      .from(attemptResults)
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .where(and(matchesReportScope(scope), isSeriesResult, isAfterCursor))
      .orderBy(desc(submittedAt), desc(attemptId))
      .limit(limit);
  }
}
