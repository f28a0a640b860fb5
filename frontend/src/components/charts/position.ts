export type Position = { x: number; y: number };

export type PlotArea = { left: number; right: number; top: number; bottom: number };

/** Returns the index of the position nearest to `target`, or -1 for an empty list. */
export function findNearestIndex(positions: Position[], target: Position): number {
  const distances = positions.map(({ x, y }) => Math.hypot(x - target.x, y - target.y));
  return distances.indexOf(Math.min(...distances));
}
