import { Injectable } from '@nestjs/common';

import type { Transaction } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import type { Grade } from '../grading/grade-response.js';
import type { AttemptTrace } from './attempt-trace.js';
import { getMasteryWeight } from './mastery-weight.js';
import {
  type CohortCounts,
  type GradedResponse,
  ResultsRepository,
  type ResultWithResponses,
} from './results.repository.js';
import type { Standing } from './results.schemas.js';
import type { AttemptResultRow } from './results.tables.js';

export type NewResult = Omit<ResultWithResponses, 'masteryWeight'> & { trace: AttemptTrace };

/** The only writer of results, graded responses, score histograms and topic statistics. */
@Injectable()
export class ResultsService {
  constructor(private readonly repository: ResultsRepository) {}

  /**
   * Removes the results of `removedAttemptIds` and adds `newResults`. The caller holds the row lock
   * of each of these attempts, and calls this once per transaction: statistics are locked in key
   * order within one call only. Returns the removed results.
   */
  async replaceResults(
    transaction: Transaction,
    removedAttemptIds: string[],
    newResults: NewResult[],
  ): Promise<ResultWithResponses[]> {
    if (removedAttemptIds.length === 0 && newResults.length === 0) {
      return [];
    }
    const removed =
      removedAttemptIds.length > 0
        ? await this.repository.deleteResults(transaction, removedAttemptIds)
        : [];
    const added = newResults.map((result) => ({
      ...result,
      masteryWeight: getMasteryWeight(result.submittedAt),
    }));
    await this.repository.applyDeltas(transaction, removed, added);
    if (removed.length > 0) {
      await this.repository.deleteEmptyTopicStats(
        transaction,
        removed.map(({ userId }) => userId),
      );
      await this.repository.deleteEmptyHistogramBins(
        transaction,
        removed.map(({ testId }) => testId),
      );
    }
    return removed;
  }

  /** Makes the topic statistics follow questions whose topic an editor has changed. */
  async moveQuestionsToTopic(
    transaction: Transaction,
    questionIds: string[],
    topicId: string,
  ): Promise<void> {
    const attempts = await this.repository.lockAttemptsOfQuestions(transaction, questionIds);
    if (attempts.length > 0) {
      await this.repository.moveResponses(
        transaction,
        attempts.map(({ id }) => id),
        questionIds,
        topicId,
      );
      await this.repository.deleteEmptyTopicStats(
        transaction,
        attempts.map(({ userId }) => userId),
      );
    }
  }

  /** Returns the result with its current standing, and the grades of `questionIds` by id. */
  async getResult(
    attemptId: string,
    questionIds: string[],
  ): Promise<AttemptResultRow & Standing & { grades: Record<string, Grade> }> {
    const row = await this.repository.findResult(attemptId, questionIds);
    if (!row) {
      throw new NotFoundError('Result', attemptId);
    }
    return { ...row.result, ...toStanding(row.cohort), grades: row.grades };
  }

  listResponses(
    attemptId: string,
  ): Promise<Omit<GradedResponse, 'topicId' | 'difficulty' | 'marksCorrect'>[]> {
    return this.repository.listResponses(attemptId);
  }
}

function toStanding(cohort: CohortCounts): Standing {
  const { rankedCount, rankedAboveCount, attemptCount, attemptBelowCount } = cohort;
  return {
    rank: rankedAboveCount + 1,
    rankedCount,
    percentile: attemptCount === 0 ? null : (100 * attemptBelowCount) / attemptCount,
    attemptCount,
  };
}
