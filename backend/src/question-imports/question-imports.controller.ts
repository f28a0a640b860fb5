import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Query,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

import { Roles } from '../common/http/access.js';
import { AcceptsFile, createDownload, ReturnsFile } from '../common/http/file-routes.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/http/route-decorators.js';
import { type Page, type PageQuery, pageQuerySchema } from '../common/pagination.js';
import {
  type UploadQuery,
  uploadQuerySchema,
  withUploadedFile,
} from '../common/table-files/uploaded-file.js';
import { ImportReportsService } from './import-reports.service.js';
import {
  type ImportOptions,
  importOptionsSchema,
  type ImportPreview,
  importPreviewSchema,
  type QuestionImport,
  questionImportPageSchema,
  questionImportSchema,
  rejectionPageSchema,
  type RowRejection,
} from './question-imports.schemas.js';
import { QuestionImportsService } from './question-imports.service.js';

@Controller('editor/question-imports')
@Roles('editor')
export class QuestionImportsController {
  constructor(
    private readonly importsService: QuestionImportsService,
    private readonly reportsService: ImportReportsService,
  ) {}

  @Post()
  @AcceptsFile()
  @Returns(questionImportSchema, HttpStatus.CREATED)
  uploadFile(
    @Req() request: FastifyRequest,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
  ): Promise<QuestionImport> {
    return withUploadedFile(request, query, (file) => this.importsService.stageFile(file));
  }

  @Get()
  @Returns(questionImportPageSchema)
  listImports(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<QuestionImport>> {
    return this.reportsService.listImports(query);
  }

  @Get(':id')
  @Returns(questionImportSchema)
  getImport(@IdParam() id: string): Promise<QuestionImport> {
    return this.reportsService.getImport(id);
  }

  @Get(':id/preview')
  @Returns(importPreviewSchema)
  getPreview(@IdParam() id: string): Promise<ImportPreview> {
    return this.reportsService.getPreview(id);
  }

  @Post(':id/start')
  @Returns(questionImportSchema)
  startImport(
    @IdParam() id: string,
    @Body({ schema: importOptionsSchema }) options: ImportOptions,
  ): Promise<QuestionImport> {
    return this.importsService.startImport(id, options);
  }

  @Delete(':id')
  @ReturnsNoContent()
  discardImport(@IdParam() id: string): Promise<void> {
    return this.importsService.discardImport(id);
  }

  @Get(':id/rejections')
  @Returns(rejectionPageSchema)
  listRejections(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RowRejection>> {
    return this.reportsService.listRejections(id, query);
  }

  @Get(':id/rejections/file')
  @ReturnsFile('csv')
  async downloadRejections(@IdParam() id: string): Promise<StreamableFile> {
    return createDownload(
      'rejected-rows',
      'csv',
      await this.reportsService.createRejectionsCsv(id),
    );
  }
}
