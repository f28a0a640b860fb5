import { Injectable } from '@nestjs/common';

import { QuestionBankService } from '../questions/question-bank.service.js';
import { OverviewRepository } from './overview.repository.js';
import type { Overview } from './overview.schemas.js';
import { TestEditorService } from './test-editor.service.js';

const LISTED_DRAFT_COUNT = 5;

@Injectable()
export class OverviewService {
  constructor(
    private readonly repository: OverviewRepository,
    private readonly bankService: QuestionBankService,
    private readonly testEditorService: TestEditorService,
  ) {}

  async getOverview(): Promise<Overview> {
    const [counts, draftQuestions, draftTests] = await Promise.all([
      this.repository.getContentCounts(),
      this.bankService.listQuestions({ status: 'draft', limit: LISTED_DRAFT_COUNT }),
      this.testEditorService.listTests({ published: false, limit: LISTED_DRAFT_COUNT }),
    ]);
    return { counts, draftQuestions: draftQuestions.items, draftTests: draftTests.items };
  }
}
