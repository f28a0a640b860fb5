import { Controller, Get, Post, Query, Req, type StreamableFile } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { Roles } from '../../common/http/access.js';
import { AcceptsFile, createDownload, ReturnsFile } from '../../common/http/file-routes.js';
import { Returns } from '../../common/http/route-decorators.js';
import {
  type UploadQuery,
  uploadQuerySchema,
  withUploadedFile,
} from '../../common/table-files/uploaded-file.js';
import { writeTemplate } from './ncert-file-format.js';
import { type NcertImportReport, ncertImportReportSchema } from './ncert-imports.schemas.js';
import { NcertImportsService } from './ncert-imports.service.js';

@Controller('editor/ncert/imports')
@Roles('editor')
export class NcertImportsController {
  constructor(private readonly importsService: NcertImportsService) {}

  @Get('template')
  @ReturnsFile('csv')
  downloadNcertTemplate(): StreamableFile {
    return createDownload('ncert-template', 'csv', writeTemplate());
  }

  @Post('preview')
  @AcceptsFile()
  @Returns(ncertImportReportSchema)
  previewNcertFile(
    @Req() request: FastifyRequest,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
  ): Promise<NcertImportReport> {
    return withUploadedFile(request, query, ({ path }) => this.importsService.previewFile(path));
  }

  @Post()
  @AcceptsFile()
  @Returns(ncertImportReportSchema)
  importNcertFile(
    @Req() request: FastifyRequest,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
  ): Promise<NcertImportReport> {
    return withUploadedFile(request, query, ({ path }) => this.importsService.importFile(path));
  }
}
