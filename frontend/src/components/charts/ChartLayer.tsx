import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { useAnimatedProgress } from '@/components/ui/useAnimatedProgress';

type Props = { width: number; height: number; children: ReactNode };

/** SVG content at the top left of its parent. */
export function ChartLayer({ width, height, children }: Props): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

/** A `ChartLayer` that is revealed from left to right when it mounts. */
export function DrawInLayer(props: Props): ReactElement {
  const { width, height } = props;
  const { animatedProgress } = useAnimatedProgress(1);
  const revealStyle = useAnimatedStyle(() => ({ width: width * animatedProgress.get() }));
  return (
    <Animated.View style={[styles.layer, styles.clip, { height }, revealStyle]}>
      <ChartLayer {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
});
