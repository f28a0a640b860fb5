import { inArray, type SQL, sql } from 'drizzle-orm';

import { PreparedStatement } from '../common/database/prepared-statement.js';
import { CORRECT_OUTCOMES } from '../grading/score-summary.js';

const MIN_SOLVER_COUNT = sql.raw('30');

const testId = sql`${sql.placeholder('testId')}::uuid`;
const isCorrect = inArray(sql`outcome`, CORRECT_OUTCOMES);

/** Reads `result_deltas` and `response_deltas` of the statement that it is part of. */
export const insertCohortDeltas = sql`
  insert into cohort_deltas (test_id, sign, sections, question_ids, outcomes, times_sec)
  select "testId", sign, sections, question_ids, outcomes, times_sec
  from result_deltas
  join (
    select attempt_id as "attemptId", sign, array_agg(question_id) as question_ids,
      array_agg(outcome) as outcomes, array_agg(nullif((time_ms + 500) / 1000, 0)) as times_sec
    from response_deltas group by attempt_id, sign
  ) as lists using ("attemptId", sign)
  where "isRanked"
  order by sign`;

/** Moves the oldest deltas of a test into the counters, and returns how many they were. */
export const foldCohortDeltas = new PreparedStatement<
  { testId: string; limit: number },
  { deltaCount: number }
>(
  'fold_cohort_deltas',
  sql`
    with deltas as (
      delete from cohort_deltas
      where test_id = ${testId} and id = any(array(
        select id from cohort_deltas where test_id = ${testId}
        order by id limit ${sql.placeholder('limit')}))
      returning *
    ), responses as (
      select sign, response.*
      from deltas, unnest(question_ids, outcomes, times_sec)
        as response(question_id, outcome, time_sec)
    ), question_upsert as (
      insert into question_cohorts as stored
        (test_id, question_id, student_count, correct_count, bonus_count)
      select ${testId}, question_id, sum(sign),
        sum(sign * (${isCorrect})::int), sum(sign * (outcome = 'bonus')::int)
      from responses group by question_id
      on conflict (test_id, question_id) do update set
        student_count = stored.student_count + excluded.student_count,
        correct_count = stored.correct_count + excluded.correct_count,
        bonus_count = stored.bonus_count + excluded.bonus_count
    ), bin_upsert as (
      insert into question_time_bins as stored
        (test_id, question_id, time_sec, seen_count, correct_count)
      select ${testId}, question_id, time_sec, sum(sign), sum(sign * (${isCorrect})::int)
      from responses where time_sec is not null group by question_id, time_sec
      on conflict (test_id, question_id, time_sec) do update set
        seen_count = stored.seen_count + excluded.seen_count,
        correct_count = stored.correct_count + excluded.correct_count
    ), section_upsert as (
      insert into section_cohorts as stored
        (test_id, section_index, student_count, score, correct_count, wrong_count, time_sec)
      select ${testId}, number - 1, sum(sign), sum(sign * score), sum(sign * correct_count),
        sum(sign * wrong_count), sum(sign * time_sec)
      from deltas, rows from (
        jsonb_to_recordset(sections)
          as (score numeric, "correctCount" int, "wrongCount" int, "timeSec" int)
      ) with ordinality as section(score, correct_count, wrong_count, time_sec, number)
      group by number
      on conflict (test_id, section_index) do update set
        student_count = stored.student_count + excluded.student_count,
        score = stored.score + excluded.score,
        correct_count = stored.correct_count + excluded.correct_count,
        wrong_count = stored.wrong_count + excluded.wrong_count,
        time_sec = stored.time_sec + excluded.time_sec
    )
    select count(*)::int as "deltaCount" from deltas`,
);

export const deleteEmptyCohortRows = new PreparedStatement<{ testId: string }>(
  'delete_empty_cohort_rows',
  sql`
    with bin_delete as (
      delete from question_time_bins where test_id = ${testId} and seen_count = 0
    ), question_delete as (
      delete from question_cohorts where test_id = ${testId} and student_count = 0
    ), section_delete as (
      delete from section_cohorts where test_id = ${testId} and student_count = 0
    )
    delete from test_cohorts where test_id = ${testId}`,
);

/** The mean of the two middle times of a histogram, given its running and total counts. */
function selectMedian(runningCount: SQL, totalCount: SQL): SQL {
  return sql`(
    min(time_sec) filter (where ${runningCount} * 2 >= ${totalCount})
    + min(time_sec) filter (where ${runningCount} * 2 > ${totalCount})
  )::float8 / 2`;
}

/** Computes the medians of a test, and inserts its row of `test_cohorts`. */
export const summarizeCohort = new PreparedStatement<{ testId: string }>(
  'summarize_cohort',
  sql`
    with questions as (
      select question.*, figures.*
      from question_cohorts as question, lateral (
        select ${selectMedian(sql`seen_so_far`, sql`seen_total`)} as median_time_sec,
          case when max(correct_total) >= ${MIN_SOLVER_COUNT}
            then ${selectMedian(sql`correct_so_far`, sql`correct_total`)} end as solver_time_sec
        from (
          select time_sec,
            sum(seen_count) over running as seen_so_far, sum(seen_count) over () as seen_total,
            sum(correct_count) over running as correct_so_far,
            sum(correct_count) over () as correct_total
          from question_time_bins as bin
          where (bin.test_id, bin.question_id) = (question.test_id, question.question_id)
          window running as (order by time_sec rows unbounded preceding)
        ) as bins
      ) as figures
      where test_id = ${testId}
    )
    insert into test_cohorts
      (test_id, student_count, correct_shares, median_times_sec, solver_times_sec)
    select test_id, max(student_count),
      json_agg(case when bonus_count = 0
        then round(correct_count::numeric / student_count, 4) end order by position),
      json_agg(median_time_sec order by position),
      json_agg(solver_time_sec order by position)
    from questions join test_questions using (test_id, question_id)
    group by test_id`,
);
