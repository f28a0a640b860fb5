import { parseArgs } from 'node:util';

import { SystemClock } from '../src/common/clock.js';
import type { Config } from '../src/common/config/config.js';
import { migrateDatabase } from '../src/common/database/migrate-database.js';
import { runCommand } from '../src/common/errors/command-error.js';
import { createApp, startApp } from '../src/create-app.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  withDatabaseName,
} from './databases.js';
import { loadDevConfig } from './dev-config.js';
import { createFakeAdapters } from './fake-adapters.js';
import { ensureSampleData } from './sample-data/ensure-sample-data.js';
import { createTestLogins, TEST_PASSWORD } from './test-logins.js';

const { values: options } = parseArgs({
  options: {
    /** Uses a second database that holds the test logins and no content. */
    empty: { type: 'boolean', default: false },
    /** Drops the database first. */
    reset: { type: 'boolean', default: false },
  },
});

async function prepareDatabase(): Promise<Config> {
  const devConfig = loadDevConfig();
  const config = options.empty
    ? withDatabaseName(devConfig, `${getDatabaseName(devConfig)}_empty`)
    : devConfig;
  if (options.reset) {
    await dropDatabase(config);
  }
  await createDatabaseIfMissing(config);
  await migrateDatabase(config);
  if (!options.empty) {
    await ensureSampleData(config);
  }
  return config;
}

await runCommand(async () => {
  const config = await prepareDatabase();
  const app = await createApp(config, createFakeAdapters(config, new SystemClock()));
  // The browser preview is served from another port; the phone app needs no CORS.
  app.enableCors({ methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.init();
  const testLogins = await createTestLogins(app);
  await startApp(app);

  const emails = Object.values(testLogins).map((user) => user.email);
  console.log(`API: http://localhost:${config.port}`);
  console.log(`Test logins: ${emails.join(', ')} (password ${TEST_PASSWORD})`);
});
