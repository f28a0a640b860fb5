import { Redirect, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { AttemptStorageGate } from '@/components/attempt/AttemptStorageGate';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { getStage } from '@/store/attempts/localAttempt';

import { PendingSubmission } from './PendingSubmission';
import { RefusedSubmission } from './RefusedSubmission';

/**
 * Mounts `children` once the device holds nothing of the route's attempt. Solutions that were
 * served before a late submission would cost it its rank, so the queue always goes first.
 */
export function SubmissionGate({ children }: PropsWithChildren): ReactElement {
  return (
    <AttemptStorageGate title="Result">
      <QueueGate>{children}</QueueGate>
    </AttemptStorageGate>
  );
}

function QueueGate({ children }: PropsWithChildren): ReactNode {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const stage = useAttempt(attemptId, getStage);
  const refusal = useAttempt(attemptId, (attempt) => attempt.refusal);
  if (refusal) return <RefusedSubmission attemptId={attemptId} refusal={refusal} />;
  if (stage === 'running') return <Redirect href={`/attempts/${attemptId}/player`} />;
  return stage ? <PendingSubmission attemptId={attemptId} /> : children;
}
