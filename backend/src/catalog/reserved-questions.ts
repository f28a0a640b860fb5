import { type Column, type SQL, sql } from 'drizzle-orm';

import { RANKED_GRACE_MS } from '../attempts/attempt-rules.js';
import { addMs } from '../common/durations.js';

/**
 * True for a question that practice and revision must not serve to the user: it is in a series
 * test that the user can still sit or is sitting, and has not submitted. A submit by the server
 * does not count while a late submit from the device could still be ranked.
 */
export function isReservedFor(userId: string, questionId: Column | SQL, now: Date): SQL {
  // `offset 0` keeps this an index lookup per question, whose cost is independent of the catalogue.
  return sql`exists (
    select from test_questions as reserved
    where reserved.question_id = ${questionId} and ${isInUnsubmittedTest(userId, now)}
    offset 0)`;
}

/** Selects those of `questionIdsQuery` that `isReservedFor` the user, in one pass over the index. */
export function selectReservedIds(userId: string, questionIdsQuery: SQL, now: Date): SQL {
  return sql`(
    select question_id from test_questions as reserved
    where reserved.question_id = any(array(${questionIdsQuery}))
      and ${isInUnsubmittedTest(userId, now)})`;
}

/** The condition on a row of `test_questions` that has the alias `reserved`. */
function isInUnsubmittedTest(userId: string, now: Date): SQL {
  const graceStart = addMs(now, -RANKED_GRACE_MS).toISOString();
  return sql`reserved.test_id not in (
      select test_id from attempts
      where user_id = ${userId} and status = 'submitted'
        and (submission_kind <> 'server' or ends_at < ${graceStart} or key_served_at is not null))
    and (
      select series_id is not null and (published or id in (
        select test_id from attempts where user_id = ${userId} and status <> 'abandoned'))
      from tests where id = reserved.test_id)`;
}
