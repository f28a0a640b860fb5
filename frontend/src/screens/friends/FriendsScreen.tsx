import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { friendshipsQueryOptions } from '@/api/friends';
import type { Schemas } from '@/api/types';
import { LinkCodeCard } from '@/components/people/LinkCodeCard';
import { useDrawerSubject } from '@/components/people/useDrawerSubject';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatDate } from '@/lib/format';
import { spacing } from '@/theme';

import { AddFriendDrawer } from './AddFriendDrawer';
import { FriendRequestCard } from './FriendRequestCard';
import { RemoveFriendDrawer } from './RemoveFriendDrawer';

type Friendship = Schemas['Friendship'];

const SECTION_TITLES: Record<Friendship['state'], string> = {
  received: 'Requests',
  accepted: 'Your friends',
  sent: 'Waiting for a reply',
};

/** Returns the ids of the rows that start a section. The server sorts the rows by state. */
function findSectionStartIds(data: InfiniteData<Schemas['FriendshipPage']> | undefined): string[] {
  return (data?.pages.flatMap(({ items }) => items) ?? [])
    .filter(({ state }, index, friendships) => state !== friendships[index - 1]?.state)
    .map(({ id }) => id);
}

export function FriendsScreen(): ReactElement {
  const query = useInfiniteQuery({ ...friendshipsQueryOptions, staleTime: 0 });
  const [isAdding, setIsAdding] = useState(false);
  const removal = useDrawerSubject<Friendship>();
  const sectionStartIds = findSectionStartIds(query.data);

  return (
    <Screen
      header={<ScreenHeader title="Friends" />}
      footer={
        <Button icon={UserRoundPlus} label="Add a friend" onPress={() => setIsAdding(true)} />
      }
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        header={<LinkCodeCard />}
        gap={0}
        getKey={({ id }) => id}
        skeleton={<SkeletonList />}
        empty={
          <EmptyState
            illustration="people"
            title="No friends yet"
            message="Share your code, or add a friend with theirs, to compare ranks."
          />
        }
        renderItem={(friendship) => (
          <>
            {sectionStartIds.includes(friendship.id) && (
              <View style={styles.sectionHeader}>
                <SectionHeader title={SECTION_TITLES[friendship.state]} />
              </View>
            )}
            {friendship.state === 'received' ? (
              <FriendRequestCard key={friendship.id} request={friendship} />
            ) : (
              <FriendRow friendship={friendship} onRemove={() => removal.open(friendship)} />
            )}
          </>
        )}
      />
      <AddFriendDrawer isOpen={isAdding} onClose={() => setIsAdding(false)} />
      {removal.subject && (
        <RemoveFriendDrawer
          friendship={removal.subject}
          isOpen={removal.isOpen}
          onClose={removal.close}
        />
      )}
    </Screen>
  );
}

type FriendRowProps = { friendship: Friendship; onRemove: () => void };

function FriendRow({ friendship, onRemove }: FriendRowProps): ReactElement {
  const { displayName, state, updatedAt } = friendship;
  const isSent = state === 'sent';
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={`${isSent ? 'Sent on' : 'Friends since'} ${formatDate(updatedAt)}`}
      trailing={
        <IconButton
          icon={isSent ? X : UserRoundMinus}
          label={isSent ? `Withdraw request to ${displayName}` : `Remove ${displayName}`}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
