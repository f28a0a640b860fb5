import { type DynamicModule, Module } from '@nestjs/common';

import { Clock } from './clock.js';
import { Config } from './config/config.js';
import { ConnectionPool } from './database/connection-pool.js';
import { createDatabase, Database } from './database/database.js';
import { JobQueue } from './jobs/job-queue.js';
import { PeriodicTasks } from './jobs/periodic-tasks.js';
import { RateLimiter } from './rate-limits/rate-limiter.js';

/** Infrastructure that every feature module can inject without importing it. */
@Module({})
export class CommonModule {
  static register(config: Config, clock: Clock): DynamicModule {
    const providers = [
      { provide: Config, useValue: config },
      { provide: Clock, useValue: clock },
      { provide: Database, useFactory: createDatabase, inject: [ConnectionPool] },
      ConnectionPool,
      JobQueue,
      PeriodicTasks,
      RateLimiter,
    ];
    return { module: CommonModule, global: true, providers, exports: providers };
  }
}
