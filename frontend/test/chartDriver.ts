import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Position } from '@/components/charts/position';

const CHART_WIDTH = 320;

/** Waits for the screen's chart and gives it a width, since Jest runs no layout. */
export async function findChart(): ReturnType<typeof screen.findByRole> {
  const chart = await screen.findByRole('slider');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  return chart;
}

export async function tapChart(position: Position): Promise<void> {
  await findChart();
  // Gesture Handler installs the callbacks of the latest render asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(0));
  act(() =>
    fireGestureHandler(getByGestureTestId('chartTap'), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
    ]),
  );
}
