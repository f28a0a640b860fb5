import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';

import { Roles } from '../common/http/access.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import {
  type Regrade,
  type RegradeInput,
  regradeInputSchema,
  regradePageSchema,
  type RegradePreview,
  regradePreviewSchema,
  regradeSchema,
} from './regrades.schemas.js';
import { RegradesService } from './regrades.service.js';

@Controller('editor')
@Roles('editor')
export class RegradesController {
  constructor(private readonly service: RegradesService) {}

  @Post('questions/:id/regrades/preview')
  @Returns(regradePreviewSchema)
  previewRegrade(
    @IdParam() questionId: string,
    @Body({ schema: regradeInputSchema }) input: RegradeInput,
  ): Promise<RegradePreview> {
    return this.service.previewRegrade(questionId, input);
  }

  @Post('questions/:id/regrades')
  @Returns(regradeSchema, HttpStatus.CREATED)
  startRegrade(
    @IdParam() questionId: string,
    @Body({ schema: regradeInputSchema }) input: RegradeInput,
  ): Promise<Regrade> {
    return this.service.startRegrade(questionId, input);
  }

  @Get('questions/:id/regrades')
  @Returns(regradePageSchema)
  listRegrades(
    @IdParam() questionId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Regrade>> {
    return this.service.listRegrades(questionId, query);
  }

  @Get('regrades/:id')
  @Returns(regradeSchema)
  getRegrade(@IdParam() id: string): Promise<Regrade> {
    return this.service.getRegrade(id);
  }
}
