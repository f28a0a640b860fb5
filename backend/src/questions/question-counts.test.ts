import { beforeAll, describe, expect, it } from 'vitest';

import { createQuestion, createTopic, importQuestions } from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import type { Topic } from './topics.schemas.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

async function getCounts({ name }: Topic): Promise<[total: number, published: number]> {
  const { body } = await editor.get('/editor/topics').query({ search: name }).expect(200);
  return [body.items[0].questionCount, body.items[0].publishedCount];
}

describe("a topic's question counts", () => {
  it('follow a question that moves to another topic', async () => {
    const [source, target] = [await createTopic(editor), await createTopic(editor)];
    const question = await createQuestion(editor, { topicId: source.id });

    await editor.put(`/editor/questions/${question.id}`, { ...question, topicId: target.id });

    expect([await getCounts(source), await getCounts(target)]).toEqual([
      [0, 0],
      [1, 1],
    ]);
  });

  it('drop a deleted question', async () => {
    const topic = await createTopic(editor);
    const question = await createQuestion(editor, { topicId: topic.id });

    await editor.delete(`/editor/questions/${question.id}`).expect(204);

    expect(await getCounts(topic)).toEqual([0, 0]);
  });

  it('follow a bulk publish', async () => {
    const topic = await createTopic(editor);
    const { id } = await createQuestion(editor, { topicId: topic.id, status: 'draft' });

    await editor.post('/editor/questions/bulk', { action: 'publish', questionIds: [id] });

    expect(await getCounts(topic)).toEqual([1, 1]);
  });

  it('gain the questions of a merged topic', async () => {
    const [source, target] = [await createTopic(editor), await createTopic(editor)];
    await createQuestion(editor, { topicId: source.id });

    await editor.post(`/editor/topics/${source.id}/merge`, { targetTopicId: target.id });

    expect(await getCounts(target)).toEqual([1, 1]);
  });

  it('include imports and saves that run at the same time', async () => {
    const topic = await createTopic(editor);
    const writes = Array.from({ length: 4 }).flatMap(() => [
      importQuestions(app, [{ topicId: topic.id, status: 'draft' }]),
      createQuestion(editor, { topicId: topic.id }),
    ]);

    await Promise.all(writes);

    expect(await getCounts(topic)).toEqual([8, 4]);
  });
});
