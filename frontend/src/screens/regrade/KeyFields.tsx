import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { NumericRangeInputs } from '@/components/questions/NumericRangeInputs';
import { ImageZoomContext } from '@/components/rich-text/ImageZoomContext';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { Banner } from '@/components/ui/Banner';
import { OptionRow } from '@/components/ui/OptionRow';
import { spacing } from '@/theme';

import type { DraftErrors, RegradeDraft } from './regradeDraft';

type Props = {
  question: Schemas['QuestionDetail'];
  draft: RegradeDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<RegradeDraft>) => void;
};

export function KeyFields({ question, draft, errors, onChange }: Props): ReactElement {
  const { type, glyphs } = question;
  const isMultiple = type === 'multiMCQ' || draft.kind === 'acceptedOptions';

  function toggleOption(index: number): void {
    const otherOptions = draft.options.filter((option) => option !== index);
    if (!isMultiple) onChange({ options: [index] });
    else if (draft.options.includes(index)) onChange({ options: otherOptions });
    else onChange({ options: [...otherOptions, index].sort() });
  }

  return (
    <>
      {errors.options ? <Banner tone="error" title={errors.options} /> : null}
      <RichText document={question.textDocument} glyphs={glyphs} />
      {type === 'numeric' ? (
        <NumericRangeInputs
          ranges={draft.numericRanges}
          fieldErrors={errors}
          onChange={(numericRanges) => onChange({ numericRanges })}
        />
      ) : (
        <View style={styles.options}>
          {question.optionDocuments.map((option, index) => (
            <OptionRow
              key={index}
              index={index}
              state={draft.options.includes(index) ? 'selected' : 'idle'}
              isMultiple={isMultiple}
              accessibilityText={getSpokenText(option)}
              onPress={() => toggleOption(index)}
            >
              <ImageZoomContext value={false}>
                <RichText document={option} glyphs={glyphs} />
              </ImageZoomContext>
            </OptionRow>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
