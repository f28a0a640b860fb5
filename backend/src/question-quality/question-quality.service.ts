import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import type { Transaction } from '../common/database/database.js';
import { decodeCursor, type Page, type PageQuery, toPage } from '../common/pagination.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { QuestionsService } from '../questions/questions.service.js';
import { KeyFlagsRepository } from './key-flags.repository.js';
import { QuestionQualityRepository } from './question-quality.repository.js';
import type { AttentionItem, QuestionQuality } from './question-quality.schemas.js';
import { QuestionReportsRepository } from './question-reports.repository.js';
import { buildQuestionStatistics } from './question-statistics.js';

const sortKeySchema = z.tuple([z.boolean(), z.int32(), idSchema]);

@Injectable()
export class QuestionQualityService {
  constructor(
    private readonly repository: QuestionQualityRepository,
    private readonly flagsRepository: KeyFlagsRepository,
    private readonly reportsRepository: QuestionReportsRepository,
    private readonly questionsService: QuestionsService,
  ) {}

  async getQuality(questionId: string): Promise<QuestionQuality> {
    const question = await this.questionsService.getQuestion(questionId);
    const summary = await this.repository.summarizeResponses(questionId);
    return {
      statistics: buildQuestionStatistics(question, summary),
      keyFlag: (await this.flagsRepository.findFlag(questionId)) ?? null,
      openReportCount: await this.reportsRepository.countOpenReports(questionId),
    };
  }

  /** Flagged keys come first, then the questions with the most open reports. */
  async listAttentionItems({ cursor, limit }: PageQuery): Promise<Page<AttentionItem>> {
    const after = decodeCursor(cursor, sortKeySchema);
    const items = await this.repository.listAttentionItems(limit + 1, after);
    return toPage(items, limit, (item) => [
      item.isKeyFlagged,
      item.openReportCount,
      item.questionId,
    ]);
  }

  /** Hides the question's flags until its key changes. */
  async confirmKey(questionId: string): Promise<void> {
    const { id } = await this.questionsService.getQuestion(questionId);
    await this.flagsRepository.insertConfirmation(id);
  }

  /** Closes the flags and reports about a key that `transaction` replaces. */
  async closeKeyFindings(transaction: Transaction, questionId: string): Promise<void> {
    await this.flagsRepository.deleteFlagsAndConfirmation(transaction, questionId);
    await this.reportsRepository.resolveReports(transaction, questionId, {
      status: 'fixed',
      reason: 'wrongKey',
    });
  }
}
