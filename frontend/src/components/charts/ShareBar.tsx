import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { radii, useTheme, type Tone } from '@/theme';

import { DrawInLayer } from './ChartLayer';
import { useChartWidth } from './useChartWidth';

type Props = {
  /** From 0 to 1. */
  share: number;
  tone: Tone;
};

const HEIGHT = 8;

/** One bar of a bar chart. It is hidden from screen readers: state its value in text beside it. */
export function ShareBar({ share, tone }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { width, onLayout } = useChartWidth();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      {width > 0 && (
        <DrawInLayer width={width} height={HEIGHT}>
          <Rect
            width={width * share}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={tones[tone].foreground}
          />
        </DrawInLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radii.full, overflow: 'hidden' },
});
