import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, useTheme, type Tone } from '@/theme';

import { useAnimatedProgress } from './useAnimatedProgress';

type Props = {
  /** 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  isOnHero?: boolean;
};

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
  isOnHero = false,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { percent, animatedProgress } = useAnimatedProgress(progress);
  const fillWidth = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  const fillColor = isOnHero ? colors.gold : tones[tone].foreground;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: isOnHero ? colors.heroTrack : colors.divider }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor }, fillWidth]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 7, borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
