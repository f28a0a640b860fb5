import { Injectable } from '@nestjs/common';
import { and, desc, eq, sql } from 'drizzle-orm';

import { type AttemptRow, attempts, attemptVisits } from '../../attempts/attempts.tables.js';
import { tests } from '../../catalog/catalog.tables.js';
import { isAnyOf } from '../../common/database/any-of.js';
import { Database } from '../../common/database/database.js';
import type { AttemptTrace } from '../../results/attempt-trace.js';
import { type TestCohort, testCohorts } from '../../results/cohorts.tables.js';
import type { SectionResult } from '../../results/results.schemas.js';
import {
  type AttemptResultRow,
  attemptResults,
  attemptTraces,
} from '../../results/results.tables.js';
import { matchesReportScope, type ReportScope } from '../report-scope.js';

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

export type VisitSpan = Pick<typeof attemptVisits.$inferSelect, 'questionId' | 'startMs' | 'endMs'>;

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
      .where(matchesReportScope(scope))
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

  listVisits(attemptId: string): Promise<VisitSpan[]> {
    const { questionId, startMs, endMs } = attemptVisits;
    return this.database
      .select({ questionId, startMs, endMs })
      .from(attemptVisits)
      .where(eq(attemptVisits.attemptId, attemptId))
      .orderBy(startMs, questionId);
  }

  async findTopperSections(testId: string): Promise<SectionResult[] | undefined> {
    const [topper] = await this.database
      .select({ sections: attemptResults.sections })
      .from(attemptResults)
      .where(and(eq(attemptResults.testId, testId), sql`${attemptResults.isRanked}`))
      .orderBy(desc(attemptResults.score), attemptResults.submittedAt)
      .limit(1);
    return topper?.sections;
  }
}
