import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { editorOverviewQueryOptions } from '@/api/editorOverview';
import { invalidatePaths } from '@/api/queryClient';
import { NotificationBell } from '@/components/navigation/NotificationBell';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useIsWideScreen } from '@/hooks/useIsWideScreen';
import { radii } from '@/theme';

import { ConsoleDashboard } from './ConsoleDashboard';

function refreshConsole(): Promise<void> {
  return invalidatePaths(
    '/editor/overview',
    '/editor/needs-attention',
    '/editor/question-imports',
    '/editor/doubts/counts',
  );
}

export function ConsoleScreen(): ReactElement {
  const query = useQuery(editorOverviewQueryOptions);
  const isWide = useIsWideScreen();

  // A tab stays mounted, so it has to refetch when the editor returns from a builder.
  useFocusEffect(useCallback(() => void refreshConsole(), []));

  const skeleton = (
    <>
      <Skeleton height={168} radius={radii.card} />
      <Skeleton height={96} radius={radii.card} />
      <SkeletonList rowCount={3} rowHeight={72} />
    </>
  );
  return (
    <Screen
      header={<PageTitle title="Console" trailing={<NotificationBell />} />}
      hasTabBar
      isWide={isWide}
      onRefresh={refreshConsole}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(overview) => <ConsoleDashboard overview={overview} />}
      </QueryView>
    </Screen>
  );
}
