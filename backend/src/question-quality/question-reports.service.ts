import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { HOUR_MS } from '../common/durations.js';
import { ApiError, NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { type RateLimit, RateLimiter } from '../common/rate-limits/rate-limiter.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { QuestionReportsRepository } from './question-reports.repository.js';
import type {
  QuestionReport,
  QuestionReportInput,
  QuestionReportQuery,
  QuestionReportResolution,
} from './question-reports.schemas.js';

export const REPORT_LIMIT: RateLimit = { name: 'questionReport', maxCount: 20, windowMs: HOUR_MS };

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

@Injectable()
export class QuestionReportsService {
  constructor(
    private readonly database: Database,
    private readonly repository: QuestionReportsRepository,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
  ) {}

  /** Only a user who may read the solution, through a submitted attempt, can report the question. */
  async createReport(
    userId: string,
    questionId: string,
    input: QuestionReportInput,
  ): Promise<void> {
    await this.rateLimiter.consume(REPORT_LIMIT, userId);
    if (!(await this.repository.hasSubmittedQuestion(userId, questionId))) {
      throw new NotFoundError('question', questionId);
    }
    const row = { ...input, userId, questionId, createdAt: this.clock.now() };
    if (!(await this.repository.insertReport(row))) {
      const detail = `the user has an open report of question ${questionId}`;
      throw new ApiError(409, 'questionAlreadyReported', detail);
    }
  }

  async listReports(
    questionId: string,
    { state, cursor, limit }: QuestionReportQuery,
  ): Promise<Page<QuestionReport>> {
    const after = decodeCursor(cursor, sortKeySchema);
    const rows = await this.repository.listReports(questionId, state, limit + 1, after);
    const items = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return toPage(items, limit, ({ createdAt, id }) => [createdAt, id]);
  }

  resolveReports(questionId: string, resolution: QuestionReportResolution): Promise<void> {
    return this.repository.resolveReports(this.database, questionId, resolution);
  }
}
