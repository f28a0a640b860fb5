import { getIndiaDayNumber } from '../common/india-time.js';

/** Counts the consecutive days with a submission that end today or, failing that, yesterday. */
export function countStreakDays(submissionTimes: Date[], now: Date): number {
  const activeDays = new Set(submissionTimes.map(getIndiaDayNumber));
  const today = getIndiaDayNumber(now);
  const lastDay = activeDays.has(today) ? today : today - 1;
  let dayCount = 0;
  while (activeDays.has(lastDay - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}
