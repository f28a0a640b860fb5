import { Module } from '@nestjs/common';

import { CatalogModule } from '../catalog/catalog.module.js';
import { ResultsModule } from '../results/results.module.js';
import { RichTextModule } from '../rich-text/rich-text.module.js';
import { AnswersRepository } from './answers.repository.js';
import { AnswersService } from './answers.service.js';
import { AttemptGradingService } from './attempt-grading.service.js';
import { AttemptViewsService } from './attempt-views.service.js';
import { AttemptsController } from './attempts.controller.js';
import { AttemptsRepository } from './attempts.repository.js';
import { AttemptsService } from './attempts.service.js';
import { ExpiryService } from './expiry.service.js';
import { PapersService } from './papers.service.js';
import { SubmissionsService } from './submissions.service.js';
import { TestDefinitionsRepository } from './test-definitions.repository.js';
import { TestDefinitionsService } from './test-definitions.service.js';

@Module({
  imports: [CatalogModule, ResultsModule, RichTextModule],
  controllers: [AttemptsController],
  providers: [
    AnswersRepository,
    AnswersService,
    AttemptGradingService,
    AttemptsRepository,
    AttemptsService,
    AttemptViewsService,
    ExpiryService,
    PapersService,
    SubmissionsService,
    TestDefinitionsRepository,
    TestDefinitionsService,
  ],
  exports: [AttemptGradingService, AttemptsService, ExpiryService, SubmissionsService],
})
export class AttemptsModule {}
