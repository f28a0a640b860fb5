import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import type { Paper } from '../src/attempts/papers.schemas.js';
import type { practiceInputSchema, PracticeTest } from '../src/practice/practice.schemas.js';
import type { ApiClient } from './api-client.js';
import { startAttempt, type TestFixture } from './attempt-factories.js';
import { createQuestions, createTopic } from './content-factories.js';
import type { TestApp, TestUser } from './test-app.js';

export type PracticeBody = Partial<z.input<typeof practiceInputSchema>>;

export interface TopicFixture {
  editor: TestUser;
  student: TestUser;
  topicId: string;
  chapter: string;
  questionIds: string[];
}

/** A new student, and a topic in a chapter of its own whose questions are open for practice. */
export async function createOpenTopic(
  app: TestApp,
  questionCount: number,
  overrides: Parameters<typeof createQuestions>[2] = {},
): Promise<TopicFixture> {
  const editor = await app.createUser('editor');
  const { id: topicId, chapter } = await createTopic(editor, { chapter: randomUUID() });
  const fields = { topicId, isOpenForPractice: true, ...overrides };
  const questionIds = (await createQuestions(editor, questionCount, fields)).map(({ id }) => id);
  return { editor, student: await app.createUser('student'), topicId, chapter, questionIds };
}

export function postPractice(user: ApiClient, body: PracticeBody): ReturnType<ApiClient['post']> {
  return user.post('/practice/tests', { id: randomUUID(), ...body });
}

export async function createPractice(
  { student, topicId }: TopicFixture,
  body: PracticeBody = {},
): Promise<PracticeTest> {
  return (await postPractice(student, { topicIds: [topicId], ...body }).expect(200)).body;
}

/** Creates a practice test and starts its attempt. `questionIds` are in the order of the paper. */
export async function startPractice(
  topic: TopicFixture,
  body: PracticeBody = {},
): Promise<TestFixture & { attemptId: string }> {
  const { id: testId } = await createPractice(topic, body);
  const { id: attemptId } = await startAttempt(topic.student, testId);
  const paper: Paper = (await topic.student.get(`/attempts/${attemptId}/paper`).expect(200)).body;
  const questionIds = paper.sections.flatMap(({ questions }) => questions.map(({ id }) => id));
  return { editor: topic.editor, testId, attemptId, questionIds };
}
