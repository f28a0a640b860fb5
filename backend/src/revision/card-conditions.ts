import { and, eq, gt, inArray, isNull, lte, not, type SQL, sql } from 'drizzle-orm';

import { isReservedFor, selectReservedIds } from '../catalog/reserved-questions.js';
import { questions, topics } from '../questions/questions.tables.js';
import type { CardQuery, CardScope, CardStatus } from './revision.schemas.js';
import { revisionCards as cards } from './revision.tables.js';

/** The student who reads cards, and the time of the request. */
export interface Reader {
  userId: string;
  now: Date;
}

const hasNoteText = sql`(${cards.note} <> '')`;

/** A regrade or a removed bookmark can leave a row that has no reason to be listed. */
export const isInNotebook = sql`(${cards.mistakeCount} > 0 or ${cards.isBookmarked} or ${hasNoteText})`;

export function isReserved({ userId, now }: Reader): SQL {
  return sql`(${isReservedFor(userId, cards.questionId, now)})`;
}

export function isReadableBy(reader: Reader): SQL | undefined {
  return and(eq(cards.userId, reader.userId), not(isReserved(reader)));
}

/** Matches the same cards as `isReadableBy`, and is cheaper for a query that reads all of them. */
export function isReadableInBulkBy({ userId, now }: Reader): SQL | undefined {
  const questionIdsQuery = sql`select question_id from revision_cards where user_id = ${userId}`;
  const reservedIds = selectReservedIds(userId, questionIdsQuery, now);
  return and(eq(cards.userId, userId), sql`${cards.questionId} not in ${reservedIds}`);
}

export function hasStatus(status: CardStatus, now: Date): SQL | undefined {
  return {
    due: lte(cards.dueAt, now),
    scheduled: gt(cards.dueAt, now),
    fixed: and(gt(cards.mistakeCount, 0), isNull(cards.dueAt)),
  }[status];
}

/** A subquery, so that a count without a scope needs no join with the questions. */
export function matchesScope({ subject, topicId }: CardScope): SQL | undefined {
  const condition = and(
    subject && eq(topics.subject, subject),
    topicId ? eq(topics.id, topicId) : undefined,
  );
  return (
    condition &&
    inArray(
      cards.questionId,
      sql`(select ${questions.id} from ${questions}
        join ${topics} on ${topics.id} = ${questions.topicId} where ${condition})`,
    )
  );
}

export function matchesQuery(query: CardQuery, now: Date): SQL | undefined {
  const { status, cause, isBookmarked, hasNote } = query;
  return and(
    isInNotebook,
    matchesScope(query),
    status && hasStatus(status, now),
    cause && eq(cards.cause, cause),
    isBookmarked === undefined ? undefined : eq(cards.isBookmarked, isBookmarked),
    hasNote === undefined ? undefined : eq(hasNoteText, hasNote),
  );
}
