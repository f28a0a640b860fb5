import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { formatNumericKey } from '@/screens/solutions/answerReview';
import { spacing } from '@/theme';

type Props = {
  /** Undefined when it has been deleted from the bank. */
  question: Schemas['PreviewQuestion'] | undefined;
  glyphs: Schemas['GlyphTable'];
  isKeyShown: boolean;
};

export function PreviewQuestion({ question, glyphs, isKeyShown }: Props): ReactElement {
  if (!question) return <Banner tone="error" title="This question was deleted from the bank." />;
  const { type, numericRanges, correctOptions } = question;
  return (
    <>
      <RichText document={question.textDocument} glyphs={glyphs} />
      {type === 'numeric' ? (
        <Card tone={isKeyShown ? 'success' : undefined}>
          <Text variant="row" color={isKeyShown ? 'text' : 'textMuted'}>
            {isKeyShown
              ? `Answer: ${formatNumericKey(numericRanges) || 'not set'}`
              : 'The student types a number with up to 2 decimal places.'}
          </Text>
        </Card>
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
      {isKeyShown && question.explanation !== '' && (
        <Card>
          <Text variant="header">Explanation</Text>
          <RichText document={question.explanationDocument} glyphs={glyphs} size="body" />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
