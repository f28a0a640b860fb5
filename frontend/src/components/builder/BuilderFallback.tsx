import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import type { QueryState } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radii } from '@/theme';

type Props = { title: string; query?: QueryState<unknown> };

/** A whole screen for a test or series that is loading, was refused or failed to load. */
export function BuilderFallback({ title, query }: Props): ReactElement {
  const skeleton = (
    <>
      <Skeleton height={132} radius={radii.card} />
      <SkeletonList rowCount={5} rowHeight={64} />
    </>
  );
  return (
    <Screen isWide header={<ScreenHeader title={title} />}>
      {query ? <QueryFallback query={query} skeleton={skeleton} /> : skeleton}
    </Screen>
  );
}
