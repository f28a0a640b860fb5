import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { Database } from '../common/database/database.js';
import { getFirstRow } from '../common/database/first-row.js';
import type { Subject } from '../common/enums.js';
import {
  type KeyColumns,
  type QuestionRow,
  questions,
  topics,
} from '../questions/questions.tables.js';
import {
  attemptResults,
  type GradedResponseRow,
  gradedResponses,
} from '../results/results.tables.js';
import {
  hasStatus,
  isInNotebook,
  isReadableBy,
  isReadableInBulkBy,
  isReserved,
  matchesQuery,
  matchesScope,
  type Reader,
} from './card-conditions.js';
import type {
  Annotation,
  AnnotationChange,
  CardQuery,
  CardScope,
  NotebookTopics,
  RevisionSummary,
} from './revision.schemas.js';
import { type RevisionCardRow, revisionCards as cards } from './revision.tables.js';

export type CardSortKey = [addedAt: string, questionId: string];
export type ListedCard = RevisionCardRow & { subject: Subject; topicName: string; excerpt: string };
export type CardWithQuestion = ListedCard & {
  question: KeyColumns &
    Pick<QuestionRow, 'type' | 'textDocument' | 'optionDocuments' | 'explanationDocument'>;
};
type CardCounts = Omit<RevisionSummary, 'nextDueAt' | 'reservedCount'> & { nextDueAt: Date | null };

const listedSelection = {
  ...getTableColumns(cards),
  subject: topics.subject,
  topicName: topics.name,
  excerpt: questions.excerpt,
};

const questionSelection = {
  type: questions.type,
  correctOptions: questions.correctOptions,
  numericRanges: questions.numericRanges,
  gradingOverride: questions.gradingOverride,
  textDocument: questions.textDocument,
  optionDocuments: questions.optionDocuments,
  explanationDocument: questions.explanationDocument,
};

const annotationSelection = {
  questionId: cards.questionId,
  cause: cards.cause,
  note: cards.note,
  isBookmarked: cards.isBookmarked,
};

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

@Injectable()
export class RevisionRepository {
  constructor(private readonly database: Database) {}

  async countCards(reader: Reader, scope: CardScope): Promise<CardCounts> {
    const isScheduled = hasStatus('scheduled', reader.now);
    const rows = await this.database
      .select({
        dueCount: countWhere(hasStatus('due', reader.now)),
        scheduledCount: countWhere(isScheduled),
        fixedCount: countWhere(hasStatus('fixed', reader.now)),
        nextDueAt: sql`min(${cards.dueAt}) filter (where ${isScheduled})`.mapWith(cards.dueAt),
      })
      .from(cards)
      .where(and(isReadableInBulkBy(reader), matchesScope(scope)));
    return getFirstRow(rows);
  }

  async countDueCards(reader: Reader, maxCount: number): Promise<number> {
    const dueCards = this.database
      .select({ questionId: cards.questionId })
      .from(cards)
      .where(and(isReadableBy(reader), hasStatus('due', reader.now)))
      .limit(maxCount)
      .as('due_cards');
    return getFirstRow(await this.database.select({ dueCount: count() }).from(dueCards)).dueCount;
  }

  countReservedCards(reader: Reader, scope: CardScope): Promise<number> {
    return this.database.$count(
      cards,
      and(eq(cards.userId, reader.userId), isInNotebook, isReserved(reader), matchesScope(scope)),
    );
  }

  /** Newest first; fetches one row more than `query.limit`. */
  listCards(reader: Reader, query: CardQuery, after?: CardSortKey): Promise<ListedCard[]> {
    const isAfter =
      after && sql`(${cards.addedAt}, ${cards.questionId}) < (${after[0]}, ${after[1]})`;
    return this.database
      .select(listedSelection)
      .from(cards)
      .innerJoin(questions, eq(questions.id, cards.questionId))
      .innerJoin(topics, eq(topics.id, questions.topicId))
      .where(and(isReadableBy(reader), matchesQuery(query, reader.now), isAfter))
      .orderBy(desc(cards.addedAt), desc(cards.questionId))
      .limit(query.limit + 1);
  }

