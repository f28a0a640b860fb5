import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing, useTheme } from '@/theme';

type Props = {
  /** Truncated when the chart is too narrow. */
  title: string;
  value: string;
  /** The horizontal position of the described point, from 0 to 1 of the chart's width. */
  xRatio: number;
};

/** A label along the top of a chart that follows a point and never crosses the chart's edges. */
export function ChartTooltip({ title, value, xRatio }: Props): ReactElement {
  const { colors } = useTheme();
  const textProps = { variant: 'label', color: 'background', maxFontSizeMultiplier: 1.15 } as const;
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: xRatio }} />
      <View style={[styles.pill, { backgroundColor: colors.text }]}>
        <Text {...textProps} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text {...textProps} isTabular style={styles.value}>
          · {value}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - xRatio }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.full,
  },
  title: { flexShrink: 1 },
  value: { flexShrink: 0 },
});
