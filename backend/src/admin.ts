import { NestFactory } from '@nestjs/core';

import type { AdminCommand } from './admin/admin-command.js';
import { AdminModule } from './admin/admin.module.js';
import { grantEditorCommand } from './admin/grant-editor.command.js';
import { importQuestionsCommand } from './admin/import-questions.command.js';
import { loadConfig } from './common/config/config.js';
import { ConnectionPool } from './common/database/connection-pool.js';
import { CommandError, runCommand } from './common/errors/command-error.js';

const COMMANDS: AdminCommand[] = [grantEditorCommand, importQuestionsCommand];

await runCommand(async () => {
  const [commandName, ...args] = process.argv.slice(2);
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    const usageLines = COMMANDS.map(({ name, usage }) => `  npm run admin -- ${name} ${usage}`);
    throw new CommandError(['Usage:', ...usageLines].join('\n'));
  }

  const app = await NestFactory.createApplicationContext(
    AdminModule.register(loadConfig(process.env)),
    { logger: ['error', 'warn'] },
  );
  try {
    await app.get(ConnectionPool).assertReachable();
    await command.run({ app, printLine: console.log }, args);
  } finally {
    await app.close();
  }
});
