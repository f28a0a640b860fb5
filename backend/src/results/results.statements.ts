import { inArray, sql } from 'drizzle-orm';

import { PreparedStatement } from '../common/database/prepared-statement.js';
import { ASSESSED_OUTCOMES, CORRECT_OUTCOMES } from '../grading/score-summary.js';
import { upsertRevisionCards } from '../revision/revision.statements.js';
import { insertCohortDeltas } from './cohorts.statements.js';
import { weeklyScoreUpserts } from './weekly-scores.statements.js';

const isAssessed = inArray(sql`outcome`, ASSESSED_OUTCOMES);
const isCorrect = inArray(sql`outcome`, CORRECT_OUTCOMES);

/**
 * Applies the rows of `response_deltas`, whose `sign` is 1 to add and -1 to remove a response.
 * Rows are locked in key order, so concurrent transactions cannot deadlock on them.
 */
const upsertTopicStats = sql`
  insert into topic_stats as stored
    (user_id, topic_id, attempted, correct, time_ms, weighted_attempted, weighted_correct)
  select user_id, topic_id,
    coalesce(sum(sign) filter (where ${isAssessed}), 0),
    coalesce(sum(sign) filter (where ${isCorrect}), 0),
    sum(sign * time_ms),
    coalesce(sum(sign * weight) filter (where ${isAssessed}), 0),
    coalesce(sum(sign * weight) filter (where ${isCorrect}), 0)
  from response_deltas
  where is_counted and (${isAssessed} or time_ms > 0)
  group by user_id, topic_id
  order by user_id, topic_id
  on conflict (user_id, topic_id) do update set
    attempted = stored.attempted + excluded.attempted,
    correct = stored.correct + excluded.correct,
    time_ms = stored.time_ms + excluded.time_ms,
    weighted_attempted = stored.weighted_attempted + excluded.weighted_attempted,
    weighted_correct = stored.weighted_correct + excluded.weighted_correct`;

/** Inserts the results whose `sign` is 1, and applies every result to the statistics. */
export const applyResultDeltas = new PreparedStatement<{ deltas: string }>(
  'apply_result_deltas',
  sql`
    with result_deltas as (
      select * from jsonb_to_recordset(${sql.placeholder('deltas')}) as delta(
        sign int, "attemptId" uuid, "userId" uuid, "testId" uuid, exam exam, "contentVersion" int,
        "submittedAt" timestamptz, "isCounted" boolean, "isRanked" boolean,
        "masteryWeight" numeric, score numeric, "maxScore" numeric, "questionCount" int,
        "correctCount" int, "partialCount" int, "wrongCount" int, "skippedCount" int,
        "bonusCount" int, accuracy float8, "timeSec" int, "timeUsedSec" int, sections jsonb,
        subjects jsonb, responses jsonb, trace json)
    ), response_deltas as (
      select sign, "attemptId" as attempt_id, "userId" as user_id, "isCounted" as is_counted,
        "masteryWeight" as weight, "questionId" as question_id, "topicId" as topic_id,
        "timeMs" as time_ms, difficulty, outcome, marked, visited, marks, value,
        "marksCorrect" as marks_correct, "submittedAt" as submitted_at
      from result_deltas, jsonb_to_recordset(responses) as response(
        "questionId" uuid, "topicId" uuid, outcome outcome, "timeMs" int, marked boolean,
        visited boolean, marks numeric, value jsonb, difficulty difficulty, "marksCorrect" numeric)
    ), histogram_upsert as (
      insert into score_histograms as stored (test_id, score, ranked_count, attempt_count)
      select "testId", score, sum(sign * "isRanked"::int), sum(sign)
      from result_deltas
      where "isCounted"
      group by "testId", score
      order by "testId", score
      on conflict (test_id, score) do update set
        ranked_count = stored.ranked_count + excluded.ranked_count,
        attempt_count = stored.attempt_count + excluded.attempt_count
    ), topic_stats_upsert as (${upsertTopicStats}
    ), cohort_delta_insert as (${insertCohortDeltas}
    ), revision_card_upsert as (${upsertRevisionCards}
    ), trace_insert as (
      insert into attempt_traces (attempt_id, trace)
      select "attemptId", trace from result_deltas where sign = 1
    ), ${weeklyScoreUpserts}, response_insert as (
      insert into graded_responses
        (attempt_id, question_id, topic_id, outcome, time_ms, marked, visited, marks, value,
        difficulty, marks_correct)
      select attempt_id, question_id, topic_id, outcome, time_ms, marked, visited, marks, value,
        difficulty, marks_correct
      from response_deltas where sign = 1
    )
    insert into attempt_results (
      attempt_id, user_id, test_id, exam, content_version, submitted_at, is_counted, is_ranked,
      mastery_weight, score, max_score, question_count, correct_count, partial_count, wrong_count,
      skipped_count, bonus_count, accuracy, time_sec, time_used_sec, sections, subjects)
    select "attemptId", "userId", "testId", exam, "contentVersion", "submittedAt", "isCounted",
      "isRanked", "masteryWeight", score, "maxScore", "questionCount", "correctCount",
      "partialCount", "wrongCount", "skippedCount", "bonusCount", accuracy, "timeSec",
      "timeUsedSec", sections, subjects
    from result_deltas where sign = 1`,
);

interface TopicMove {
  attemptIds: string[];
  questionIds: string[];
  topicId: string;
}

export const moveResponsesToTopic = new PreparedStatement<TopicMove>(
  'move_responses_to_topic',
  sql`
    with moved as (
      update graded_responses as response set topic_id = ${sql.placeholder('topicId')}
      from graded_responses as old
      where (old.attempt_id, old.question_id) = (response.attempt_id, response.question_id)
        and old.question_id = any(${sql.placeholder('questionIds')})
        and old.attempt_id = any(${sql.placeholder('attemptIds')})
      returning old.*, response.topic_id as new_topic_id
    ), response_deltas as (
      select side.*, user_id, is_counted, mastery_weight as weight, outcome, time_ms
      from moved
      join attempt_results using (attempt_id),
      lateral (values (-1, moved.topic_id), (1, moved.new_topic_id)) as side(sign, topic_id)
    )
    ${upsertTopicStats}`,
);
