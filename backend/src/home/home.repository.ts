import { Injectable } from '@nestjs/common';
import { and, countDistinct, desc, eq, isNotNull } from 'drizzle-orm';

import { isInProgress } from '../attempts/attempts.repository.js';
import { attemptAnswers, attempts } from '../attempts/attempts.tables.js';
import { tests } from '../catalog/catalog.tables.js';
import { Database } from '../common/database/database.js';
import { attemptResults } from '../results/results.tables.js';
import { isSeriesResult } from '../results/series-results.js';
import type { Home, LastScore, RunningAttempt } from './home.schemas.js';

type OpenAttemptRow = Omit<RunningAttempt, 'startedAt' | 'endsAt'> & {
  startedAt: Date;
  endsAt: Date;
};
type ScoreRow = Omit<LastScore, 'submittedAt' | 'scoreShareChange' | 'recentScoreShares'> & {
  submittedAt: Date;
};

const testColumns = { testId: tests.id, testTitle: tests.title, exam: tests.exam };

@Injectable()
export class HomeRepository {
  constructor(private readonly database: Database) {}

  listAttemptsInProgress(userId: string): Promise<OpenAttemptRow[]> {
    return this.database
      .select({
        id: attempts.id,
        ...testColumns,
        startedAt: attempts.startedAt,
        endsAt: attempts.endsAt,
        answeredCount: this.database.$count(
          attemptAnswers,
          and(eq(attemptAnswers.attemptId, attempts.id), isNotNull(attemptAnswers.value)),
        ),
        questionCount: tests.questionCount,
      })
      .from(attempts)
      .innerJoin(tests, eq(tests.id, attempts.testId))
      .where(and(eq(attempts.userId, userId), isInProgress))
      .orderBy(attempts.endsAt);
  }

  /** Lists the newest results in the exam of the user's last result, newest first. */
  listRecentScores(userId: string, limit: number): Promise<ScoreRow[]> {
    const { attemptId, submittedAt, score, maxScore, accuracy, exam } = attemptResults;
    const isOwn = and(eq(attemptResults.userId, userId), isSeriesResult);
    const newestFirst = [desc(submittedAt), desc(attemptId)];
    const lastExam = this.database
      .select({ exam })
      .from(attemptResults)
      .where(isOwn)
      .orderBy(...newestFirst)
      .limit(1);
    return this.database
      .select({ attemptId, ...testColumns, submittedAt, score, maxScore, accuracy })
      .from(attemptResults)
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .where(and(isOwn, eq(exam, lastExam)))
      .orderBy(...newestFirst)
      .limit(limit);
  }

  async listSubmissionTimes(userId: string): Promise<Date[]> {
    const rows = await this.database
      .select({ submittedAt: attemptResults.submittedAt })
      .from(attemptResults)
      .where(eq(attemptResults.userId, userId));
    return rows.map(({ submittedAt }) => submittedAt);
  }

  countTestsByExam(userId: string): Promise<Home['exams']> {
    return this.database
      .select({ exam: attemptResults.exam, testCount: countDistinct(attemptResults.testId) })
      .from(attemptResults)
      .where(and(eq(attemptResults.userId, userId), isSeriesResult))
      .groupBy(attemptResults.exam)
      .orderBy(attemptResults.exam);
  }
}
