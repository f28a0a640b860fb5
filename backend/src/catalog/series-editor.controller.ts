import { Body, Controller, Delete, Get, HttpStatus, Post, Put, Query } from '@nestjs/common';

import { type AuthUser, CurrentUser, Roles } from '../common/http/access.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import type { Page } from '../common/pagination.js';
import {
  type SeriesDetail,
  seriesDetailSchema,
  seriesPageSchema,
  type SeriesSummary,
} from './catalog.schemas.js';
import { CatalogService } from './catalog.service.js';
import { SeriesEditorService } from './series-editor.service.js';
import {
  type EditorSeriesQuery,
  editorSeriesQuerySchema,
  type Publication,
  publicationSchema,
  type SeriesInput,
  seriesInputSchema,
} from './series.schemas.js';

@Controller('editor/series')
@Roles('editor')
export class SeriesEditorController {
  constructor(
    private readonly editorService: SeriesEditorService,
    private readonly catalogService: CatalogService,
  ) {}

  @Get()
  @Returns(seriesPageSchema)
  listSeries(
    @CurrentUser() user: AuthUser,
    @Query({ schema: editorSeriesQuerySchema }) query: EditorSeriesQuery,
  ): Promise<Page<SeriesSummary>> {
    return this.catalogService.listSeries(user, query);
  }

  @Post()
  @Returns(seriesDetailSchema, HttpStatus.CREATED)
  async createSeries(
    @CurrentUser() user: AuthUser,
    @Body({ schema: seriesInputSchema }) input: SeriesInput,
  ): Promise<SeriesDetail> {
    const { id } = await this.editorService.createSeries(input);
    return this.catalogService.getSeries(user, id);
  }

  @Put(':id')
  @Returns(seriesDetailSchema)
  async updateSeries(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Body({ schema: seriesInputSchema }) input: SeriesInput,
  ): Promise<SeriesDetail> {
    await this.editorService.updateSeries(id, input);
    return this.catalogService.getSeries(user, id);
  }

  @Put(':id/published')
  @Returns(seriesDetailSchema)
  async setPublished(
    @CurrentUser() user: AuthUser,
    @IdParam() id: string,
    @Body({ schema: publicationSchema }) publication: Publication,
  ): Promise<SeriesDetail> {
    await this.editorService.updateSeries(id, publication);
    return this.catalogService.getSeries(user, id);
  }

  @Delete(':id')
  @ReturnsNoContent()
  deleteSeries(@IdParam() id: string): Promise<void> {
    return this.editorService.deleteSeries(id);
  }
}
