import { describe, expect, it } from 'vitest';

import { countStreakDays } from './streak.js';

/** Takes days of January 2027 and times in India Standard Time, such as `13T12:00`. */
function countStreak(submissionTimes: string[], now: string): number {
  const parseTime = (text: string): Date => new Date(`2027-01-${text}+05:30`);
  return countStreakDays(submissionTimes.map(parseTime), parseTime(now));
}

describe('countStreakDays', () => {
  it('is 0 without submissions', () => {
    expect(countStreak([], '13T12:00')).toBe(0);
  });

  it('counts several submissions of one day once, also across midnight UTC', () => {
    expect(countStreak(['13T05:29', '13T05:31'], '13T12:00')).toBe(1);
  });

  it('starts a new day at midnight in India', () => {
    expect(countStreak(['12T23:59:59.999', '13T00:00'], '13T12:00')).toBe(2);
  });

  it('stops at a day without a submission', () => {
    expect(countStreak(['10T12:00', '12T12:00', '13T12:00'], '13T12:00')).toBe(2);
  });

  it('lasts until the end of the day after the last submission', () => {
    expect(countStreak(['11T12:00', '12T12:00'], '13T23:59:59.999')).toBe(2);
  });

  it('is 0 once a whole day has passed without a submission', () => {
    expect(countStreak(['11T12:00', '12T12:00'], '14T00:00')).toBe(0);
  });
});
