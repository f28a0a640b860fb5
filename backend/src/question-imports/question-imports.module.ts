import { Module } from '@nestjs/common';

import { QuestionsModule } from '../questions/questions.module.js';
import { RichTextModule } from '../rich-text/rich-text.module.js';
import { UploadsModule } from '../uploads/uploads.module.js';
import { QuestionExportsController } from './exports/question-exports.controller.js';
import { QuestionExportsRepository } from './exports/question-exports.repository.js';
import { QuestionExportsService } from './exports/question-exports.service.js';
import { ImportImagesService } from './import-images.service.js';
import { ImportReportsService } from './import-reports.service.js';
import { ImportRunner } from './import-runner.js';
import { QuestionImportsController } from './question-imports.controller.js';
import { QuestionImportsRepository } from './question-imports.repository.js';
import { QuestionImportsService } from './question-imports.service.js';
import { RowTypesetter } from './row-typesetter.js';
import { StagingRepository } from './staging.repository.js';

@Module({
  imports: [QuestionsModule, RichTextModule, UploadsModule],
  controllers: [QuestionExportsController, QuestionImportsController],
  providers: [
    ImportImagesService,
    ImportReportsService,
    ImportRunner,
    QuestionExportsRepository,
    QuestionExportsService,
    QuestionImportsRepository,
    QuestionImportsService,
    RowTypesetter,
    StagingRepository,
  ],
})
export class QuestionImportsModule {}
