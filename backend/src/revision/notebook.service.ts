import { Injectable } from '@nestjs/common';
import { z } from 'zod';

import { Clock } from '../common/clock.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { decodeCursor, toPage } from '../common/pagination.js';
import { dateTimeSchema, idSchema } from '../common/validation/field-schemas.js';
import { getAcceptedOptions } from '../grading/grade-response.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import {
  type CardWithQuestion,
  type ListedCard,
  RevisionRepository,
} from './revision.repository.js';
import type {
  Annotation,
  AnnotationChange,
  AnnotationList,
  Card,
  CardPage,
  CardQuery,
  CardScope,
  CardSolution,
  NotebookTopics,
  RevisionSummary,
} from './revision.schemas.js';
import { getCardStatus, REQUIRED_STREAK } from './schedule.js';

const sortKeySchema = z.tuple([dateTimeSchema, idSchema]);

@Injectable()
export class NotebookService {
  constructor(
    private readonly repository: RevisionRepository,
    private readonly richTextService: RichTextService,
    private readonly clock: Clock,
  ) {}

  async getSummary(userId: string, scope: CardScope): Promise<RevisionSummary> {
    const reader = { userId, now: this.clock.now() };
    const [counts, reservedCount] = await Promise.all([
      this.repository.countCards(reader, scope),
      this.repository.countReservedCards(reader, scope),
    ]);
    return { ...counts, reservedCount, nextDueAt: counts.nextDueAt?.toISOString() ?? null };
  }

  /** Stops at `maxCount`, so that the cost does not grow with the notebook. */
  countDueCards(userId: string, maxCount: number): Promise<number> {
    return this.repository.countDueCards({ userId, now: this.clock.now() }, maxCount);
  }

  async listCards(userId: string, query: CardQuery): Promise<CardPage> {
    const now = this.clock.now();
    const after = decodeCursor(query.cursor, sortKeySchema);
    const rows = await this.repository.listCards({ userId, now }, query, after);
    const cards = rows.map((row) => toCard(row, now));
    return toPage(cards, query.limit, ({ addedAt, questionId }) => [addedAt, questionId]);
  }

  async listTopics(userId: string): Promise<NotebookTopics> {
    return { topics: await this.repository.listTopics({ userId, now: this.clock.now() }) };
  }

  /** Throws 404 for a reserved question, as for one that the student has no card for. */
  async getCard(userId: string, questionId: string): Promise<CardWithQuestion> {
    const card = await this.repository.findCard({ userId, now: this.clock.now() }, questionId);
    if (!card) {
      throw new NotFoundError('Card', questionId);
    }
    return card;
  }

  /** The solution beside the answer that the student gave in a test. */
  async getSolution(userId: string, questionId: string): Promise<CardSolution> {
    const card = await this.getCard(userId, questionId);
    return this.buildSolution(card, await this.getResponse(userId, questionId));
  }

  async buildSolution(
    card: CardWithQuestion,
    response: CardSolution['response'],
  ): Promise<CardSolution> {
    const { type, numericRanges, textDocument, optionDocuments, explanationDocument } =
      card.question;
    const documents = [textDocument, ...optionDocuments, explanationDocument];
    return {
      card: toCard(card, this.clock.now()),
      question: {
        type,
        text: textDocument,
        options: optionDocuments,
        correctOptions: [...getAcceptedOptions(card.question)],
        numericRanges,
        explanation: explanationDocument,
      },
      response,
      glyphs: await this.richTextService.getGlyphTable(documents),
    };
  }

  async listAnnotations(userId: string, attemptId: string): Promise<AnnotationList> {
    return { items: await this.repository.listAnnotations(userId, attemptId) };
  }

  /** Accepts any question of a test that the student has submitted. */
  async updateAnnotation(
    userId: string,
    questionId: string,
    change: AnnotationChange,
  ): Promise<Annotation> {
    await this.getResponse(userId, questionId);
    return this.repository.saveAnnotation({ userId, now: this.clock.now() }, questionId, change);
  }

  private async getResponse(userId: string, questionId: string): Promise<CardSolution['response']> {
    const response = await this.repository.findResponse(userId, questionId);
    if (!response) {
      throw new NotFoundError('Question', questionId);
    }
    return response;
  }
}

function toCard(row: ListedCard, now: Date): Card {
  return {
    questionId: row.questionId,
    subject: row.subject,
    topicName: row.topicName,
    excerpt: row.excerpt,
    cause: row.cause,
    note: row.note,
    isBookmarked: row.isBookmarked,
    addedAt: row.addedAt.toISOString(),
    mistakeCount: row.mistakeCount,
    status: getCardStatus(row, now),
    dueAt: row.dueAt?.toISOString() ?? null,
    correctStreak: row.correctStreak,
    requiredStreak: REQUIRED_STREAK,
  };
}
