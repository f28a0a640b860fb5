import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarksBadges } from '@/components/attempt/MarksBadges';
import { Text } from '@/components/ui/Text';
import { questionTypeLabels } from '@/lib/labels';
import { spacing } from '@/theme';

import type { PlayerQuestion } from '@/components/attempt/paperLayout';

type Props = {
  question: Pick<PlayerQuestion, 'number' | 'type'> & ComponentProps<typeof MarksBadges>;
  questionCount: number;
};

export function QuestionHeading({ question, questionCount }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text role="heading" variant="row" style={styles.number}>
          Question {question.number}
        </Text>
        <Text variant="meta" color="textMuted">
          of {questionCount} · {questionTypeLabels[question.type]}
        </Text>
      </View>
      <MarksBadges section={question.section} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  number: { fontWeight: '700' },
});
