import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, isNull, sql } from 'drizzle-orm';

import { testQuestions, testSections } from '../../catalog/catalog.tables.js';
import { Database } from '../../common/database/database.js';
import { attemptResults, gradedResponses } from '../../results/results.tables.js';
import { revisionCards } from '../../revision/revision.tables.js';
import { matchesReportScope, type ReportScope } from '../report-scope.js';
import type { CauseTotal } from './causes.schemas.js';

@Injectable()
export class CausesRepository {
  constructor(private readonly database: Database) {}

  listTotals(scope: ReportScope): Promise<CauseTotal[]> {
    const { cause } = revisionCards;
    const { questionId } = gradedResponses;
    const { testId } = attemptResults;
    const marksLost = sql`sum(${testSections.marksCorrect} - ${gradedResponses.marks})`.mapWith(
      Number,
    );
    return this.database
      .select({ cause, answerCount: count(), marksLost })
      .from(attemptResults)
      .innerJoin(gradedResponses, eq(gradedResponses.attemptId, attemptResults.attemptId))
      .innerJoin(
        testQuestions,
        and(eq(testQuestions.testId, testId), eq(testQuestions.questionId, questionId)),
      )
      .innerJoin(
        testSections,
        and(
          eq(testSections.testId, testId),
          eq(testSections.position, testQuestions.sectionPosition),
        ),
      )
      .leftJoin(
        revisionCards,
        and(eq(revisionCards.userId, scope.userId), eq(revisionCards.questionId, questionId)),
      )
      .where(and(matchesReportScope(scope), eq(gradedResponses.outcome, 'wrong')))
      .groupBy(cause)
      .orderBy(isNull(cause), desc(marksLost), cause);
  }
}
