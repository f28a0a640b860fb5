import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createSimpleTest,
  sitTest,
  startAttempt,
  type TestFixture,
} from '../../test/attempt-factories.js';
import {
  buildThreadInput,
  createReply,
  createThread,
  getThread,
  listReplies,
  listThreadIds,
  postReply,
} from '../../test/doubt-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';

const app = useTestApp();
let author: TestUser;
let reader: TestUser;
let editor: TestUser;

beforeEach(async () => {
  author = await app.createUser('student', 'Asha');
  reader = await app.createUser('student', 'Kabir');
  editor = await app.createUser('editor');
});

describe('posting a thread', () => {
  it.each([
    [9, 400],
    [10, 204],
    [2000, 204],
    [2001, 400],
  ])('answers a body of %i code points after trimming with %i', async (length, status) => {
    await author
      .post('/doubts', buildThreadInput({ body: ` ${'🙂'.repeat(length)} ` }))
      .expect(status);
  });

  it('typesets a valid formula and keeps an invalid one as typed', async () => {
    const id = await createThread(author, { body: 'Is $\\frac{a}{b}$ equal to $\\frac{$?' });

    const { openingPost, glyphs } = await getThread(reader, id);

    expect(JSON.stringify(openingPost.body)).toContain('$\\\\frac{$');
    expect(Object.keys(glyphs)).not.toHaveLength(0);
  });

  it('posts once when a request is repeated concurrently', async () => {
    const input = buildThreadInput();

    await Promise.all([1, 2, 3].map(() => createThread(author, input)));

    expect(await listThreadIds(author, { filter: 'mine' })).toEqual([input.id]);
  });

  it('refuses other content under a used id', async () => {
    const id = await createThread(author);

    const { body } = await author
      .post('/doubts', buildThreadInput({ id, title: 'Edited' }))
      .expect(409);

    expect(body.code).toBe('postIdTaken');
  });

  it('limits an account to 30 threads and replies an hour', async () => {
    const id = await createThread(author);
    await Promise.all(Array.from({ length: 29 }, () => createReply(author, id)));

    await author.post('/doubts', buildThreadInput()).expect(429);
  });

  it('identifies the author by display name only', async () => {
    const id = await createThread(author);
    await createReply(author, id);

    const responses = await Promise.all(
      ['/doubts', `/doubts/${id}`, `/doubts/${id}/replies`].map((path) => reader.get(path)),
    );

    for (const { text } of responses) {
      expect(text).toContain('Asha');
      expect(text).not.toMatch(new RegExp(`${author.id}|${author.email}`));
    }
  });
});

describe('listing threads', () => {
  it('pages newest first', async () => {
    const ids = [
      await createThread(author),
      await createThread(author),
      await createThread(author),
    ];

    const { body } = await author.get('/doubts?filter=mine&limit=2');
    const remainingIds = await listThreadIds(author, { filter: 'mine', cursor: body.nextCursor });

    expect(body.items).toMatchObject([{ id: ids[2] }, { id: ids[1] }]);
    expect(remainingIds).toEqual([ids[0]]);
  });

  it('filters by subject', async () => {
    await createThread(author);
    const id = await createThread(author, { subject: 'Biology' });

    expect(await listThreadIds(reader, { subject: 'Biology' })).toEqual([id]);
  });

  it('finds every search word in the title or body, with wildcards taken literally', async () => {
    await createThread(author, { title: 'Yield', body: 'Why is it 50 percent?' });
    const id = await createThread(author, { title: 'Yield', body: 'Why is it 50% here?' });

    expect(await listThreadIds(reader, { search: '50% YIELD' })).toEqual([id]);
  });

  it('keeps a thread unanswered until another user replies', async () => {
    const id = await createThread(author);
    await createReply(author, id);
    expect(await listThreadIds(reader, { filter: 'unanswered' })).toContain(id);

    await createReply(reader, id);

    expect(await listThreadIds(reader, { filter: 'unanswered' })).not.toContain(id);
  });
});

describe('replies', () => {
  let threadId: string;

  beforeEach(async () => {
    threadId = await createThread(author);
  });

  it("lists replies oldest first and flags an editor's", async () => {
    await createReply(reader, threadId);
    await createReply(editor, threadId);

    expect(await listReplies(author, threadId)).toMatchObject([
      { isByEditor: false },
      { isByEditor: true },
    ]);
  });

  it('stores and notifies once when a reply is repeated', async () => {
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => postReply(reader, threadId, id).expect(204)));

    expect((await getThread(author, threadId)).replyCount).toBe(1);
    expect((await author.get('/notifications')).body.items).toMatchObject([
      { actorName: 'Kabir', event: { kind: 'doubtReplied', threadId } },
    ]);
  });

  it('lets only the author or an editor accept a reply', async () => {
    const replyId = await createReply(reader, threadId);
    const path = `/doubts/${threadId}/accepted-reply`;

    await reader.put(path, { replyId }).expect(403);
    await editor.put(path, { replyId }).expect(204);
    await author.put(path, { replyId }).expect(204);

    expect((await getThread(reader, threadId)).acceptedReply?.id).toBe(replyId);
  });

  it('refuses to accept a reply of another thread', async () => {
    const replyId = await createReply(reader, await createThread(reader));

    await author.put(`/doubts/${threadId}/accepted-reply`, { replyId }).expect(400);
  });

  it('reopens the thread when its accepted reply is deleted', async () => {
    const replyId = await createReply(reader, threadId);
    await author.put(`/doubts/${threadId}/accepted-reply`, { replyId });

    await reader.delete(`/doubts/posts/${replyId}`).expect(204);

    expect(await getThread(author, threadId)).toMatchObject({ acceptedReply: null, replyCount: 0 });
  });
});

describe('a linked question', () => {
  let test: TestFixture;
  let questionId: string;
  let threadId: string;

  beforeEach(async () => {
    test = await createSimpleTest(app, 1);
    [questionId = ''] = test.questionIds;
    await sitTest(author, test, []);
    threadId = await createThread(author, { questionId });
  });

  it('is shown to an editor and to a student who has submitted it', async () => {
    await sitTest(reader, test, []);

    expect((await getThread(reader, threadId)).linkedQuestion?.id).toBe(questionId);
    expect((await getThread(editor, threadId)).linkedQuestion?.id).toBe(questionId);
  });

  it('is withheld from a student whose attempt is running', async () => {
    await startAttempt(reader, test.testId);

    expect(await getThread(reader, threadId)).toMatchObject({
      hasLinkedQuestion: true,
      linkedQuestion: null,
    });
    await reader.get(`/doubts/questions/${questionId}`).expect(404);
    await reader.get('/doubts').query({ questionId }).expect(404);
  });

  it('is withheld from a mentor', async () => {
    expect((await getThread(await app.createUser('mentor'), threadId)).linkedQuestion).toBeNull();
  });

  it('cannot be linked by a student who has not submitted it', async () => {
    const { body } = await reader.post('/doubts', buildThreadInput({ questionId })).expect(400);

    expect(body.errors).toMatchObject([{ field: 'questionId' }]);
  });

  it('lists the threads on it', async () => {
    await createThread(author);

    expect(await listThreadIds(author, { questionId })).toEqual([threadId]);
  });
});
