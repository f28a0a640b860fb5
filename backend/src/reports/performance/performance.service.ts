import { Injectable } from '@nestjs/common';

import { decodeCursor, type Page, type PageQuery, toPage } from '../../common/pagination.js';
import type { ReportScope } from '../report-scope.js';
import { PerformanceRepository } from './performance.repository.js';
import {
  type PerformanceReport,
  type ReportAttempt,
  reportAttemptSortKeySchema,
} from './performance.schemas.js';
import { buildScoreTrends } from './score-trends.js';

@Injectable()
export class PerformanceService {
  constructor(private readonly repository: PerformanceRepository) {}

  async getReport(scope: ReportScope): Promise<PerformanceReport> {
    return { trends: buildScoreTrends(await this.repository.listScores(scope)) };
  }

  async listAttempts(
    scope: ReportScope,
    { cursor, limit }: PageQuery,
  ): Promise<Page<ReportAttempt>> {
    const after = decodeCursor(cursor, reportAttemptSortKeySchema);
    const rows = await this.repository.listAttempts(scope, after, limit + 1);
    const attempts = rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
    return toPage(attempts, limit, ({ submittedAt, attemptId }) => [submittedAt, attemptId]);
  }
}
