import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';
import { opacities, pressedScale } from '@/theme';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic on press. */
  haptic?: boolean;
};

/** The base of every control: it dims and shrinks while pressed. */
export function PressableScale({
  style,
  haptic = false,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  const isMotionReduced = useReducedMotion();

  function handlePress(event: GestureResponderEvent): void {
    if (haptic) playHaptic('selection');
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: pressedScale }] },
});
