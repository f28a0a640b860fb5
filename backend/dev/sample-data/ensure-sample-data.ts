import type { Config } from '../../src/common/config/config.js';
import { ConnectionPool } from '../../src/common/database/connection-pool.js';
import { createApp } from '../../src/create-app.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabase,
  withDatabaseName,
} from '../databases.js';
import { createFakeAdapters } from '../fake-adapters.js';
import { FakeClock } from '../fake-clock.js';
import { loadSampleData } from './load-sample-data.js';

/**
 * Loads the sample data unless the database has content. It fills a copy, which replaces the
 * database when complete, so an interrupted load changes nothing and the next call starts again.
 */
export async function ensureSampleData(
  config: Config,
  load: (...parameters: Parameters<typeof loadSampleData>) => Promise<unknown> = loadSampleData,
): Promise<void> {
  if (await hasContent(config)) {
    return;
  }
  console.log('Loading sample data...');
  const databaseName = getDatabaseName(config);
  const copyConfig = withDatabaseName(config, `${databaseName}_loading`);
  await dropDatabase(copyConfig);
  await createDatabaseIfMissing(copyConfig, databaseName);

  const clock = new FakeClock(new Date());
  const app = await createApp(copyConfig, createFakeAdapters(copyConfig, clock));
  try {
    await app.init();
    await load(app, clock);
  } finally {
    await app.close();
  }
  await replaceDatabase(config, copyConfig);
}

async function hasContent(config: Config): Promise<boolean> {
  const pool = new ConnectionPool(config);
  try {
    const { rows } = await pool.query('select from questions union all select from series limit 1');
    return rows.length > 0;
  } finally {
    await pool.end();
  }
}
