import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { isConstraintViolation } from '../common/database/constraint-violation.js';
import { getFirstRow } from '../common/database/first-row.js';
import { subjectSchema } from '../common/enums.js';
import { ApiError, InvalidFieldError, NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, type Page, toPage } from '../common/pagination.js';
import { boundedText } from '../common/validation/field-schemas.js';
import { ContentLock } from './content-lock.js';
import { QuestionChangeNotifier } from './question-change-notifier.js';
import { QuestionCountsRepository } from './question-counts.repository.js';
import { QUESTION_TOPIC_CONSTRAINT } from './questions.tables.js';
import { TopicsRepository } from './topics.repository.js';
import type {
  ChapterSummary,
  Topic,
  TopicInput,
  TopicQuery,
  TopicSummary,
} from './topics.schemas.js';

const sortKeySchema = z.tuple([subjectSchema, boundedText(1, 200), boundedText(0, 200)]);

@Injectable()
export class TopicsService {
  constructor(
    private readonly repository: TopicsRepository,
    private readonly countsRepository: QuestionCountsRepository,
    private readonly contentLock: ContentLock,
    private readonly changeNotifier: QuestionChangeNotifier,
  ) {}

  /** Returns the existing topic when subject, chapter and name match one, ignoring case. */
  async createTopic(input: TopicInput): Promise<Topic> {
    return getFirstRow(await this.repository.upsertTopic(input));
  }

  async listTopics(query: TopicQuery): Promise<Page<TopicSummary>> {
    const rows = await this.repository.listTopics(query, decodeCursor(query.cursor, sortKeySchema));
    return toPage(rows, query.limit, (row) => [row.subject, row.chapter, row.name]);
  }

  async listChapters(query: TopicQuery): Promise<Page<ChapterSummary>> {
    const rows = await this.repository.listChapters(
      query,
      decodeCursor(query.cursor, sortKeySchema),
    );
    return toPage(rows, query.limit, (row) => [row.subject, row.chapter, '']);
  }

  async updateTopic(id: string, input: TopicInput): Promise<Topic> {
    try {
      return await this.contentLock.runInTransaction(async (transaction) => {
        const exams = [...new Set(input.exams)];
        const topic = await this.repository.updateTopic(transaction, id, { ...input, exams });
        if (!topic) {
          throw new NotFoundError('topic', id);
        }
        const questionIds = await this.repository.listQuestionIds(transaction, id);
        await this.changeNotifier.notifyListeners(transaction, { questionIds });
        return topic;
      });
    } catch (error) {
      if (isConstraintViolation(error, 'topics_name_unique')) {
        throw new ApiError(
          409,
          'topicExists',
          `chapter ${input.chapter} already has a topic named ${input.name}`,
        );
      }
      throw error;
    }
  }

  /** Moves the questions and exams of topic `id` to the target, and deletes topic `id`. */
  async mergeTopic(id: string, targetTopicId: string): Promise<Topic> {
    return this.contentLock.runInTransaction(async (transaction) => {
      const source = await this.repository.findById(transaction, id);
      if (!source) {
        throw new NotFoundError('topic', id);
      }
      const target = await this.repository.findById(transaction, targetTopicId);
      if (!target || target.id === id) {
        throw new InvalidFieldError(
          'targetTopicId',
          'unknownTopic',
          'must be the id of another topic',
        );
      }
      const questionIds = await this.repository.listQuestionIds(transaction, id);
      await this.repository.moveQuestions(transaction, questionIds, targetTopicId);
      await this.changeNotifier.notifyListeners(transaction, {
        questionIds,
        newTopicId: targetTopicId,
      });
      await this.repository.deleteTopic(transaction, id);
      const exams = [...new Set([...target.exams, ...source.exams])];
      await this.repository.updateTopic(transaction, targetTopicId, { exams });
      await this.countsRepository.recountQuestions(transaction, [targetTopicId]);
      return { ...target, exams };
    });
  }

  async deleteTopic(id: string): Promise<void> {
    try {
      const wasDeleted = await this.contentLock.runInTransaction((transaction) =>
        this.repository.deleteTopic(transaction, id),
      );
      if (!wasDeleted) {
        throw new NotFoundError('topic', id);
      }
    } catch (error) {
      if (isConstraintViolation(error, QUESTION_TOPIC_CONSTRAINT)) {
        throw new ApiError(
          409,
          'topicInUse',
          `topic ${id} has questions; merge it into another topic`,
        );
      }
      throw error;
    }
  }
}
