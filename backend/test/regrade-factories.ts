import type { z } from 'zod';

import type { AnswerValue } from '../src/grading/grading.schemas.js';
import type { Notification } from '../src/notifications/notifications.schemas.js';
import type {
  Regrade,
  regradeInputSchema,
  RegradePreview,
} from '../src/regrades/regrades.schemas.js';
import type { AttemptResult } from '../src/results/results.schemas.js';
import type { ApiClient } from './api-client.js';
import { getAttempt, sitTest, type TestFixture } from './attempt-factories.js';
import type { TestApp, TestUser } from './test-app.js';

type RegradeBody = z.input<typeof regradeInputSchema>;
type KeyChange = RegradeBody['change'];

/** Makes WRONG the key of the single-correct question that `createQuestion` makes. */
export const KEY_B: KeyChange = { kind: 'newKey', correctOptions: [1] };

export interface Submission {
  student: TestUser;
  attemptId: string;
}

/** Submits `values` as a new student. */
export async function createSubmission(
  app: TestApp,
  test: TestFixture,
  values: (AnswerValue | undefined)[],
): Promise<Submission> {
  const student = await app.createUser('student');
  return { student, attemptId: (await sitTest(student, test, values)).id };
}

export async function createSubmissions(
  app: TestApp,
  test: TestFixture,
  values: (AnswerValue | undefined)[],
  count: number,
): Promise<Submission[]> {
  const submissions: Submission[] = [];
  while (submissions.length < count) {
    submissions.push(await createSubmission(app, test, values));
  }
  return submissions;
}

export async function getResult({ student, attemptId }: Submission): Promise<AttemptResult> {
  const { result } = await getAttempt(student, attemptId);
  if (!result) {
    throw new Error(`Expected attempt ${attemptId} to have a result`);
  }
  return result;
}

export async function listScores(submissions: Submission[]): Promise<number[]> {
  return (await Promise.all(submissions.map(getResult))).map(({ score }) => score);
}

export async function listInboxEvents(student: ApiClient): Promise<Notification['event'][]> {
  const { body } = await student.get('/notifications').expect(200);
  return body.items.map(({ event }: Notification) => event);
}

/** The path of the test's first question, or of the one at `index`. */
export function getQuestionPath({ questionIds }: TestFixture, index: number = 0): string {
  return `/editor/questions/${questionIds[index]}`;
}

async function buildRegradeBody(
  test: TestFixture,
  change: KeyChange,
  index: number,
): Promise<RegradeBody> {
  const { body } = await test.editor.get(getQuestionPath(test, index)).expect(200);
  return { change, version: body.version };
}

export async function previewRegrade(
  test: TestFixture,
  change: KeyChange,
  index: number = 0,
): Promise<RegradePreview> {
  const path = `${getQuestionPath(test, index)}/regrades/preview`;
  const response = await test.editor.post(path, await buildRegradeBody(test, change, index));
  return response.body;
}

export async function startRegrade(
  test: TestFixture,
  change: KeyChange,
  index: number = 0,
): Promise<Regrade> {
  const body = await buildRegradeBody(test, change, index);
  return (await test.editor.post(`${getQuestionPath(test, index)}/regrades`, body).expect(201))
    .body;
}

export async function getRegrade({ editor }: TestFixture, id: string): Promise<Regrade> {
  return (await editor.get(`/editor/regrades/${id}`).expect(200)).body;
}

export async function runRegrade(
  app: TestApp,
  test: TestFixture,
  change: KeyChange,
  index: number = 0,
): Promise<Regrade> {
  const { id } = await startRegrade(test, change, index);
  await app.runBackgroundWork();
  return getRegrade(test, id);
}
