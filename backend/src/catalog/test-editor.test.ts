import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import {
  buildTestInput,
  createPaidPurchase,
  createQuestion,
  createQuestions,
  createSeries,
  createTest,
} from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';

const app = useTestApp();
let editor: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
});

function buildUnknownSection(questionCount: number): object {
  return {
    name: 'Physics',
    questionIds: Array.from({ length: questionCount }, () => randomUUID()),
  };
}

describe('POST /editor/tests', () => {
  it.each([
    ['jeeMain', 'singleMCQ', 4, -1],
    ['jeeMain', 'numeric', 4, 0],
    ['neet', 'singleMCQ', 4, -1],
    ['mhtCet', 'singleMCQ', 1, 0],
    ['boards', 'singleMCQ', 1, 0],
  ] as const)(
    'gives a %s %s section the default marks %d and %d',
    async (exam, type, marksCorrect, marksWrong) => {
      const question = await createQuestion(editor, { type });

      const test = await createTest(editor, { exam, sections: [{ questionIds: [question.id] }] });

      expect(test.sections).toMatchObject([{ marksCorrect, marksWrong }]);
    },
  );

  it.each([
    ['durationMin', { durationMin: 241 }, {}],
    ['sections', { sections: [] }, {}],
    ['seriesId', { seriesId: randomUUID() }, {}],
    ['phaseDurationsMin', { phaseDurationsMin: [30] }, { phaseIndex: 0 }],
    ['sections', { phaseDurationsMin: [30, 30] }, { phaseIndex: 0 }],
    ['sections', {}, { phaseIndex: 0 }],
    ['sections', { sections: [buildUnknownSection(150), buildUnknownSection(151)] }, {}],
    ['sections.0.questionIds', {}, { questionIds: [] }],
    ['sections.0.questionIds.0', {}, { questionIds: [randomUUID()] }],
    ['sections.0.marksWrong', {}, { marksWrong: 1 }],
    ['sections.0.maxAnsweredCount', {}, { maxAnsweredCount: 2 }],
  ])('refuses an invalid %s (case %#)', async (field, testFields, sectionFields) => {
    const input = await buildTestInput(editor);
    const sections = [{ ...input.sections[0], ...sectionFields }];

    const { body } = await editor
      .post('/editor/tests', { ...input, sections, ...testFields })
      .expect(400);

    expect(body.errors).toContainEqual(expect.objectContaining({ field }));
  });

  it('refuses a section with two question types', async () => {
    const questions = [
      await createQuestion(editor),
      await createQuestion(editor, { type: 'numeric' }),
    ];
    const input = await buildTestInput(editor, {
      sections: [{ questionIds: questions.map(({ id }) => id) }],
    });

    expect((await editor.post('/editor/tests', input).expect(400)).body.errors).toMatchObject([
      { code: 'mixedQuestionTypes' },
    ]);
  });

  it('refuses a question that two sections contain', async () => {
    const questionIds = [(await createQuestion(editor)).id];
    const input = await buildTestInput(editor, { sections: [{ questionIds }, { questionIds }] });

    expect((await editor.post('/editor/tests', input).expect(400)).body.errors).toMatchObject([
      { field: 'sections.1.questionIds.0' },
    ]);
  });
});

