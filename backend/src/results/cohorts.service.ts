import { Injectable, type OnModuleInit } from '@nestjs/common';

import { SECOND_MS } from '../common/durations.js';
import { PeriodicTasks } from '../common/jobs/periodic-tasks.js';
import { type CohortFigures, CohortsRepository } from './cohorts.repository.js';
import type { SectionCohort } from './cohorts.tables.js';

/** With fewer students, a comparison says little and can reveal one student's figures. */
const MIN_COHORT_SIZE = 10;
/** Below this size one student can move a figure or cross a threshold, so reads do not lag. */
const LARGE_COHORT_SIZE = 100;
const SWEEP_INTERVAL_MS = 15 * SECOND_MS;
/** A fold rewrites most time bins of its test, so a larger batch costs less per attempt. */
const FOLD_BATCH_SIZE = 3000;

/** Statistics over the ranked attempts of a test, by question and by section. */
@Injectable()
export class CohortsService implements OnModuleInit {
  constructor(
    private readonly repository: CohortsRepository,
    private readonly periodicTasks: PeriodicTasks,
  ) {}

  onModuleInit(): void {
    this.periodicTasks.register({
      name: 'foldCohortDeltas',
      intervalMs: SWEEP_INTERVAL_MS,
      run: (shutdownSignal) => this.foldAllDeltas(shutdownSignal),
    });
  }

  /** Returns null while the cohort is smaller than `MIN_COHORT_SIZE`. */
  async findFigures(testId: string): Promise<CohortFigures | null> {
    let state = await this.repository.getState(testId);
    if (state.hasDeltas && (state.figures?.studentCount ?? 0) < LARGE_COHORT_SIZE) {
      await this.repository.foldDeltas(testId, LARGE_COHORT_SIZE * 2);
      state = await this.repository.getState(testId);
    }
    const { figures } = state;
    return figures && figures.studentCount >= MIN_COHORT_SIZE ? figures : null;
  }

  /** Returns an empty list while the cohort is smaller than `MIN_COHORT_SIZE`. */
  async listSections(testId: string): Promise<SectionCohort[]> {
    return (await this.findFigures(testId)) ? this.repository.listSections(testId) : [];
  }

  private async foldAllDeltas(shutdownSignal: AbortSignal): Promise<void> {
    for (const testId of await this.repository.listTestIdsWithDeltas()) {
      let foldedCount = FOLD_BATCH_SIZE;
      while (foldedCount === FOLD_BATCH_SIZE && !shutdownSignal.aborted) {
        foldedCount = await this.repository.foldDeltas(testId, FOLD_BATCH_SIZE);
      }
    }
  }
}
