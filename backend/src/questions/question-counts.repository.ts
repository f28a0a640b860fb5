import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import type { Transaction } from '../common/database/database.js';
import { questions, topics } from './questions.tables.js';

@Injectable()
export class QuestionCountsRepository {
  /**
   * Call it after every write that adds, deletes, moves, publishes or unpublishes questions, with
   * their topics from before and after the write. A null id is ignored.
   */
  async recountQuestions(transaction: Transaction, topicIds: (string | null)[]): Promise<void> {
    await lockCounts(transaction);
    const ids = [...new Set(topicIds)].filter((id) => id !== null);
    await transaction.execute(sql`
      insert into question_counts (topic_id, question_count, published_count)
      select topics.id, counts.* from topics, lateral (
        select count(*) as question_count,
          count(*) filter (where status = 'published') as published_count
        from questions where topic_id = topics.id
      ) as counts
      where ${isAnyOf(topics.id, ids)}
      on conflict (topic_id) do update
      set question_count = excluded.question_count, published_count = excluded.published_count`);
  }

  /** For a bulk insert, where a recount after each batch would read the topics again and again. */
  async addNewQuestions(transaction: Transaction, questionIds: string[]): Promise<void> {
    await lockCounts(transaction);
    await transaction.execute(sql`
      insert into question_counts (topic_id, question_count, published_count)
      select topic_id, count(*), count(*) filter (where status = 'published')
      from questions
      where ${isAnyOf(questions.id, questionIds)} and topic_id is not null
      group by topic_id
      on conflict (topic_id) do update
      set question_count = question_counts.question_count + excluded.question_count,
        published_count = question_counts.published_count + excluded.published_count`);
  }
}

/** Without the lock, each of two concurrent writers would store a count that omits the other's rows. */
async function lockCounts(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('question counts'))`);
}
