import { loadConfig } from './common/config/config.js';
import { runCommand } from './common/errors/command-error.js';
import { createApp, startApp } from './create-app.js';
import { createRealAdapters } from './real-adapters.js';

await runCommand(async () => {
  const app = await createApp(loadConfig(process.env), createRealAdapters(process.env));
  await startApp(app);
});
