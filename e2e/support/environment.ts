import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
/** The server's own order of precedence. Neither file overrides the environment. */
const ENV_FILE_PATHS = ['.env', 'backend/dev/dev.env'].map((path) => join(ROOT_DIRECTORY, path));
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

for (const path of ENV_FILE_PATHS) {
  if (existsSync(path)) process.loadEnvFile(path);
}

export const API_PORT = process.env.E2E_API_PORT ?? '3100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8181';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Returns a database beside the dev database, named by port so that runs can overlap. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.pathname += `_e2e_${API_PORT}`;
  return url.href;
}

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return path;
}
