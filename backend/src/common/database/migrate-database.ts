import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Config } from '../config/config.js';
import { jobLogger } from '../jobs/job-logger.js';
import { ConnectionPool } from './connection-pool.js';
import { createDatabase } from './database.js';

/** Applies the job queue's migrations and those in `migrations/` of the working directory. */
export async function migrateDatabase(config: Config): Promise<void> {
  const pool = new ConnectionPool(config);
  try {
    await pool.assertReachable();
    await runMigrations({ pgPool: pool, logger: jobLogger });
    await migrate(createDatabase(pool), { migrationsFolder: 'migrations' });
  } finally {
    await pool.end();
  }
}
