import { useEffect, useState } from 'react';

import { logger } from '@/lib/logger';
import { getRetryDelayMs } from '@/store/attempts/backoff';
import { subscribeToReconnect } from '@/store/connectivityStore';

interface RetriedTask {
  hasFailed: boolean;
  retry: () => void;
}

/** Runs a memoized `task`, and again with backoff and on reconnect until it succeeds. */
export function useRetriedTask(task: () => Promise<void>): RetriedTask {
  const [hasFailed, setHasFailed] = useState(false);
  const [runNumber, setRunNumber] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    let cancelRetry: (() => void) | undefined;
    const startNextRun = (): void => setRunNumber(runNumber + 1);

    function handleFailure(error: unknown): void {
      if (!isCurrent) return;
      logger.warn('Storing a file of the paper failed', { runNumber, error });
      setHasFailed(true);
      const timer = setTimeout(startNextRun, getRetryDelayMs(runNumber, Math.random()));
      const unsubscribe = subscribeToReconnect(startNextRun);
      cancelRetry = () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }

    task().then(() => setHasFailed(false), handleFailure);
    return () => {
      isCurrent = false;
      cancelRetry?.();
    };
  }, [task, runNumber]);

  function retry(): void {
    setHasFailed(false);
    setRunNumber(runNumber + 1);
  }

  return { hasFailed, retry };
}
