import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { useAuthStore } from '@/store/authStore';
import { useConnectivityStore } from '@/store/connectivityStore';

import { useAttemptStore } from './attemptStore';
import { listUnsentChanges, type LocalAttempt } from './localAttempt';
import { getPaperQueryOptions, type LoadedPaper } from './paperFiles';

/**
 * Selects from the signed-in user's attempts. The store changes every second while one runs, and
 * the component renders only when the selection does, by shallow comparison.
 */
export function useOwnAttempts<Selection>(
  select: (attempts: LocalAttempt[]) => Selection,
): Selection {
  const userId = useAuthStore((state) => state.session?.user.id);
  return useAttemptStore(
    useShallow(({ attempts }) =>
      select(Object.values(attempts).filter((attempt) => attempt.userId === userId)),
    ),
  );
}

/** Selects from one attempt. Returns undefined when the device does not hold it for this user. */
export function useAttempt<Selection>(
  attemptId: string,
  select: (attempt: LocalAttempt) => Selection,
): Selection | undefined {
  return useOwnAttempts((attempts) => {
    const attempt = attempts.find(({ id }) => id === attemptId);
    return attempt && select(attempt);
  });
}

function hasUnsentWork(attempt: LocalAttempt): boolean {
  if (attempt.refusal) return false;
  return attempt.submittedAtMs !== null || listUnsentChanges(attempt).length > 0;
}

/** Whether an answer or a submission of the signed-in user exists only on this device. */
export function useHasUnsentWork(): boolean {
  return useOwnAttempts((attempts) => attempts.some(hasUnsentWork));
}

/** Whether the device is offline or the attempt's last request failed. */
export function useIsSyncStalled(attemptId: string): boolean {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const hasFailed = useAttemptStore((state) => Boolean(state.syncFailureCounts[attemptId]));
  return isOffline || hasFailed;
}

export function usePaper(attemptId: string): UseQueryResult<LoadedPaper, unknown> {
  return useQuery(getPaperQueryOptions(attemptId));
}
