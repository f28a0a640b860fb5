import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playHaptic } from '@/lib/haptics';

import type { Position } from './position';
import { useChartWidth } from './useChartWidth';

export type ChartSelection = {
  selectedIndex: number;
  onSelect: (index: number) => void;
};

type Props = ChartSelection & {
  height: number;
  /** What the chart shows, for a screen reader. */
  summary: string;
  itemCount: number;
  /** The selected item, for a screen reader. */
  selectionText: string;
  /** Returns the index of the item that a touch at `position` selects. */
  findIndex: (position: Position, width: number) => number;
  children: (width: number) => ReactNode;
};

const DRAG_THRESHOLD = 8;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Measures a chart, and selects its items by tap, horizontal drag or screen-reader step. */
export function ChartFrame({
  height,
  summary,
  itemCount,
  selectedIndex,
  selectionText,
  onSelect,
  findIndex,
  children,
}: Props): ReactElement {
  const { width, onLayout } = useChartWidth();

  function selectIndex(index: number): void {
    if (index === selectedIndex || index < 0 || index >= itemCount) return;
    playHaptic('selection');
    onSelect(index);
  }

  function selectPosition(position: Position): void {
    selectIndex(findIndex(position, width));
  }

  const tap = Gesture.Tap().withTestId('chartTap').runOnJS(true).onStart(selectPosition);
  // A vertical drag fails this gesture, so the page still scrolls.
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .runOnJS(true)
    .onUpdate(selectPosition);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={summary}
        aria-valuetext={selectionText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={onLayout}
        style={{ height }}
      >
        {width > 0 && children(width)}
      </View>
    </GestureDetector>
  );
}
