import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { friendshipsQueryOptions } from '@/api/friends';
import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatCount } from '@/lib/format';

function describeFriendships({ friendCount, receivedCount }: Schemas['FriendshipPage']): string {
  const friends = friendCount > 0 ? formatCount(friendCount, 'friend') : 'None yet';
  return receivedCount > 0 ? `${friends} · ${formatCount(receivedCount, 'request')}` : friends;
}

export function PeopleRows(): ReactElement {
  const friendships = useInfiniteQuery(friendshipsQueryOptions).data?.pages[0];
  return (
    <RowGroup title="People">
      <ListRow
        icon={UsersRound}
        title="Friends"
        subtitle={friendships && describeFriendships(friendships)}
        onPress={() => router.push('/friends')}
      />
      <ListRow
        icon={HeartHandshake}
        title="Mentors"
        subtitle="Invite or unlink"
        onPress={() => router.push('/mentors')}
      />
    </RowGroup>
  );
}
