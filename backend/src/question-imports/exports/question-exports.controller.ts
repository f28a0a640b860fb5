import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';

import { Roles } from '../../common/http/access.js';
import { createDownload, ReturnsFile } from '../../common/http/file-routes.js';
import { type ExportQuery, exportQuerySchema } from './question-exports.schemas.js';
import { QuestionExportsService } from './question-exports.service.js';
import { writeTemplate } from './template.js';

@Controller('editor/question-files')
@Roles('editor')
export class QuestionExportsController {
  constructor(private readonly exportsService: QuestionExportsService) {}

  @Get('template')
  @ReturnsFile('csv')
  downloadTemplate(): StreamableFile {
    return createDownload('question-template', 'csv', writeTemplate());
  }

  @Get('export')
  @ReturnsFile('csv', 'zip')
  exportQuestions(
    @Query({ schema: exportQuerySchema }) { format, ...filter }: ExportQuery,
  ): StreamableFile {
    const content =
      format === 'zip'
        ? this.exportsService.writeZip(filter)
        : this.exportsService.writeCsv(filter);
    return createDownload('questions', format, content);
  }
}
