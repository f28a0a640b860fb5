import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { createDatabaseIfMissing, dropDatabase, withDatabaseName } from '../dev/databases.js';
import { loadDevConfig } from '../dev/dev-config.js';
import type { Config } from '../src/common/config/config.js';
import { migrateDatabase } from '../src/common/database/migrate-database.js';
import { runCommand } from '../src/common/errors/command-error.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateConfig: Config;
  }
}

/** Migrates a template database once; each test file clones it. */
export default async function setUpTemplate(project: TestProject): Promise<() => Promise<void>> {
  const templateName = `kasoti_test_${randomBytes(4).toString('hex')}`;
  const templateConfig = withDatabaseName(loadDevConfig(), templateName);
  await runCommand(async () => {
    await createDatabaseIfMissing(templateConfig);
    await migrateDatabase(templateConfig);
  });
  project.provide('templateConfig', templateConfig);
  return () => dropDatabase(templateConfig);
}
