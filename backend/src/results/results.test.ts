import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  getAttempt,
  RIGHT,
  sitTest,
  submitAttempt,
  type TestFixture,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestion, createTest, createTopic } from '../../test/content-factories.js';
import { changeFirstKey, deleteUser, regradeAttempts } from '../../test/result-changes.js';
import { listStatisticsDifferences } from '../../test/statistics.js';
import { useTestApp } from '../../test/test-app.js';
import { DAY_MS, HOUR_MS } from '../common/durations.js';
import { topicStats } from './results.tables.js';

const app = useTestApp();

async function sitAsNewStudent(test: TestFixture, values: number[][]) {
  const student = await app.createUser('student');
  const { id } = await sitTest(student, test, values);
  return { student, id, getResult: async () => (await getAttempt(student, id)).result };
}

async function listTopicStats(userId: string) {
  const rows = await app.database.select().from(topicStats).where(eq(topicStats.userId, userId));
  return rows.map((row) => ({
    ...row,
    mastery: Number(row.weightedCorrect) / Number(row.weightedAttempted),
  }));
}

describe('rank and percentile', () => {
  it('shares a rank between equal scores, and is current at each read', async () => {
    const test = await createSimpleTest(app, 2);
    const attempts = [];
    for (const values of [[WRONG], [RIGHT], [RIGHT], [RIGHT, RIGHT]]) {
      attempts.push(await sitAsNewStudent(test, values));
    }

    expect(await Promise.all(attempts.map(({ getResult }) => getResult()))).toMatchObject([
      { rank: 4, percentile: 0, rankedCount: 4, attemptCount: 4 },
      { rank: 2, percentile: 25 },
      { rank: 2, percentile: 25 },
      { rank: 1, percentile: 75 },
    ]);
  });

  it('counts a retake in the percentile, but not in the ranks', async () => {
    const test = await createSimpleTest(app, 1);
    const { student, getResult } = await sitAsNewStudent(test, [WRONG]);

    const { result } = await sitTest(student, test, [RIGHT]);

    expect(result).toMatchObject({ isRanked: false, rank: 1, percentile: 50, attemptCount: 2 });
    expect(await getResult()).toMatchObject({ isRanked: true, rank: 1, rankedCount: 1 });
  });

  it('leaves an editor out of every statistic', async () => {
    const test = await createSimpleTest(app, 1);

    const { result } = await sitTest(test.editor, test, [RIGHT]);

    expect(result).toMatchObject({
      score: 4,
      unrankedReason: 'editor',
      attemptCount: 0,
      percentile: null,
    });
    expect(await listTopicStats(test.editor.id)).toEqual([]);
  });
});

describe('topic statistics', () => {
  it('weighs an answer by 0.9 per week of age, fractions included', async () => {
    const test = await createSimpleTest(app, 1);
    const { student } = await sitAsNewStudent(test, [RIGHT]);
    app.clock.advance(10.5 * DAY_MS);

    await sitTest(student, test, [WRONG]);

    // 0.9^1.5 = 0.853815, and 0.853815 / 1.853815 = 0.460572.
    expect(await listTopicStats(student.id)).toMatchObject([
      { attempted: 2, correct: 1, mastery: expect.closeTo(0.460572, 6) },
    ]);
  });

  it('takes only the time of a skipped question', async () => {
    const { student, attempt, questionIds } = await createRunningAttempt(
      app,
      await createSimpleTest(app, 1),
    );

    await submitAttempt(student, attempt.id, {
      visits: [{ questionId: questionIds[0], startMs: 0, endMs: 9000 }],
    });

    expect(await listTopicStats(student.id)).toMatchObject([{ attempted: 0, timeMs: 9000 }]);
  });

  it('follows a question to another topic', async () => {
    const editor = await app.createUser('editor');
    const question = await createQuestion(editor);
    const questionIds = [question.id];
    const { id: testId } = await createTest(editor, { sections: [{ questionIds }] });
    const { student } = await sitAsNewStudent({ editor, testId, questionIds }, [RIGHT]);
    const { id: topicId } = await createTopic(editor);

    await editor.put(`/editor/questions/${question.id}`, { ...question, topicId }).expect(200);

    expect(await listTopicStats(student.id)).toMatchObject([{ topicId, attempted: 1, mastery: 1 }]);
  });
});

describe('replacing results', () => {
  it('turns −1 into +4 after a corrected key', async () => {
    const test = await createSimpleTest(app, 1);
    const { id, getResult } = await sitAsNewStudent(test, [WRONG]);
    await changeFirstKey(app, test, { correctOptions: WRONG });

    await regradeAttempts(app, [id]);

    expect(await getResult()).toMatchObject({ score: 4, isRanked: true, attemptCount: 1 });
  });

  it('takes a dropped question out of mastery', async () => {
    const test = await createSimpleTest(app, 2);
    const { id, student } = await sitAsNewStudent(test, [WRONG, RIGHT]);
    await changeFirstKey(app, test, { gradingOverride: { kind: 'dropped' } });

    await regradeAttempts(app, [id]);

    expect(await listTopicStats(student.id)).toMatchObject([{ attempted: 1, mastery: 1 }]);
  });

  it('moves the others up when a user is deleted', async () => {
    const test = await createSimpleTest(app, 1);
    const topper = await sitAsNewStudent(test, [RIGHT]);
    const { getResult } = await sitAsNewStudent(test, [WRONG]);

    await deleteUser(app, topper.student.id);

    expect(await getResult()).toMatchObject({ rank: 1, rankedCount: 1 });
  });

  it('equals a rebuild after concurrent sweeps, late submits, regrades and deletions', async () => {
    const test = await createSimpleTest(app, 3);
    const getValues = (seed: number) => [1, 2, 4].map((bit) => (seed & bit ? RIGHT : WRONG));
    const sittings = await Promise.all(
      Array.from({ length: 24 }, async (_, index) => {
        const sitting = await createRunningAttempt(app, test);
        await sitting.student.put(`${sitting.path}/answers`, {
          answers: buildAnswers(test.questionIds, getValues(index)),
        });
        return sitting;
      }),
    );
    const attemptIds = sittings.map(({ attempt }) => attempt.id);
    app.clock.advance(2 * HOUR_MS);
    await Promise.all(
      sittings.slice(0, 16).map(({ student, attempt }) => getAttempt(student, attempt.id)),
    );
    await changeFirstKey(app, test, { correctOptions: WRONG });

    await Promise.all([
      app.runBackgroundWork(),
      regradeAttempts(app, attemptIds.slice(0, 12)),
      regradeAttempts(app, attemptIds.slice(6).reverse()),
      ...sittings.map(({ student, attempt }, index) =>
        index % 4 === 0
          ? deleteUser(app, student.id)
          : submitAttempt(student, attempt.id, {
              answers: buildAnswers(test.questionIds, getValues(~index), 2000),
            }),
      ),
    ]);

    expect(await listStatisticsDifferences(app.database)).toEqual([]);
    expect((await getAttempt(sittings[1]!.student, attemptIds[1]!)).result?.attemptCount).toBe(18);
  });
});
