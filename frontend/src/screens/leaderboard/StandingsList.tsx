import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import type { LeaderboardFilter } from '@/api/leaderboards';
import { PagedList } from '@/components/ui/PagedList';
import { getVisibleData } from '@/components/ui/queryState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { formatCount, formatNumber } from '@/lib/format';

import { EmptyStandings } from './EmptyStandings';
import { EntryRow } from './EntryRow';
import { FriendRequestsBanner } from './FriendRequestsBanner';
import { Podium, PodiumSkeleton } from './Podium';
import type { StandingsPage } from './standings';

type Props = {
  query: UseInfiniteQueryResult<InfiniteData<StandingsPage>, unknown>;
  filter: LeaderboardFilter;
  /** Scrolls away above the podium. */
  controls: ReactNode;
  onAddFriend: () => void;
};

function describeStandings({ entryCount, test }: StandingsPage): string {
  const basis = test
    ? `first attempts, out of ${formatNumber(test.maxScore)}`
    : 'first attempts, Monday to Sunday';
  return `${formatCount(entryCount, 'student')} · ${basis}`;
}

export function StandingsList({ query, filter, controls, onAddFriend }: Props): ReactElement {
  const firstPage = getVisibleData(query)?.pages[0];
  const isFriendScope = filter.scope === 'friends';
  // Alone among friends, the user's pinned row says all that a podium would.
  const hasPodium = firstPage?.podium.some(({ isOwn }) => !isFriendScope || !isOwn) ?? false;

  return (
    <PagedList
      query={query}
      gap={0}
      getKey={({ key }) => key}
      renderItem={(entry) => <EntryRow entry={entry} isWeekly={'exam' in filter} />}
      header={
        <>
          {controls}
          {isFriendScope && <FriendRequestsBanner />}
          {firstPage && hasPodium && (
            <>
              <Podium entries={firstPage.podium} />
              <Text variant="caption" color="textMuted" align="center">
                {describeStandings(firstPage)}
              </Text>
            </>
          )}
        </>
      }
      skeleton={
        <>
          <PodiumSkeleton />
          <SkeletonList rowCount={4} />
        </>
      }
      empty={!hasPodium && <EmptyStandings filter={filter} onAddFriend={onAddFriend} />}
    />
  );
}
