import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

import type { Action } from './action';
import { Text } from './Text';
import { TextLink } from './TextLink';

export type FieldFrameProps = {
  label: string;
  labelAction?: Action;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
};

type Props = FieldFrameProps & { counter?: ReactNode; children: ReactNode };

/** The label above a form control and the hint or error below it. */
export function FieldFrame({
  label,
  labelAction,
  hint,
  error,
  counter,
  children,
}: Props): ReactElement {
  const message = error ?? hint;
  return (
    <View style={styles.frame}>
      <View style={styles.labelLine}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {labelAction && <TextLink {...labelAction} />}
      </View>
      {children}
      {message || counter ? (
        <View style={styles.line}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live={error ? 'polite' : undefined}
            variant="meta"
            color={error ? 'error' : 'textMuted'}
            style={styles.text}
          >
            {message}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

/** Returns the style of the bordered box that holds a field's value. */
export function getFieldBoxStyle(
  { colors }: Theme,
  { hasError, isFocused }: { hasError: boolean; isFocused: boolean },
): ViewStyle[] {
  const validColor = isFocused ? colors.accentText : colors.inputBorder;
  return [
    styles.box,
    {
      borderColor: hasError ? colors.error : validColor,
      backgroundColor: isFocused ? colors.surface : colors.card,
    },
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
