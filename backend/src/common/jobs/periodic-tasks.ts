import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';

import { describeError } from '../logging.js';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** Runs on every instance, so it must be safe to run concurrently with itself. */
  run: (shutdownSignal: AbortSignal) => Promise<void>;
}

/** Sweeps that find their work in the database, so that no crash can leave work stranded. */
@Injectable()
export class PeriodicTasks implements BeforeApplicationShutdown {
  private readonly logger = new Logger(PeriodicTasks.name);
  private readonly tasks: PeriodicTask[] = [];
  private readonly shutdownController = new AbortController();
  private loops: Promise<void>[] = [];

  register(task: PeriodicTask): void {
    this.tasks.push(task);
  }

  start(): void {
    // Each task's delay listens to the signal, and Node.js warns above 10 listeners.
    setMaxListeners(this.tasks.length, this.shutdownController.signal);
    this.loops = this.tasks.map((task) => this.runUntilShutdown(task));
  }

  /** Runs each task once, for a process that does not call `start`. */
  async runAllOnce(): Promise<void> {
    for (const task of this.tasks) {
      await task.run(this.shutdownController.signal);
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdownController.abort();
    await Promise.all(this.loops);
  }

  private async runUntilShutdown(task: PeriodicTask): Promise<void> {
    const { signal } = this.shutdownController;
    while (!signal.aborted) {
      try {
        await task.run(signal);
      } catch (error) {
        this.logger.error(`Task ${task.name} failed: ${describeError(error)}`);
      }
      // The delay rejects only when the signal aborts, which also ends the loop.
      await delay(task.intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
