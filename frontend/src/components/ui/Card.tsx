import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { PressableScale } from './PressableScale';

type Props = {
  children: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  /** The accessible name of a pressable card; by default its text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone, onPress, accessibilityLabel, style }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: tone ? tones[tone].tint : colors.card },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
