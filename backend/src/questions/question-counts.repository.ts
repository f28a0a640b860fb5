import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { isAnyOf } from '../common/database/any-of.js';
import type { Transaction } from '../common/database/database.js';
import { topics } from './questions.tables.js';

@Injectable()
export class QuestionCountsRepository {
  /**
   * Call it after every write that adds, deletes, moves, publishes or unpublishes questions, with
   * their topics from before and after the write. A null id is ignored.
   */
  async recountQuestions(transaction: Transaction, topicIds: (string | null)[]): Promise<void> {
    // Without the lock, each of two concurrent writers would store a count that omits the other's rows.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('question counts'))`);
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
}
