import { Injectable } from '@nestjs/common';

import type { Transaction } from '../common/database/database.js';
import { type NewResult, ResultsService } from '../results/results.service.js';
import { AnswersRepository } from './answers.repository.js';
import { createServerSubmission } from './attempt-rules.js';
import { AttemptsRepository, type VersionedAttempt } from './attempts.repository.js';
import { gradeAttempt } from './grade-attempt.js';
import { TestDefinitionsService } from './test-definitions.service.js';

export interface RegradedResult {
  oldResult: Omit<NewResult, 'trace'>;
  newResult: NewResult;
}

/** Changes the results of several attempts at once. A transaction makes at most one change. */
@Injectable()
export class AttemptGradingService {
  constructor(
    private readonly repository: AttemptsRepository,
    private readonly answersRepository: AnswersRepository,
    private readonly definitionsService: TestDefinitionsService,
    private readonly resultsService: ResultsService,
  ) {}

  /** Submits overdue attempts, which `transaction` has locked, with the answers saved so far. */
  async submitOverdueAttempts(
    transaction: Transaction,
    attempts: VersionedAttempt[],
  ): Promise<void> {
    const results: NewResult[] = [];
    for (const attempt of attempts) {
      const submission = createServerSubmission(attempt);
      await this.repository.updateSubmission(transaction, attempt.id, submission);
      results.push(await this.gradeStoredAnswers(transaction, { ...attempt, ...submission }));
    }
    await this.resultsService.replaceResults(transaction, [], results);
  }

  /**
   * Grades the submitted ones among `attemptIds` again, with the committed key. No later submit of
   * any of them can use an earlier key.
   */
  async regradeAttempts(transaction: Transaction, attemptIds: string[]): Promise<RegradedResult[]> {
    const attempts = await this.repository.lockByIds(transaction, attemptIds);
    await this.repository.updateRegradeVersions(transaction, attemptIds);
    const results: NewResult[] = [];
    for (const attempt of attempts.filter(({ status }) => status === 'submitted')) {
      results.push(await this.gradeStoredAnswers(transaction, attempt));
    }
    const oldResults = await this.resultsService.replaceResults(transaction, attemptIds, results);
    return results.flatMap((newResult) => {
      const oldResult = oldResults.find(({ attemptId }) => attemptId === newResult.attemptId);
      return oldResult ? [{ oldResult, newResult }] : [];
    });
  }

  /** Waits for the user's saves and submits in flight, and blocks later ones. Changes nothing. */
  async lockUserAttempts(transaction: Transaction, userId: string): Promise<void> {
    await this.repository.lockByUser(transaction, userId);
  }

  /** Takes a user out of every statistic. `transaction` must go on to delete the user. */
  async removeUserResults(transaction: Transaction, userId: string): Promise<void> {
    const attempts = await this.repository.lockByUser(transaction, userId);
    await this.resultsService.replaceResults(
      transaction,
      attempts.map(({ id }) => id),
      [],
    );
  }

  private async gradeStoredAnswers(
    transaction: Transaction,
    attempt: VersionedAttempt,
  ): Promise<NewResult> {
    const definition = await this.definitionsService.getDefinition(transaction, attempt);
    const sheet = await this.answersRepository.getSheet(transaction, attempt.id);
    return gradeAttempt(attempt, definition, sheet);
  }
}
