import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount, formatPercent } from '@/lib/format';
import { formatDecimal, formatNumericKey } from '@/screens/solutions/answerReview';
import { spacing } from '@/theme';

type Props = { question: Schemas['QuestionDetail']; statistics: Schemas['QuestionStatistics'] };
type ShareProps = { count: number; totalCount: number; isInKey: boolean };

/** The key of a question, with the share of students who gave each answer. */
export function AnswerDistribution(props: Props): ReactElement {
  return props.question.type === 'numeric' ? (
    <ValueDistribution {...props} />
  ) : (
    <OptionDistribution {...props} />
  );
}

function OptionDistribution({ question, statistics }: Props): ReactElement {
  const { gradingOverride, correctOptions } = question;
  const key =
    gradingOverride?.kind === 'acceptedOptions' ? gradingOverride.options : correctOptions;
  return (
    <View style={styles.list}>
      {question.optionDocuments.map((option, index) => {
        const isInKey = key.includes(index);
        const count = statistics.optionCounts[index] ?? 0;
        return (
          <OptionRow
            key={index}
            index={index}
            state={isInKey ? 'correct' : 'idle'}
            isMultiple={question.type === 'multiMCQ'}
            note={isInKey ? 'Correct answer' : undefined}
            accessibilityText={`${getSpokenText(option)}, chosen by ${formatCount(count, 'student')}`}
          >
            <RichText size="body" document={option} glyphs={question.glyphs} />
            <ShareBar count={count} totalCount={statistics.answeredCount} isInKey={isInKey} />
          </OptionRow>
        );
      })}
    </View>
  );
}

function ValueDistribution({ question, statistics }: Props): ReactElement {
  return (
    <Card>
      <View>
        <Text variant="label" tone="success">
          Correct answer
        </Text>
        <Text variant="section" isTabular>
          {formatNumericKey(question.numericRanges)}
        </Text>
      </View>
      {statistics.commonValues.length > 0 && (
        <Text role="heading" variant="label" color="textMuted">
          Commonest answers
        </Text>
      )}
      {statistics.commonValues.map(({ value, count, isInKey }) => (
        <View
          key={value}
          accessible
          aria-label={`${formatDecimal(value)}, given by ${formatCount(count, 'student')}${isInKey ? '. Correct' : ''}`}
        >
          <View style={styles.line}>
            <Text variant="row" isTabular>
              {formatDecimal(value)}
            </Text>
            {isInKey && <Badge tone="success" label="Correct" />}
          </View>
          <ShareBar count={count} totalCount={statistics.answeredCount} isInKey={isInKey} />
        </View>
      ))}
    </Card>
  );
}

function ShareBar({ count, totalCount, isInKey }: ShareProps): ReactElement | null {
  if (totalCount === 0) return null;
  const share = count / totalCount;
  return (
    <View aria-hidden style={styles.line}>
      <View style={styles.bar}>
        <ProgressBar
          progress={share}
          label="Share of answers"
          tone={isInKey ? 'success' : 'accent'}
        />
      </View>
      <Text variant="label" align="right" isTabular style={styles.share}>
        {formatPercent(share)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  share: { minWidth: 44 },
});
