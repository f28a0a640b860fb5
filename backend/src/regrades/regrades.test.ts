import { describe, expect, it } from 'vitest';

import { createSimpleTest, RIGHT, type TestFixture, WRONG } from '../../test/attempt-factories.js';
import { createQuestion, createTest } from '../../test/content-factories.js';
import {
  createSubmission,
  createSubmissions,
  getQuestionPath,
  getRegrade,
  getResult,
  KEY_B,
  listInboxEvents,
  listScores,
  previewRegrade,
  runRegrade,
  startRegrade,
} from '../../test/regrade-factories.js';
import { listStatisticsDifferences } from '../../test/statistics.js';
import { useTestApp } from '../../test/test-app.js';
import type { QuestionType } from '../common/enums.js';

const app = useTestApp();

/** One question whose key is A, and four students who chose A, B, C and nothing. */
async function createCohort() {
  const test = await createSimpleTest(app, 1);
  const choseA = await createSubmission(app, test, [[0]]);
  const choseB = await createSubmission(app, test, [[1]]);
  const choseC = await createSubmission(app, test, [[2]]);
  const skipped = await createSubmission(app, test, []);
  return { test, choseA, choseB, choseC, cohort: [choseA, choseB, choseC, skipped] };
}

async function createTestOfType(type: QuestionType): Promise<TestFixture> {
  const editor = await app.createUser('editor');
  const questionIds = [(await createQuestion(editor, { type })).id];
  const section = { questionIds, marksWrong: -2, hasPartialMarking: type === 'multiMCQ' };
  return { editor, questionIds, testId: (await createTest(editor, { sections: [section] })).id };
}

describe('scores after a regrade', () => {
  it('turns −1 into +4, and +4 into −1, when the key is corrected', async () => {
    const { test, cohort } = await createCohort();
    expect(await listScores(cohort)).toEqual([4, -1, -1, 0]);

    await runRegrade(app, test, KEY_B);

    expect(await listScores(cohort)).toEqual([-1, 4, -1, 0]);
  });

  it('awards everyone full marks for a dropped question', async () => {
    const { test, cohort } = await createCohort();
    await runRegrade(app, test, { kind: 'dropped' });
    expect(await listScores(cohort)).toEqual([4, 4, 4, 4]);
  });

  it('awards full marks only to those who answered', async () => {
    const { test, cohort } = await createCohort();
    await runRegrade(app, test, { kind: 'fullMarksIfAnswered' });
    expect(await listScores(cohort)).toEqual([4, 4, 4, 0]);
  });

  it('awards full marks for each accepted option', async () => {
    const { test, cohort } = await createCohort();
    await runRegrade(app, test, { kind: 'acceptedOptions', options: [1, 2] });
    expect(await listScores(cohort)).toEqual([-1, 4, 4, 0]);
  });

  it('applies partial marking to a new multi-correct key', async () => {
    const test = await createTestOfType('multiMCQ');
    const submission = await createSubmission(app, test, [[1, 2]]);
    await runRegrade(app, test, { kind: 'newKey', correctOptions: [1, 2, 3] });
    expect(await listScores([submission])).toEqual([2]);
  });

  it('accepts the ranges of a new numeric key', async () => {
    const test = await createTestOfType('numeric');
    const submission = await createSubmission(app, test, ['2.5']);
    await runRegrade(app, test, { kind: 'newKey', numericRanges: [{ min: 2.4, max: 2.5 }] });
    expect(await listScores([submission])).toEqual([4]);
  });

  it('restores the scores when a dropped question gets its key back', async () => {
    const { test, cohort } = await createCohort();
    await runRegrade(app, test, { kind: 'dropped' });
    await runRegrade(app, test, { kind: 'newKey', correctOptions: RIGHT });
    expect(await listScores(cohort)).toEqual([4, -1, -1, 0]);
  });

  it('uses the marks of each test that holds the question', async () => {
    const test = await createSimpleTest(app, 1);
    const sections = [{ questionIds: test.questionIds, marksCorrect: 2, marksWrong: 0 }];
    const otherTest = { ...test, testId: (await createTest(test.editor, { sections })).id };
    const submissions = [
      await createSubmission(app, test, [WRONG]),
      await createSubmission(app, otherTest, [WRONG]),
    ];

    await runRegrade(app, test, KEY_B);

    expect(await listScores(submissions)).toEqual([4, 2]);
  });

  it('shows the new key in the solutions', async () => {
    const { test, choseB } = await createCohort();
    const path = `/attempts/${choseB.attemptId}/solutions`;
    await choseB.student.get(path).expect(200);

    await runRegrade(app, test, KEY_B);

    expect((await choseB.student.get(path)).body).toMatchObject({
      questions: [{ correctOptions: [1] }],
      responses: [{ outcome: 'correct', marks: 4 }],
    });
  });
});

