import type { AnswerBatch, ExitAction } from '../src/attempts/answers.schemas.js';
import { SECOND_MS } from '../src/common/durations.js';
import type { AnswerValue } from '../src/grading/grading.schemas.js';
import type { AttemptStrategy } from '../src/reports/strategy/strategy.schemas.js';
import type { ApiClient } from './api-client.js';
import { startAttempt, submitAttempt, type TestFixture } from './attempt-factories.js';
import type { TestApp, TestUser } from './test-app.js';

/** One visit, with the values entered during it. It ends with Save & Next unless told otherwise. */
export type Step = [
  questionIndex: number,
  durationSec: number,
  values?: AnswerValue[],
  exitAction?: ExitAction,
];

export interface Sitting {
  student: TestUser;
  attemptId: string;
}

/** Lays `steps` end to end from the start of the attempt. */
export function buildBatch(questionIds: string[], steps: Step[]): AnswerBatch {
  const batch: AnswerBatch = { answers: [], visits: [] };
  let startMs = 0;
  for (const [questionIndex, durationSec, values = [], exitAction = 'saveAndNext'] of steps) {
    const questionId = questionIds[questionIndex] ?? '';
    const endMs = startMs + durationSec * SECOND_MS;
    batch.visits.push({ questionId, startMs, endMs, exitAction });
    batch.answers.push(
      ...values.map((value, index) => ({ questionId, value, changedAtMs: startMs + index + 1 })),
    );
    startMs = endMs;
  }
  return batch;
}

/** Sits `test` as `user`, or as a new student. */
export async function sitSteps(
  app: TestApp,
  test: Omit<TestFixture, 'editor'>,
  steps: Step[],
  user?: TestUser,
): Promise<Sitting> {
  const student = user ?? (await app.createUser('student'));
  const { id } = await startAttempt(student, test.testId);
  app.clock.advance(SECOND_MS);
  await submitAttempt(student, id, buildBatch(test.questionIds, steps));
  return { student, attemptId: id };
}

export async function getAttemptStrategy(sitting: {
  student: ApiClient;
  attemptId: string;
}): Promise<AttemptStrategy> {
  const path = `/reports/attempts/${sitting.attemptId}/strategy`;
  return (await sitting.student.get(path).expect(200)).body;
}
