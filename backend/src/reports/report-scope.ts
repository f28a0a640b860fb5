import { and, eq, gte, type SQL, sql } from 'drizzle-orm';

import type { Exam } from '../common/enums.js';
import { attemptResults, gradedResponses } from '../results/results.tables.js';

/** The submitted attempts that a report covers. An absent field does not filter. */
export interface ReportScope {
  userId: string;
  exam?: Exam;
  since?: Date;
}

/** Returns the condition on `attemptResults` that selects the attempts of the scope. */
export function matchesReportScope({ userId, exam, since }: ReportScope): SQL | undefined {
  return and(
    eq(attemptResults.userId, userId),
    exam && eq(attemptResults.exam, exam),
    since && gte(attemptResults.submittedAt, since),
  );
}

/**
 * Returns the condition on `gradedResponses` that selects the responses of the scope. With a join
 * in place of the array, the planner can choose to scan every user's responses.
 */
export function isResponseInScope(scope: ReportScope): SQL {
  return sql`${gradedResponses.attemptId} = any(array(
    select ${attemptResults.attemptId} from ${attemptResults} where ${matchesReportScope(scope)}))`;
}