describe('statistics after a regrade', () => {
  it('ranks the students by their new scores', async () => {
    const { test, cohort } = await createCohort();
    await runRegrade(app, test, KEY_B);
    const results = await Promise.all(cohort.map(getResult));
    expect(results.map(({ rank }) => rank)).toEqual([3, 1, 3, 2]);
  });

  it('leaves a dropped question out of accuracy', async () => {
    const test = await createSimpleTest(app, 2);
    const submission = await createSubmission(app, test, [WRONG, RIGHT]);
    await runRegrade(app, test, { kind: 'dropped' });
    expect((await getResult(submission)).accuracy).toBe(1);
  });

  it.each([KEY_B, { kind: 'dropped' }, { kind: 'fullMarksIfAnswered' }] as const)(
    'keeps ranks and topic statistics equal to a rebuild after $kind',
    async (change) => {
      const { test } = await createCohort();
      await runRegrade(app, test, change);
      expect(await listStatisticsDifferences(app.database)).toEqual([]);
    },
  );
});

describe('notices', () => {
  it('shows the old and new score on the result', async () => {
    const { test, choseB } = await createCohort();
    await runRegrade(app, test, KEY_B);
    expect((await getResult(choseB)).scoreChanges).toMatchObject([
      { oldScore: -1, newScore: 4, questions: [{ id: test.questionIds[0], number: 1 }] },
    ]);
  });

  it('sends the old and new score to the inbox', async () => {
    const { test, choseA } = await createCohort();
    await runRegrade(app, test, KEY_B);
    const { student, attemptId } = choseA;
    expect(await listInboxEvents(student)).toEqual([
      { kind: 'regraded', attemptId, testTitle: 'Kinematics 1', oldScore: 4, newScore: -1 },
    ]);
  });

  it('tells nothing to a student whose score is unchanged', async () => {
    const { test, choseC } = await createCohort();
    await runRegrade(app, test, KEY_B);
    expect((await getResult(choseC)).scoreChanges).toEqual([]);
    expect(await listInboxEvents(choseC.student)).toEqual([]);
  });

  it('lists two regrades of one attempt in order', async () => {
    const { test, choseA } = await createCohort();
    await runRegrade(app, test, KEY_B);
    await runRegrade(app, test, { kind: 'dropped' });
    expect((await getResult(choseA)).scoreChanges).toMatchObject([
      { oldScore: 4, newScore: -1 },
      { oldScore: -1, newScore: 4 },
    ]);
  });
});

