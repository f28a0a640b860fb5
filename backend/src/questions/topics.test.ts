import { beforeAll, describe, expect, it } from 'vitest';

import { createQuestion, createTopic } from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

describe('POST /editor/topics', () => {
  it('returns the existing topic for the same name in another case, with the exams united', async () => {
    const topic = await createTopic(editor, { name: 'Projectiles' });

    const repeated = await createTopic(editor, { name: 'PROJECTILES', exams: ['neet'] });

    expect(repeated).toEqual({ ...topic, exams: ['jeeMain', 'neet'] });
  });

  it('keeps the spelling that the chapter already has', async () => {
    await createTopic(editor, { chapter: 'Ray Optics' });

    expect((await createTopic(editor, { chapter: 'ray optics' })).chapter).toBe('Ray Optics');
  });
});

describe('topic lists', () => {
  it('counts the questions of a topic', async () => {
    const { id: topicId } = await createTopic(editor, { name: 'Friction' });
    await createQuestion(editor, { topicId });
    await createQuestion(editor, { topicId, status: 'draft' });

    const { body } = await editor.get('/editor/topics?search=frict').expect(200);

    expect(body.items).toMatchObject([{ id: topicId, questionCount: 2, publishedCount: 1 }]);
  });

  it('pages topics in name order', async () => {
    await createTopic(editor, { chapter: 'Waves', name: 'Doppler effect' });
    await createTopic(editor, { chapter: 'Waves', name: 'beats' });

    const first = await editor.get('/editor/topics?chapter=waves&limit=1');
    const second = await editor.get(`/editor/topics?chapter=waves&cursor=${first.body.nextCursor}`);

    expect([...first.body.items, ...second.body.items]).toMatchObject([
      { name: 'beats' },
      { name: 'Doppler effect' },
    ]);
  });

  it('pages chapters with the questions of all their topics', async () => {
    for (const chapter of ['Genetics', 'Cells', 'Genetics']) {
      const topic = await createTopic(editor, { subject: 'Biology', chapter });
      await createQuestion(editor, { topicId: topic.id });
    }

    const first = await editor.get('/editor/chapters?subject=Biology&limit=1').expect(200);
    const second = await editor.get(
      `/editor/chapters?subject=Biology&cursor=${first.body.nextCursor}`,
    );

    expect([...first.body.items, ...second.body.items]).toMatchObject([
      { chapter: 'Cells', questionCount: 1 },
      { chapter: 'Genetics', questionCount: 2 },
    ]);
  });
});

describe('topic management', () => {
  it('renames a topic', async () => {
    const question = await createQuestion(editor);

    await editor
      .put(`/editor/topics/${question.topicId}`, { ...question.topic, name: 'Relative motion' })
      .expect(200);

    expect((await editor.get(`/editor/questions/${question.id}`)).body.topic.name).toBe(
      'Relative motion',
    );
  });

  it('refuses a name that another topic of the chapter has', async () => {
    const [topic, other] = [await createTopic(editor), await createTopic(editor)];

    const { body } = await editor.put(`/editor/topics/${topic.id}`, other).expect(409);

    expect(body.code).toBe('topicExists');
  });

  it('merges questions and exams into the target', async () => {
    const question = await createQuestion(editor);
    const target = await createTopic(editor, { exams: ['neet'] });

    await editor
      .post(`/editor/topics/${question.topicId}/merge`, { targetTopicId: target.id })
      .expect(200);

    expect((await editor.get(`/editor/questions/${question.id}`)).body.topic).toEqual({
      ...target,
      exams: ['neet', 'jeeMain'],
    });
  });

  it('refuses to merge a topic into itself', async () => {
    const { id } = await createTopic(editor);

    await editor.post(`/editor/topics/${id}/merge`, { targetTopicId: id }).expect(400);
  });

  it('deletes a topic without questions', async () => {
    const topic = await createTopic(editor);

    await editor.delete(`/editor/topics/${topic.id}`).expect(204);

    expect((await editor.get('/editor/topics').query({ search: topic.name })).body.items).toEqual(
      [],
    );
  });

  it('refuses to delete a topic with questions', async () => {
    const { topicId } = await createQuestion(editor);

    expect((await editor.delete(`/editor/topics/${topicId}`).expect(409)).body.code).toBe(
      'topicInUse',
    );
  });
});
