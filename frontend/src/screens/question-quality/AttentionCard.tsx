import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getQuestionTitle } from '@/components/questions/questionWording';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

export function AttentionCard({ item }: { item: Schemas['AttentionItem'] }): ReactElement {
  const { questionId, subject, topicName, isKeyFlagged, openReportCount } = item;
  return (
    <Card
      onPress={() => router.push(`/editor/questions/${questionId}/quality`)}
      style={styles.card}
    >
      <Text variant="caption" tone={subject ? subjectTones[subject] : 'neutral'} numberOfLines={1}>
        {subject ? `${subject} · ${topicName}` : 'No topic'}
      </Text>
      <Text variant="row" numberOfLines={2}>
        {getQuestionTitle(item)}
      </Text>
      <View style={styles.badges}>
        {isKeyFlagged && <Badge tone="error" icon={KeyRound} label="Answer may be wrong" />}
        {openReportCount > 0 && (
          <Badge
            tone="warning"
            icon={MessageSquareWarning}
            label={formatCount(openReportCount, 'report')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
});
