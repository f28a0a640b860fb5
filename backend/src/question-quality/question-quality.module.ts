import { Module } from '@nestjs/common';

import { QuestionsModule } from '../questions/questions.module.js';
import { KeyAnalyzer } from './key-analyzer.js';
import { KeyFlagsRepository } from './key-flags.repository.js';
import { QuestionQualityController } from './question-quality.controller.js';
import { QuestionQualityRepository } from './question-quality.repository.js';
import { QuestionQualityService } from './question-quality.service.js';
import { QuestionReportsController } from './question-reports.controller.js';
import { QuestionReportsRepository } from './question-reports.repository.js';
import { QuestionReportsService } from './question-reports.service.js';

@Module({
  imports: [QuestionsModule],
  controllers: [QuestionQualityController, QuestionReportsController],
  providers: [
    KeyAnalyzer,
    KeyFlagsRepository,
    QuestionQualityRepository,
    QuestionQualityService,
    QuestionReportsRepository,
    QuestionReportsService,
  ],
  exports: [QuestionQualityService],
})
export class QuestionQualityModule {}
