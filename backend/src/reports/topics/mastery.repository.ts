import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';

import { isAnyOf } from '../../common/database/any-of.js';
import { Database } from '../../common/database/database.js';
import { SECOND_MS } from '../../common/durations.js';
import { topics } from '../../questions/questions.tables.js';
import { topicStats } from '../../results/results.tables.js';
import { MASTERY_THRESHOLD, WEAK_MIN_ANSWERED_COUNT } from './mastery-thresholds.js';
import type { TopicMastery } from './topic-reports.schemas.js';

export type UserTopicMastery = TopicMastery & { userId: string };

const { weightedCorrect, weightedAttempted, attempted } = topicStats;
const mastery = sql<number>`(${weightedCorrect} / ${weightedAttempted})::float8`;
const timeSec = sql<number>`round(${topicStats.timeMs}::numeric / ${SECOND_MS})::int`;
const isWeak = sql<boolean>`(${attempted} >= ${WEAK_MIN_ANSWERED_COUNT}
  and ${weightedCorrect} < ${MASTERY_THRESHOLD} * ${weightedAttempted})`;
const weakestFirst = sql`${mastery}, ${attempted} desc, ${topics.name}`;

const { id, name, chapter, subject } = topics;
const masteryColumns = {
  id,
  name,
  chapter,
  subject,
  mastery,
  isWeak,
  answeredCount: attempted,
  timeSec,
};

/** Lists a user's answered topics, lowest mastery first and then most answered first. */
@Injectable()
export class MasteryRepository {
  constructor(private readonly database: Database) {}

  listAnsweredTopics(userId: string): Promise<TopicMastery[]> {
    return this.listTopics(userId);
  }

  listWeakTopics(userId: string): Promise<TopicMastery[]> {
    return this.listTopics(userId, isWeak);
  }

  /** Lists up to `limit` weak topics for each user. */
  async listWeakestTopics(userIds: string[], limit: number): Promise<UserTopicMastery[]> {
    const { userId } = topicStats;
    const ranked = this.database
      .select({
        userId,
        topicId: topicStats.topicId,
        position: sql`row_number() over (partition by ${userId} order by ${weakestFirst})`.as(
          'position',
        ),
      })
      .from(topicStats)
      .innerJoin(topics, eq(topics.id, topicStats.topicId))
      .where(and(isAnyOf(userId, userIds), isWeak))
      .as('ranked');
    return this.database
      .select({ userId, ...masteryColumns })
      .from(ranked)
      .innerJoin(topicStats, and(eq(userId, ranked.userId), eq(topicStats.topicId, ranked.topicId)))
      .innerJoin(topics, eq(topics.id, topicStats.topicId))
      .where(lte(ranked.position, limit))
      .orderBy(ranked.position);
  }

  private listTopics(userId: string, condition?: SQL): Promise<TopicMastery[]> {
    return this.database
      .select(masteryColumns)
      .from(topicStats)
      .innerJoin(topics, eq(topics.id, topicStats.topicId))
      .where(and(eq(topicStats.userId, userId), gt(attempted, 0), condition))
      .orderBy(weakestFirst);
  }
}
