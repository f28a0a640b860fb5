import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { SECOND_MS } from '../common/durations.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { AttemptGradingService } from './attempt-grading.service.js';
import { isOverdue } from './attempt-rules.js';
import { AttemptsRepository } from './attempts.repository.js';

const SWEEP_INTERVAL_MS = 5 * SECOND_MS;
const SWEEP_BATCH_SIZE = 50;

/** Submits the attempts that are still in progress at their deadline. */
@Injectable()
export class ExpiryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: AttemptsRepository,
    private readonly gradingService: AttemptGradingService,
    private readonly periodicTasks: PeriodicTasks,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'submitExpiredAttempts',
      intervalMs: SWEEP_INTERVAL_MS,
      run: async (shutdownSignal) => {
        // With two sweeps, the server grades one batch while PostgreSQL writes the other.
        await Promise.all([
          this.sweepOverdueAttempts(shutdownSignal),
          this.sweepOverdueAttempts(shutdownSignal),
        ]);
      },
    });
  }

  /** For a read that has found overdue attempts. Any that was submitted meanwhile is left as is. */
  async expireAttempts(attemptIds: string[]): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const attempts = await this.repository.lockByIds(transaction, attemptIds);
      const overdueAttempts = attempts.filter((attempt) => isOverdue(attempt, this.clock.now()));
      await this.gradingService.submitOverdueAttempts(transaction, overdueAttempts);
    });
  }

  private async sweepOverdueAttempts(shutdownSignal: AbortSignal): Promise<void> {
    let submittedCount = SWEEP_BATCH_SIZE;
    while (submittedCount === SWEEP_BATCH_SIZE && !shutdownSignal.aborted) {
      submittedCount = await this.database.transaction(async (transaction) => {
        const attempts = await this.repository.lockOverdue(
          transaction,
          this.clock.now(),
          SWEEP_BATCH_SIZE,
        );
        await this.gradingService.submitOverdueAttempts(transaction, attempts);
        return attempts.length;
      });
    }
  }
}
