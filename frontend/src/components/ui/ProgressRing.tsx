import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type Tone } from '@/theme';

import { useAnimatedProgress } from './useAnimatedProgress';

type Props = {
  /** 0 to 1. */
  progress: number;
  /** The accessible name, which stands for `children` too. */
  label: string;
  size?: number;
  tone?: Tone;
  isOnHero?: boolean;
  children?: ReactNode;
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  progress,
  label,
  size = 124,
  tone = 'accent',
  isOnHero = false,
  children,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const { percent, animatedProgress } = useAnimatedProgress(progress);
  const strokeWidth = Math.max(4, Math.round(size / 12));
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={isOnHero ? colors.heroTrack : colors.divider} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={isOnHero ? colors.gold : tones[tone].foreground}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
