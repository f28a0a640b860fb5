import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromiumPath,
  getTestDatabaseUrl,
} from './e2e/support/environment';

const MINUTE_MS = 60_000;
const serveCommand = `node e2e/support/serveExport.mjs ${APP_PORT} ${API_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  projects: [
    // It needs the empty database, so it runs alone before every other journey.
    { name: 'empty database', testMatch: '*.setup.ts' },
    { name: 'journeys', dependencies: ['empty database'] },
  ],
  webServer: [
    {
      name: 'API',
      command: 'npm run --silent dev --prefix backend -- --empty --reset',
      env: { DATABASE_URL: getTestDatabaseUrl(), HOST: '127.0.0.1', PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: 5 * MINUTE_MS,
    },
    {
      name: 'App',
      command: process.env.E2E_REUSE_EXPORT
        ? serveCommand
        : `npm run export --workspace @kasoti/frontend-dev && ${serveCommand}`,
      env: { EXPO_OFFLINE: '1' },
      url: APP_URL,
      timeout: 10 * MINUTE_MS,
    },
  ],
});
