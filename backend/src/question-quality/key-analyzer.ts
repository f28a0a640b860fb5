import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Database } from '../common/database/database.js';
import { MINUTE_MS } from '../common/durations.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { KeyFlagsRepository } from './key-flags.repository.js';

const SWEEP_INTERVAL_MS = 5 * MINUTE_MS;

/** Computes key flags in the background, so that neither a submit nor a request pays for them. */
@Injectable()
export class KeyAnalyzer implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: KeyFlagsRepository,
    private readonly periodicTasks: PeriodicTasks,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'analyzeKeys',
      intervalMs: SWEEP_INTERVAL_MS,
      run: (shutdownSignal) => this.analyzeDueTests(shutdownSignal),
    });
  }

  private async analyzeDueTests(shutdownSignal: AbortSignal): Promise<void> {
    for (const analysis of await this.repository.listDueAnalyses()) {
      if (shutdownSignal.aborted) {
        return;
      }
      await this.database.transaction(async (transaction) => {
        if (await this.repository.claimAnalysis(transaction, analysis)) {
          await this.repository.replaceFlags(transaction, analysis.testId);
        }
      });
    }
  }
}
