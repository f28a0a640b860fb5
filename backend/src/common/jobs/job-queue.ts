import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { run, type Runner, type RunnerOptions, runOnce, type TaskList } from 'graphile-worker';
import type { z } from 'zod';

import { ConnectionPool } from '../database/connection-pool.js';
import type { Executor } from '../database/database.js';
import { describeError } from '../logging.js';
import { jobLogger } from './job-logger.js';

const CONCURRENT_JOB_COUNT = 3;

export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

/**
 * Durable background jobs on graphile-worker. A handler that throws is retried with backoff, so
 * it must be idempotent. A killed instance keeps its jobs locked for 4 hours: work that has to
 * resume sooner is enqueued again by a periodic task, under the same `key`.
 */
@Injectable()
export class JobQueue implements BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly shutdownController = new AbortController();
  private runner: Runner | undefined;

  constructor(private readonly pool: ConnectionPool) {}

  /** A long handler stops at its next checkpoint when `shutdownSignal` aborts. */
  register<Payload>(
    jobType: JobType<Payload>,
    handler: (payload: Payload, shutdownSignal: AbortSignal) => Promise<void>,
  ): void {
    this.taskList[jobType.name] = async (payload) => {
      try {
        await handler(jobType.payloadSchema.parse(payload), this.shutdownController.signal);
      } catch (error) {
        // graphile-worker logs and stores the message, which must not hold query parameters.
        throw new Error(describeError(error), { cause: error });
      }
    };
  }

  /** Adds a job in the caller's transaction. It replaces a waiting job with the same `key`. */
  async enqueue<Payload>(
    executor: Executor,
    jobType: JobType<Payload>,
    payload: Payload,
    key?: string,
  ): Promise<void> {
    await executor.execute(sql`
      select graphile_worker.add_job(
        ${jobType.name}, ${JSON.stringify(payload)}::json, job_key => ${key ?? null}
      )`);
  }

  /** Removes the job with `key`. One that is running finishes, and is not retried. */
  async remove(executor: Executor, key: string): Promise<void> {
    await executor.execute(sql`select graphile_worker.remove_job(${key})`);
  }

  async start(): Promise<void> {
    this.runner = await run({ ...this.getRunnerOptions(), concurrency: CONCURRENT_JOB_COUNT });
  }

  /** Runs jobs until none is due, for a process that does not call `start`. */
  async runPendingJobs(): Promise<void> {
    await runOnce(this.getRunnerOptions());
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdownController.abort();
    await this.runner?.stop();
  }

  private getRunnerOptions(): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: this.taskList,
      parsedCronItems: [],
      logger: jobLogger,
      noHandleSignals: true,
    };
  }
}
