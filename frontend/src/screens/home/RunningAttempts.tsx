import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useNow } from '@/hooks/useNow';

import { ContinueTestCard } from './ContinueTestCard';

const TICK_INTERVAL_MS = 1000;

interface RunningAttemptsProps {
  home: Schemas['Home'] | undefined;
  /** The device's time when `home` arrived. */
  receivedAtMs: number;
}

export function RunningAttempts({ home, receivedAtMs }: RunningAttemptsProps): ReactElement | null {
  const now = useNow(TICK_INTERVAL_MS);
  if (!home) return null;

  // The device's clock may be wrong, so it only measures the time since the response.
  const serverNowMs = Date.parse(home.serverTime) + Math.max(0, now - receivedAtMs);
  return (
    <>
      {home.runningAttempts.map((attempt) => (
        <ContinueTestCard
          key={attempt.id}
          attemptId={attempt.id}
          title={attempt.testTitle}
          remainingSec={Math.ceil((Date.parse(attempt.endsAt) - serverNowMs) / 1000)}
          answeredCount={attempt.answeredCount}
          questionCount={attempt.questionCount}
        />
      ))}
    </>
  );
}
