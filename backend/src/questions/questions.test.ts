import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { createQuestion, createTest } from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

describe('POST /editor/questions', () => {
  it('typesets formulas and keeps their source', async () => {
    const question = await createQuestion(editor, { text: 'Find $x^2$.' });

    expect(question).toMatchObject({ text: 'Find $x^2$.', excerpt: 'Find x².' });
    expect(Object.keys(question.glyphs)).toHaveLength(2);
  });

  it('stores one question when a request with an id is repeated', async () => {
    const input = { id: randomUUID(), type: 'numeric', text: 'Retransmitted' };

    await Promise.all([1, 2].map(() => editor.post('/editor/questions', input).expect(201)));

    const { body } = await editor.get('/editor/questions?search=Retransmitted').expect(200);
    expect(body.items).toMatchObject([{ id: input.id }]);
  });

  it('saves an incomplete draft and lists what it lacks', async () => {
    const { body } = await editor
      .post('/editor/questions', { type: 'singleMCQ', text: 'Why?', options: ['A', ''] })
      .expect(201);

    expect(body).toMatchObject({
      status: 'draft',
      missingFields: ['options', 'answer', 'explanation', 'topic'],
    });
  });

  it('refuses to publish an incomplete question and names each missing field', async () => {
    const { body } = await editor
      .post('/editor/questions', { type: 'numeric', text: 'How far?', status: 'published' })
      .expect(400);

    expect(body).toMatchObject({
      code: 'questionIncomplete',
      errors: [{ field: 'numericRanges' }, { field: 'explanation' }, { field: 'topicId' }],
    });
  });

  it.each([
    ['text', { text: ' ' }],
    ['text', { text: 'x'.repeat(20_001) }],
    ['options.0', { options: ['x'.repeat(2001)] }],
    ['options.1', { options: ['1', '$\\frac{1}$'] }],
    ['correctOptions', { correctOptions: [0, 1] }],
    ['correctOptions.0', { correctOptions: [4] }],
    ['numericRanges', { numericRanges: [{ min: 1, max: 1 }] }],
    ['numericRanges.0.max', { type: 'numeric', numericRanges: [{ min: 2, max: 1 }] }],
    ['numericRanges.0.min', { type: 'numeric', numericRanges: [{ min: 0.333, max: 1 }] }],
    ['topicId', { topicId: randomUUID() }],
    ['imageUrl', { imageUrl: `/uploads/${randomUUID()}` }],
  ])('refuses an invalid %s (case %#)', async (field, fields) => {
    const { body } = await editor
      .post('/editor/questions', { type: 'singleMCQ', text: 'Why?', ...fields })
      .expect(400);

    expect(body.errors).toMatchObject([{ field }]);
  });

  it('puts the image after the text', async () => {
    const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
    const { body: upload } = await editor
      .post('/uploads')
      .attach('file', image, 'figure.png')
      .expect(201);

    const question = await createQuestion(editor, { imageUrl: upload.url });

    expect(question.textDocument.blocks).toMatchObject([
      { type: 'paragraph' },
      { type: 'image', url: upload.url },
    ]);
  });
});

describe('PUT /editor/questions/:id', () => {
  it('accepts one of two concurrent saves and reports a conflict for the other', async () => {
    const question = await createQuestion(editor);

    const responses = await Promise.all(
      ['One', 'Two'].map((text) =>
        editor.put(`/editor/questions/${question.id}`, { ...question, text }),
      ),
    );

    const saved = responses.find((response) => response.status === 200);
    expect(responses.find((response) => response !== saved)?.body.code).toBe('versionConflict');
    expect((await editor.get(`/editor/questions/${question.id}`)).body.text).toBe(saved?.body.text);
  });

  it('changes the key of a question that nobody has attempted', async () => {
    const question = (await createTest(editor)).questions[0]!;

    const { body } = await editor
      .put(`/editor/questions/${question.id}`, { ...question, correctOptions: [2] })
      .expect(200);

    expect(body.correctOptions).toEqual([2]);
  });

  it('updates the difficulty of the tests that contain the question', async () => {
    const test = await createTest(editor);
    const question = test.questions[0]!;

    await editor
      .put(`/editor/questions/${question.id}`, { ...question, difficulty: 'difficult' })
      .expect(200);

    expect((await editor.get(`/tests/${test.id}`)).body.difficulty).toBe('difficult');
  });

  it.each([
    ['questionInPublishedTest', { status: 'draft' }],
    ['questionInTest', { type: 'multiMCQ' }],
  ])('answers %s when a question of a published test gets %j', async (expectedCode, changes) => {
    const question = (await createTest(editor)).questions[0]!;

    const { body } = await editor
      .put(`/editor/questions/${question.id}`, { ...question, ...changes })
      .expect(409);

    expect(body.code).toBe(expectedCode);
  });
});

describe('DELETE /editor/questions/:id', () => {
  it('deletes an unused question', async () => {
    const { id } = await createQuestion(editor);

    await editor.delete(`/editor/questions/${id}`).expect(204);

    await editor.get(`/editor/questions/${id}`).expect(404);
  });

  it('refuses a question that a test contains', async () => {
    const test = await createTest(editor);

    const { body } = await editor.delete(`/editor/questions/${test.questions[0]!.id}`).expect(409);

    expect(body.code).toBe('questionInTest');
  });
});

describe('editor routes', () => {
  it.each(['questions', 'topics', 'series', 'tests', 'test-builder/patterns', 'overview'])(
    'refuse a student at /editor/%s',
    async (path) => {
      await (await app.createUser('student')).get(`/editor/${path}`).expect(403);
    },
  );
});