describe('preview', () => {
  it('counts the scores that will rise and fall, and changes none', async () => {
    const { test, cohort } = await createCohort();
    await createSubmissions(app, test, [WRONG], 2);

    const preview = await previewRegrade(test, KEY_B);
    await app.runBackgroundWork();

    expect(preview).toEqual({ attemptCount: 6, testCount: 1, raisedCount: 3, loweredCount: 1 });
    expect(await listScores(cohort)).toEqual([4, -1, -1, 0]);
  });

  it('agrees with the regrade when an optional question is dropped', async () => {
    const { editor, questionIds } = await createSimpleTest(app, 3);
    const { id } = await createTest(editor, { sections: [{ questionIds, maxAnsweredCount: 2 }] });
    const test = { editor, questionIds, testId: id };
    await createSubmission(app, test, [RIGHT]);
    await createSubmission(app, test, [RIGHT, RIGHT]);
    await createSubmission(app, test, [RIGHT, RIGHT, WRONG]);

    const preview = await previewRegrade(test, { kind: 'dropped' }, 2);
    const regrade = await runRegrade(app, test, { kind: 'dropped' }, 2);

    expect([preview.raisedCount, regrade.changedCount]).toEqual([1, 1]);
  });
});

describe('POST /editor/questions/:id/regrades', () => {
  it('reports its progress from start to completion', async () => {
    const { test } = await createCohort();
    const started = await startRegrade(test, KEY_B);
    await app.runBackgroundWork();

    expect([started, await getRegrade(test, started.id)]).toMatchObject([
      { status: 'running', attemptCount: 4, processedCount: 0, changedCount: 0 },
      { status: 'completed', attemptCount: 4, processedCount: 4, changedCount: 2 },
    ]);
  });

  it('adds to the regrades of the question, newest first', async () => {
    const test = await createSimpleTest(app, 1);
    await runRegrade(app, test, KEY_B);
    await runRegrade(app, test, { kind: 'dropped' });
    const { body } = await test.editor.get(`${getQuestionPath(test)}/regrades`);
    expect(body.items).toMatchObject([{ change: { kind: 'dropped' } }, { change: KEY_B }]);
  });

  it('replaces a key that is not among the accepted options', async () => {
    const test = await createSimpleTest(app, 1);
    await runRegrade(app, test, { kind: 'acceptedOptions', options: [2, 3] });
    expect((await test.editor.get(getQuestionPath(test))).body.correctOptions).toEqual([2]);
  });

  it.each([
    ['singleMCQ', { kind: 'newKey', correctOptions: [] }, 'change.correctOptions'],
    ['singleMCQ', { kind: 'newKey', correctOptions: [1, 2] }, 'change.correctOptions'],
    ['singleMCQ', { kind: 'acceptedOptions', options: [1, 1] }, 'change.options'],
    ['numeric', { kind: 'newKey', correctOptions: [1] }, 'change.correctOptions'],
    ['numeric', { kind: 'acceptedOptions', options: [1, 2] }, 'change.kind'],
  ] as const)('refuses for %s the change %j', async (type, change, field) => {
    const test = await createTestOfType(type);
    const path = `${getQuestionPath(test)}/regrades`;
    const { body } = await test.editor.post(path, { change, version: 1 }).expect(400);
    expect(body.errors).toMatchObject([{ field }]);
  });

  it('refuses the current key', async () => {
    const test = await createSimpleTest(app, 1);
    const body = { change: { kind: 'newKey', correctOptions: RIGHT }, version: 1 };
    const response = await test.editor.post(`${getQuestionPath(test)}/regrades`, body);
    expect(response.body).toMatchObject({ status: 409, code: 'keyUnchanged' });
  });

  it('refuses a change to a version that another editor has replaced', async () => {
    const test = await createSimpleTest(app, 1);
    await runRegrade(app, test, { kind: 'dropped' });
    const body = { change: KEY_B, version: 1 };
    const response = await test.editor.post(`${getQuestionPath(test)}/regrades`, body);
    expect(response.body).toMatchObject({ status: 409, code: 'versionConflict' });
  });

  it('refuses a student', async () => {
    const { test, choseB } = await createCohort();
    const body = { change: KEY_B, version: 1 };
    const response = await choseB.student.post(`${getQuestionPath(test)}/regrades`, body);
    expect(response.status).toBe(403);
  });
});
