import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { subjectTones } from '@/lib/labels';
import { spacing } from '@/theme';

import { formatBook, formatExercise, formatQuestionNo, splitChapter } from './ncertWording';
import { useSavedSolutions } from './savedSolutions';

type Props = { solution: Schemas['NcertSummary']; hasLocation?: boolean };

export function SolutionCard({ solution, hasLocation = false }: Props): ReactElement {
  const { id, subject, chapter, exercise, questionNo, excerpt } = solution;
  const isSaved = useSavedSolutions(({ entries }) => entries.some((entry) => entry.id === id));
  const title = formatQuestionNo(questionNo);
  return (
    <Card onPress={() => router.push(`/ncert/solutions/${id}`)} style={styles.card}>
      {hasLocation && (
        <Text variant="caption" tone={subjectTones[subject]}>
          {`${formatBook(solution)} · ${splitChapter(chapter).title}`}
        </Text>
      )}
      <View style={styles.heading}>
        <Text variant="row" style={styles.title}>
          {hasLocation ? `${formatExercise(exercise)} · ${title}` : title}
        </Text>
        {isSaved && !hasLocation && <Badge icon={CloudCheck} label="Saved" tone="success" />}
      </View>
      <Text color="textSecondary" numberOfLines={2}>
        {excerpt}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
