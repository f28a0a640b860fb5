/**
 * Converts a numeric answer or a bound of its key to an integer. The result is exact, because both
 * have at most 2 decimal places and stay far below the 15 digits that a double holds.
 */
export function toHundredths(decimal: string | number): number {
  return Math.round(Number(decimal) * 100);
}

/** A section's marks have two decimal places, and a quarter of them has four. */
const UNITS_PER_MARK = 10_000;

/** Adds marks as integers, so that the sum has no floating-point error. */
export function sumMarks(marks: readonly number[]): number {
  const units = marks.reduce((sum, value) => sum + Math.round(value * UNITS_PER_MARK), 0);
  return units / UNITS_PER_MARK;
}

export function multiplyMarks(marks: number, factor: number): number {
  return Math.round(marks * UNITS_PER_MARK * factor) / UNITS_PER_MARK;
}
