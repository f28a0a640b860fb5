import { Injectable } from '@nestjs/common';

import type { RegradedResult } from '../attempts/attempt-grading.service.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../common/database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RegradesRepository } from './regrades.repository.js';

/** Tells students their old and new score, in the transaction that changes it. */
@Injectable()
export class ScoreChangesService {
  constructor(
    private readonly repository: RegradesRepository,
    private readonly notificationsService: NotificationsService,
    private readonly clock: Clock,
  ) {}

  async recordChanges(
    transaction: Transaction,
    results: RegradedResult[],
    titlesByTestId: Map<string, string>,
  ): Promise<void> {
    const changes = results
      .map((result) => ({ ...result, questionIds: listChangedQuestionIds(result) }))
      .filter(({ questionIds }) => questionIds.length > 0);
    if (changes.length === 0) {
      return;
    }
    await this.repository.insertScoreChanges(
      transaction,
      changes.map(({ oldResult, newResult, questionIds }) => ({
        attemptId: newResult.attemptId,
        contentVersion: newResult.contentVersion,
        oldScore: oldResult.score,
        newScore: newResult.score,
        questionIds,
        createdAt: this.clock.now(),
      })),
    );
    await this.notificationsService.notifyUsers(
      transaction,
      changes
        .filter(({ oldResult, newResult }) => oldResult.score !== newResult.score)
        .map(({ oldResult, newResult }) => ({
          userId: newResult.userId,
          event: {
            kind: 'regraded',
            attemptId: newResult.attemptId,
            testTitle: titlesByTestId.get(newResult.testId) ?? '',
            oldScore: oldResult.score,
            newScore: newResult.score,
          },
        })),
    );
  }
}

function listChangedQuestionIds({ oldResult, newResult }: RegradedResult): string[] {
  const oldMarks = new Map(oldResult.responses.map(({ questionId, marks }) => [questionId, marks]));
  return newResult.responses
    .filter(({ questionId, marks }) => marks !== oldMarks.get(questionId))
    .map(({ questionId }) => questionId);
}
