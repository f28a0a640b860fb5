import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';

import { type AttemptRow, attempts } from '../../attempts/attempts.tables.js';
import { tests } from '../../catalog/catalog.tables.js';
import { isAnyOf } from '../../common/database/any-of.js';
import { Database } from '../../common/database/database.js';
import { getFirstRow } from '../../common/database/first-row.js';
import { PreparedStatement } from '../../common/database/prepared-statement.js';
import type { AttemptTrace } from '../../results/attempt-trace.js';
import { type TestCohort, testCohorts } from '../../results/cohorts.tables.js';
import type { SectionResult } from '../../results/results.schemas.js';
import {
  type AttemptResultRow,
  attemptResults,
  attemptTraces,
} from '../../results/results.tables.js';
import { isSeriesResult } from '../../results/series-results.js';
import { matchesReportScope, type ReportScope } from '../report-scope.js';
import type { AttemptTimeline } from './strategy.schemas.js';

export interface TracedAttempt extends Pick<
  AttemptResultRow,
  'attemptId' | 'correctCount' | 'wrongCount' | 'timeSec'
> {
  trace: AttemptTrace;
  solverTimesSec: TestCohort['solverTimesSec'] | null;
}

export interface DetailedAttempt
  extends
    TracedAttempt,
    Pick<AttemptResultRow, 'testId' | 'submittedAt' | 'maxScore' | 'timeUsedSec' | 'sections'>,
    Pick<AttemptRow, 'submissionKind' | 'endsAt' | 'keyServedAt'> {
  testTitle: string;
  durationSec: number;
  /** In the order of the paper. */
  questionIds: string[];
}

type Visits = AttemptTimeline['visits'];

const tracedColumns = {
  attemptId: attemptResults.attemptId,
  correctCount: attemptResults.correctCount,
  wrongCount: attemptResults.wrongCount,
  timeSec: attemptResults.timeSec,
  trace: attemptTraces.trace,
  solverTimesSec: testCohorts.solverTimesSec,
};

const detailedColumns = {
  ...tracedColumns,
  testId: attemptResults.testId,
  submittedAt: attemptResults.submittedAt,
  maxScore: attemptResults.maxScore,
  timeUsedSec: attemptResults.timeUsedSec,
  sections: attemptResults.sections,
  submissionKind: attempts.submissionKind,
  endsAt: attempts.endsAt,
  keyServedAt: attempts.keyServedAt,
  testTitle: tests.title,
  durationSec: sql<number>`${tests.durationMin} * 60`,
  questionIds: sql<string[]>`(
    select json_agg(question_id order by test_questions.position)
    from test_questions where test_questions.test_id = tests.id)`,
};

/** One JSON value, which parses far faster than up to 5,000 rows. */
const selectVisits = new PreparedStatement<
  { attemptId: string; testId: string },
  { visits: Visits }
>(
  'select_timeline_visits',
  sql`
    select coalesce(json_agg(visit order by "startMs", "questionIndex"), '[]') as visits
    from (
      select position as "questionIndex", start_ms as "startMs", end_ms as "endMs"
      from attempt_visits join test_questions using (question_id)
      where attempt_id = ${sql.placeholder('attemptId')} and test_id = ${sql.placeholder('testId')}
    ) as visit`,
);

const hasTrace = eq(attemptTraces.attemptId, attemptResults.attemptId);
const hasCohort = eq(testCohorts.testId, attemptResults.testId);
const LATEST_FIRST = [desc(attemptResults.submittedAt), desc(attemptResults.attemptId)];

@Injectable()
export class StrategyRepository {
  constructor(private readonly database: Database) {}

  /** Latest first. */
  listTracedAttempts(scope: ReportScope): Promise<TracedAttempt[]> {
    return this.database
      .select(tracedColumns)
      .from(attemptResults)
      .innerJoin(attemptTraces, hasTrace)
      .leftJoin(testCohorts, hasCohort)
      .where(and(matchesReportScope(scope), isSeriesResult))
      .orderBy(...LATEST_FIRST);
  }

  /** Lists those of `attemptIds` that `userId` has submitted, latest first. */
  listDetailedAttempts(userId: string, attemptIds: string[]): Promise<DetailedAttempt[]> {
    return this.database
      .select(detailedColumns)
      .from(attemptResults)
      .innerJoin(attemptTraces, hasTrace)
      .innerJoin(attempts, eq(attempts.id, attemptResults.attemptId))
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .leftJoin(testCohorts, hasCohort)
      .where(and(isAnyOf(attemptResults.attemptId, attemptIds), eq(attemptResults.userId, userId)))
      .orderBy(...LATEST_FIRST);
  }

  async listVisits({ attemptId, testId }: DetailedAttempt): Promise<Visits> {
    return getFirstRow(await selectVisits.execute(this.database, { attemptId, testId })).visits;
  }

  /** The topper is the first row of the test's leaderboard. */
  async findTopperSections(testId: string): Promise<SectionResult[] | undefined> {
    const [topper] = await this.database
      .select({ sections: attemptResults.sections })
      .from(attemptResults)
      .where(and(eq(attemptResults.testId, testId), sql`${attemptResults.isRanked}`))
      .orderBy(sql`-${attemptResults.score}`, attemptResults.ordinal)
      .limit(1);
    return topper?.sections;
  }
}
