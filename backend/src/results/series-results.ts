import { sql } from 'drizzle-orm';

/**
 * The condition on `attemptResults` that leaves out private practice. A student chooses the
 * questions of a practice test, so its score is comparable with no other.
 */
export const isSeriesResult = sql`(
  select result_test.series_id is not null from tests as result_test
  where result_test.id = attempt_results.test_id)`;
