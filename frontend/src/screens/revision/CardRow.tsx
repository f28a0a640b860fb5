import { router } from 'expo-router';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format';
import { spacing } from '@/theme';

import { CardBadges } from './CardBadges';
import { QuestionSource } from './QuestionSource';

export function CardRow({ card }: { card: Schemas['RevisionCard'] }): ReactElement {
  const bookmarkIcon = card.isBookmarked && (
    <View role="img" aria-label="Bookmarked">
      <Icon icon={BookmarkCheck} size={20} color="accentText" />
    </View>
  );
  return (
    <Card onPress={() => router.push(`/revision/cards/${card.questionId}`)}>
      <QuestionSource
        subject={card.subject}
        topicName={card.topicName}
        detail={formatDate(card.addedAt)}
        trailing={bookmarkIcon}
      />
      <Text color="textSecondary" numberOfLines={2}>
        {card.excerpt}
      </Text>
      {card.note ? (
        <View style={styles.note}>
          <Icon icon={NotebookPen} size={16} color="textMuted" />
          <Text variant="meta" color="textMuted" numberOfLines={1} style={styles.noteText}>
            {card.note}
          </Text>
        </View>
      ) : null}
      <CardBadges card={card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noteText: { flex: 1 },
});
