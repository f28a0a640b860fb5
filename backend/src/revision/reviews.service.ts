import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { ApiError, InvalidFieldError } from '../common/errors/api-error.js';
import { normalizeValue, VALUE_REQUIREMENTS } from '../grading/answer-value.js';
import { gradeResponse, type MarkingScheme } from '../grading/grade-response.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import { NotebookService } from './notebook.service.js';
import { RevisionRepository } from './revision.repository.js';
import type { CardScope, CardSolution, ReviewInput, ReviewQueue } from './revision.schemas.js';
import { getCardStatus, getNextSchedule } from './schedule.js';

const QUEUE_LENGTH = 10;

/** A review earns no marks. Partial marking only tells an incomplete answer from a wrong one. */
const REVIEW_SCHEME: MarkingScheme = { marksCorrect: 0, marksWrong: 0, hasPartialMarking: true };

@Injectable()
export class ReviewsService {
  constructor(
    private readonly repository: RevisionRepository,
    private readonly notebookService: NotebookService,
    private readonly richTextService: RichTextService,
    private readonly clock: Clock,
  ) {}

  async getQueue(userId: string, scope: CardScope): Promise<ReviewQueue> {
    const reader = { userId, now: this.clock.now() };
    const cards = await this.repository.listDueCards(reader, scope, QUEUE_LENGTH);
    const questions = cards.map(({ questionId, subject, topicName, reviewCount, question }) => ({
      id: questionId,
      subject,
      topicName,
      reviewCount,
      type: question.type,
      text: question.textDocument,
      options: question.optionDocuments,
    }));
    const documents = questions.flatMap(({ text, options }) => [text, ...options]);
    return { questions, glyphs: await this.richTextService.getGlyphTable(documents) };
  }

  /** Only the first review with a given `reviewCount` is stored; a repeat returns the stored one. */
  async reviewCard(userId: string, questionId: string, input: ReviewInput): Promise<CardSolution> {
    const now = this.clock.now();
    const card = await this.notebookService.getCard(userId, questionId);
    const { question } = card;
    const value = normalizeValue(question.type, input.value);
    if (value === undefined) {
      const requirement = `must be ${VALUE_REQUIREMENTS[question.type]}`;
      throw new InvalidFieldError('value', 'invalidValue', requirement);
    }

    if (input.reviewCount === card.reviewCount && getCardStatus(card, now) === 'due') {
      const isCorrect = gradeResponse(question, REVIEW_SCHEME, value).outcome === 'correct';
      const schedule = getNextSchedule(card, isCorrect, now);
      await this.repository.saveReview(card, { ...schedule, lastReviewValue: value });
    }

    const stored = await this.notebookService.getCard(userId, questionId);
    if (stored.reviewCount <= input.reviewCount) {
      const detail = `Card ${questionId} is not due for the review with reviewCount ${input.reviewCount}`;
      throw new ApiError(409, 'cardNotDue', detail);
    }
    const { outcome } = gradeResponse(question, REVIEW_SCHEME, stored.lastReviewValue);
    return this.notebookService.buildSolution(stored, { value: stored.lastReviewValue, outcome });
  }
}
