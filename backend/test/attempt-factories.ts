import type { Test } from 'supertest';

import type { AnswerChange } from '../src/attempts/answers.schemas.js';
import type { Attempt, SubmittedAttempt } from '../src/attempts/attempts.schemas.js';
import type { AnswerValue } from '../src/grading/grading.schemas.js';
import type { AttemptResult } from '../src/results/results.schemas.js';
import type { ApiClient } from './api-client.js';
import { createQuestions, createTest, type TestOverrides } from './content-factories.js';
import type { TestApp, TestUser } from './test-app.js';

/** Answers to the single-correct question that `createQuestion` makes. */
export const RIGHT = [0];
export const WRONG = [1];

export interface TestFixture {
  editor: TestUser;
  testId: string;
  questionIds: string[];
}

export interface AttemptFixture extends TestFixture {
  student: TestUser;
  attempt: Attempt;
  /** The URL path of the attempt. */
  path: string;
}

/** A published 60-minute test of single-correct questions at +4/−1, all in one topic. */
export async function createSimpleTest(
  app: TestApp,
  questionCount: number = 4,
  overrides: TestOverrides = {},
): Promise<TestFixture> {
  const editor = await app.createUser('editor');
  const questionIds = (await createQuestions(editor, questionCount)).map(({ id }) => id);
  const test = await createTest(editor, { sections: [{ questionIds }], ...overrides });
  return { editor, testId: test.id, questionIds };
}

/** Starts an attempt as a new student. */
export async function createRunningAttempt(
  app: TestApp,
  test: TestFixture,
): Promise<AttemptFixture> {
  const student = await app.createUser('student');
  const attempt = await startAttempt(student, test.testId);
  return { ...test, student, attempt, path: `/attempts/${attempt.id}` };
}

/** Pairs `values` with `questionIds` by index, and leaves out each undefined value. */
export function buildAnswers(
  questionIds: string[],
  values: (AnswerValue | undefined)[],
  changedAtMs: number = 1000,
): AnswerChange[] {
  return questionIds
    .map((questionId, index) => ({ questionId, value: values[index], changedAtMs }))
    .filter(({ value }) => value !== undefined);
}

export function startAttempt(user: ApiClient, testId: string): Promise<Attempt> {
  return readBody(user.post('/attempts', { testId }));
}

export function getAttempt(user: ApiClient, attemptId: string): Promise<Attempt> {
  return readBody(user.get(`/attempts/${attemptId}`));
}

export function submitAttempt(
  user: ApiClient,
  attemptId: string,
  submission: object = {},
): Promise<SubmittedAttempt & { result: AttemptResult }> {
  return readBody(user.post(`/attempts/${attemptId}/submit`, submission));
}

/** Starts an attempt and submits `values`, which are in the order of `test.questionIds`. */
export async function sitTest(
  user: ApiClient,
  test: Omit<TestFixture, 'editor'>,
  values: (AnswerValue | undefined)[],
): ReturnType<typeof submitAttempt> {
  const attempt = await startAttempt(user, test.testId);
  return submitAttempt(user, attempt.id, { answers: buildAnswers(test.questionIds, values) });
}

async function readBody<Body>(request: Test): Promise<Body> {
  const { status, text, body } = await request;
  if (status !== 200) {
    throw new Error(`Expected status 200, received ${status}: ${text}`);
  }
  return body;
}
