import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

type Size = { width: number; height: number };

type Zoom = {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomBy: (factor: number) => void;
};

/** Limits a translation so that the edge of the content does not move into the viewport. */
function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, pan and double tap for `content` that is centred in `viewport`. */
export function useZoom(content: Size, viewport: Size): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const offset = useDerivedValue(() => ({
    x: clampOffset(offsetX.get(), content.width * scale.get(), viewport.width),
    y: clampOffset(offsetY.get(), content.height * scale.get(), viewport.height),
  }));

  function zoomBy(factor: number): void {
    'worklet';
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE), { duration: durations.fast }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offsetX.set(x + changeX);
      offsetY.set(y + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => zoomBy(scale.get() > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE));

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle, zoomBy };
}
