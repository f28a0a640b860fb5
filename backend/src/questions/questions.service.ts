import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { isConstraintViolation } from '../common/database/constraint-violation.js';
import { Database, type Transaction } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import {
  ApiError,
  InvalidFieldError,
  NotFoundError,
  ValidationError,
  VersionConflictError,
} from '../common/errors/api-error.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { ContentLock } from './content-lock.js';
import { QuestionBankRepository } from './question-bank.repository.js';
import { QuestionChangeNotifier } from './question-change-notifier.js';
import { type ContentColumns, listDocuments, toContentColumns } from './question-content.js';
import { assertFitsTests, assertPublishable, findAttemptConflict } from './question-edit-rules.js';
import { QuestionTypesetter } from './question-typesetter.js';
import { QuestionCountsRepository } from './question-counts.repository.js';
import { QuestionUsageRepository } from './question-usage.repository.js';
import { QuestionsRepository } from './questions.repository.js';
import type {
  NewQuestion,
  QuestionDetail,
  QuestionInput,
  QuestionPreview,
  QuestionUpdate,
} from './questions.schemas.js';
import type { QuestionRow } from './questions.tables.js';
import { TopicsRepository } from './topics.repository.js';

@Injectable()
export class QuestionsService {
  constructor(
    private readonly repository: QuestionsRepository,
    private readonly bankRepository: QuestionBankRepository,
    private readonly usageRepository: QuestionUsageRepository,
    private readonly topicsRepository: TopicsRepository,
    private readonly typesetter: QuestionTypesetter,
    private readonly richTextService: RichTextService,
    private readonly changeNotifier: QuestionChangeNotifier,
    private readonly countsRepository: QuestionCountsRepository,
    private readonly contentLock: ContentLock,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Idempotent for one `id`, so that a client can retry after a timeout. */
  async createQuestion({ id = randomUUID(), ...input }: NewQuestion): Promise<QuestionDetail> {
    try {
      await this.insertQuestion(id, input);
    } catch (error) {
      if (!isConstraintViolation(error, 'questions_pkey')) {
        throw error;
      }
    }
    return this.getQuestion(id);
  }

  private async insertQuestion(id: string, input: QuestionInput): Promise<void> {
    const columns = await this.prepareColumns(input);
    const now = this.clock.now();
    await this.contentLock.runInTransaction(async (transaction) => {
      await this.assertTopicExists(transaction, input.topicId);
      await this.repository.insertQuestions(transaction, [
        { ...columns, id, createdAt: now, updatedAt: now },
      ]);
      await this.countsRepository.recountQuestions(transaction, [input.topicId]);
    });
  }

  async getQuestion(id: string): Promise<QuestionDetail> {
    const {
      questions: [question],
      glyphs,
    } = await this.previewQuestions([id]);
    if (!question) {
      throw new NotFoundError('question', id);
    }
    const { tests, isAttempted } = await this.usageRepository.getUsage(this.database, id);
    return { ...question, glyphs, tests, isAttempted };
  }

  /** Returns the questions with their documents, in the order of `ids`; an unknown id is left out. */
  async previewQuestions(ids: string[]): Promise<QuestionPreview> {
    const documentsById = await this.repository.findDocuments(ids);
    const questions = (await this.bankRepository.findByIds(this.database, ids)).flatMap(
      (question) => {
        const documents = documentsById.get(question.id);
        return documents ? [{ ...question, ...documents }] : [];
      },
    );
    return {
      questions,
      glyphs: await this.richTextService.getGlyphTable(questions.flatMap(listDocuments)),
    };
  }

  async updateQuestion(id: string, { version, ...input }: QuestionUpdate): Promise<QuestionDetail> {
    const columns = await this.prepareColumns(input);
    await this.contentLock.runInTransaction(async (transaction) => {
      const row = await this.lockQuestion(transaction, id);
      if (row.version !== version) {
        throw new VersionConflictError(row.version, version);
      }
      await this.assertTopicExists(transaction, input.topicId);
      await this.assertEditable(transaction, row, input);
      await this.repository.updateQuestion(transaction, id, columns, this.clock.now());
      const newTopicId =
        input.topicId !== null && input.topicId !== row.topicId ? input.topicId : undefined;
      await this.changeNotifier.notifyListeners(transaction, { questionIds: [id], newTopicId });
      await this.countsRepository.recountQuestions(transaction, [row.topicId, input.topicId]);
    });
    return this.getQuestion(id);
  }

  async deleteQuestion(id: string): Promise<void> {
    await this.contentLock.runInTransaction(async (transaction) => {
      const { topicId } = await this.lockQuestion(transaction, id);
      const usage = await this.usageRepository.getUsage(transaction, id);
      if (usage.isInAnyTest) {
        throw new ApiError(
          409,
          'questionInTest',
          `question ${id} cannot be deleted while a test contains it`,
        );
      }
      await this.repository.deleteQuestion(transaction, id);
      await this.countsRepository.recountQuestions(transaction, [topicId]);
    });
  }

  private async prepareColumns(input: QuestionInput): Promise<ContentColumns> {
    assertPublishable(input);
    const { documents, errors } = getFirstRow(
      await this.typesetter.typesetQuestions([input], 'interactive'),
    );
    if (errors.length > 0) {
      throw new ValidationError(errors);
    }
    return toContentColumns(input, documents);
  }

  private async assertEditable(
    transaction: Transaction,
    row: QuestionRow,
    input: QuestionInput,
  ): Promise<void> {
    const attemptConflict = findAttemptConflict(row, input);
    if (attemptConflict) {
      await this.usageRepository.lockTests(transaction, row.id);
    }
    const usage = await this.usageRepository.getUsage(transaction, row.id);
    assertFitsTests(row, input, usage);
    if (attemptConflict && usage.isAttempted) {
      throw attemptConflict;
    }
  }

  private async assertTopicExists(transaction: Transaction, topicId: string | null): Promise<void> {
    if (topicId !== null && !(await this.topicsRepository.findById(transaction, topicId))) {
      throw new InvalidFieldError(
        'topicId',
        'unknownTopic',
        `must be the id of a topic, received ${topicId}`,
      );
    }
  }

  private async lockQuestion(transaction: Transaction, id: string): Promise<QuestionRow> {
    const row = await this.repository.lockQuestion(transaction, id);
    if (!row) {
      throw new NotFoundError('question', id);
    }
    return row;
  }
}
