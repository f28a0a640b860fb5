import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test,bench}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    // Each test file has its own app and database, so a worker can reuse its loaded modules.
    isolate: false,
    // Vitest does not transform the sources that the typesetting child processes load.
    env: { NODE_OPTIONS: '--import tsx' },
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
