import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { type Exam, examLabels, subjectTones } from '@/lib/labels';
import { radii, spacing } from '@/theme';

type Props = {
  topic: Schemas['TopicSummary'];
  /** The row above. A row that starts a chapter has its heading. */
  previousTopic: Schemas['Topic'] | undefined;
  onPress: () => void;
};

function formatExams(exams: Exam[]): string {
  if (exams.length === Object.keys(examLabels).length) return 'All exams';
  return exams.map((exam) => examLabels[exam]).join(', ');
}

export function TopicRow({ topic, previousTopic, onPress }: Props): ReactElement {
  const { subject, chapter, questionCount, publishedCount } = topic;
  const startsChapter = previousTopic?.subject !== subject || previousTopic.chapter !== chapter;
  const draftCount = questionCount - publishedCount;
  const facts = [
    formatCount(questionCount, 'question'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
    formatExams(topic.exams),
  ];
  return (
    <>
      {startsChapter && (
        <View style={styles.heading}>
          <Text role="heading" variant="header" style={styles.chapter}>
            {chapter}
          </Text>
          <Badge label={subject} tone={subjectTones[subject]} />
        </View>
      )}
      <Card style={styles.card}>
        <ListRow
          title={topic.name}
          subtitle={facts.filter(Boolean).join(' · ')}
          onPress={onPress}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  chapter: { flex: 1 },
  card: { paddingVertical: spacing.xs, borderRadius: radii.input },
});
