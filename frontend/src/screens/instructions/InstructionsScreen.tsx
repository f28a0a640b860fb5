import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getTestQueryOptions } from '@/api/tests';
import { AttemptStorageGate } from '@/components/attempt/AttemptStorageGate';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOwnAttempts } from '@/store/attempts/attemptHooks';
import { radii } from '@/theme';

import { EditorLockWarning } from './EditorLockWarning';
import { InstructionsContent } from './InstructionsContent';
import { StartControls } from './StartControls';

export function InstructionsScreen(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const query = useQuery(getTestQueryOptions(testId));
  const test = getVisibleData(query);
  const isOnDevice = useOwnAttempts((attempts) =>
    attempts.some((local) => local.testId === testId),
  );

  return (
    <AttemptStorageGate title="Instructions">
      <Screen
        header={<ScreenHeader title="Instructions" />}
        footer={(test || isOnDevice) && <StartControls testId={testId} test={test} />}
        onRefresh={query.refetch}
      >
        {test && <EditorLockWarning test={test} />}
        <QueryView query={query} skeleton={<InstructionsSkeleton />}>
          {(loadedTest) => <InstructionsContent test={loadedTest} />}
        </QueryView>
      </Screen>
    </AttemptStorageGate>
  );
}

function InstructionsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={124} radius={radii.card} />
      <Skeleton height={84} radius={radii.card} />
      <Skeleton height={20} width="50%" />
      <Skeleton height={220} radius={radii.card} />
    </>
  );
}
