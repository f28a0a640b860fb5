import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type QuestionReport,
  type QuestionReportInput,
  type QuestionReportQuery,
  type QuestionReportResolution,
  reportInputSchema,
  reportPageSchema,
  reportQuerySchema,
  reportResolutionSchema,
} from './question-reports.schemas.js';
import { QuestionReportsService } from './question-reports.service.js';

@Controller()
export class QuestionReportsController {
  constructor(private readonly service: QuestionReportsService) {}

  @Post('questions/:id/reports')
  @Roles('student', 'editor')
  @ReturnsNoContent()
  createReport(
    @CurrentUser() user: AuthUser,
    @IdParam() questionId: string,
    @Body({ schema: reportInputSchema }) input: QuestionReportInput,
  ): Promise<void> {
    return this.service.createReport(user.id, questionId, input);
  }

  @Get('editor/questions/:id/reports')
  @Roles('editor')
  @Returns(reportPageSchema)
  listReports(
    @IdParam() questionId: string,
    @Query({ schema: reportQuerySchema }) query: QuestionReportQuery,
  ): Promise<Page<QuestionReport>> {
    return this.service.listReports(questionId, query);
  }

  @Post('editor/questions/:id/reports/resolve')
  @Roles('editor')
  @ReturnsNoContent()
  resolveReports(
    @IdParam() questionId: string,
    @Body({ schema: reportResolutionSchema }) resolution: QuestionReportResolution,
  ): Promise<void> {
    return this.service.resolveReports(questionId, resolution);
  }
}
