import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { openSolutions } from '@/lib/attemptNavigation';
import { outcomeLabels, outcomeTones } from '@/lib/labels';
import { spacing } from '@/theme';

type Props = { attemptId: string; questions: Schemas['AttemptResult']['difficultQuestions'] };

const MAX_LISTED_COUNT = 5;

export function DifficultQuestions({ attemptId, questions }: Props): ReactElement | null {
  if (questions.length === 0) return null;

  const seeAllAction = {
    label: `See all ${questions.length}`,
    onPress: () =>
      openSolutions(attemptId, { questionIds: questions.map((item) => item.questionId) }),
  };
  return (
    <View style={styles.list}>
      <SectionHeader
        title="Difficult questions"
        action={questions.length > MAX_LISTED_COUNT ? seeAllAction : undefined}
      />
      {questions.slice(0, MAX_LISTED_COUNT).map((question) => (
        <Card
          key={question.questionId}
          onPress={() => openSolutions(attemptId, { questionId: question.questionId })}
          style={styles.card}
        >
          <View style={styles.heading}>
            <View style={styles.title}>
              <Text variant="row">Question {question.number}</Text>
              <Text variant="caption" color="textMuted">
                {question.topicName}
              </Text>
            </View>
            <Badge label={outcomeLabels[question.outcome]} tone={outcomeTones[question.outcome]} />
          </View>
          <Text color="textSecondary" numberOfLines={2}>
            {question.excerpt}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
