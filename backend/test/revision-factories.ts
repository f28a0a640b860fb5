import type { AnswerValue } from '../src/grading/grading.schemas.js';
import type { Card, CardSolution } from '../src/revision/revision.schemas.js';
import type { ApiClient } from './api-client.js';
import { createSimpleTest, sitTest, type TestFixture, WRONG } from './attempt-factories.js';
import type { TestApp, TestUser } from './test-app.js';

export interface MistakeFixture extends TestFixture {
  student: TestUser;
  attemptId: string;
  /** The URL path of the first question's card. */
  path: string;
}

/** A new student who has submitted a new test with `values`. */
export async function createMistakes(
  app: TestApp,
  values: (AnswerValue | undefined)[] = [WRONG],
): Promise<MistakeFixture> {
  const test = await createSimpleTest(app, values.length);
  const student = await app.createUser('student');
  const { id: attemptId } = await sitTest(student, test, values);
  return { ...test, student, attemptId, path: `/revision/cards/${test.questionIds[0]}` };
}

export async function listCards(student: ApiClient, query: string = ''): Promise<Card[]> {
  return (await student.get(`/revision/cards?${query}`).expect(200)).body.items;
}

export async function listCardIds(student: ApiClient, query: string = ''): Promise<string[]> {
  return (await listCards(student, query)).map(({ questionId }) => questionId);
}

export async function reviewCard(
  { student, path }: Pick<MistakeFixture, 'student' | 'path'>,
  value: AnswerValue,
  reviewCount: number = 0,
): Promise<CardSolution> {
  return (await student.post(`${path}/reviews`, { value, reviewCount }).expect(200)).body;
}
