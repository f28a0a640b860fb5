import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, typography, useTheme } from '@/theme';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed `TextInput` with no frame. Its container draws the border and the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
