import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii, useTheme } from '@/theme';

type Props = { height: number; width?: DimensionValue; radius?: number };

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%', radius = radii.tile }: Props): ReactElement {
  const { tones } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 2 * durations.slow }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius: radius, backgroundColor: tones.neutral.tint }, pulse]}
    />
  );
}
