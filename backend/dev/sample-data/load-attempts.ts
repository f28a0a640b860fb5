import type { INestApplicationContext } from '@nestjs/common';

import type { Attempt } from '../../src/attempts/attempts.schemas.js';
import { AttemptsService } from '../../src/attempts/attempts.service.js';
import { SubmissionsService } from '../../src/attempts/submissions.service.js';
import { addMs } from '../../src/common/durations.js';
import type { FakeClock } from '../fake-clock.js';
import type { ScheduledAttempt } from './schedule-attempts.js';

export interface SampleAttempt extends Attempt {
  userId: string;
}

/** Starts and submits each attempt at its scheduled time, oldest first. */
export async function loadAttempts(
  app: INestApplicationContext,
  clock: FakeClock,
  schedule: ScheduledAttempt[],
): Promise<SampleAttempt[]> {
  const attempts: SampleAttempt[] = [];
  const sortedSchedule = schedule.toSorted(
    (first, second) => first.submittedAt.getTime() - second.submittedAt.getTime(),
  );
  for (const { user, test, submittedAt, durationMs, answers, visits } of sortedSchedule) {
    clock.setTime(addMs(submittedAt, -durationMs));
    const { id } = await app.get(AttemptsService).startAttempt(user, test.id);
    clock.setTime(submittedAt);
    const { rejected, ...attempt } = await app
      .get(SubmissionsService)
      .submitAttempt(user.id, id, { answers, visits });
    if (rejected.length > 0) {
      throw new Error(
        `A sample attempt at "${test.title}" has rejected items: ${JSON.stringify(rejected)}`,
      );
    }
    attempts.push({ ...attempt, userId: user.id });
  }
  return attempts;
}
