import { scaleLinear } from 'd3-scale';

import type { PlotArea, Position } from './position';

export const TREND_CHART_HEIGHT = 204;

/** The top margin holds the selected point's label. */
const MARGINS = { left: 42, top: 42, bottom: 26 };
const POINT_INSET = 8;
const TICK_COUNT = 4;
/** Keeps the axis readable when every share is near zero. */
const MIN_UPPER_SHARE = 0.2;

export type TrendLayout = {
  plot: PlotArea;
  positions: Position[];
  ticks: { share: number; y: number }[];
  zeroY: number;
};

/** Spaces `shares` evenly. The vertical axis includes zero, and a single point is centred. */
export function layOutTrend(shares: number[], width: number): TrendLayout {
  const { left, top } = MARGINS;
  const plot = { left, right: width, top, bottom: TREND_CHART_HEIGHT - MARGINS.bottom };
  const toX = scaleLinear([0, shares.length - 1], [left + POINT_INSET, width - POINT_INSET]);
  const toY = scaleLinear(
    [Math.min(0, ...shares), Math.max(MIN_UPPER_SHARE, ...shares)],
    [plot.bottom, top],
  ).nice(TICK_COUNT);
  return {
    plot,
    positions: shares.map((share, index) => ({ x: toX(index), y: toY(share) })),
    ticks: toY.ticks(TICK_COUNT).map((share) => ({ share, y: toY(share) })),
    zeroY: toY(0),
  };
}
