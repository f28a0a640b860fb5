import { Injectable } from '@nestjs/common';
import { and, arrayOverlaps, desc, eq, inArray, sql } from 'drizzle-orm';

import { tests } from '../../catalog/catalog.tables.js';
import { Database } from '../../common/database/database.js';
import { ASSESSED_OUTCOMES, CORRECT_OUTCOMES } from '../../grading/score-summary.js';
import { topics } from '../../questions/questions.tables.js';
import { attemptResults, gradedResponses } from '../../results/results.tables.js';
import { isResponseInScope, matchesReportScope, type ReportScope } from '../report-scope.js';
import type { AnswerCount, SyllabusTopic } from './accuracy-tree.js';

interface MistakesRow {
  attemptId: string;
  testTitle: string;
  submittedAt: Date;
  questionIds: string[];
}

const { topicId, outcome } = gradedResponses;
const isAnswered = inArray(outcome, ASSESSED_OUTCOMES);

@Injectable()
export class TopicReportsRepository {
  constructor(private readonly database: Database) {}

  countAttempts(scope: ReportScope): Promise<number> {
    return this.database.$count(attemptResults, matchesReportScope(scope));
  }

  /**
   * Counts the answers of the scope for each topic and difficulty that has any. It is raw SQL
   * because the query builder's mapping of over 1,000 rows costs several milliseconds.
   */
  async countAnswers(scope: ReportScope): Promise<AnswerCount[]> {
    const { rows } = await this.database.execute<AnswerCount>(sql`
      select topic_id as "topicId", difficulty, count(*)::int as "answeredCount",
        count(*) filter (where ${inArray(outcome, CORRECT_OUTCOMES)})::int as "correctCount"
      from graded_responses
      where ${isResponseInScope(scope)} and ${isAnswered}
      group by topic_id, difficulty`);
    return rows;
  }

  async listAnsweredTopicIds(scope: ReportScope): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ topicId })
      .from(gradedResponses)
      .where(and(isResponseInScope(scope), isAnswered));
    return rows.map((row) => row.topicId);
  }

  /** Lists every topic. The syllabus is that of the exams in which the scope has an attempt. */
  listTopics(scope: ReportScope): Promise<(SyllabusTopic & { isInSyllabus: boolean })[]> {
    const { id, subject, chapter, name } = topics;
    const exams = this.database
      .selectDistinct({ exam: attemptResults.exam })
      .from(attemptResults)
      .where(matchesReportScope(scope));
    const isInSyllabus = arrayOverlaps(topics.exams, sql`array${exams}`).mapWith(Boolean);
    return this.database
      .select({ id, subject, chapter, name, isInSyllabus })
      .from(topics)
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
      .from(gradedResponses)
      .innerJoin(attemptResults, eq(attemptId, gradedResponses.attemptId))
      .innerJoin(tests, eq(tests.id, attemptResults.testId))
      .where(and(isResponseInScope({ userId }), eq(topicId, mistakeTopicId), eq(outcome, 'wrong')))
      .groupBy(attemptId, tests.id)
      .orderBy(desc(submittedAt), desc(attemptId))
      .limit(limit);
  }
}
