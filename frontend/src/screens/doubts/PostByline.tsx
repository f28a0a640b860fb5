import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

import { formatPostAge, getAuthorLabel, type PostHeader } from './doubtWording';

type Props = { post: PostHeader; onOpenMenu?: () => void };

export function PostByline({ post, onOpenMenu }: Props): ReactElement {
  const now = useNow(60_000);
  return (
    <View style={styles.byline}>
      <Avatar name={post.authorName ?? '?'} size={36} />
      <View style={styles.text}>
        <Text variant="row">{getAuthorLabel(post)}</Text>
        <View style={styles.details}>
          {post.isByEditor && <Badge tone="accent" icon={BadgeCheck} label="Editor" />}
          {post.isHidden && <Badge tone="error" icon={EyeOff} label="Hidden" />}
          <Text variant="caption" color="textMuted">
            {formatPostAge(post.createdAt, now)}
          </Text>
        </View>
      </View>
      {onOpenMenu && (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={`Options for the post by ${getAuthorLabel(post)}`}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