  listTopics(reader: Reader): Promise<NotebookTopics['topics']> {
    return this.database
      .selectDistinct({ id: topics.id, name: topics.name, subject: topics.subject })
      .from(cards)
      .innerJoin(questions, eq(questions.id, cards.questionId))
      .innerJoin(topics, eq(topics.id, questions.topicId))
      .where(and(isReadableBy(reader), isInNotebook))
      .orderBy(topics.subject, topics.name);
  }

  listDueCards(reader: Reader, scope: CardScope, limit: number): Promise<CardWithQuestion[]> {
    // The limit precedes the join, so that only the returned questions' documents are read.
    const dueIds = this.database
      .select({ id: cards.questionId })
      .from(cards)
      .where(and(isReadableBy(reader), hasStatus('due', reader.now), matchesScope(scope)))
      .orderBy(cards.dueAt, cards.questionId)
      .limit(limit);
    return this.listWithQuestions(
      and(eq(cards.userId, reader.userId), sql`${cards.questionId} in ${dueIds}`),
    );
  }

  async findCard(reader: Reader, questionId: string): Promise<CardWithQuestion | undefined> {
    const [card] = await this.listWithQuestions(
      and(isReadableBy(reader), eq(cards.questionId, questionId)),
    );
    return card;
  }

  /** Returns the latest wrong response, or else the latest one. Undefined without a submit. */
  async findResponse(
    userId: string,
    questionId: string,
  ): Promise<Pick<GradedResponseRow, 'value' | 'outcome'> | undefined> {
    const [response] = await this.database
      .select({ value: gradedResponses.value, outcome: gradedResponses.outcome })
      .from(attemptResults)
      .innerJoin(gradedResponses, eq(gradedResponses.attemptId, attemptResults.attemptId))
      .where(and(eq(attemptResults.userId, userId), eq(gradedResponses.questionId, questionId)))
      .orderBy(desc(eq(gradedResponses.outcome, 'wrong')), desc(attemptResults.submittedAt))
      .limit(1);
    return response;
  }

  /** Changes nothing when another review, a submit or a regrade has changed `card` since its read. */
  async saveReview(
    { userId, questionId, reviewCount, mistakeCount }: RevisionCardRow,
    changes: Partial<RevisionCardRow>,
  ): Promise<void> {
    await this.database
      .update(cards)
      .set({ ...changes, reviewCount: reviewCount + 1 })
      .where(
        and(
          eq(cards.userId, userId),
          eq(cards.questionId, questionId),
          eq(cards.reviewCount, reviewCount),
          eq(cards.mistakeCount, mistakeCount),
        ),
      );
  }

  listAnnotations(userId: string, attemptId: string): Promise<Annotation[]> {
    return this.database
      .select(annotationSelection)
      .from(attemptResults)
      .innerJoin(gradedResponses, eq(gradedResponses.attemptId, attemptResults.attemptId))
      .innerJoin(
        cards,
        and(eq(cards.userId, userId), eq(cards.questionId, gradedResponses.questionId)),
      )
      .where(and(eq(attemptResults.attemptId, attemptId), eq(attemptResults.userId, userId)));
  }

  async saveAnnotation(
    { userId, now }: Reader,
    questionId: string,
    change: AnnotationChange,
  ): Promise<Annotation> {
    const rows = await this.database
      .insert(cards)
      .values({ userId, questionId, addedAt: now, ...change })
      .onConflictDoUpdate({ target: [cards.userId, cards.questionId], set: change })
      .returning(annotationSelection);
    return getFirstRow(rows);
  }

  private listWithQuestions(condition: SQL | undefined): Promise<CardWithQuestion[]> {
    return this.database
      .select({ ...listedSelection, question: questionSelection })
      .from(cards)
      .innerJoin(questions, eq(questions.id, cards.questionId))
      .innerJoin(topics, eq(topics.id, questions.topicId))
      .where(condition)
      .orderBy(cards.dueAt, cards.questionId);
  }
}
