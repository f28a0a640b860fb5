import { loadConfig } from './common/config/config.js';
import { migrateDatabase } from './common/database/migrate-database.js';
import { runCommand } from './common/errors/command-error.js';

await runCommand(async () => {
  await migrateDatabase(loadConfig(process.env));
  console.log('The database is up to date.');
});
