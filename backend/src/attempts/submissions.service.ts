import { Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { ResultsService } from '../results/results.service.js';
import { parseBatch } from './answer-batch.js';
import type { AnswerSheet } from './answer-sheet.js';
import { AnswersRepository } from './answers.repository.js';
import type { RejectedItem, SubmissionEnvelope } from './answers.schemas.js';
import {
  assertSubmittable,
  createDeviceSubmission,
  isSubmittedByDevice,
  isWithinGrace,
} from './attempt-rules.js';
import { AttemptViewsService } from './attempt-views.service.js';
import { AttemptsRepository, type VersionedAttempt } from './attempts.repository.js';
import type { SubmittedAttempt } from './attempts.schemas.js';
import { gradeAttempt, hasChangedAnswer } from './grade-attempt.js';
import { TestDefinitionsService } from './test-definitions.service.js';

interface SubmitOutcome {
  attempt: VersionedAttempt;
  sheet?: AnswerSheet;
  rejected: RejectedItem[];
}

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: AttemptsRepository,
    private readonly answersRepository: AnswersRepository,
    private readonly definitionsService: TestDefinitionsService,
    private readonly resultsService: ResultsService,
    private readonly viewsService: AttemptViewsService,
    private readonly clock: Clock,
  ) {}

  /**
   * Accepts one submit from a device. Its effect depends on its time of arrival, and not on whether
   * the server has submitted the attempt first.
   */
  async submitAttempt(
    userId: string,
    id: string,
    envelope: SubmissionEnvelope,
  ): Promise<SubmittedAttempt> {
    const now = this.clock.now();
    const { attempt, sheet, rejected } = await this.database.transaction(
      async (transaction): Promise<SubmitOutcome> => {
        const locked = await this.repository.lockOwned(transaction, userId, id);
        if (!locked) {
          throw new NotFoundError('Attempt', id);
        }
        return isSubmittedByDevice(locked)
          ? { attempt: locked, rejected: [] }
          : this.mergeAndGrade(transaction, locked, envelope, now);
      },
    );
    return { ...(await this.viewsService.buildView(attempt, sheet)), rejected };
  }

  private async mergeAndGrade(
    transaction: Transaction,
    attempt: VersionedAttempt,
    envelope: SubmissionEnvelope,
    now: Date,
  ): Promise<SubmitOutcome> {
    assertSubmittable(attempt, now);
    const definition = await this.definitionsService.getDefinition(transaction, attempt);
    const { batch, rejected } = parseBatch(envelope, definition);

    const sheetAtDeadline = isWithinGrace(attempt, now)
      ? null
      : await this.answersRepository.getSheet(transaction, attempt.id);
    if (batch.answers.length > 0 || batch.visits.length > 0) {
      await this.answersRepository.mergeBatch(transaction, attempt, batch);
    }
    const sheet = await this.answersRepository.getSheet(transaction, attempt.id);
    const isLate = sheetAtDeadline !== null && hasChangedAnswer(definition, sheetAtDeadline, sheet);

    const { submittedAtMs } = envelope;
    const submission = createDeviceSubmission(attempt, { now, submittedAtMs, isLate });
    await this.repository.updateSubmission(transaction, attempt.id, submission);
    const submitted = { ...attempt, ...submission };
    const removedIds = attempt.status === 'submitted' ? [attempt.id] : [];
    await this.resultsService.replaceResults(transaction, removedIds, [
      gradeAttempt(submitted, definition, sheet),
    ]);
    return { attempt: submitted, sheet, rejected };
  }
}
