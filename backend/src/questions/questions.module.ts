import { Module } from '@nestjs/common';

import { RichTextModule } from '../rich-text/rich-text.module.js';
import { ContentLock } from './content-lock.js';
import { QuestionBankRepository } from './question-bank.repository.js';
import { QuestionBankService } from './question-bank.service.js';
import { QuestionBulkService } from './question-bulk.service.js';
import { QuestionChangeNotifier } from './question-change-notifier.js';
import { QuestionCountsRepository } from './question-counts.repository.js';
import { QuestionKeysService } from './question-keys.service.js';
import { QuestionTypesetter } from './question-typesetter.js';
import { QuestionUsageRepository } from './question-usage.repository.js';
import { QuestionsController } from './questions.controller.js';
import { QuestionsRepository } from './questions.repository.js';
import { QuestionsService } from './questions.service.js';
import { TopicsController } from './topics.controller.js';
import { TopicsRepository } from './topics.repository.js';
import { TopicsService } from './topics.service.js';

const exportedProviders = [
  ContentLock,
  QuestionBankService,
  QuestionBulkService,
  QuestionChangeNotifier,
  QuestionKeysService,
  QuestionsService,
  TopicsService,
];

@Module({
  imports: [RichTextModule],
  controllers: [QuestionsController, TopicsController],
  providers: [
    ...exportedProviders,
    QuestionBankRepository,
    QuestionCountsRepository,
    QuestionsRepository,
    QuestionTypesetter,
    QuestionUsageRepository,
    TopicsRepository,
  ],
  exports: exportedProviders,
})
export class QuestionsModule {}
