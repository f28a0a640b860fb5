import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { Returns } from '../common/http/route-decorators.js';
import {
  type OverviewQuery,
  overviewQuerySchema,
  type PracticeInput,
  practiceInputSchema,
  type PracticeOverview,
  practiceOverviewSchema,
  type PracticeTest,
  practiceTestSchema,
} from './practice.schemas.js';
import { PracticeService } from './practice.service.js';

@Controller('practice')
@Roles('student')
export class PracticeController {
  constructor(private readonly service: PracticeService) {}

  @Get()
  @Returns(practiceOverviewSchema)
  getPracticeOverview(
    @CurrentUser() user: AuthUser,
    @Query({ schema: overviewQuerySchema }) { exam }: OverviewQuery,
  ): Promise<PracticeOverview> {
    return this.service.getOverview(user.id, exam);
  }

  @Post('tests')
  @Returns(practiceTestSchema)
  createPracticeTest(
    @CurrentUser() user: AuthUser,
    @Body({ schema: practiceInputSchema }) input: PracticeInput,
  ): Promise<PracticeTest> {
    return this.service.createTest(user.id, input);
  }
}
