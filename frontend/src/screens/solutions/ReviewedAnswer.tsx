import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { outcomeTones } from '@/lib/labels';
import { radii, spacing, type Tone } from '@/theme';

import { formatDecimal, formatNumericKey, type ReviewedEntry, reviewOption } from './answerReview';

type Props = { entry: ReviewedEntry; glyphs: Schemas['GlyphTable'] };

/** The student's answer beside the key. */
export function ReviewedAnswer({ entry, glyphs }: Props): ReactElement {
  const { question, response } = entry;
  if (question.type === 'numeric') {
    return (
      <View style={styles.values}>
        <NumericValue
          label="Your answer"
          value={
            typeof response.value === 'string' ? formatDecimal(response.value) : 'Not answered'
          }
          tone={outcomeTones[response.outcome]}
        />
        <NumericValue
          label="Correct answer"
          value={formatNumericKey(question.numericRanges)}
          tone="success"
        />
      </View>
    );
  }
  return (
    <View style={styles.options}>
      {question.options.map((option, index) => (
        <OptionRow
          key={index}
          index={index}
          isMultiple={question.type === 'multiMCQ'}
          accessibilityText={getSpokenText(option)}
          {...reviewOption(entry, index)}
        >
          <RichText document={option} glyphs={glyphs} />
        </OptionRow>
      ))}
    </View>
  );
}

function NumericValue({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone: Tone;
}): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.value}>
      <Card tone={tone} style={styles.valueCard}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        <Text variant="section" isTabular>
          {value}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  values: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  value: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
  valueCard: { flexGrow: 1, gap: 2, borderRadius: radii.input },
});
