import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichTextPreview } from '@/components/rich-text-input/RichTextPreview';
import { toImageMarkup } from '@/components/rich-text-input/sourceEditing';
import { OptionRow } from '@/components/ui/OptionRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import { formatRanges, type QuestionValues } from './questionValues';

/** The unsaved question as its solution will look to a student. */
export function QuestionPreview({ values }: { values: QuestionValues }): ReactElement {
  return (
    <>
      <RichTextPreview source={values.text} placeholder="The question appears here as you type." />
      {values.imageUrl && <RichTextPreview source={toImageMarkup(values.imageUrl)} />}
      {values.type === 'numeric' ? (
        <StatTile
          label="Correct answer"
          tone="success"
          value={formatRanges(values.numericRanges) || '–'}
        />
      ) : (
        <View style={styles.options}>
          {values.options.map((option, index) => {
            const isCorrect = values.correctOptions.includes(index);
            return (
              <OptionRow
                key={index}
                index={index}
                state={isCorrect ? 'correct' : 'idle'}
                note={isCorrect ? 'Correct answer' : undefined}
                isMultiple={values.type === 'multiMCQ'}
                accessibilityText={option}
              >
                <RichTextPreview source={option} placeholder="Empty" />
              </OptionRow>
            );
          })}
        </View>
      )}
      <Text role="heading" variant="header">
        Explanation
      </Text>
      <RichTextPreview size="body" source={values.explanation} placeholder="Not written yet." />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
