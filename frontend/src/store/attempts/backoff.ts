const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/**
 * Exponential backoff. `jitter` (0 to 1) selects 50% to 100% of the delay, so that a class that
 * lost its connection together does not retry together.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((delayMs * (1 + jitter)) / 2);
}
