import { describe, expect, it } from 'vitest';

import {
  createSimpleTest,
  RIGHT,
  sitTest,
  startAttempt,
  WRONG,
} from '../../../test/attempt-factories.js';
import {
  createQuestion,
  createSeries,
  createTest,
  createTopic,
} from '../../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../../test/test-app.js';
import { DAY_MS, HOUR_MS } from '../../common/durations.js';
import type { ScoreTrend } from './performance.schemas.js';

const app = useTestApp();

async function getTrends(student: TestUser, query: string = ''): Promise<ScoreTrend[]> {
  return (await student.get(`/reports?${query}`).expect(200)).body.trends;
}

/** Scores −2, 8 and 3 of 8, an hour apart. */
async function createStudentWithThreeScores(): Promise<TestUser> {
  const student = await app.createUser('student');
  const test = await createSimpleTest(app, 2);
  for (const values of [
    [WRONG, WRONG],
    [RIGHT, RIGHT],
    [RIGHT, WRONG],
  ]) {
    app.clock.advance(HOUR_MS);
    await sitTest(student, test, values);
  }
  return student;
}

describe('GET /reports', () => {
  it('has no trend for a student who has submitted nothing', async () => {
    const student = await app.createUser('student');
    await startAttempt(student, (await createSimpleTest(app, 1)).testId);

    expect(await getTrends(student)).toEqual([]);
  });

  it('gives each score as a share of the maximum, oldest first', async () => {
    const [overall] = await getTrends(await createStudentWithThreeScores());

    expect(overall?.points.map(({ scoreShare }) => scoreShare)).toEqual([-0.25, 1, 0.375]);
  });

  it('summarizes the best share, the average and the change from first to last', async () => {
    const [overall] = await getTrends(await createStudentWithThreeScores());

    // (−0.25 + 1 + 0.375) / 3 = 0.375, and 0.375 − (−0.25) = 0.625.
    expect(overall).toMatchObject({ bestShare: 1, averageShare: 0.375, shareChange: 0.625 });
  });

  it('has no change after one attempt', async () => {
    const student = await app.createUser('student');
    await sitTest(student, await createSimpleTest(app, 1), [RIGHT]);

    expect((await getTrends(student))[0]?.shareChange).toBeNull();
  });

  it("measures a subject against that subject's maximum", async () => {
    const student = await app.createUser('student');
    const editor = await app.createUser('editor');
    const chemistry = await createTopic(editor, { subject: 'Chemistry' });
    const questionIds = [
      (await createQuestion(editor)).id,
      (await createQuestion(editor, { topicId: chemistry.id })).id,
    ];
    const test = await createTest(editor, { sections: [{ questionIds }] });
    await sitTest(student, { testId: test.id, questionIds }, [RIGHT, WRONG]);

    expect(await getTrends(student)).toMatchObject([
      { subject: null, points: [{ score: 3, maxScore: 8 }] },
      { subject: 'Physics', points: [{ scoreShare: 1 }] },
      { subject: 'Chemistry', points: [{ scoreShare: -0.25 }] },
    ]);
  });

  it('keeps only the attempts of the requested exam', async () => {
    const student = await createStudentWithThreeScores();
    const series = await createSeries(await app.createUser('editor'), { exam: 'neet' });
    const neetTest = await createSimpleTest(app, 1, { exam: 'neet', seriesId: series.id });
    await sitTest(student, neetTest, [RIGHT]);

    expect((await getTrends(student, 'exam=neet'))[0]?.points).toMatchObject([{ maxScore: 4 }]);
  });

  it.each([
    ['week', 7],
    ['month', 30],
    ['quarter', 90],
  ])('ends the period "%s" at exactly %i days of age', async (period, dayCount) => {
    const student = await app.createUser('student');
    const test = await createSimpleTest(app, 1);
    await sitTest(student, test, [WRONG]);
    app.clock.advance(1);
    await sitTest(student, test, [RIGHT]);
    app.clock.advance(dayCount * DAY_MS);

    const trends = await getTrends(student, `period=${period}`);

    expect(trends[0]?.points).toMatchObject([{ score: 4 }]);
  });
});

describe('GET /reports/attempts', () => {
  it('pages from the newest attempt to the oldest', async () => {
    const student = await createStudentWithThreeScores();

    const first = (await student.get('/reports/attempts?limit=2')).body;
    const second = (await student.get(`/reports/attempts?limit=2&cursor=${first.nextCursor}`)).body;

    expect(first.items).toMatchObject([{ score: 3 }, { score: 8 }]);
    expect(second).toMatchObject({ items: [{ score: -2 }], nextCursor: null });
  });

  it('loses no attempt between pages when two were submitted at the same time', async () => {
    const student = await app.createUser('student');
    const test = await createSimpleTest(app, 1);
    const attempts = [await sitTest(student, test, [RIGHT]), await sitTest(student, test, [WRONG])];

    const first = (await student.get('/reports/attempts?limit=1')).body;
    const second = (await student.get(`/reports/attempts?limit=1&cursor=${first.nextCursor}`)).body;

    expect(new Set([first.items[0].attemptId, second.items[0].attemptId])).toEqual(
      new Set(attempts.map(({ id }) => id)),
    );
  });

  it('ranks a first attempt below each higher score and level with an equal one', async () => {
    const test = await createSimpleTest(app, 1);
    for (const value of [RIGHT, RIGHT, WRONG]) {
      await sitTest(await app.createUser('student'), test, [value]);
    }
    const student = await app.createUser('student');
    await sitTest(student, test, [WRONG]);

    expect((await student.get('/reports/attempts')).body.items).toMatchObject([{ rank: 3 }]);
  });

  it('gives a retake no rank', async () => {
    const student = await createStudentWithThreeScores();

    const { items } = (await student.get('/reports/attempts')).body;

    expect(items).toMatchObject([{ rank: null }, { rank: null }, { rank: 1 }]);
  });
});
