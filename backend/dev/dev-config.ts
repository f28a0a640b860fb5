import { existsSync } from 'node:fs';

import { type Config, loadConfig } from '../src/common/config/config.js';

/** In order of precedence, relative to `backend/`. Neither overrides the environment. */
const ENV_FILE_PATHS = ['../.env', 'dev/dev.env'];

export function loadDevConfig(): Config {
  for (const path of ENV_FILE_PATHS.filter((candidate) => existsSync(candidate))) {
    process.loadEnvFile(path);
  }
  return loadConfig(process.env);
}
