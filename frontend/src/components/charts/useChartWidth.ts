import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type ChartWidth = { width: number; onLayout: (event: LayoutChangeEvent) => void };

/** Measures the view that receives `onLayout`. `width` is 0 until its first layout. */
export function useChartWidth(): ChartWidth {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a width of 0, after which the chart would draw in again.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
