import { Injectable, type OnModuleInit } from '@nestjs/common';

import { QuestionChangeNotifier } from '../questions/question-change-notifier.js';
import { ResultsService } from '../results/results.service.js';
import { TestsRepository } from './tests.repository.js';

/** Keeps test totals, content versions and topic statistics consistent with edited questions. */
@Injectable()
export class QuestionChangeListener implements OnModuleInit {
  constructor(
    private readonly changeNotifier: QuestionChangeNotifier,
    private readonly testsRepository: TestsRepository,
    private readonly resultsService: ResultsService,
  ) {}

  onModuleInit(): void {
    this.changeNotifier.addListener(async (transaction, { questionIds, newTopicId }) => {
      await this.testsRepository.refreshTestsOfQuestions(transaction, questionIds);
      if (newTopicId) {
        await this.resultsService.moveQuestionsToTopic(transaction, questionIds, newTopicId);
      }
    });
  }
}
