import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { acceptReply } from '@/api/doubts';
import type { Schemas } from '@/api/types';
import { RichText } from '@/components/rich-text/RichText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useCurrentUser } from '@/store/authStore';
import { spacing, useTheme } from '@/theme';

import { PostByline } from './PostByline';
import { useDoubtAction } from './useDoubtAction';

type Props = {
  thread: Schemas['DoubtThread'];
  reply: Schemas['DoubtPost'];
  glyphs: Schemas['GlyphTable'];
  onOpenMenu: () => void;
};

export function ReplyCard({ thread, reply, glyphs, onOpenMenu }: Props): ReactElement {
  const { role } = useCurrentUser();
  const { colors } = useTheme();
  const action = useDoubtAction();
  const isAccepted = thread.acceptedReply?.id === reply.id;
  const canAccept = thread.openingPost.isOwn || role === 'editor';

  function toggleAcceptance(): void {
    action.mutate({
      sendRequest: () => acceptReply(thread.id, isAccepted ? null : reply.id),
      successMessage: isAccepted ? 'No longer the accepted answer' : 'Answer accepted',
    });
  }

  return (
    <Card style={isAccepted && [styles.acceptedCard, { borderColor: colors.success }]}>
      {isAccepted && (
        <View style={styles.accepted}>
          <Icon icon={CircleCheck} size={18} tone="success" />
          <Text variant="label" tone="success" style={styles.acceptedLabel}>
            Accepted answer
          </Text>
          {canAccept && <TextLink label="Undo" onPress={toggleAcceptance} />}
        </View>
      )}
      <PostByline post={reply} onOpenMenu={onOpenMenu} />
      <RichText document={reply.body} glyphs={glyphs} size="body" />
      {canAccept && !thread.acceptedReply && !reply.isHidden && (
        <Button
          variant="secondary"
          size="small"
          icon={Check}
          label="Accept answer"
          isLoading={action.isPending}
          onPress={toggleAcceptance}
          style={styles.accept}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  acceptedCard: { borderWidth: 2 },
  accepted: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  acceptedLabel: { flex: 1 },
  accept: { alignSelf: 'flex-start' },
});
