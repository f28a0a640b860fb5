import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReportedPostListQueryOptions, invalidateDoubts } from '@/api/doubts';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { reportReasonLabels } from './doubtWording';
import { type PostAction, PostActionDrawer } from './PostActionDrawer';
import { PostByline } from './PostByline';
import { PostSkeletons } from './PostSkeletons';

type ReportedPost = Schemas['ReportedDoubtPost'];

export function ReportedPosts(): ReactElement {
  const query = useInfiniteQuery(getReportedPostListQueryOptions());
  const [review, setReview] = useState<{
    post: ReportedPost;
    action: PostAction;
    isOpen: boolean;
  }>();
  return (
    <>
      <PagedList
        query={query}
        getKey={(post) => post.id}
        renderItem={(post) => (
          <ReportedPostCard
            post={post}
            onSelectAction={(action) => setReview({ post, action, isOpen: true })}
          />
        )}
        skeleton={<PostSkeletons count={3} />}
        empty={
          <EmptyState
            illustration="done"
            title="Nothing to review"
            message="Doubts and replies that users report will appear here."
          />
        }
        onRefresh={invalidateDoubts}
      />
      {review && (
        <PostActionDrawer
          key={`${review.post.id}/${review.action}`}
          {...review}
          isOpeningPost={review.post.id === review.post.threadId}
          onClose={() => setReview({ ...review, isOpen: false })}
        />
      )}
    </>
  );
}

type CardProps = { post: ReportedPost; onSelectAction: (action: PostAction) => void };

function ReportedPostCard({ post, onSelectAction }: CardProps): ReactElement {
  return (
    <Card>
      <PostByline post={post} />
      <View>
        <ListRow
          title={post.id === post.threadId ? post.threadTitle : `Reply to “${post.threadTitle}”`}
          onPress={() => router.push(`/doubts/${post.threadId}`)}
        />
        <Text color="textSecondary">{post.body}</Text>
      </View>
      <View style={styles.row}>
        {[...new Set(post.reasons)].map((reason) => (
          <Badge
            key={reason}
            tone="warning"
            icon={Flag}
            label={`${reportReasonLabels[reason]} · ${post.reasons.filter((other) => other === reason).length}`}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          variant="outline"
          size="small"
          label={post.isHidden ? 'Restore' : 'Keep'}
          onPress={() => onSelectAction('restore')}
          style={styles.action}
        />
        <Button
          variant="danger"
          size="small"
          label="Delete"
          onPress={() => onSelectAction('delete')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 100 },
});
