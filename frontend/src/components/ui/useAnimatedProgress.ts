import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/theme';

type AnimatedProgress = { percent: number; animatedProgress: SharedValue<number> };

/** Clamps `progress` to 0..1 (NaN, from 0 / 0, becomes 0) and animates towards it from 0. */
export function useAnimatedProgress(progress: number): AnimatedProgress {
  const target = Number.isNaN(progress) ? 0 : Math.min(1, Math.max(0, progress));
  const animatedProgress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    animatedProgress.set(withTiming(target, { duration: durations.slow, easing }));
  }, [animatedProgress, target]);

  return { percent: Math.round(target * 100), animatedProgress };
}
