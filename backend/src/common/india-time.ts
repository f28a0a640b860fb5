import { DAY_MS, HOUR_MS } from './durations.js';

/** India Standard Time has no daylight saving time. */
const INDIA_UTC_OFFSET_MS = 5.5 * HOUR_MS;

/** Returns the number of days from 1970-01-01 to the date of `time` in India Standard Time. */
export function getIndiaDayNumber(time: Date): number {
  return Math.floor((time.getTime() + INDIA_UTC_OFFSET_MS) / DAY_MS);
}

/** Returns 00:00 India Standard Time of the day with `dayNumber`. */
export function getIndiaDayStart(dayNumber: number): Date {
  return new Date(dayNumber * DAY_MS - INDIA_UTC_OFFSET_MS);
}
