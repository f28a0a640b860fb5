import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  sitTest,
  WRONG,
} from '../../test/attempt-factories.js';
import { createSeries } from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { DAY_MS, HOUR_MS } from '../common/durations.js';

const app = useTestApp();

/** Sits a JEE Main test, a NEET test, and the JEE Main test again. */
async function getHomeAfterThreeAttempts() {
  const student = await app.createUser('student');
  const jeeTest = await createSimpleTest(app, 2);
  const neetSeries = await createSeries(jeeTest.editor, { exam: 'neet' });
  const neetTest = await createSimpleTest(app, 1, { exam: 'neet', seriesId: neetSeries.id });
  await sitTest(student, jeeTest, [RIGHT]);
  app.clock.advance(HOUR_MS);
  await sitTest(student, neetTest, [WRONG]);
  app.clock.advance(HOUR_MS);
  await sitTest(student, jeeTest, [RIGHT, RIGHT]);
  return (await student.get('/home').expect(200)).body;
}

describe('GET /home', () => {
  it('is empty for a new student', async () => {
    const student = await app.createUser('student');

    expect((await student.get('/home')).body).toMatchObject({
      runningAttempts: [],
      lastScore: null,
      weakTopics: [],
      streakDayCount: 0,
      exams: [],
    });
  });

  it('lists a running attempt with its answered count', async () => {
    const { student, attempt, path, questionIds } = await createRunningAttempt(
      app,
      await createSimpleTest(app),
    );
    await student.put(`${path}/answers`, {
      answers: buildAnswers(questionIds, [RIGHT, null, WRONG]),
    });

    expect((await student.get('/home')).body.runningAttempts).toMatchObject([
      { id: attempt.id, endsAt: attempt.endsAt, answeredCount: 2, questionCount: 4 },
    ]);
  });

  it('shows an overdue attempt as the last score', async () => {
    const { student, attempt } = await createRunningAttempt(app, await createSimpleTest(app, 1));
    app.clock.advance(HOUR_MS);

    expect((await student.get('/home')).body).toMatchObject({
      runningAttempts: [],
      lastScore: { attemptId: attempt.id, scoreShareChange: null },
    });
  });

  it('compares the last score with earlier ones of the same exam', async () => {
    expect((await getHomeAfterThreeAttempts()).lastScore).toMatchObject({
      score: 8,
      maxScore: 8,
      scoreShareChange: 0.5,
      recentScoreShares: [0.5, 1],
    });
  });

  it('lists the 3 weak topics with the lowest mastery', async () => {
    const student = await app.createUser('student');
    for (const rightCount of [2, 4, 0, 3]) {
      const values = Array.from({ length: 10 }, (_, index) => (index < rightCount ? RIGHT : WRONG));
      await sitTest(student, await createSimpleTest(app, 10), values);
    }

    expect((await student.get('/home')).body.weakTopics).toMatchObject([
      { mastery: 0 },
      { mastery: 0.2 },
      { mastery: 0.3 },
    ]);
  });

  it('counts the consecutive days with a submitted attempt', async () => {
    const student = await app.createUser('student');
    const test = await createSimpleTest(app, 1);
    await sitTest(student, test, [RIGHT]);
    app.clock.advance(DAY_MS);
    await sitTest(student, test, [WRONG]);

    expect((await student.get('/home')).body.streakDayCount).toBe(2);
  });

  it('counts each test once under its exam', async () => {
    expect((await getHomeAfterThreeAttempts()).exams).toEqual([
      { exam: 'jeeMain', testCount: 1 },
      { exam: 'neet', testCount: 1 },
    ]);
  });
});
