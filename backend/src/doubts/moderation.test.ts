import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildThreadInput,
  createReply,
  createThread,
  getThread,
  listReplies,
  listThreadIds,
  postReply,
  reportAsNewUsers,
  reportPost,
} from '../../test/doubt-factories.js';
import { createImage, uploadImage } from '../../test/image-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { DAY_MS } from '../common/durations.js';

const pngBytes = await createImage(8, 8).png().toBuffer();
const app = useTestApp();
let author: TestUser;
let reader: TestUser;
let editor: TestUser;

beforeEach(async () => {
  author = await app.createUser('student', 'Asha');
  reader = await app.createUser('student', 'Kabir');
  editor = await app.createUser('editor');
});

let threadId: string;
let image: { id: string; url: string };

beforeEach(async () => {
  image = (await uploadImage(author, pngBytes)).body;
  threadId = await createThread(author, { imageId: image.id });
});

function restoreThread(): Promise<unknown> {
  return editor.post(`/editor/doubts/posts/${threadId}/restore`).expect(204);
}

async function findInQueue(postId: string): Promise<unknown> {
  const { body } = await editor.get('/editor/doubts/reported?limit=100').expect(200);
  return body.items.find(({ id }: { id: string }) => id === postId);
}

describe('reports', () => {
  it('takes a thread out of lists, search and direct links after three users report it', async () => {
    await reportAsNewUsers(app, threadId, 3);

    expect(await listThreadIds(reader)).not.toContain(threadId);
    expect(await listThreadIds(reader, { search: 'friction' })).not.toContain(threadId);
    await reader.get(`/doubts/${threadId}`).expect(404);
    await reader.get(`/doubts/${threadId}/replies`).expect(404);
    await postReply(reader, threadId).expect(404);
  });

  it('shows a hidden thread to its author and to editors', async () => {
    await reportAsNewUsers(app, threadId, 3);

    for (const viewer of [author, editor]) {
      expect((await getThread(viewer, threadId)).openingPost.isHidden).toBe(true);
      expect(await listThreadIds(viewer)).toContain(threadId);
    }
  });

  it('counts repeated reports by one user once', async () => {
    await reportAsNewUsers(app, threadId, 1);

    await Promise.all([1, 2, 3].map(() => reportPost(reader, threadId).expect(204)));

    expect((await getThread(reader, threadId)).openingPost).toMatchObject({
      isHidden: false,
      isReported: true,
    });
  });

  it('does not count earlier reports or reporters after a restore', async () => {
    const reporters = await reportAsNewUsers(app, threadId, 3);
    await restoreThread();

    await Promise.all(reporters.map((reporter) => reportPost(reporter, threadId).expect(204)));
    await reportAsNewUsers(app, threadId, 2);

    await reader.get(`/doubts/${threadId}`).expect(200);
  });

  it('hides a reported reply and leaves it out of the count', async () => {
    await reportAsNewUsers(app, await createReply(reader, threadId), 3);

    expect(await listReplies(author, threadId)).toEqual([]);
    expect((await getThread(author, threadId)).replyCount).toBe(0);
  });

  it('queues a post from its first report until its review', async () => {
    await reportPost(reader, threadId);
    expect(await findInQueue(threadId)).toMatchObject({ isHidden: false, reasons: ['spam'] });

    await restoreThread();

    expect(await findInQueue(threadId)).toBeUndefined();
  });

  it('counts the reported and unanswered queues', async () => {
    const { body: before } = await editor.get('/editor/doubts/counts').expect(200);

    await reportPost(reader, await createThread(author));

    expect((await editor.get('/editor/doubts/counts')).body).toEqual({
      reportedCount: before.reportedCount + 1,
      unansweredCount: before.unansweredCount + 1,
    });
  });

  it('keeps the queue and restoring from students', async () => {
    await author.get('/editor/doubts/reported').expect(403);
    await author.post(`/editor/doubts/posts/${threadId}/restore`).expect(403);
  });
});

describe('deletion', () => {
  it("refuses to delete another user's post", async () => {
    await reader.delete(`/doubts/posts/${threadId}`).expect(403);
  });

  it('deletes the thread and its image when an editor removes it', async () => {
    const replyId = await createReply(reader, threadId);
    await author.put(`/doubts/${threadId}/accepted-reply`, { replyId });

    await editor.delete(`/doubts/posts/${threadId}`).expect(204);

    await author.get(`/doubts/${threadId}`).expect(404);
    await app.anonymous.get(image.url).expect(404);
  });

  it("keeps a deleted account's thread, anonymous and without its image", async () => {
    await author.delete('/me').expect(204);

    await createReply(reader, threadId);

    expect(await getThread(reader, threadId)).toMatchObject({
      openingPost: { authorName: null, isOwn: false },
      image: null,
      replyCount: 1,
    });
  });
});

describe('images', () => {
  it('serves an attached image uncached, also after the sweep', async () => {
    app.clock.advance(7 * DAY_MS);
    await app.runBackgroundWork();

    await app.anonymous.get(image.url).expect(200).expect('cache-control', 'no-store');
  });

  it("revokes a hidden thread's image URL and gives editors a new one", async () => {
    await reportAsNewUsers(app, threadId, 3);

    const thread = await getThread(editor, threadId);

    await app.anonymous.get(image.url).expect(404);
    await app.anonymous.get(String(thread.image?.url)).expect(200);
  });

  it("refuses another user's upload", async () => {
    const { body } = await uploadImage(author, pngBytes);

    await reader.post('/doubts', buildThreadInput({ imageId: body.id })).expect(400);

    expect(await listThreadIds(reader, { filter: 'mine' })).toEqual([]);
  });

  it("refuses another post's image", async () => {
    await author.post('/doubts', buildThreadInput({ imageId: image.id })).expect(400);
  });

  it("takes an editor's post upload but not their figure", async () => {
    const { body: figure } = await uploadImage(editor, pngBytes);
    const { body: upload } = await uploadImage(editor, pngBytes).query({ purpose: 'post' });

    await editor.post('/doubts', buildThreadInput({ imageId: figure.id })).expect(400);
    await editor.post('/doubts', buildThreadInput({ imageId: upload.id })).expect(204);
  });

  it("refuses a post's image as a figure", async () => {
    const { body } = await editor.post('/editor/rich-text/preview', {
      sources: [`![](${image.url})`],
    });

    expect(body.results[0].errors).toHaveLength(1);
  });
});

describe('blocks', () => {
  beforeEach(async () => {
    await reader.post(`/doubts/posts/${threadId}/block-author`).expect(204);
  });

  it("hides the blocked user's threads and replies from the blocker only", async () => {
    const editorThreadId = await createThread(editor);
    await createReply(author, editorThreadId);

    expect(await listThreadIds(reader)).not.toContain(threadId);
    expect(await listReplies(reader, editorThreadId)).toEqual([]);
    expect(await listThreadIds(await app.createUser('mentor'))).toContain(threadId);
  });

  it("refuses the blocked user's reply to the blocker", async () => {
    await postReply(author, await createThread(reader)).expect(403);
  });

  it('can be removed by the blocker only', async () => {
    const [block] = (await reader.get('/doubts/blocks')).body.items;

    await author.delete(`/doubts/blocks/${block.id}`);
    await reader.get(`/doubts/${threadId}`).expect(404);
    await reader.delete(`/doubts/blocks/${block.id}`).expect(204);

    await reader.get(`/doubts/${threadId}`).expect(200);
  });

  it('refuses to block an editor', async () => {
    await reader.post(`/doubts/posts/${await createThread(editor)}/block-author`).expect(403);
  });
});
