import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import type { QueryState } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';

/** Shown until the attempt and its paper are on the device. */
export function PlayerFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Test" />}>
      <QueryFallback
        query={query}
        skeleton={
          <>
            <Skeleton height={20} width="50%" />
            <Skeleton height={120} />
            <SkeletonList rowCount={4} rowHeight={52} />
          </>
        }
      />
    </Screen>
  );
}
