import type { INestApplicationContext } from '@nestjs/common';

import { addMs, DAY_MS } from '../../src/common/durations.js';
import type { Role } from '../../src/common/enums.js';
import type { User } from '../../src/users/users.schemas.js';
import type { FakeClock } from '../fake-clock.js';
import { createTestLogins } from '../test-logins.js';
import { generateContent } from './generate-content.js';
import { loadAttempts, type SampleAttempt } from './load-attempts.js';
import { loadCatalog, type SampleTest } from './load-catalog.js';
import { loadCohort } from './load-cohort.js';
import { loadDoubts } from './load-doubts.js';
import { loadErrorReports } from './load-error-reports.js';
import { loadNcertSolutions } from './load-ncert.js';
import { loadPeople } from './load-people.js';
import { loadQuestions, type SampleQuestion } from './load-questions.js';
import { loadRevision } from './load-revision.js';
import { scheduleCohortAttempts, scheduleTestStudentAttempts } from './schedule-attempts.js';

/** What the load stored, for the sample data of other features to refer to. */
export interface SampleData {
  testLogins: Record<Role, User>;
  cohort: User[];
  questions: SampleQuestion[];
  tests: SampleTest[];
  /** Oldest first. */
  attempts: SampleAttempt[];
}

const CONTENT_AGE_MS = 60 * DAY_MS;

/**
 * Loads model-written content and eight weeks of attempts through the services of `app`, which must
 * use `clock`. The history ends at the clock's initial time, and the clock is left there.
 */
export async function loadSampleData(
  app: INestApplicationContext,
  clock: FakeClock,
): Promise<SampleData> {
  const now = clock.now();
  clock.setTime(addMs(now, -CONTENT_AGE_MS));
  const testLogins = await createTestLogins(app);
  const cohort = await loadCohort(app);

  const content = generateContent();
  const storedQuestions = await loadQuestions(app, content);
  const tests = await loadCatalog(app, content, storedQuestions);
  await loadNcertSolutions(app);

  const attempts = await loadAttempts(app, clock, [
    ...scheduleTestStudentAttempts(testLogins.student, tests, now),
    ...cohort.flatMap((student) => scheduleCohortAttempts(student, tests, now)),
  ]);
  clock.setTime(now);
  const sampleData = {
    testLogins,
    cohort,
    questions: [...storedQuestions.values()],
    tests,
    attempts,
  };
  await loadErrorReports(app, clock, sampleData);
  await loadPeople(app, clock, sampleData);
  await loadDoubts(app, clock, sampleData);
  await loadRevision(app, clock, sampleData);
  return sampleData;
}
