import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/lib/format';
import { spacing } from '@/theme';

import { formatPostAge, getAuthorLabel } from './doubtWording';

export function ThreadCard({ thread }: { thread: Schemas['DoubtThreadSummary'] }): ReactElement {
  const now = useNow(60_000);
  return (
    <Card onPress={() => router.push(`/doubts/${thread.id}`)}>
      <View style={styles.heading}>
        <SubjectCover subject={thread.subject} size={44} />
        <View style={styles.title}>
          <Text variant="row" numberOfLines={2}>
            {thread.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {thread.subject} · {getAuthorLabel(thread)} · {formatPostAge(thread.createdAt, now)}
          </Text>
        </View>
      </View>
      <Text variant="meta" color="textSecondary" numberOfLines={2}>
        {thread.excerpt}
      </Text>
      <View style={styles.badges}>
        {thread.isHidden && <Badge tone="error" icon={EyeOff} label="Hidden" />}
        {thread.isSolved && <Badge tone="success" icon={CircleCheck} label="Solved" />}
        {thread.replyCount > 0 ? (
          <Badge
            tone="accent"
            icon={MessageCircle}
            label={formatCount(thread.replyCount, 'reply', 'replies')}
          />
        ) : (
          <Badge tone="warning" label="No replies yet" />
        )}
        {thread.hasLinkedQuestion && <Badge tone="neutral" icon={Link} label="Question" />}
        {thread.hasImage && <Badge tone="neutral" icon={ImageIcon} label="Photo" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
