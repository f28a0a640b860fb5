import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';

import type { Post, Thread, ThreadInput } from '../src/doubts/doubts.schemas.js';
import type { ApiClient } from './api-client.js';
import type { TestApp } from './test-app.js';

export function buildThreadInput(overrides: Partial<ThreadInput> = {}): ThreadInput {
  return {
    id: randomUUID(),
    subject: 'Physics',
    title: 'Friction on a slope',
    body: 'Why does it point up the slope?',
    ...overrides,
  };
}

/** Returns the id of the new thread. */
export async function createThread(
  author: ApiClient,
  overrides: Partial<ThreadInput> = {},
): Promise<string> {
  const input = buildThreadInput(overrides);
  await author.post('/doubts', input).expect(204);
  return input.id;
}

export function postReply(author: ApiClient, threadId: string, id: string = randomUUID()): Test {
  return author.post(`/doubts/${threadId}/replies`, { id, body: 'It opposes the sliding.' });
}

/** Returns the id of the new reply. */
export async function createReply(author: ApiClient, threadId: string): Promise<string> {
  const id = randomUUID();
  await postReply(author, threadId, id).expect(204);
  return id;
}

export async function getThread(viewer: ApiClient, threadId: string): Promise<Thread> {
  return (await viewer.get(`/doubts/${threadId}`).expect(200)).body;
}

export async function listReplies(viewer: ApiClient, threadId: string): Promise<Post[]> {
  return (await viewer.get(`/doubts/${threadId}/replies`).expect(200)).body.items;
}

export async function listThreadIds(
  viewer: ApiClient,
  query: Record<string, string> = {},
): Promise<string[]> {
  const { body } = await viewer.get('/doubts').query(query).expect(200);
  return body.items.map(({ id }: { id: string }) => id);
}

export function reportPost(reporter: ApiClient, postId: string): Test {
  return reporter.post(`/doubts/posts/${postId}/reports`, { reason: 'spam' });
}

/** Reports the post concurrently as `userCount` new students, and returns them. */
export function reportAsNewUsers(
  app: TestApp,
  postId: string,
  userCount: number,
): Promise<ApiClient[]> {
  const reports = Array.from({ length: userCount }, async () => {
    const reporter = await app.createUser('student');
    await reportPost(reporter, postId).expect(204);
    return reporter;
  });
  return Promise.all(reports);
}
