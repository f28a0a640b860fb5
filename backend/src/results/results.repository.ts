import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { attempts } from '../attempts/attempts.tables.js';
import { groupBy } from '../common/collections.js';
import { isAnyOf } from '../common/database/any-of.js';
import { Database, type Transaction } from '../common/database/database.js';
import type { Grade } from '../grading/grade-response.js';
import { applyResultDeltas, moveResponsesToTopic } from './results.statements.js';
import {
  type AttemptResultRow,
  attemptResults,
  type GradedResponseRow,
  gradedResponses,
  scoreHistograms,
  topicStats,
} from './results.tables.js';

export type GradedResponse = Omit<GradedResponseRow, 'attemptId'>;
export type ResultWithResponses = AttemptResultRow & { responses: GradedResponse[] };

export interface CohortCounts {
  rankedCount: number;
  rankedAboveCount: number;
  attemptCount: number;
  attemptBelowCount: number;
}

interface ResultInCohort {
  result: AttemptResultRow;
  cohort: CohortCounts;
  /** By question id, for the requested questions. */
  grades: Record<string, Grade>;
}

const cohortSelection = sql<CohortCounts>`(
  select json_build_object(
    'rankedCount', coalesce(sum(ranked_count), 0),
    'rankedAboveCount', coalesce(sum(ranked_count) filter (where bin.score > attempt_results.score), 0),
    'attemptCount', coalesce(sum(attempt_count), 0),
    'attemptBelowCount', coalesce(sum(attempt_count) filter (where bin.score < attempt_results.score), 0))
  from score_histograms as bin where bin.test_id = attempt_results.test_id)`;

const gradesSelection = sql<Record<string, Grade>>`(
  select coalesce(json_object_agg(question_id, json_build_object('outcome', outcome, 'marks', marks)), '{}')
  from graded_responses as response
  where response.attempt_id = attempt_results.attempt_id
    and question_id = any(${sql.placeholder('questionIds')}))`;

@Injectable()
export class ResultsRepository {
  private readonly findResultQuery;
  private readonly listResponsesQuery;

  constructor(database: Database) {
    this.findResultQuery = database
      .select({ result: attemptResults, cohort: cohortSelection, grades: gradesSelection })
      .from(attemptResults)
      .where(eq(attemptResults.attemptId, sql.placeholder('attemptId')))
      .prepare('find_result');
    const { questionId, value, marked, visited, timeMs, outcome, marks } = gradedResponses;
    this.listResponsesQuery = database
      .select({ questionId, value, marked, visited, timeMs, outcome, marks })
      .from(gradedResponses)
      .where(eq(gradedResponses.attemptId, sql.placeholder('attemptId')))
      .prepare('list_graded_responses');
  }

  async findResult(attemptId: string, questionIds: string[]): Promise<ResultInCohort | undefined> {
    const [row] = await this.findResultQuery.execute({ attemptId, questionIds });
    return row;
  }

  listResponses(
    attemptId: string,
  ): Promise<Omit<GradedResponse, 'topicId' | 'difficulty' | 'marksCorrect'>[]> {
    return this.listResponsesQuery.execute({ attemptId });
  }

  async deleteResults(
    transaction: Transaction,
    attemptIds: string[],
  ): Promise<ResultWithResponses[]> {
    const responses = await transaction
      .delete(gradedResponses)
      .where(isAnyOf(gradedResponses.attemptId, attemptIds))
      .returning();
    const results = await transaction
      .delete(attemptResults)
      .where(isAnyOf(attemptResults.attemptId, attemptIds))
      .returning();
    const responsesByAttemptId = groupBy(responses, ({ attemptId }) => attemptId);
    return results.map((result) => ({
      ...result,
      responses: responsesByAttemptId.get(result.attemptId) ?? [],
    }));
  }

  /** Subtracts `removed` from the statistics, and stores and adds `added`. */
  async applyDeltas(
    transaction: Transaction,
    removed: ResultWithResponses[],
    added: ResultWithResponses[],
  ): Promise<void> {
    const deltas = [
      ...removed.map((result) => ({ ...result, sign: -1 })),
      ...added.map((result) => ({ ...result, sign: 1 })),
    ];
    await applyResultDeltas.execute(transaction, { deltas: JSON.stringify(deltas) });
  }

  /** Locks the attempts that hold a response to one of `questionIds`, in id order. */
  lockAttemptsOfQuestions(
    transaction: Transaction,
    questionIds: string[],
  ): Promise<{ id: string; userId: string }[]> {
    const attemptIds = transaction
      .select({ id: gradedResponses.attemptId })
      .from(gradedResponses)
      .where(isAnyOf(gradedResponses.questionId, questionIds));
    return transaction
      .select({ id: attempts.id, userId: attempts.userId })
      .from(attempts)
      .where(inArray(attempts.id, attemptIds))
      .orderBy(attempts.id)
      .for('no key update');
  }

  async moveResponses(
    transaction: Transaction,
    attemptIds: string[],
    questionIds: string[],
    topicId: string,
  ): Promise<void> {
    await moveResponsesToTopic.execute(transaction, { attemptIds, questionIds, topicId });
  }

  /** Only this transaction can see an empty row, and it holds that row's lock already. */
  async deleteEmptyTopicStats(transaction: Transaction, userIds: string[]): Promise<void> {
    await transaction
      .delete(topicStats)
      .where(
        and(
          isAnyOf(topicStats.userId, userIds),
          eq(topicStats.attempted, 0),
          eq(topicStats.timeMs, 0),
        ),
      );
  }

  async deleteEmptyHistogramBins(transaction: Transaction, testIds: string[]): Promise<void> {
    await transaction
      .delete(scoreHistograms)
      .where(and(isAnyOf(scoreHistograms.testId, testIds), eq(scoreHistograms.attemptCount, 0)));
  }
}
