import { Controller, Get, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../../common/http/access.js';
import { IdParam, Returns } from '../../common/http/route-decorators.js';
import { type ReportQuery, reportQuerySchema } from '../report-query.schemas.js';
import {
  type AttemptQuery,
  attemptQuerySchema,
  type AttemptStrategy,
  attemptStrategySchema,
  type ResultInsights,
  resultInsightsSchema,
  type StrategyReport,
  strategyReportSchema,
} from './strategy.schemas.js';
import { StrategyService } from './strategy.service.js';

@Controller('reports')
export class StrategyController {
  constructor(private readonly strategyService: StrategyService) {}

  @Get('strategy')
  @Roles('student', 'mentor')
  @Returns(strategyReportSchema)
  getStrategyReport(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<StrategyReport> {
    return this.strategyService.getReport(user, query);
  }

  @Get('attempts/:id/strategy')
  @Roles('student', 'mentor', 'editor')
  @Returns(attemptStrategySchema)
  getAttemptStrategy(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Query({ schema: attemptQuerySchema }) { studentId }: AttemptQuery,
  ): Promise<AttemptStrategy> {
    return this.strategyService.getAttemptReport(user, id, studentId);
  }

  @Get('attempts/:id/insights')
  @Roles('student', 'editor')
  @Returns(resultInsightsSchema)
  getResultInsights(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<ResultInsights> {
    return this.strategyService.getResultInsights(user.id, id);
  }
}
