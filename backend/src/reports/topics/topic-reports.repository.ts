import { Injectable } from '@nestjs/common';
import { and, arrayOverlaps, count, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { tests } from '../../catalog/catalog.tables.js';
import { isAnyOf } from '../../common/database/any-of.js';
import { Database } from '../../common/database/database.js';
import { ASSESSED_OUTCOMES, CORRECT_OUTCOMES } from '../../grading/score-summary.js';
import { topics } from '../../questions/questions.tables.js';
import { attemptResults, gradedResponses } from '../../results/results.tables.js';
import { matchesReportScope, type ReportScope } from '../report-scope.js';
import type { AnswerCount, SyllabusTopic } from './accuracy-tree.js';

interface MistakesRow {
  attemptId: string;
  testTitle: string;
  submittedAt: Date;
  questionIds: string[];
}

const { topicId, difficulty, outcome } = gradedResponses;
const isResponseOfResult = eq(gradedResponses.attemptId, attemptResults.attemptId);

@Injectable()
export class TopicReportsRepository {
  constructor(private readonly database: Database) {}

  countAttempts(scope: ReportScope): Promise<number> {
    return this.database.$count(attemptResults, matchesReportScope(scope));
  }

  /** Counts the answers of the scope for each topic and difficulty that has any. */
  countAnswers(scope: ReportScope): Promise<AnswerCount[]> {
    const isCorrect = inArray(outcome, CORRECT_OUTCOMES);
    return this.database
      .select({
        topicId,
        difficulty,
        answeredCount: count(),
        correctCount: sql<number>`(count(*) filter (where ${isCorrect}))::int`,
      })
      .from(attemptResults)
      .innerJoin(gradedResponses, isResponseOfResult)
      .where(and(matchesReportScope(scope), inArray(outcome, ASSESSED_OUTCOMES)))
      .groupBy(topicId, difficulty);
  }

  /** Lists the topics of every exam that the scope has an attempt in, and `answeredTopicIds`. */
  listSyllabusTopics(scope: ReportScope, answeredTopicIds: string[]): Promise<SyllabusTopic[]> {
    const { id, subject, chapter, name } = topics;
    const exams = this.database
      .selectDistinct({ exam: attemptResults.exam })
      .from(attemptResults)
      .where(matchesReportScope(scope));
    return this.database
      .select({ id, subject, chapter, name })
      .from(topics)
      .where(or(arrayOverlaps(topics.exams, sql`array${exams}`), isAnyOf(id, answeredTopicIds)))
      .orderBy(subject, chapter, name);
  }

  listMistakes(userId: string, mistakeTopicId: string, limit: number): Promise<MistakesRow[]> {
    const { attemptId, submittedAt } = attemptResults;
    return this.database
      .select({
        attemptId,
        testTitle: tests.title,
        submittedAt,
        questionIds: sql<string[]>`array_agg(${gradedResponses.questionId})`,
      })
      .from(attemptResults)
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .innerJoin(gradedResponses, isResponseOfResult)
      .where(and(matchesReportScope({ userId }), eq(topicId, mistakeTopicId), eq(outcome, 'wrong')))
      .groupBy(attemptId, tests.id)
      .orderBy(desc(submittedAt), desc(attemptId))
      .limit(limit);
  }
}
