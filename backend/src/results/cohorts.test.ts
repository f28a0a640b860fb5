import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  type TestFixture,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestions, createTest } from '../../test/content-factories.js';
import {
  buildBatch,
  getAttemptStrategy,
  sitSteps,
  type Sitting,
  type Step,
} from '../../test/strategy-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { AttemptGradingService } from '../attempts/attempt-grading.service.js';
import { tests } from '../catalog/catalog.tables.js';
import { HOUR_MS } from '../common/durations.js';
import { questions } from '../questions/questions.tables.js';
import { testCohorts } from './cohorts.tables.js';

const app = useTestApp();

/** Sits `test` as `studentCount` new students, and returns the last sitting. */
async function sitCohort(
  test: Omit<TestFixture, 'editor'>,
  studentCount: number,
  getSteps: (studentIndex: number) => Step[],
): Promise<Sitting> {
  for (let index = 0; index < studentCount - 1; index += 1) {
    await sitSteps(app, test, getSteps(index));
  }
  return sitSteps(app, test, getSteps(studentCount - 1));
}

async function getSolutionsCohort({ student, attemptId }: Sitting) {
  return (await student.get(`/attempts/${attemptId}/solutions`).expect(200)).body.cohort;
}

async function getComparison({ student, attemptId }: Sitting) {
  return (await student.get(`/reports/attempts/${attemptId}/insights`).expect(200)).body.comparison;
}

async function listCohorts(testId: string) {
  await app.runBackgroundWork();
  return app.database.select().from(testCohorts).where(eq(testCohorts.testId, testId));
}

describe('the threshold of 10 students', () => {
  it('is not reached by 9 students, a retake and an editor', async () => {
    const test = await createSimpleTest(app, 1);
    const sitting = await sitCohort(test, 9, () => []);
    await sitSteps(app, test, [], sitting.student);
    await sitSteps(app, test, [], test.editor);

    expect(await getSolutionsCohort(sitting)).toBeNull();
    expect(await getComparison(sitting)).toBeNull();
  });

  it('gives the tenth student the share correct and the median time of each question', async () => {
    const test = await createSimpleTest(app, 2);

    const sitting = await sitCohort(test, 10, (index) => [
      [0, 10 * (index + 1), [index < 7 ? RIGHT : WRONG]],
    ]);

    expect(await getSolutionsCohort(sitting)).toEqual({
      studentCount: 10,
      correctShares: [0.7, 0],
      medianTimesSec: [55, null],
    });
  });

  it('compares each section with the average and with the overall topper', async () => {
    const editor = await app.createUser('editor');
    const questionIds = (await createQuestions(editor, 3)).map(({ id }) => id);
    const { id } = await createTest(editor, {
      sections: [
        { questionIds: questionIds.slice(0, 2) },
        { name: 'Chemistry', questionIds: questionIds.slice(2) },
      ],
    });
    const test = { testId: id, questionIds };
    await sitSteps(app, test, [
      [0, 20, [RIGHT]],
      [1, 20, [RIGHT]],
      [2, 30, [WRONG]],
    ]);

    const sitting = await sitCohort(test, 9, () => [
      [0, 10, [WRONG]],
      [2, 10, [RIGHT]],
    ]);

    expect(await getComparison(sitting)).toEqual({
      studentCount: 10,
      sections: [
        {
          average: { score: -0.1, accuracy: 2 / 11, timeSec: 13 },
          topper: { score: 8, accuracy: 1, timeSec: 40 },
        },
        {
          average: { score: 3.5, accuracy: 0.9, timeSec: 12 },
          topper: { score: -1, accuracy: 0, timeSec: 30 },
        },
      ],
    });
  });
});

