import { scaleLinear, scaleSqrt } from 'd3-scale';

import type { PlotArea, Position } from './position';

export const QUADRANT_CHART_HEIGHT = 312;

const MARGINS = { left: 40, bottom: 44 };
/** Keeps the markers inside the plot, and clear of the labels in its corners. */
const INSETS = { x: 12, y: 38 };
const MARKER_AREAS = { min: 40, max: 240 };
/** Markers shrink beyond this count, so that they cover the same total area. */
const FULL_SIZE_POINT_COUNT = 40;

export type QuadrantValue = {
  value: number;
  /** From 0 to 1. */
  share: number;
  /** Sets the marker's area. */
  weight: number;
};

export type QuadrantThresholds = { value: number; share: number };

export type QuadrantLayout = {
  plot: PlotArea;
  center: Position;
  markers: (Position & { area: number })[];
  valueTicks: { value: number; x: number }[];
  shareTicks: { share: number; y: number }[];
};

/** Puts both thresholds at the centre, so each half of an axis has its own linear scale. */
export function layOutQuadrants(
  points: QuadrantValue[],
  thresholds: QuadrantThresholds,
  width: number,
): QuadrantLayout {
  const bottom = QUADRANT_CHART_HEIGHT - MARGINS.bottom;
  const plot = { left: MARGINS.left, right: width, top: 0, bottom };
  const center = { x: (plot.left + plot.right) / 2, y: bottom / 2 };
  const maxValue = Math.ceil(Math.max(2 * thresholds.value, ...points.map(({ value }) => value)));
  const values = [0, thresholds.value, maxValue];
  const shares = [0, thresholds.share, 1];
  const toX = scaleLinear(values, [plot.left + INSETS.x, center.x, plot.right - INSETS.x]);
  const toY = scaleLinear(shares, [bottom - INSETS.y, center.y, INSETS.y]);
  const areaScale = Math.min(1, FULL_SIZE_POINT_COUNT / points.length);
  const toArea = scaleSqrt(
    [1, Math.max(...points.map(({ weight }) => weight))],
    [MARKER_AREAS.min * areaScale, MARKER_AREAS.max * areaScale],
  );
  return {
    plot,
    center,
    markers: points.map(({ value, share, weight }) => ({
      x: toX(value),
      y: toY(share),
      area: toArea(weight),
    })),
    valueTicks: values.map((value) => ({ value, x: toX(value) })),
    shareTicks: shares.map((share) => ({ share, y: toY(share) })),
  };
}
