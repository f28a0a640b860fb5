import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import {
  createPaidPurchase,
  createQuestion,
  createQuestions,
  createSeries,
  createTest,
  createTopic,
} from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';

const app = useTestApp();
let editor: TestUser;
let student: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
  student = await app.createUser('student');
});

async function listSeriesIds(query: string): Promise<string[]> {
  const { body } = await student.get(`/series?${query}`).expect(200);
  return body.items.map((item: { id: string }) => item.id);
}

describe('GET /series', () => {
  it('summarizes the published tests of a series', async () => {
    const series = await createSeries(editor, { title: randomUUID() });
    const questions = await createQuestions(editor, 3, { difficulty: 'simple' });
    await createTest(editor, {
      seriesId: series.id,
      sections: [{ questionIds: questions.map(({ id }) => id) }],
    });
    await createTest(editor, { seriesId: series.id, published: false });

    const { body } = await student.get(`/series?search=${series.title}`).expect(200);

    expect(body.items).toMatchObject([
      {
        testCount: 1,
        completedCount: 0,
        questionCount: 3,
        difficultyMix: { simple: 3, intermediate: 0, difficult: 0 },
        mainSubject: 'Physics',
        isLocked: false,
      },
    ]);
  });

  it('hides an unpublished series, even when the query asks for one', async () => {
    const series = await createSeries(editor, { published: false });

    expect(await listSeriesIds('published=false')).not.toContain(series.id);
  });

  it('filters by exam and kind', async () => {
    const expected = await createSeries(editor, { exam: 'neet', kind: 'mock' });
    await createSeries(editor, { exam: 'neet', kind: 'subject' });
    await createSeries(editor, { exam: 'boards', kind: 'mock' });

    expect(await listSeriesIds('exam=neet&kind=mock')).toEqual([expected.id]);
  });

  it('finds a series by the title of a published test', async () => {
    const test = await createTest(editor, { title: 'Rotational motion' });
    await createTest(editor, { title: 'Rotational draft', published: false });

    expect(await listSeriesIds('search=ROTATIONAL')).toEqual([test.seriesId]);
  });

  it('pages from the newest series to the oldest', async () => {
    const older = await createSeries(editor, { exam: 'mhtCet' });
    const newer = await createSeries(editor, { exam: 'mhtCet' });

    const { body } = await student.get('/series?exam=mhtCet&limit=1');

    expect(body.items).toMatchObject([{ id: newer.id }]);
    expect(await listSeriesIds(`exam=mhtCet&cursor=${body.nextCursor}`)).toEqual([older.id]);
  });

  it('refuses a mentor', async () => {
    await (await app.createUser('mentor')).get('/series').expect(403);
  });
});

describe('GET /series/:id', () => {
  it('locks the tests of a paid series', async () => {
    const series = await createSeries(editor, { priceInr: 199 });
    await createTest(editor, { seriesId: series.id });

    const { body } = await student.get(`/series/${series.id}`).expect(200);

    expect(body).toMatchObject({ isLocked: true, isOwned: false, tests: [{ status: 'locked' }] });
  });

  it('unlocks a paid series for its buyer only', async () => {
    const series = await createSeries(editor, { priceInr: 199 });
    await createTest(editor, { seriesId: series.id });
    const buyer = await app.createUser('student');

    await createPaidPurchase(app, buyer.id, series.id);

    expect((await buyer.get(`/series/${series.id}`)).body).toMatchObject({
      isOwned: true,
      tests: [{ status: 'available' }],
    });
    expect((await student.get(`/series/${series.id}`)).body.isLocked).toBe(true);
  });

  it('shows draft tests to an editor only', async () => {
    const { seriesId } = await createTest(editor, { published: false });

    expect((await student.get(`/series/${seriesId}`)).body.tests).toEqual([]);
    expect((await editor.get(`/series/${seriesId}`)).body.tests).toHaveLength(1);
  });

  it.each([
    ['simple', ['simple', 'simple', 'intermediate']],
    ['intermediate', ['simple', 'intermediate', 'intermediate']],
    ['intermediate', ['simple', 'difficult']],
    ['difficult', ['difficult', 'intermediate']],
  ] as const)('rates a test %s when its questions are %j', async (expectedLevel, difficulties) => {
    const questions = await Promise.all(
      difficulties.map((difficulty) => createQuestion(editor, { difficulty })),
    );
    const { seriesId } = await createTest(editor, {
      sections: [{ questionIds: questions.map(({ id }) => id) }],
    });

    expect((await student.get(`/series/${seriesId}`)).body.tests[0].difficulty).toBe(expectedLevel);
  });
});

describe('GET /tests/:id', () => {
  it('states the marking scheme, phases and maximum score', async () => {
    const topic = await createTopic(editor, { subject: 'Chemistry' });
    const multi = await createQuestion(editor, { type: 'multiMCQ', topicId: topic.id });
    const numerics = await createQuestions(editor, 3, { type: 'numeric' });
    const test = await createTest(editor, {
      phaseDurationsMin: [20, 40],
      sections: [
        {
          questionIds: [multi.id],
          marksCorrect: 2.5,
          marksWrong: -0.25,
          hasPartialMarking: true,
          phaseIndex: 0,
        },
        { questionIds: numerics.map(({ id }) => id), maxAnsweredCount: 2, phaseIndex: 1 },
      ],
    });

    const { body } = await student.get(`/tests/${test.id}`).expect(200);

    expect(body).toMatchObject({
      questionCount: 4,
      maxScore: 10.5,
      subjects: ['Physics', 'Chemistry'],
      phaseDurationsMin: [20, 40],
      isNextAttemptRanked: true,
      sections: [
        {
          questionType: 'multiMCQ',
          questionCount: 1,
          marksCorrect: 2.5,
          marksWrong: -0.25,
          hasPartialMarking: true,
        },
        {
          questionType: 'numeric',
          questionCount: 3,
          marksCorrect: 4,
          marksWrong: 0,
          maxAnsweredCount: 2,
        },
      ],
    });
  });

  it('reveals no question', async () => {
    const test = await createTest(editor);

    const { text } = await student.get(`/tests/${test.id}`).expect(200);

    expect(text).not.toContain(test.questions[0]!.id);
  });

  it('hides a draft test from a student', async () => {
    const test = await createTest(editor, { published: false });

    await student.get(`/tests/${test.id}`).expect(404);
  });

  it('hides a published test of an unpublished series', async () => {
    const series = await createSeries(editor, { published: false });
    const test = await createTest(editor, { seriesId: series.id });

    await student.get(`/tests/${test.id}`).expect(404);
  });

  it('offers an editor a paid draft, unranked', async () => {
    const series = await createSeries(editor, { priceInr: 199, published: false });
    const test = await createTest(editor, { seriesId: series.id, published: false });

    const { body } = await editor.get(`/tests/${test.id}`).expect(200);

    expect(body).toMatchObject({ status: 'available', isNextAttemptRanked: false });
  });
});

describe('the productId of a series', () => {
  it('is its storeProductId', async () => {
    const series = await createSeries(editor, { priceInr: 199, storeProductId: 'rank_booster' });

    expect(series.productId).toBe('rank_booster');
  });

  it('derives from its id when it has no storeProductId', async () => {
    const series = await createSeries(editor, { priceInr: 199 });

    expect(series.productId).toBe(`series_${series.id.replaceAll('-', '')}`);
  });
});
