import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOptionLetter } from '@/lib/labels';
import { radii, spacing, useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong';

type Props = {
  /** From 0; shown as A, B, C, D. */
  index: number;
  state: OptionState;
  /** Shows a square marker and has the checkbox role. */
  isMultiple?: boolean;
  /** States in words what the colour means, such as "Your answer". */
  note?: string;
  /** The option as plain text, for screen readers. */
  accessibilityText: string;
  /** Without it the row is read-only. */
  onPress?: () => void;
  children: ReactNode;
};

const stateTones = { selected: 'accent', correct: 'success', wrong: 'error' } as const;

/** One option of a multiple-choice question. */
export function OptionRow({
  index,
  state,
  isMultiple = false,
  note,
  accessibilityText,
  onPress,
  children,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const letter = getOptionLetter(index);
  const tone = state === 'idle' ? undefined : stateTones[state];
  const label = `Option ${letter}: ${accessibilityText}${note ? `. ${note}` : ''}`;
  const rowStyle = [
    styles.row,
    tone
      ? { borderColor: tones[tone].foreground, backgroundColor: tones[tone].tint }
      : { borderColor: colors.divider },
  ];
  const content = (
    <>
      <OptionMarker letter={letter} state={state} isSquare={isMultiple} />
      <View style={styles.content}>
        {children}
        {note ? (
          <Text variant="caption" tone={tone ?? 'neutral'} style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={state === 'selected'}
      haptic
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  );
}

type MarkerProps = { letter: string; state: OptionState; isSquare: boolean };

const markerColors = {
  idle: { fill: 'background', border: 'inputBorder', letter: 'text' },
  selected: { fill: 'accent', border: 'accent', letter: 'onAccent' },
  correct: { fill: 'success', border: 'success', letter: 'background' },
  wrong: { fill: 'error', border: 'error', letter: 'background' },
} as const;

function OptionMarker({ letter, state, isSquare }: MarkerProps): ReactElement {
  const { colors } = useTheme();
  const names = markerColors[state];
  return (
    <View
      style={[
        styles.marker,
        isSquare && styles.squareMarker,
        { backgroundColor: colors[names.fill], borderColor: colors[names.border] },
      ]}
    >
      <Text variant="label" color={names.letter} maxFontSizeMultiplier={1.3}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
  squareMarker: { borderRadius: spacing.sm },
  content: { flex: 1, gap: 2 },
  note: { fontWeight: '700' },
});
