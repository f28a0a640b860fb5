import { ConsoleLogger, type LogLevel } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';

import type { Config } from './config/config.js';

const NEST_LEVELS: Record<Config['logLevel'], LogLevel[]> = {
  silent: [],
  error: ['fatal', 'error'],
  warn: ['fatal', 'error', 'warn'],
  info: ['fatal', 'error', 'warn', 'log'],
};

export function createLogger(logLevel: Config['logLevel']): ConsoleLogger {
  return new ConsoleLogger({ json: true, logLevels: NEST_LEVELS[logLevel] });
}

/** Formats an error for the log. Drizzle's message lists query parameters, so it is left out. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `${describeError(error.cause)}\nQuery: ${error.query}`;
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
