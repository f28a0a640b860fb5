import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import { Database } from '../../common/database/database.js';
import { SECOND_MS } from '../../common/durations.js';
import { topics } from '../../questions/questions.tables.js';
import { topicStats } from '../../results/results.tables.js';
import { MASTERY_THRESHOLD, WEAK_MIN_ANSWERED_COUNT } from './mastery-thresholds.js';
import type { TopicMastery } from './topic-reports.schemas.js';

const { weightedCorrect, weightedAttempted, attempted } = topicStats;
const mastery = sql<number>`(${weightedCorrect} / ${weightedAttempted})::float8`;
const timeSec = sql<number>`round(${topicStats.timeMs}::numeric / ${SECOND_MS})::int`;
const isWeak = sql<boolean>`(${attempted} >= ${WEAK_MIN_ANSWERED_COUNT}
  and ${weightedCorrect} < ${MASTERY_THRESHOLD} * ${weightedAttempted})`;

/** Lists a user's answered topics, lowest mastery first and then most answered first. */
@Injectable()
export class MasteryRepository {
  constructor(private readonly database: Database) {}

  listAnsweredTopics(userId: string): Promise<TopicMastery[]> {
    return this.listTopics(userId);
  }

  listWeakTopics(userId: string, limit?: number): Promise<TopicMastery[]> {
    return this.listTopics(userId, isWeak, limit);
  }

  private listTopics(userId: string, condition?: SQL, limit?: number): Promise<TopicMastery[]> {
    const { id, name, chapter, subject } = topics;
    const query = this.database
      .select({ id, name, chapter, subject, mastery, isWeak, answeredCount: attempted, timeSec })
      .from(topicStats)
      .innerJoin(topics, eq(id, topicStats.topicId))
      .where(and(eq(topicStats.userId, userId), gt(attempted, 0), condition))
      .orderBy(mastery, desc(attempted), name);
    return limit === undefined ? query : query.limit(limit);
  }
}
