import debounce from 'lodash.debounce';

import { isOfflineError } from '@/api/errors';
import { logger } from '@/lib/logger';

import { useAttemptStore } from './attemptStore';
import { getRetryDelayMs } from './backoff';
import { sendNextRequest } from './syncRequests';

const SAVE_DEBOUNCE_MS = 2000;
const SAVE_MAX_WAIT_MS = 10_000;

const syncingAttemptIds = new Set<string>();
const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

function getFailureCount(attemptId: string): number {
  return useAttemptStore.getState().syncFailureCounts[attemptId] ?? 0;
}

function setFailureCount(attemptId: string, failureCount: number): void {
  if (getFailureCount(attemptId) === failureCount) return;
  useAttemptStore.setState(({ syncFailureCounts }) => ({
    syncFailureCounts: { ...syncFailureCounts, [attemptId]: failureCount },
  }));
}

function scheduleRetry(attemptId: string): void {
  setFailureCount(attemptId, getFailureCount(attemptId) + 1);
  const delayMs = getRetryDelayMs(getFailureCount(attemptId), Math.random());
  retryTimers.set(
    attemptId,
    setTimeout(() => void syncAttempt(attemptId), delayMs),
  );
}

/** Sends everything that the attempt has queued, one request at a time. Never rejects. */
export async function syncAttempt(attemptId: string): Promise<void> {
  if (syncingAttemptIds.has(attemptId)) return;
  syncingAttemptIds.add(attemptId);
  clearTimeout(retryTimers.get(attemptId));
  retryTimers.delete(attemptId);
  try {
    for (let request = sendNextRequest(attemptId); request; request = sendNextRequest(attemptId)) {
      await request;
      setFailureCount(attemptId, 0);
    }
  } catch (error) {
    if (!isOfflineError(error)) logger.warn('Attempt sync failed', { attemptId, error });
    scheduleRetry(attemptId);
  } finally {
    syncingAttemptIds.delete(attemptId);
  }
}

function listAttemptIds(): string[] {
  return Object.keys(useAttemptStore.getState().attempts);
}

/** Syncs at once, also the attempts that are waiting to retry. */
export function syncAllAttempts(): void {
  for (const attemptId of listAttemptIds()) void syncAttempt(attemptId);
}

/** Syncs after a pause in the changes. An attempt that is waiting to retry keeps waiting. */
export const scheduleSave = debounce(
  () => {
    for (const attemptId of listAttemptIds()) {
      if (!retryTimers.has(attemptId)) void syncAttempt(attemptId);
    }
  },
  SAVE_DEBOUNCE_MS,
  { maxWait: SAVE_MAX_WAIT_MS },
);

export function stopSyncQueue(): void {
  scheduleSave.cancel();
  retryTimers.forEach((timer) => clearTimeout(timer));
  retryTimers.clear();
  syncingAttemptIds.clear();
}
