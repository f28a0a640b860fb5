import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { difficultyLabels, difficultyTones, questionTypeLabels, subjectTones } from '@/lib/labels';
import { radii, spacing, useTheme } from '@/theme';

import { formatMissingFields, getQuestionTitle } from './questionWording';

type Props = {
  question: Schemas['Question'];
  onPress: () => void;
  onLongPress?: () => void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  /** Controls beside the row, outside its press target. */
  trailing?: ReactNode;
};

export function QuestionRow({
  question,
  onPress,
  onLongPress,
  isSelected,
  trailing,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isCheckbox = isSelected !== undefined;
  return (
    <View style={[styles.row, { backgroundColor: isSelected ? colors.accentTint : colors.card }]}>
      <PressableScale
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        haptic={isCheckbox}
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={styles.target}
      >
        {isCheckbox && (
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'accentText' : 'inputBorder'}
          />
        )}
        <QuestionSummary question={question} />
      </PressableScale>
      {trailing}
    </View>
  );
}

function QuestionSummary({ question }: Pick<Props, 'question'>): ReactElement {
  const { topic, difficulty, missingFields, testCount } = question;
  const facts = [
    questionTypeLabels[question.type],
    question.sourceYear,
    testCount > 0 && `In ${formatCount(testCount, 'test')}`,
  ];
  return (
    <View style={styles.summary}>
      <Text
        variant="caption"
        tone={topic ? subjectTones[topic.subject] : 'neutral'}
        numberOfLines={1}
      >
        {topic ? `${topic.subject} · ${topic.name}` : 'No topic'}
      </Text>
      <Text variant="row" numberOfLines={2}>
        {getQuestionTitle(question)}
      </Text>
      <View style={styles.facts}>
        <Badge label={difficultyLabels[difficulty]} tone={difficultyTones[difficulty]} />
        {question.status === 'draft' && <Badge label="Draft" tone="info" />}
        {question.isOpenForPractice && <Badge label="Practice" tone="accent" />}
        <Text variant="caption" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {missingFields.length > 0 && (
        <Text variant="caption" color="error">
          {formatMissingFields(missingFields)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  summary: { flex: 1, gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 2 },
});
