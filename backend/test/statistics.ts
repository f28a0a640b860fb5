import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '../src/common/database/database.js';

const rebuiltHistograms = sql`
  select test_id, score, count(*) filter (where is_ranked), count(*)
  from attempt_results
  join (select attempt_id, sum(marks) as score from graded_responses group by 1) as totals
    using (attempt_id, score)
  where is_counted group by test_id, score`;

const rebuiltTopicStats = sql`
  select user_id, topic_id, sum(answered), sum(correct), sum(time_ms),
    sum(answered * mastery_weight), sum(correct * mastery_weight)
  from graded_responses
  join attempt_results using (attempt_id),
  lateral (
    select (outcome in ('correct', 'partial', 'wrong'))::int as answered,
      (outcome in ('correct', 'partial'))::int as correct
  ) as flags
  where is_counted group by user_id, topic_id having sum(answered + time_ms) > 0`;

const orphanedResponses = sql`
  select attempt_id, question_id from graded_responses
  where not exists (select from attempt_results where attempt_id = graded_responses.attempt_id)`;

/** Lists the rows in which the statistics differ from a rebuild from the graded responses. */
export async function listStatisticsDifferences(database: Database): Promise<object[]> {
  const results = await Promise.all([
    database.execute(selectDifference(sql`table score_histograms`, rebuiltHistograms)),
    database.execute(selectDifference(sql`table topic_stats`, rebuiltTopicStats)),
    database.execute(orphanedResponses),
  ]);
  return results.flatMap(({ rows }) => rows);
}

function selectDifference(stored: SQL, rebuilt: SQL): SQL {
  return sql`((${stored}) except (${rebuilt})) union all ((${rebuilt}) except (${stored}))`;
}
