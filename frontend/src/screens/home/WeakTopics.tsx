import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { WeakTopicRow } from '@/components/reports/WeakTopicRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** Home lists weak topics of every exam, so the report opens without a filter. */
function openTopicReport(): void {
  router.navigate({ pathname: '/reports', params: { tab: 'topics', exam: 'all', period: 'all' } });
}

export function WeakTopics({ topics }: { topics: Schemas['TopicMastery'][] }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Weak topics"
        action={{ label: 'All topics', onPress: openTopicReport }}
      />
      {topics.map((topic) => (
        <WeakTopicRow key={topic.id} topic={topic} />
      ))}
      {topics.length === 0 && (
        <Text variant="meta" color="textMuted">
          None so far. A topic shows here if it is below 50% mastery after 10 answers.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
