import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NOT_PERSISTED } from '@/api/queryClient';
import { AttemptStorageGate } from '@/components/attempt/AttemptStorageGate';
import { useAttempt } from '@/store/attempts/attemptHooks';
import { downloadAttempt } from '@/store/attempts/attemptLifecycle';
import { getStage } from '@/store/attempts/localAttempt';

import { PlayerFallback } from './PlayerFallback';
import { RunningAttempt } from './RunningAttempt';

export function PlayerScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return (
    <AttemptStorageGate title="Test">
      <AttemptPlayer key={attemptId} attemptId={attemptId} />
    </AttemptStorageGate>
  );
}

function AttemptPlayer({ attemptId }: { attemptId: string }): ReactElement {
  const stage = useAttempt(attemptId, getStage);
  const [wasOnDevice, setWasOnDevice] = useState(false);
  if (stage && !wasOnDevice) setWasOnDevice(true);

  const download = useQuery({
    ...NOT_PERSISTED,
    queryKey: ['downloadAttempt', attemptId],
    queryFn: () => downloadAttempt(attemptId),
    enabled: !stage && !wasOnDevice,
    gcTime: 0,
  });

  if (stage === 'running') return <RunningAttempt attemptId={attemptId} />;
  const isOver = wasOnDevice || (download.data && download.data.status !== 'inProgress');
  if (isOver) return <Redirect href={`/attempts/${attemptId}/result`} />;
  return <PlayerFallback query={download} />;
}
