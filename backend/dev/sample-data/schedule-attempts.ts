import { addMs, DAY_MS, HOUR_MS } from '../../src/common/durations.js';
import type { User } from '../../src/users/users.schemas.js';
import { equilibrium } from './content/chemistry/equilibrium.js';
import { integralCalculus } from './content/mathematics/integral-calculus.js';
import { rotationalMotion } from './content/physics/rotational-motion.js';
import type { SampleTest } from './load-catalog.js';
import { Random } from './random.js';
import { type GetAbility, simulateAttempt, type SimulatedAttempt } from './simulate-attempt.js';

export interface ScheduledAttempt extends SimulatedAttempt {
  user: User;
  test: SampleTest;
  submittedAt: Date;
}

const INDIA_UTC_OFFSET_MS = 5.5 * HOUR_MS;
const COHORT_SPREAD_DAYS = 5;
/** Chosen so that chance does not hide the trend or the weak topics; the tests check both. */
const TEST_STUDENT_SEED = 'test student 883';

const WEAK_TOPIC_NAMES = [rotationalMotion, equilibrium, integralCalculus].map(
  (topic) => topic.name,
);

/** The test student improves steadily, except in three weak topics. */
export function scheduleTestStudentAttempts(
  user: User,
  tests: SampleTest[],
  now: Date,
): ScheduledAttempt[] {
  const random = new Random(TEST_STUDENT_SEED);
  return tests.flatMap((test) => {
    const daysAgo = test.studentDaysAgo;
    if (daysAgo === undefined) {
      return [];
    }
    const getAbility: GetAbility = ({ topic }) =>
      WEAK_TOPIC_NAMES.includes(topic.name) ? -0.6 : 1.9 - daysAgo * 0.07;
    const submittedAt = drawSubmissionTime(now, daysAgo, random);
    return [{ user, test, submittedAt, ...simulateAttempt(test, getAbility, random) }];
  });
}

/** A cohort student has an overall level and a strength per topic, and sits at most one test a day. */
export function scheduleCohortAttempts(
  user: User,
  tests: SampleTest[],
  now: Date,
): ScheduledAttempt[] {
  const random = new Random(user.displayName);
  const level = random.getNumber(-1, 1.2) + random.getNumber(-0.8, 1.1);
  const getAbility: GetAbility = ({ topic }) =>
    level + new Random(user.displayName + topic.name).getNumber(-1, 1);

  const attemptsByDaysAgo = new Map<number, ScheduledAttempt>();
  for (const test of tests) {
    if (test.cohort && random.getBoolean(test.cohort.share)) {
      const daysAgo = Math.max(
        0,
        test.cohort.daysAgo - Math.floor(random.getNumber(0, COHORT_SPREAD_DAYS)),
      );
      if (!attemptsByDaysAgo.has(daysAgo)) {
        const submittedAt = drawSubmissionTime(now, daysAgo, random);
        attemptsByDaysAgo.set(daysAgo, {
          user,
          test,
          submittedAt,
          ...simulateAttempt(test, getAbility, random),
        });
      }
    }
  }
  return [...attemptsByDaysAgo.values()];
}

/** A time within the given day in India and before `now`, so today's fall in the current week. */
function drawSubmissionTime(now: Date, daysAgo: number, random: Random): Date {
  const sinceMidnightMs = (now.getTime() + INDIA_UTC_OFFSET_MS) % DAY_MS;
  const latestMs = daysAgo === 0 ? sinceMidnightMs : 21 * HOUR_MS;
  const timeOfDayMs = Math.floor(latestMs * random.getNumber(0.55, 1));
  return addMs(now, timeOfDayMs - sinceMidnightMs - daysAgo * DAY_MS);
}
