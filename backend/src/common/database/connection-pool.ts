import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Pool } from 'pg';

import { Config } from '../config/config.js';
import { SECOND_MS } from '../durations.js';
import { CommandError } from '../errors/command-error.js';

@Injectable()
export class ConnectionPool extends Pool implements OnApplicationShutdown {
  private readonly logger = new Logger(ConnectionPool.name);

  constructor(config: Config) {
    super({
      connectionString: config.databaseUrl,
      max: config.databasePoolSize,
      connectionTimeoutMillis: 10 * SECOND_MS,
      idleTimeoutMillis: 300 * SECOND_MS,
      // JIT compilation adds hundreds of milliseconds to report queries that run in tens.
      // oxlint-disable-next-line typescript/no-misused-promises -- pg-pool awaits it; its type says void.
      onConnect: (client) => client.query('set jit = off'),
    });
    // Without both listeners, a PostgreSQL restart ends the process with an unhandled error.
    const logError = (error: Error): void => this.logger.warn(`Connection lost: ${error.message}`);
    this.on('error', logError);
    this.on('connect', (client) => client.on('error', logError));
  }

  /** Fails with one line that tells the operator what to set when PostgreSQL does not answer. */
  async assertReachable(): Promise<void> {
    try {
      await this.query('select 1');
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      throw new CommandError(
        `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
      );
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.end();
  }
}
