import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Logger } from '@nestjs/common';
import workerpool, { type Pool } from 'workerpool';

import { MINUTE_MS } from '../../common/durations.js';
import type { FormulaBatch } from './typeset-formulas.js';

/** The sibling module with this file's own extension: `.js` when built, `.ts` when run from source. */
const WORKER_PATH = fileURLToPath(
  new URL(`formula-worker${extname(import.meta.url)}`, import.meta.url),
);
const HEAP_LIMIT_MB = 160;
/** Includes the start of a process on a loaded machine. A batch normally takes 0.1 s. */
const BATCH_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

function createPool(processCount: number): Pool {
  return workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    maxWorkers: processCount,
    // Keeps the stack dump of an aborted process out of the server's log.
    emitStdStreams: true,
    forkOpts: { execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`] },
  });
}

/**
 * Runs MathJax in child processes, because a formula that exhausts the heap aborts its whole
 * process, also from a worker thread. Processes start on demand and exit when idle.
 */
export class FormulaPool {
  private readonly logger = new Logger(FormulaPool.name);
  private readonly idleTimer = setTimeout(() => this.stopIdleProcesses(), IDLE_TIMEOUT_MS).unref();
  private pool: Pool | null = null;
  private isClosed = false;

  constructor(
    private readonly processCount: number,
    private readonly timeoutMs: number = BATCH_TIMEOUT_MS,
  ) {}

  /** Resolves to null if the process crashed or timed out; rejects if the pool is closed. */
  async typesetBatch(texs: readonly string[]): Promise<FormulaBatch | null> {
    this.assertOpen();
    this.pool ??= createPool(this.processCount);
    try {
      return await this.pool.exec('typesetFormulas', [texs]).timeout(this.timeoutMs);
    } catch (error) {
      this.assertOpen();
      this.logger.warn(`A batch of ${texs.length} formulas failed: ${String(error)}`);
      return null;
    } finally {
      this.idleTimer.refresh();
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    await this.pool?.terminate(true);
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('FormulaPool is closed');
  }

  private stopIdleProcesses(): void {
    if (!this.pool || this.pool.stats().activeTasks > 0) return;
    void this.pool.terminate();
    this.pool = null;
  }
}
