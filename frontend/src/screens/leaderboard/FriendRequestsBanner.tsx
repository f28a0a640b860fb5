import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { friendshipsQueryOptions } from '@/api/friends';
import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/format';

export function FriendRequestsBanner(): ReactElement | null {
  const receivedCount = useInfiniteQuery(friendshipsQueryOptions).data?.pages[0]?.receivedCount;
  if (!receivedCount) return null;
  return (
    <Banner
      tone="accent"
      icon={UsersRound}
      title={formatCount(receivedCount, 'friend request')}
      onPress={() => router.push('/friends')}
    />
  );
}
