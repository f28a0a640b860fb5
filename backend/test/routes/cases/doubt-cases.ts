import { randomUUID } from 'node:crypto';

import { buildThreadInput, createReply, createThread, reportPost } from '../../doubt-factories.js';
import { createImage, uploadImage } from '../../image-factories.js';
import {
  allowAnyone,
  allowEditor,
  allowSignedIn,
  type RouteCases,
  type RouteContext,
  type RouteInput,
  withBody,
} from '../route-case.js';
import { createMistake } from './attempt-cases.js';

function createPng(): Promise<Buffer> {
  return createImage(8, 8).png().toBuffer();
}

async function createThreadInput({ student }: RouteContext): Promise<RouteInput> {
  return { params: { id: await createThread(student) } };
}

/** The author is none of the callers. */
async function createStrangerThread({ app }: RouteContext): Promise<string> {
  return createThread(await app.createUser('student'));
}

async function createStrangerInput(context: RouteContext): Promise<RouteInput> {
  return { params: { id: await createStrangerThread(context) } };
}

export const DOUBT_CASES: RouteCases = {
  'GET /doubts': [allowSignedIn(200), createThreadInput],
  'POST /doubts': [allowSignedIn(204), () => ({ body: buildThreadInput() })],
  'GET /doubts/{id}': [allowSignedIn(200), createThreadInput],
  'GET /doubts/{id}/replies': [allowSignedIn(200), createThreadInput],
  'POST /doubts/{id}/replies': [
    allowSignedIn(204),
    async (context) => ({
      ...(await createThreadInput(context)),
      body: { id: randomUUID(), body: 'It opposes the sliding.' },
    }),
  ],
  'PUT /doubts/{id}/accepted-reply': [
    [401, 204, 403, 403, 403, 204],
    async ({ student, otherStudent }) => {
      const id = await createThread(student);
      return { params: { id }, body: { replyId: await createReply(otherStudent, id) } };
    },
  ],
  'GET /doubts/questions/{id}': [
    [401, 200, 404, 404, 404, 200],
    async (context) => ({ params: { id: (await createMistake(context)).questionId } }),
  ],
  'DELETE /doubts/posts/{id}': [[401, 204, 403, 403, 403, 204], createThreadInput],
  'POST /doubts/posts/{id}/reports': [
    allowSignedIn(204),
    withBody(createStrangerInput, { reason: 'spam' }),
  ],

  'POST /doubts/posts/{id}/block-author': [[401, 204, 204, 204, 204, 403], createStrangerInput],
  'GET /doubts/blocks': [[401, 200, 200, 200, 200, 403]],
  'DELETE /doubts/blocks/{id}': [
    [401, 204, 204, 204, 204, 403],
    async (context) => {
      const postId = await createStrangerThread(context);
      await context.student.post(`/doubts/posts/${postId}/block-author`).expect(204);
      const { body } = await context.student.get('/doubts/blocks').expect(200);
      return { params: { id: body.items[0].id } };
    },
  ],

  'GET /editor/doubts/counts': [allowEditor(200)],
  'GET /editor/doubts/reported': [allowEditor(200)],
  'POST /editor/doubts/posts/{id}/restore': [
    allowEditor(204),
    async ({ student, otherStudent }) => {
      const id = await createThread(student);
      await reportPost(otherStudent, id).expect(204);
      return { params: { id } };
    },
  ],

  'POST /uploads': [allowSignedIn(201), async () => ({ file: await createPng() })],
  // The unguessable id is the only protection, because an image view sends no token.
  'GET /uploads/{id}': [
    allowAnyone(200),
    async ({ editor }) => {
      const { body } = await uploadImage(editor, await createPng()).expect(201);
      return { params: { id: body.id } };
    },
  ],
};
