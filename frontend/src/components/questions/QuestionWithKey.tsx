import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { formatNumericKey } from '@/screens/solutions/answerReview';
import { spacing } from '@/theme';

type Props = {
  question: Omit<Schemas['SampleQuestion'], 'rowNumber'>;
  glyphs: Schemas['GlyphTable'];
  isKeyShown: boolean;
};

/** A question as students read it, followed by its key and explanation when `isKeyShown`. */
export function QuestionWithKey({ question, glyphs, isKeyShown }: Props): ReactElement {
  const { type, numericRanges, correctOptions } = question;
  return (
    <>
      <RichText document={question.textDocument} glyphs={glyphs} />
      {type === 'numeric' ? (
        isKeyShown ? (
          <Card tone="success" style={styles.card}>
            <Text variant="label" tone="success">
              Correct answer
            </Text>
            <Text variant="section">{formatNumericKey(numericRanges) || 'Not set'}</Text>
          </Card>
        ) : (
          <Card>
            <Text color="textMuted">The student types a number with up to 2 decimal places.</Text>
          </Card>
        )
      ) : (
        <View style={styles.options}>
          {question.optionDocuments.map((document, index) => {
            const isCorrect = isKeyShown && correctOptions.includes(index);
            return (
              <OptionRow
                key={index}
                index={index}
                state={isCorrect ? 'correct' : 'idle'}
                note={isCorrect ? 'Correct answer' : undefined}
                isMultiple={type === 'multiMCQ'}
                accessibilityText={getSpokenText(document)}
              >
                <RichText document={document} glyphs={glyphs} />
              </OptionRow>
            );
          })}
        </View>
      )}
      {isKeyShown && question.explanationDocument.blocks.length > 0 && (
        <Card style={styles.card}>
          <Text variant="label" color="textMuted">
            Explanation
          </Text>
          <RichText document={question.explanationDocument} glyphs={glyphs} size="body" />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  card: { gap: spacing.xs },
});
