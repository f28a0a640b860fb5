import { Controller, Get, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type PerformanceReport,
  performanceReportSchema,
  type ReportAttempt,
  reportAttemptPageSchema,
  type ReportAttemptsQuery,
  reportAttemptsQuerySchema,
} from './performance/performance.schemas.js';
import { PerformanceService } from './performance/performance.service.js';
import { type ReportQuery, reportQuerySchema } from './report-query.schemas.js';
import { ReportScopeService } from './report-scope.service.js';
import {
  type KnowledgeReport,
  knowledgeReportSchema,
  type TopicMistakes,
  topicMistakesSchema,
  type TopicReport,
  topicReportSchema,
} from './topics/topic-reports.schemas.js';
import { TopicReportsService } from './topics/topic-reports.service.js';

@Controller('reports')
@Roles('student', 'mentor')
export class ReportsController {
  constructor(
    private readonly scopeService: ReportScopeService,
    private readonly performanceService: PerformanceService,
    private readonly topicReportsService: TopicReportsService,
  ) {}

  @Get()
  @Returns(performanceReportSchema)
  async getPerformanceReport(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<PerformanceReport> {
    return this.performanceService.getReport(await this.scopeService.resolveScope(user, query));
  }

  @Get('attempts')
  @Returns(reportAttemptPageSchema)
  async listReportAttempts(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportAttemptsQuerySchema }) query: ReportAttemptsQuery,
  ): Promise<Page<ReportAttempt>> {
    const scope = await this.scopeService.resolveScope(user, query);
    return this.performanceService.listAttempts(scope, query);
  }

  @Get('topics')
  @Returns(topicReportSchema)
  async getTopicReport(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<TopicReport> {
    const scope = await this.scopeService.resolveScope(user, query);
    return this.topicReportsService.getTopicReport(scope);
  }

  @Get('knowledge')
  @Returns(knowledgeReportSchema)
  async getKnowledgeReport(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<KnowledgeReport> {
    const scope = await this.scopeService.resolveScope(user, query);
    return this.topicReportsService.getKnowledgeReport(scope);
  }

  /** This identifies questions, so a mentor may not read it. */
  @Get('topics/:id/mistakes')
  @Roles('student')
  @Returns(topicMistakesSchema)
  getTopicMistakes(
    @CurrentUser() user: AuthUser,
    @IdParam() topicId: string,
  ): Promise<TopicMistakes> {
    return this.topicReportsService.getMistakes(user.id, topicId);
  }
}
