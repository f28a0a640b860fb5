import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useNow } from '@/hooks/useNow';
import { useOwnAttempts } from '@/store/attempts/attemptHooks';

import { ContinueTestCard } from './ContinueTestCard';
import { DeviceAttempt } from './DeviceAttempt';

const TICK_INTERVAL_MS = 1000;

interface RunningAttemptsProps {
  home: Schemas['Home'] | undefined;
  /** The device's time when `home` arrived. */
  receivedAtMs: number;
}

/** The device's copy of an attempt takes precedence: it has the unsent answers. */
export function RunningAttempts(props: RunningAttemptsProps): ReactElement {
  const deviceIds = useOwnAttempts((attempts) =>
    attempts.filter(({ questionCount }) => questionCount > 0).map(({ id }) => id),
  );
  return (
    <>
      {deviceIds.map((id) => (
        <DeviceAttempt key={id} attemptId={id} />
      ))}
      <ServerAttempts {...props} excludedIds={deviceIds} />
    </>
  );
}

function ServerAttempts({
  home,
  receivedAtMs,
  excludedIds,
}: RunningAttemptsProps & { excludedIds: string[] }): ReactElement | null {
  const now = useNow(TICK_INTERVAL_MS);
  if (!home) return null;

  // The device's clock may be wrong, so it only measures the time since the response.
  const serverNowMs = Date.parse(home.serverTime) + Math.max(0, now - receivedAtMs);
  const attempts = home.runningAttempts.filter(({ id }) => !excludedIds.includes(id));
  return (
    <>
      {attempts.map((attempt) => (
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
