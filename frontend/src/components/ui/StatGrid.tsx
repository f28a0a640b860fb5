import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

type Props = { children: ReactNode; columnCount?: number };

const MIN_CELL_WIDTH = 88;

/** Equal columns of tiles. It uses fewer columns on a narrow screen or at a large font scale. */
export function StatGrid({ children, columnCount = 3 }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellSize: ViewStyle = {
    // Too wide for one more column once gaps are added; `flexGrow` fills the remainder.
    flexBasis: `${100 / (columnCount + 1)}%`,
    minWidth: MIN_CELL_WIDTH * fontScale,
  };
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, cellSize]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
