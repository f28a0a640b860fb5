import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

import { useChartWidth } from './useChartWidth';

const HEIGHT = 28;
const STROKE_WIDTH = 2;

/** A trend line without axes. It is hidden from screen readers: state the trend in text beside it. */
export function Sparkline({ values }: { values: number[] }): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const toX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const toY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH],
  );
  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={values.map((value, index) => `${toX(index)},${toY(value)}`).join(' ')}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
