import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { isReservedFor } from '../catalog/reserved-questions.js';
import { Database, type Transaction } from '../common/database/database.js';
import type { Exam } from '../common/enums.js';
import { isUsedInTest } from '../questions/question-conditions.js';
import { questions, topics } from '../questions/questions.tables.js';
import { matchesTopicFilter } from '../questions/topics.repository.js';
import type { PracticeFilter, PracticeSource, QuestionGroup } from './practice.schemas.js';

/** Reads the questions that a student may practise. */
@Injectable()
export class PracticePoolRepository {
  constructor(private readonly database: Database) {}

  async listGroups(userId: string, exam: Exam, now: Date): Promise<QuestionGroup[]> {
    const { unseen, wrong, bookmarked } = buildSourceConditions(userId);
    const { rows } = await this.database.execute<QuestionGroup>(sql`
      select subject, min(chapter) as chapter, difficulty, json_build_object(
        'any', sum(total), 'unseen', sum(unseen), 'wrong', sum(wrong), 'bookmarked', sum(bookmarked)
      ) as counts
      from (
        select topic_id, difficulty, count(*) as total,
          count(*) filter (where ${unseen}) as unseen,
          count(*) filter (where ${wrong}) as wrong,
          count(*) filter (where ${bookmarked}) as bookmarked
        ${fromPool(userId, { exam }, now)}
        group by topic_id, difficulty
      ) as topic_counts
      -- The planner underestimates the pool, and would join by comparing every pair of rows.
      cross join lateral (select subject, chapter from topics where id = topic_id offset 0) as topic
      group by subject, lower(chapter), difficulty
      order by subject, lower(chapter), difficulty`);
    return rows;
  }

  /**
   * Takes one question from each topic in turn. Within a topic, unseen questions come first, then
   * mistakes that are not yet fixed, then the rest, each in random order.
   */
  async pickQuestionIds(
    userId: string,
    filter: PracticeFilter,
    limit: number,
    now: Date,
  ): Promise<string[]> {
    const isUnfixed = hasCard(userId, sql`due_at is not null`);
    const { rows } = await this.database.execute<{ id: string }>(sql`
      select pool.id ${fromPool(userId, filter, now)}
      where ${buildSourceConditions(userId)[filter.source ?? 'any']}
      order by
        row_number() over (partition by topic_id order by is_seen, not ${isUnfixed}, random()),
        is_seen, random()
      limit ${limit}`);
    return rows.map(({ id }) => id);
  }

  /**
   * Keeps editors from deleting the questions or changing their type until the transaction ends.
   * Leaves out a question that an editor is writing or has withdrawn.
   */
  async lockQuestions(transaction: Transaction, ids: string[]): Promise<string[]> {
    const rows = await transaction
      .select({ id: questions.id })
      .from(questions)
      .where(and(inArray(questions.id, ids), eq(questions.status, 'published')))
      .for('share', { skipLocked: true });
    return ids.filter((id) => rows.some((row) => row.id === id));
  }
}

function fromPool(userId: string, filter: PracticeFilter, now: Date): SQL {
  return sql`from (${selectPool(userId, filter, now)}) as pool`;
}

/** Conditions on the rows of `fromPool`. */
function buildSourceConditions(userId: string): Record<PracticeSource, SQL> {
  return {
    any: sql`true`,
    unseen: sql`not pool.is_seen`,
    wrong: hasCard(userId, sql`mistake_count > 0`),
    bookmarked: hasCard(userId, sql`is_bookmarked`),
  };
}

/** PostgreSQL hashes this subquery once, whereas a join looks up a card for each question. */
function hasCard(userId: string, condition: SQL): SQL {
  return sql`(pool.id in (
    select question_id from revision_cards where user_id = ${userId} and ${condition}))`;
}

/**
 * A seen question is one from a submitted attempt. An unseen one must be open for practice and in
 * no series test, which withholds the questions of draft tests too.
 */
function selectPool(userId: string, filter: PracticeFilter, now: Date): SQL {
  const columns = sql`${questions.id}, ${questions.topicId}, ${questions.difficulty}`;
  const isSeen = sql`${questions.id} in (select question_id ${fromOwnResponses(userId)})`;
  const isUsable = and(
    eq(questions.status, 'published'),
    sql`${questions.id} not in (
      select id from questions as regraded
      where grading_override is not null and grading_override ->> 'kind' <> 'acceptedOptions')`,
    matchesFilter(userId, filter),
  );
  return sql`
    select ${columns}, true as is_seen from ${questions}
    where ${isUsable} and ${isSeen} and not ${isReservedFor(userId, questions.id, now)}
    union all
    select ${columns}, false from ${questions}
    where ${isUsable} and ${questions.isOpenForPractice} and not ${isUsedInTest} and not ${isSeen}`;
}

/** With a join in place of the array, the planner can choose to scan every user's responses. */
function fromOwnResponses(userId: string): SQL {
  return sql`from graded_responses
    where attempt_id = any(array(select attempt_id from attempt_results where user_id = ${userId}))`;
}

function matchesFilter(userId: string, filter: PracticeFilter): SQL | undefined {
  const { exam, topicIds, relatedQuestionIds, chapters, difficulties } = filter;
  const topicCondition = and(
    matchesTopicFilter({ exam }),
    topicIds && inArray(topics.id, topicIds),
    relatedQuestionIds &&
      sql`${topics.id} in (select topic_id ${fromOwnResponses(userId)}
        and question_id = any(${sql.param(relatedQuestionIds)}))`,
    chapters &&
      sql`(${topics.subject}, lower(${topics.chapter})) in (
        select subject, lower(chapter)
        from json_to_recordset(${JSON.stringify(chapters)}) as chosen (subject subject, chapter text))`,
  );
  return and(
    topicCondition &&
      sql`${questions.topicId} in (select ${topics.id} from ${topics} where ${topicCondition})`,
    difficulties && inArray(questions.difficulty, difficulties),
  );
}