describe('editing a test', () => {
  it('reorders its questions', async () => {
    const questionIds = (await createQuestions(editor, 3)).map(({ id }) => id);
    const test = await createTest(editor, { sections: [{ questionIds }] });
    const sections = [{ ...test.sections[0], questionIds: questionIds.toReversed() }];

    const { body } = await editor
      .put(`/editor/tests/${test.id}`, { ...test, sections })
      .expect(200);

    expect(body.sections).toEqual(sections);
  });

  it('validates an update like a new test', async () => {
    const test = await createTest(editor);

    await editor.put(`/editor/tests/${test.id}`, { ...test, phaseDurationsMin: [1] }).expect(400);
  });

  it('reports a conflict for a stale version', async () => {
    const test = await createTest(editor);
    await editor.put(`/editor/tests/${test.id}`, { ...test, title: 'First' }).expect(200);

    const { body } = await editor
      .put(`/editor/tests/${test.id}`, { ...test, title: 'Second' })
      .expect(409);

    expect(body.code).toBe('versionConflict');
  });

  it('refuses to publish while a question is a draft', async () => {
    const draft = await createQuestion(editor, { status: 'draft' });
    const test = await createTest(editor, {
      published: false,
      sections: [{ questionIds: [draft.id] }],
    });

    const { body } = await editor
      .put(`/editor/tests/${test.id}/published`, { published: true })
      .expect(409);

    expect(body).toMatchObject({
      code: 'testHasDraftQuestions',
      errors: [{ field: 'sections.0.questionIds.0' }],
    });
  });

  it('accepts only one of publishing it and withdrawing its question at once', async () => {
    const test = await createTest(editor, { published: false });
    const question = test.questions[0]!;

    const responses = await Promise.all([
      editor.put(`/editor/tests/${test.id}/published`, { published: true }),
      editor.put(`/editor/questions/${question.id}`, { ...question, status: 'draft' }),
    ]);

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200, 409]));
  });

  it('duplicates it as a draft', async () => {
    const test = await createTest(editor, { title: 'Mock 1' });

    const { body } = await editor.post(`/editor/tests/${test.id}/duplicate`).expect(201);

    expect(body).toMatchObject({
      title: 'Mock 1 (copy)',
      published: false,
      sections: test.sections,
    });
  });

  it('deletes it', async () => {
    const test = await createTest(editor);

    await editor.delete(`/editor/tests/${test.id}`).expect(204);

    expect((await editor.get(`/editor/tests?seriesId=${test.seriesId}`)).body.items).toEqual([]);
  });
});

describe('editing a series', () => {
  it('orders its tests and takes one from another series', async () => {
    const series = await createSeries(editor);
    const own = await createTest(editor, { seriesId: series.id });
    const other = await createTest(editor);

    const { body } = await editor
      .put(`/editor/series/${series.id}`, { ...series, testIds: [other.id, own.id] })
      .expect(200);

    expect(body.tests).toMatchObject([{ id: other.id }, { id: own.id }]);
  });

  it('refuses an order that omits one of its tests', async () => {
    const series = await createSeries(editor);
    await createTest(editor, { seriesId: series.id });

    const { body } = await editor
      .put(`/editor/series/${series.id}`, { ...series, testIds: [] })
      .expect(409);

    expect(body.code).toBe('seriesTestsChanged');
  });

  it('refuses the store product id of another series', async () => {
    const series = await createSeries(editor, { storeProductId: 'mock.2027' });

    const { body } = await editor.post('/editor/series', series).expect(400);

    expect(body.errors).toMatchObject([{ field: 'storeProductId', code: 'storeProductIdTaken' }]);
  });

  it('hides it from students once it is unpublished', async () => {
    const series = await createSeries(editor);

    await editor.put(`/editor/series/${series.id}/published`, { published: false }).expect(200);

    await (await app.createUser('student')).get(`/series/${series.id}`).expect(404);
  });

  it('deletes it when it is empty', async () => {
    const series = await createSeries(editor);

    await editor.delete(`/editor/series/${series.id}`).expect(204);

    await editor.get(`/series/${series.id}`).expect(404);
  });

  it('refuses to delete it while it has tests', async () => {
    const { seriesId } = await createTest(editor);

    expect((await editor.delete(`/editor/series/${seriesId}`).expect(409)).body.code).toBe(
      'seriesHasTests',
    );
  });

  it('refuses to delete it after a purchase', async () => {
    const series = await createSeries(editor, { priceInr: 199 });
    await createPaidPurchase(app, (await app.createUser('student')).id, series.id);

    expect((await editor.delete(`/editor/series/${series.id}`).expect(409)).body.code).toBe(
      'seriesHasPurchases',
    );
  });
});
