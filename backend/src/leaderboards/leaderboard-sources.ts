import { type SQL, sql } from 'drizzle-orm';

import { toIndiaWeekStart } from '../common/database/india-time-sql.js';
import type { Exam } from '../common/enums.js';

/** The queries of one leaderboard. An entry has `user_id`, `score`, `test_count` and `ordinal`. */
export interface LeaderboardSource {
  entries: SQL;
  /** Has `score` and `entry_count`. */
  histogram: SQL;
  /** Finds the entries by user, without a scan of `entries`. */
  selectEntriesOf: (userIds: string[]) => SQL;
}

/** `offset 0` keeps the planner from flattening the lookup into a scan of the whole leaderboard. */
function selectPerUser(userIds: string[], lookup: SQL): SQL {
  return sql`
    select entry.* from unnest(${sql.param(userIds)}::uuid[]) as member(id),
    lateral (${lookup} offset 0) as entry`;
}

export function createTestSource(testId: string): LeaderboardSource {
  const rankedResults = sql`
    select user_id, score, 1 as test_count, ordinal from attempt_results where is_ranked`;
  return {
    entries: sql`${rankedResults} and test_id = ${testId}`,
    histogram: sql`
      select score, ranked_count as entry_count from score_histograms where test_id = ${testId}`,
    selectEntriesOf: (userIds) =>
      selectPerUser(
        userIds,
        sql`${rankedResults} and attempt_id = any(array(
          select id from attempts where user_id = member.id and test_id = ${testId}))`,
      ),
  };
}

/** Covers the week that contains `time`. */
export function createWeeklySource(exam: Exam, time: Date): LeaderboardSource {
  const isInWeek = sql`exam = ${exam} and week_start = ${toIndiaWeekStart(sql.param(time))}`;
  const entries = sql`
    select user_id, score, test_count, ordinal from weekly_scores
    where ${isInWeek} and test_count > 0`;
  return {
    entries,
    histogram: sql`
      select score, student_count as entry_count from weekly_score_histograms where ${isInWeek}`,
    selectEntriesOf: (userIds) => selectPerUser(userIds, sql`${entries} and user_id = member.id`),
  };
}

/** Narrows `source` to `userIds`, who are then ranked among themselves. */
export function restrictSource(source: LeaderboardSource, userIds: string[]): LeaderboardSource {
  const entries = source.selectEntriesOf(userIds);
  const histogram = sql`
    select score, count(*) as entry_count from (${entries}) as entry group by score`;
  return { ...source, entries, histogram };
}
