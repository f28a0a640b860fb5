import { Controller, Get, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type SeriesDetail,
  seriesDetailSchema,
  seriesPageSchema,
  type SeriesQuery,
  seriesQuerySchema,
  type SeriesSummary,
  type TestDetail,
  testDetailSchema,
} from './catalog.schemas.js';
import { CatalogService } from './catalog.service.js';

@Controller()
@Roles('student', 'editor')
export class CatalogController {
  constructor(private readonly catalogService: CatalogService) {}

  @Get('series')
  @Returns(seriesPageSchema)
  listSeries(
    @CurrentUser() user: AuthUser,
    @Query({ schema: seriesQuerySchema }) query: SeriesQuery,
  ): Promise<Page<SeriesSummary>> {
    return this.catalogService.listSeries(user, { ...query, published: true });
  }

  @Get('series/:id')
  @Returns(seriesDetailSchema)
  getSeries(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<SeriesDetail> {
    return this.catalogService.getSeries(user, id);
  }

  @Get('tests/:id')
  @Returns(testDetailSchema)
  getTest(@CurrentUser() user: AuthUser, @IdParam() id: string): Promise<TestDetail> {
    return this.catalogService.getTest(user, id);
  }
}
