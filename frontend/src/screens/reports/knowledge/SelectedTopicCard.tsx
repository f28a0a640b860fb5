import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SubjectCover } from '@/components/illustrations/SubjectCover';
import { WeakBadge } from '@/components/reports/WeakBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCount } from '@/lib/format';
import { openQuickPractice } from '@/lib/practiceNavigation';
import { spacing } from '@/theme';

import { describeProgress, QUADRANTS } from './quadrants';

type Props = { topic: Schemas['KnowledgeTopic']; isReadOnly: boolean };

export function SelectedTopicCard({ topic, isReadOnly }: Props): ReactElement {
  const { label, advice } = QUADRANTS[topic.quadrant];
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        {!isLargeText && <SubjectCover subject={topic.subject} size={44} />}
        <View style={styles.text}>
          <Text role="heading" variant="row">
            {topic.name}
          </Text>
          <Text variant="meta" color="textMuted">
            {describeProgress(topic)}
          </Text>
        </View>
        {topic.isWeak && <WeakBadge />}
      </View>
      <Text variant="meta" color="textSecondary">
        <Text variant="label">{label}.</Text> {advice} Based on{' '}
        {formatCount(topic.answeredCount, 'answer')} across all tests.
      </Text>
      {!isReadOnly && (
        <View style={styles.actions}>
          <Button
            label="Practise"
            size="small"
            style={styles.action}
            onPress={() => openQuickPractice({ topicIds: [topic.id] })}
          />
          <Button
            label="Review mistakes"
            variant="secondary"
            size="small"
            style={styles.action}
            onPress={() => router.push({ pathname: '/revision', params: { topicId: topic.id } })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
