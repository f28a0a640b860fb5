import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, getTableColumns, ilike, type SQL, sql } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import { Database, type Executor } from '../common/database/database.js';
import { toContainsPattern } from '../common/database/like-pattern.js';
import type { Exam, Subject } from '../common/enums.js';
import { questionCounts, questions, topics } from './questions.tables.js';
import type {
  ChapterSummary,
  Topic,
  TopicInput,
  TopicQuery,
  TopicSummary,
} from './topics.schemas.js';

export interface TopicFilter {
  exam?: Exam;
  subject?: Subject;
  chapters?: string[];
}

/** Subject, chapter and name; a chapter's sort key has an empty name. */
export type TopicSortKey = [Subject, string, string];

const lowerChapter = sql`lower(${topics.chapter})`;
const lowerName = sql`lower(${topics.name})`;

const summedCounts = {
  questionCount: sql<number>`coalesce(sum(${questionCounts.questionCount}), 0)::int`,
  publishedCount: sql<number>`coalesce(sum(${questionCounts.publishedCount}), 0)::int`,
};

/** Returns undefined when `filter` admits every topic. */
export function matchesTopicFilter({ exam, subject, chapters = [] }: TopicFilter): SQL | undefined {
  return and(
    exam && arrayContains(topics.exams, [exam]),
    subject && eq(topics.subject, subject),
    chapters.length > 0
      ? sql`${lowerChapter} in (select lower(unnest(${sql.param(chapters)}::text[])))`
      : undefined,
  );
}

@Injectable()
export class TopicsRepository {
  constructor(private readonly database: Database) {}

  /** Unites the exams of a topic that exists. A new topic takes its chapter's existing spelling. */
  async upsertTopic({ exams, subject, chapter, name }: TopicInput): Promise<Topic[]> {
    const { rows } = await this.database.execute<Topic>(sql`
      insert into topics (exams, subject, chapter, name)
      values (
        ${sql.param([...new Set(exams)])}, ${subject},
        coalesce((select chapter from topics
          where subject = ${subject} and lower(chapter) = lower(${chapter}) limit 1), ${chapter}),
        ${name})
      on conflict (subject, lower(chapter), lower(name)) do update
      set exams = array(select distinct unnest(topics.exams || excluded.exams) order by 1)
      returning id, exams::text[], subject, chapter, name`);
    return rows;
  }

  async findById(executor: Executor, id: string): Promise<Topic | undefined> {
    const [row] = await executor.select().from(topics).where(eq(topics.id, id));
    return row;
  }

  async updateTopic(
    executor: Executor,
    id: string,
    changes: Partial<TopicInput>,
  ): Promise<Topic | undefined> {
    const [row] = await executor.update(topics).set(changes).where(eq(topics.id, id)).returning();
    return row;
  }

  async deleteTopic(executor: Executor, id: string): Promise<boolean> {
    const rows = await executor.delete(topics).where(eq(topics.id, id)).returning();
    return rows.length > 0;
  }

  async listQuestionIds(executor: Executor, topicId: string): Promise<string[]> {
    const rows = await executor
      .select({ id: questions.id })
      .from(questions)
      .where(eq(questions.topicId, topicId));
    return rows.map((row) => row.id);
  }

  async moveQuestions(executor: Executor, questionIds: string[], topicId: string): Promise<void> {
    await executor
      .update(questions)
      .set({ topicId, version: sql`${questions.version} + 1` })
      .where(isAnyOf(questions.id, questionIds));
  }

  async listTopics(query: TopicQuery, after?: TopicSortKey): Promise<TopicSummary[]> {
    return this.database
      .select({ ...getTableColumns(topics), ...summedCounts })
      .from(topics)
      .leftJoin(questionCounts, eq(questionCounts.topicId, topics.id))
      .where(
        and(
          matchesTopicQuery(query),
          after &&
            sql`(${topics.subject}, ${lowerChapter}, ${lowerName}) > (${after[0]}, lower(${after[1]}), lower(${after[2]}))`,
        ),
      )
      .groupBy(topics.id)
      .orderBy(topics.subject, lowerChapter, lowerName)
      .limit(query.limit + 1);
  }

  async listChapters(query: TopicQuery, after?: TopicSortKey): Promise<ChapterSummary[]> {
    return this.database
      .select({
        subject: topics.subject,
        chapter: sql<string>`min(${topics.chapter})`,
        ...summedCounts,
      })
      .from(topics)
      .leftJoin(questionCounts, eq(questionCounts.topicId, topics.id))
      .where(
        and(
          matchesTopicQuery(query),
          after && sql`(${topics.subject}, ${lowerChapter}) > (${after[0]}, lower(${after[1]}))`,
        ),
      )
      .groupBy(topics.subject, lowerChapter)
      .orderBy(topics.subject, lowerChapter)
      .limit(query.limit + 1);
  }
}

function matchesTopicQuery({ exam, subject, chapter, search }: TopicQuery): SQL | undefined {
  return and(
    matchesTopicFilter({ exam, subject, chapters: chapter ? [chapter] : [] }),
    search
      ? ilike(sql`${topics.chapter} || ' ' || ${topics.name}`, toContainsPattern(search))
      : undefined,
  );
}
