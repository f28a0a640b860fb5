import { fsrs, Rating } from 'ts-fsrs';

import { getIndiaDayNumber, getIndiaDayStart } from '../common/india-time.js';
import type { CardStatus } from './revision.schemas.js';
import type { RevisionCardRow } from './revision.tables.js';

export const REQUIRED_STREAK = 3;

type Schedule = Pick<RevisionCardRow, 'dueAt' | 'correctStreak' | 'memory'>;

// Intervals are whole days: an answer minutes after the explanation shows no recall.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });

/** Returns the schedule that follows a review at `now`. */
export function getNextSchedule(schedule: Schedule, isCorrect: boolean, now: Date): Schedule {
  const dayNumber = getIndiaDayNumber(now);
  const elapsedDays = schedule.memory ? dayNumber - schedule.memory.dayNumber : 0;
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(schedule.memory, elapsedDays, rating);
  const correctStreak = isCorrect ? schedule.correctStreak + 1 : 0;
  const dueAt = getIndiaDayStart(dayNumber + scheduler.next_interval(stability, elapsedDays));
  return {
    correctStreak,
    dueAt: correctStreak < REQUIRED_STREAK ? dueAt : null,
    memory: { stability, difficulty, dayNumber },
  };
}

export function getCardStatus(
  { mistakeCount, dueAt }: Pick<RevisionCardRow, 'mistakeCount' | 'dueAt'>,
  now: Date,
): CardStatus | null {
  if (mistakeCount === 0) {
    return null;
  }
  if (dueAt === null) {
    return 'fixed';
  }
  return dueAt <= now ? 'due' : 'scheduled';
}
