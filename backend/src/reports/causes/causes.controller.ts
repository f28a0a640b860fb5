import { Controller, Get, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../../common/http/access.js';
import { Returns } from '../../common/http/route-decorators.js';
import { type ReportQuery, reportQuerySchema } from '../report-query.schemas.js';
import { type CauseReport, causeReportSchema } from './causes.schemas.js';
import { CausesService } from './causes.service.js';

@Controller('reports/causes')
@Roles('student', 'mentor')
export class CausesController {
  constructor(private readonly service: CausesService) {}

  @Get()
  @Returns(causeReportSchema)
  getReport(
    @CurrentUser() user: AuthUser,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<CauseReport> {
    return this.service.getReport(user, query);
  }
}
