import { sql } from 'drizzle-orm';

import { toIndiaWeekStart } from '../common/database/india-time-sql.js';

/**
 * Common table expressions that apply the ranked rows of `result_deltas` to the weekly scores, and
 * move each changed student between histogram bins. Rows are locked in key order.
 */
export const weeklyScoreUpserts = sql`
  weekly_deltas as (
    select "userId" as user_id, exam, ${toIndiaWeekStart(sql`"submittedAt"`)} as week_start,
      sum(sign * score) as score, sum(sign) as test_count
    from result_deltas
    where "isRanked"
    group by 1, 2, 3
    having sum(sign * score) <> 0 or sum(sign) <> 0
  ), weekly_totals as (
    insert into weekly_scores as stored (user_id, exam, week_start, score, test_count)
    select * from weekly_deltas order by user_id, exam, week_start
    on conflict (user_id, exam, week_start) do update set
      score = stored.score + excluded.score,
      test_count = stored.test_count + excluded.test_count
    returning user_id, exam, week_start, score, test_count
  ), weekly_histogram_upsert as (
    insert into weekly_score_histograms as stored (exam, week_start, score, student_count)
    select exam, week_start, bin.score, sum(bin.sign)
    from weekly_totals as total
    join weekly_deltas as delta using (user_id, exam, week_start),
    lateral (values
      (-1, total.score - delta.score, total.test_count - delta.test_count),
      (1, total.score, total.test_count)
    ) as bin(sign, score, test_count)
    where bin.test_count > 0
    group by exam, week_start, bin.score
    order by exam, week_start, bin.score
    on conflict (exam, week_start, score) do update set
      student_count = stored.student_count + excluded.student_count
  )`;
