import { ApiError } from './api-error.js';

/** A failure that the operator can fix from its message alone. */
export class CommandError extends Error {}

/** Runs a process's main function. An expected failure prints one line and no stack trace. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const isExpected = error instanceof CommandError || error instanceof ApiError;
    console.error(isExpected ? error.message : error);
    process.exit(1);
  }
}
