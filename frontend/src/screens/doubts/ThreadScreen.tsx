import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReplyListQueryOptions, getThreadQueryOptions, invalidateDoubts } from '@/api/doubts';
import type { Schemas } from '@/api/types';
import { PagedList } from '@/components/ui/PagedList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/store/authStore';
import { spacing } from '@/theme';

import { OpeningPost } from './OpeningPost';
import { PostMenu } from './PostMenu';
import { PostSkeletons } from './PostSkeletons';
import { ReplyCard } from './ReplyCard';
import { ReplyComposer } from './ReplyComposer';

type Post = Schemas['DoubtPost'];

export function ThreadScreen(): ReactElement {
  const { role } = useCurrentUser();
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const query = useQuery(getThreadQueryOptions(threadId));
  const thread = getVisibleData(query);
  const [menu, setMenu] = useState<{ post: Post; openCount: number }>();
  const canReply = thread && (!thread.openingPost.isHidden || role === 'editor');

  function openMenu(post: Post): void {
    setMenu({ post, openCount: (menu?.openCount ?? 0) + 1 });
  }

  return (
    <Screen
      header={<ScreenHeader title={thread ? `${thread.subject} doubt` : 'Doubt'} />}
      footer={canReply && <ReplyComposer threadId={threadId} />}
      isScrollable={false}
      isPadded={!thread}
    >
      {thread ? (
        <ThreadPosts thread={thread} onOpenMenu={openMenu} />
      ) : (
        <QueryFallback query={query} skeleton={<PostSkeletons count={3} />} />
      )}
      {menu && (
        <PostMenu key={menu.openCount} post={menu.post} isOpeningPost={menu.post.id === threadId} />
      )}
    </Screen>
  );
}

type PostsProps = { thread: Schemas['DoubtThread']; onOpenMenu: (post: Post) => void };

/** The opening post, the accepted answer, then the other replies, oldest first. */
function ThreadPosts({ thread, onOpenMenu }: PostsProps): ReactElement {
  const { openingPost, acceptedReply } = thread;
  const query = useInfiniteQuery({
    ...getReplyListQueryOptions(thread.id),
    select: ({ pages, pageParams }) => ({
      pageParams,
      pages: pages.map(({ items, glyphs }) => ({
        items: items
          .filter(({ id }) => id !== acceptedReply?.id)
          .map((reply) => ({ reply, glyphs })),
      })),
    }),
  });

  const header = (
    <View style={styles.header}>
      <OpeningPost thread={thread} onOpenMenu={() => onOpenMenu(openingPost)} />
      <SectionHeader title="Replies" />
      {acceptedReply && (
        <ReplyCard
          thread={thread}
          reply={acceptedReply}
          glyphs={thread.glyphs}
          onOpenMenu={() => onOpenMenu(acceptedReply)}
        />
      )}
    </View>
  );

  return (
    <PagedList
      query={query}
      header={header}
      getKey={({ reply }) => reply.id}
      renderItem={({ reply, glyphs }) => (
        <ReplyCard
          key={reply.id}
          thread={thread}
          reply={reply}
          glyphs={glyphs}
          onOpenMenu={() => onOpenMenu(reply)}
        />
      )}
      skeleton={<PostSkeletons count={2} />}
      empty={!acceptedReply && <Text color="textSecondary">{getEmptyMessage(openingPost)}</Text>}
      onRefresh={invalidateDoubts}
    />
  );
}

function getEmptyMessage({ isHidden, isOwn }: Post): string {
  if (isHidden) return 'No replies.';
  return isOwn
    ? 'No replies yet. You will find them here.'
    : 'No replies yet. Know how to do it? Help out below.';
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
