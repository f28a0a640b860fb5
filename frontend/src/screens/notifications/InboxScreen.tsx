import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useEffect } from 'react';

import { inboxQueryOptions, markNotificationsRead } from '@/api/notifications';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useCurrentUser } from '@/store/authStore';

import { NotificationRow } from './NotificationRow';

const EMPTY_MESSAGES = {
  student: 'Friend requests, replies to your doubts and score changes will show up here.',
  mentor: 'New students and replies to doubts will show up here.',
  editor: 'Replies to doubts and score changes will show up here.',
};

function openSettings(): void {
  router.push('/notification-settings');
}

export function InboxScreen(): ReactElement {
  const { role } = useCurrentUser();
  const query = useInfiniteQuery({ ...inboxQueryOptions, refetchOnMount: 'always' });
  // A failure needs no message: the rows stay unread until the next visit.
  const { mutate: markRead } = useMutation({ mutationFn: markNotificationsRead });
  const newestUnreadTime = query.data?.pages[0]?.items.find(({ isRead }) => !isRead)?.createdAt;

  useEffect(() => {
    if (newestUnreadTime) markRead(newestUnreadTime);
  }, [newestUnreadTime, markRead]);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notifications"
          trailing={
            <IconButton icon={Settings} label="Notification settings" onPress={openSettings} />
          }
        />
      }
      isScrollable={false}
      isPadded={false}
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        skeleton={<SkeletonList rowCount={5} rowHeight={96} />}
        empty={
          <EmptyState
            illustration="done"
            title="You are all caught up"
            message={EMPTY_MESSAGES[role ?? 'student']}
            action={{ label: 'Choose what you get', onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
