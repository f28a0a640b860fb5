import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { NumericKeypad, TypedNumber } from '@/components/attempt/NumericKeypad';
import { ImageZoomContext } from '@/components/rich-text/ImageZoomContext';
import { getSpokenText } from '@/components/rich-text/richDocument';
import { RichText } from '@/components/rich-text/RichText';
import { OptionRow } from '@/components/ui/OptionRow';
import { applyNumericKey } from '@/store/attempts/numericInput';
import { applyOptionPress } from '@/store/attempts/optionInput';
import { spacing } from '@/theme';

type Props = {
  question: Schemas['DueQuestion'];
  glyphs: Schemas['GlyphTable'];
  value: Schemas['AnswerValue'];
  onChange: (value: Schemas['AnswerValue']) => void;
};

export function AnswerInput({ question, glyphs, value, onChange }: Props): ReactElement {
  const { type, options } = question;
  if (type === 'numeric') {
    const typedText = typeof value === 'string' ? value : '';
    return (
      <NumericKeypad onPressKey={(key) => onChange(applyNumericKey(typedText, key))}>
        <TypedNumber typedText={typedText} />
      </NumericKeypad>
    );
  }
  return (
    <View role={type === 'singleMCQ' ? 'radiogroup' : 'group'} style={styles.options}>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          index={index}
          state={Array.isArray(value) && value.includes(index) ? 'selected' : 'idle'}
          isMultiple={type === 'multiMCQ'}
          accessibilityText={getSpokenText(option)}
          onPress={() => onChange(applyOptionPress(type, value, index))}
        >
          <ImageZoomContext value={false}>
            <RichText document={option} glyphs={glyphs} />
          </ImageZoomContext>
        </OptionRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
