import { DAY_MS } from '../common/durations.js';

const DECAY_PER_WEEK = 0.9;
const WEEK_MS = 7 * DAY_MS;
const EPOCH_MS = Date.UTC(2027, 0, 1);

/**
 * An answer weighs 0.9^(age in weeks). Mastery is a ratio of such weights, so the current time
 * cancels, and the age can be taken at a fixed epoch instead: stored sums never need to decay.
 * The weight is a decimal string, since PostgreSQL adds and subtracts numerics exactly.
 */
export function getMasteryWeight(submittedAt: Date): string {
  const ageWeeks = (EPOCH_MS - submittedAt.getTime()) / WEEK_MS;
  return (DECAY_PER_WEEK ** ageWeeks).toPrecision(15);
}
