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

const storedWeeklyScores = sql`
  select user_id, exam, week_start, score, test_count from weekly_scores where test_count <> 0`;

const rebuiltWeeklyScores = sql`
  select user_id, exam, date_trunc('week', submitted_at at time zone interval '+05:30')::date,
    sum(score), count(*)
  from attempt_results where is_ranked group by 1, 2, 3`;

const storedWeeklyHistograms = sql`select * from weekly_score_histograms where student_count <> 0`;

const rebuiltWeeklyHistograms = sql`
  select exam, week_start, score, count(*) from weekly_scores where test_count > 0 group by 1, 2, 3`;

const orphanedResponses = sql`
  select attempt_id, question_id from graded_responses
  where not exists (select from attempt_results where attempt_id = graded_responses.attempt_id)`;

/** Lists the rows in which the statistics differ from a rebuild from the graded responses. */
export async function listStatisticsDifferences(database: Database): Promise<object[]> {
  const results = await Promise.all([
    database.execute(selectDifference(sql`table score_histograms`, rebuiltHistograms)),
    database.execute(selectDifference(sql`table topic_stats`, rebuiltTopicStats)),
    database.execute(selectDifference(storedWeeklyScores, rebuiltWeeklyScores)),
    database.execute(selectDifference(storedWeeklyHistograms, rebuiltWeeklyHistograms)),
    database.execute(orphanedResponses),
  ]);
  return results.flatMap(({ rows }) => rows);
}

function selectDifference(stored: SQL, rebuilt: SQL): SQL {
  return sql`((${stored}) except (${rebuilt})) union all ((${rebuilt}) except (${stored}))`;
}