describe('the threshold of 30 correct solvers', () => {
  const getSolverSteps = (index: number): Step[] => [[0, index + 1, [RIGHT]]];

  it('keeps the paper’s time with 29 solvers among 30 students', async () => {
    const test = await createSimpleTest(app, 1);
    await sitCohort(test, 29, getSolverSteps);

    const { timeline } = await getAttemptStrategy(await sitSteps(app, test, [[0, 8, [WRONG]]]));

    expect(timeline?.questions).toMatchObject([
      { referenceTimeSec: 3600, referenceSource: 'paper', paceClass: 'rushed' },
    ]);
  });

  it('classes an earlier attempt by the median of 30 solvers, in both reports', async () => {
    const test = await createSimpleTest(app, 1);
    const sitting = await sitSteps(app, test, [[0, 8, [WRONG]]]);
    await sitCohort(test, 30, getSolverSteps);

    const { timeline, figures } = await getAttemptStrategy(sitting);
    const overall = await sitting.student.get('/reports/strategy').expect(200);

    expect(timeline?.questions).toMatchObject([
      { referenceTimeSec: 15.5, referenceSource: 'solvers', paceClass: 'wrongAfterEffort' },
    ]);
    expect(overall.body.figures).toEqual(figures);
  });
});

describe('question statistics', () => {
  it('adds a later sweep to the times of an earlier one', async () => {
    const test = await createSimpleTest(app, 1);
    await sitSteps(app, test, [[0, 10, [RIGHT]]]);
    await app.runBackgroundWork();
    await sitSteps(app, test, [[0, 20, [WRONG]]]);
    await sitSteps(app, test, [[0, 90]]);

    expect(await listCohorts(test.testId)).toMatchObject([
      { studentCount: 3, correctShares: [0.3333], medianTimesSec: [20] },
    ]);
  });

  it('replaces the answers of an expired attempt with those of its late submit', async () => {
    const { student, path, testId, questionIds } = await createRunningAttempt(
      app,
      await createSimpleTest(app, 1),
    );
    await student.put(`${path}/answers`, buildBatch(questionIds, [[0, 10, [WRONG]]])).expect(200);
    app.clock.advance(HOUR_MS);
    await app.runBackgroundWork();
    await app.runBackgroundWork();

    const batch = buildBatch(questionIds, [[0, 25, [WRONG, RIGHT]]]);
    await student.post(`${path}/submit`, batch).expect(200);

    expect(await listCohorts(testId)).toMatchObject([
      { studentCount: 1, correctShares: [1], medianTimesSec: [25] },
    ]);
  });

  it('keeps nothing of a student whose results were removed', async () => {
    const test = await createSimpleTest(app, 1);
    const { student } = await sitSteps(app, test, [[0, 10, [RIGHT]]]);
    await app.runBackgroundWork();

    await app.database.transaction((transaction) =>
      app.nest.get(AttemptGradingService).removeUserResults(transaction, student.id),
    );

    expect(await listCohorts(test.testId)).toEqual([]);
  });
});

describe('a regrade', () => {
  async function regradeQuestion(change: Partial<typeof questions.$inferInsert>) {
    const test = await createSimpleTest(app, 1);
    const sitting = await sitSteps(app, test, [[0, 10, [RIGHT, WRONG]]]);
    await app.runBackgroundWork();
    await app.database.update(questions).set(change).where(eq(questions.id, test.questionIds[0]!));
    await app.database
      .update(tests)
      .set({ contentVersion: sql`${tests.contentVersion} + 1` })
      .where(eq(tests.id, test.testId));
    await app.database.transaction((transaction) =>
      app.nest.get(AttemptGradingService).regradeAttempts(transaction, [sitting.attemptId]),
    );
    return { ...test, sitting };
  }

  it('moves the share of correct answers', async () => {
    const { testId } = await regradeQuestion({ correctOptions: WRONG });

    expect(await listCohorts(testId)).toMatchObject([{ studentCount: 1, correctShares: [1] }]);
  });

  it('judges a changed answer by the new key', async () => {
    const { sitting } = await regradeQuestion({ correctOptions: WRONG });

    expect((await getAttemptStrategy(sitting)).figures).toMatchObject({
      rightToWrong: { questionCount: 0 },
      wrongToRight: { questionCount: 1 },
    });
  });

  it('leaves a dropped question out of the rates and the actions', async () => {
    const { sitting } = await regradeQuestion({ gradingOverride: { kind: 'dropped' } });

    expect(await getAttemptStrategy(sitting)).toMatchObject({
      figures: { attemptRate: null, penaltyMarks: 0, rightToWrong: { questionCount: 0 } },
      actions: [],
    });
  });
});
