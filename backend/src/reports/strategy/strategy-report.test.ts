import { describe, expect, it } from 'vitest';

import {
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  WRONG,
} from '../../../test/attempt-factories.js';
import { linkMentor } from '../../../test/mentor-factories.js';
import { getAttemptStrategy, sitSteps } from '../../../test/strategy-factories.js';
import { type TestUser, useTestApp } from '../../../test/test-app.js';
import { DAY_MS } from '../../common/durations.js';
import type { StrategyReport } from './strategy.schemas.js';

const app = useTestApp();

async function getReport(user: TestUser, query = ''): Promise<StrategyReport> {
  return (await user.get(`/reports/strategy?${query}`).expect(200)).body;
}

describe('the overall report', () => {
  it('is empty before the first test', async () => {
    expect(await getReport(await app.createUser('student'))).toMatchObject({
      attemptCount: 0,
      figures: { attemptRate: null, accuracy: null, timePerQuestionSec: null, penaltyMarks: 0 },
      actions: [],
      latestAttemptId: null,
    });
  });

  it('pools the questions of all attempts', async () => {
    const { student } = await sitSteps(app, await createSimpleTest(app, 1), [[0, 30, [RIGHT]]]);
    const latest = await sitSteps(
      app,
      await createSimpleTest(app, 4),
      [
        [0, 20, [WRONG]],
        [1, 70, [WRONG]],
      ],
      student,
    );

    expect(await getReport(student)).toMatchObject({
      attemptCount: 2,
      figures: { attemptRate: 3 / 5, accuracy: 1 / 3, timePerQuestionSec: 40, penaltyMarks: 2 },
      latestAttemptId: latest.attemptId,
    });
  });

  it('covers only the chosen exam', async () => {
    const { student } = await sitSteps(app, await createSimpleTest(app, 1), []);

    expect((await getReport(student, 'exam=neet')).attemptCount).toBe(0);
  });

  it('covers only the chosen period', async () => {
    const test = await createSimpleTest(app, 1);
    const { student } = await sitSteps(app, test, []);
    app.clock.advance(8 * DAY_MS);
    await sitSteps(app, test, [], student);

    expect((await getReport(student, 'period=week')).attemptCount).toBe(1);
  });

  it('judges a retaken question by its latest attempt only', async () => {
    const test = await createSimpleTest(app, 2);
    const { student } = await sitSteps(app, test, [
      [0, 5, [WRONG]],
      [1, 5, [WRONG]],
    ]);
    const retake = await sitSteps(
      app,
      test,
      [
        [0, 5, [RIGHT]],
        [1, 5, [WRONG]],
      ],
      student,
    );

    expect((await getReport(student)).actions).toMatchObject([
      {
        kind: 'slowDown',
        stake: 5,
        attempts: [{ attemptId: retake.attemptId, questionIds: [test.questionIds[1]] }],
      },
    ]);
  });

  it('draws actions from the latest five attempts', async () => {
    const student = await app.createUser('student');
    for (let index = 0; index < 6; index += 1) {
      await sitSteps(app, await createSimpleTest(app, 1), [[0, 5, [WRONG]]], student);
    }

    expect(await getReport(student)).toMatchObject({
      actionAttemptCount: 5,
      actions: [{ kind: 'slowDown', questionCount: 5, stake: 25 }],
    });
  });
});

describe('access', () => {
  async function createSitting() {
    const test = await createSimpleTest(app, 1);
    const sitting = await sitSteps(app, test, [[0, 5, [WRONG]]]);
    const query = `studentId=${sitting.student.id}`;
    const attemptPath = `/reports/attempts/${sitting.attemptId}`;
    const paths = {
      overall: `/reports/strategy?${query}`,
      attempt: `${attemptPath}/strategy?${query}`,
    };
    return { ...test, ...sitting, attemptPath, paths };
  }

  it.each(['overall', 'attempt'] as const)(
    'gives a mentor the %s report without any question id',
    async (name) => {
      const { student, questionIds, paths } = await createSitting();
      const mentor = await app.createUser('mentor');
      await linkMentor(app, mentor, student);

      const { body, text } = await mentor.get(paths[name]).expect(200);

      expect(body.actions).toMatchObject([{ kind: 'slowDown', stake: 5, attempts: [] }]);
      expect(text).not.toContain(questionIds[0]);
    },
  );

  it.each(['overall', 'attempt'] as const)(
    'refuses the %s report to an unlinked mentor',
    async (name) => {
      const { paths } = await createSitting();

      await (await app.createUser('mentor')).get(paths[name]).expect(403);
    },
  );

  it.each(['strategy', 'insights'])('hides the %s of another student’s attempt', async (name) => {
    const { attemptPath } = await createSitting();

    await (await app.createUser('student')).get(`${attemptPath}/${name}`).expect(404);
  });

  it('has no report for a running attempt', async () => {
    const { student, attempt } = await createRunningAttempt(app, await createSimpleTest(app, 1));

    await student.get(`/reports/attempts/${attempt.id}/strategy`).expect(404);
  });

  it('reports on an editor’s own attempt', async () => {
    const test = await createSimpleTest(app, 1);
    const sitting = await sitSteps(app, test, [[0, 5, [RIGHT]]], test.editor);

    expect((await getAttemptStrategy(sitting)).figures.accuracy).toBe(1);
  });
});
