import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getErrorMessage, hasErrorCode, isOfflineError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { useOwnAttempts } from '@/store/attempts/attemptHooks';
import { startLocalAttempt } from '@/store/attempts/attemptLifecycle';
import { getStage } from '@/store/attempts/localAttempt';

type Props = { testId: string; test: Schemas['TestDetail'] | undefined };

/** Replaces Instructions, so that leaving the player or the result returns to the list of tests. */
function openPlayer(attemptId: string): void {
  router.replace(`/attempts/${attemptId}/player`);
}

/** An attempt on the device can be opened without `test`, which may be offline or unpublished. */
export function StartControls({ testId, test }: Props): ReactElement | null {
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const start = useMutation({ mutationFn: () => startLocalAttempt(testId) });
  const local = useOwnAttempts((attempts) => {
    const attempt = attempts.find((candidate) => candidate.testId === testId);
    return attempt && { id: attempt.id, isFinished: getStage(attempt) !== 'running' };
  });

  const existingId = local?.id ?? test?.inProgressAttemptId;
  if (existingId && !start.isPending) {
    const label = local?.isFinished ? 'See result' : 'Continue test';
    return <Button label={label} onPress={() => openPlayer(existingId)} />;
  }
  if (!test) return null;
  if (test.isLocked || hasErrorCode(start.error, 'purchaseRequired')) {
    return (
      <>
        <Banner tone="warning" title="This test is part of a paid series" />
        <Button
          label="Unlock the series"
          onPress={() => {
            // The refusal must not keep the test locked after the purchase.
            start.reset();
            router.push(`/checkout/${test.seriesId}`);
          }}
        />
      </>
    );
  }
  return (
    <>
      {start.error && (
        <Banner
          tone="error"
          title={
            isOfflineError(start.error) ? 'Starting needs a connection' : 'The test didn’t start'
          }
          message={getErrorMessage(start.error)}
        />
      )}
      <Checkbox
        label="I have read the instructions"
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      <Button
        label="Start test"
        isDisabled={!isAcknowledged}
        isLoading={start.isPending}
        onPress={() => start.mutate(undefined, { onSuccess: ({ id }) => openPlayer(id) })}
      />
    </>
  );
}
