import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { WeakTopicRow } from '@/components/reports/WeakTopicRow';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { PracticeActions } from '@/screens/practice/PracticeActions';
import { spacing } from '@/theme';

type Props = { topics: Schemas['TopicMastery'][]; isReadOnly: boolean };

const COLLAPSED_TOPIC_COUNT = 5;

export function WeakTopicsSection({ topics, isReadOnly }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeader title={topics.length > 0 ? 'Weak topics' : 'No weak topics'} />
        <Text variant="meta" color="textMuted">
          Weak means below 50% mastery after 10 or more answers. Recent answers count more.
        </Text>
      </View>
      {visibleTopics.map((topic) => (
        <WeakTopicRow key={topic.id} topic={topic} isReadOnly={isReadOnly} />
      ))}
      {visibleTopics.length < topics.length && (
        <Button
          variant="ghost"
          size="small"
          label={`Show all ${topics.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!isReadOnly && <PracticeActions weakTopics={topics} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.sm },
  heading: { gap: spacing.xs },
});
