import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';

import { AttemptGradingService } from '../attempts/attempt-grading.service.js';
import { Clock } from '../common/clock.js';
import type { Transaction } from '../common/database/database.js';
import { SECOND_MS } from '../common/durations.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { describeError } from '../common/logging.js';
import { ContentLock } from '../questions/content-lock.js';
import { type BatchAttempt, RegradesRepository } from './regrades.repository.js';
import { ScoreChangesService } from './score-changes.service.js';

export const BATCH_SIZE = 50;
const POLL_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Grades the attempts of running regrades. A batch commits with its checkpoint, so any instance
 * continues after a crash. It holds the content lock, which orders it with the batches of other
 * instances and keeps every key and topic constant while it grades.
 */
@Injectable()
export class RegradeRunner implements OnModuleInit {
  private readonly logger = new Logger(RegradeRunner.name);

  constructor(
    private readonly repository: RegradesRepository,
    private readonly gradingService: AttemptGradingService,
    private readonly scoreChangesService: ScoreChangesService,
    private readonly contentLock: ContentLock,
    private readonly periodicTasks: PeriodicTasks,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'runRegrades',
      intervalMs: POLL_INTERVAL_MS,
      run: (shutdownSignal) => this.runRegrades(shutdownSignal),
    });
  }

  /** Runs the regrades in round-robin order, so a long or failing one blocks no other. */
  async runRegrades(shutdownSignal: AbortSignal): Promise<void> {
    const failedIds = new Set<string>();
    let ids = await this.repository.listRunningIds();
    while (ids.length > 0) {
      for (const id of ids) {
        if (shutdownSignal.aborted) {
          return;
        }
        await this.runBatch(id).catch((error: unknown) => {
          failedIds.add(id);
          this.logger.error(`Batch of regrade ${id} failed: ${describeError(error)}`);
        });
      }
      ids = (await this.repository.listRunningIds()).filter((id) => !failedIds.has(id));
    }
  }

  runBatch(id: string): Promise<void> {
    return this.contentLock.runInTransaction(async (transaction) => {
      const regrade = await this.repository.findById(transaction, id);
      if (!regrade || regrade.completedAt) {
        return;
      }
      const batch = await this.repository.listNextAttempts(transaction, regrade, BATCH_SIZE);
      await this.regradeBatch(transaction, batch);

      const now = this.clock.now();
      await this.repository.updateRegrade(transaction, id, {
        checkpointTestId: batch.at(-1)?.testId,
        checkpointAttemptId: batch.at(-1)?.id,
        checkpointAt: now,
        processedCount:
          regrade.processedCount + batch.filter(({ isSubmitted }) => isSubmitted).length,
        completedAt: batch.length < BATCH_SIZE ? now : null,
      });
    });
  }

  private async regradeBatch(transaction: Transaction, batch: BatchAttempt[]): Promise<void> {
    const attemptIds = batch.filter(({ isUpToDate }) => !isUpToDate).map(({ id }) => id);
    if (attemptIds.length > 0) {
      const results = await this.gradingService.regradeAttempts(transaction, attemptIds);
      const titlesByTestId = new Map(batch.map(({ testId, testTitle }) => [testId, testTitle]));
      await this.scoreChangesService.recordChanges(transaction, results, titlesByTestId);
    }
  }
}
