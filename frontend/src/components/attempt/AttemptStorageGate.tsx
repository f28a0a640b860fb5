import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { loadAttempts, useAttemptStore } from '@/store/attempts/attemptStore';

/** Mounts `children` once the attempts stored on the device have been read. */
export function AttemptStorageGate({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const loadStatus = useAttemptStore((state) => state.loadStatus);
  if (loadStatus === 'ready') return children;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {loadStatus === 'loading' ? (
        <SkeletonList />
      ) : (
        <EmptyState
          illustration="error"
          title="Your saved answers didn’t open"
          message="Nothing has been erased. Free up some space on your phone and try again."
          action={{ label: 'Retry', onPress: loadAttempts }}
        />
      )}
    </Screen>
  );
}
