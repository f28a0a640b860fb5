import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  LIMITED_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
  type Tone,
} from '@/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for timers and scores. */
  isTabular?: boolean;
};

const LARGE_FONT_SIZE = 22;

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  isTabular = false,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const font = typography[variant];
  return (
    <NativeText
      // Large type scales less than body text, as it does in the system's own type ramp.
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? LIMITED_FONT_SCALE : 2}
      {...textProps}
      style={[
        font,
        { color: tone ? tones[tone].foreground : colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
