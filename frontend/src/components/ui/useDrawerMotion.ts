import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { drawerSpring, durations } from '@/theme';

type DrawerMotion = {
  panelStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  scrimStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  dragGesture: PanGesture;
};

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;

/** Springs the panel in, slides it out, and calls `onClose` after a long or fast drag down. */
export function useDrawerMotion(isOpen: boolean, onClose: () => void): DrawerMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    offsetY.set(
      isOpen ? withSpring(0, drawerSpring) : withTiming(windowHeight, { duration: durations.fast }),
    );
  }, [isOpen, offsetY, windowHeight]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // The panel returns unless the owner answers `onClose` by clearing `isOpen`.
      offsetY.set(withSpring(0, { ...drawerSpring, velocity: velocityY }));
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
    });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: 1 - offsetY.get() / windowHeight,
  }));
  return { panelStyle, scrimStyle, dragGesture };
}
