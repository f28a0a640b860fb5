import { SystemClock } from './common/clock.js';
import { loadConfig } from './common/config/config.js';
import { runCommand } from './common/errors/command-error.js';
import { createApp, startApp } from './create-app.js';

await runCommand(async () => {
  const app = await createApp(loadConfig(process.env), { clock: new SystemClock() });
  await startApp(app);
});
