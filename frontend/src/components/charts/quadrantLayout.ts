import { scaleLinear, scaleSqrt } from 'd3-scale';

import type { PlotArea, Position } from './position';

export const QUADRANT_CHART_HEIGHT = 312;

const MARGINS = { left: 40, bottom: 44 };
/** Keeps the markers inside the plot, and clear of the labels in its corners. */
const INSETS = { x: 12, y: 38 };
const MARKER_AREAS = { min: 30, max: 150 };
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
  const values = getValueDomain(points, thresholds.value);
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

/** Fits the points, and reaches at least half of `threshold` to each side of it. */
function getValueDomain(points: QuadrantValue[], threshold: number): number[] {
  const values = [0.5 * threshold, 1.5 * threshold, ...points.map(({ value }) => value)];
  return [Math.floor(Math.min(...values)), threshold, Math.ceil(Math.max(...values))];
}
