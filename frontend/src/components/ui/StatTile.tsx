import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

type Props = { label: string; value: string; unit?: string; tone?: Tone };

const TIME_UNIT_PATTERN = /( (?:h|min|s)\b ?)/;

/** One figure with its label, on a raised tile. Place it in a `StatGrid` inside a `Card`. */
export function StatTile({ label, value, unit, tone }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="section" tone={tone} isTabular>
        {value
          .split(TIME_UNIT_PATTERN)
          .map((part, index) => (index % 2 === 0 ? part : <Unit key={index}>{part}</Unit>))}
        {unit ? <Unit> {unit}</Unit> : null}
      </Text>
    </View>
  );
}

function Unit({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" style={styles.unit}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: 10, borderRadius: radii.tile },
  // A nested line height would replace that of the whole line on iOS.
  unit: { lineHeight: spacing.xxl },
});
