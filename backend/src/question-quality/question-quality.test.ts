import { describe, expect, it } from 'vitest';

import {
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  sitTest,
  submitAttempt,
  type TestFixture,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestion, createTest } from '../../test/content-factories.js';
import {
  createSubmission,
  createSubmissions,
  getQuestionPath,
  KEY_B,
  runRegrade,
} from '../../test/regrade-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { MIN_RANKED_COUNT } from './key-flags.repository.js';
import type { AttentionItem, QuestionQuality } from './question-quality.schemas.js';

const HIGH_SCORER_COUNT = 5;

const app = useTestApp();

async function getQuality(test: TestFixture, index: number = 0): Promise<QuestionQuality> {
  return (await test.editor.get(`${getQuestionPath(test, index)}/quality`).expect(200)).body;
}

async function listFlaggedIds({ editor, questionIds }: TestFixture): Promise<string[]> {
  const items: AttentionItem[] = (await editor.get('/editor/needs-attention')).body.items;
  return items
    .filter(({ isKeyFlagged, questionId }) => isKeyFlagged && questionIds.includes(questionId))
    .map(({ questionId }) => questionId);
}

/** Only the high scorers disagree with the first key, and only the others with the later keys. */
async function createDisputedTest(rankedCount: number = MIN_RANKED_COUNT): Promise<TestFixture> {
  const test = await createSimpleTest(app, 3);
  await createSubmissions(app, test, [WRONG, RIGHT, RIGHT], HIGH_SCORER_COUNT);
  await createSubmissions(app, test, [RIGHT, WRONG, WRONG], rankedCount - HIGH_SCORER_COUNT);
  await app.runBackgroundWork();
  return test;
}

describe('question statistics', () => {
  it('gives the share correct and the option distribution', async () => {
    const test = await createSimpleTest(app, 1);
    await createSubmissions(app, test, [WRONG], 3);
    await createSubmission(app, test, [RIGHT]);
    await createSubmission(app, test, []);

    expect((await getQuality(test)).statistics).toMatchObject({
      attemptCount: 5,
      answeredCount: 4,
      correctShare: 0.25,
      optionCounts: [1, 3, 0, 0],
    });
  });

  it('gives the median time of those who opened the question', async () => {
    const test = await createSimpleTest(app, 1);
    await createSubmission(app, test, []);
    for (const endMs of [10_000, 30_000, 200_000]) {
      const { student, attempt } = await createRunningAttempt(app, test);
      const visits = [{ questionId: test.questionIds[0], startMs: 0, endMs }];
      await submitAttempt(student, attempt.id, { visits });
    }
    expect((await getQuality(test)).statistics.medianTimeSec).toBe(30);
  });

  it('counts equal numeric answers as one value', async () => {
    const editor = await app.createUser('editor');
    const questionIds = [(await createQuestion(editor, { type: 'numeric' })).id];
    const { id: testId } = await createTest(editor, { sections: [{ questionIds }] });
    const test = { editor, questionIds, testId };
    for (const value of ['2.5', '2.50', '5']) {
      await createSubmission(app, test, [value]);
    }
    expect((await getQuality(test)).statistics.commonValues).toEqual([
      { value: '2.5', count: 2, isInKey: false },
      { value: '5', count: 1, isInKey: true },
    ]);
  });

  it('leaves out retakes and the attempts of editors', async () => {
    const test = await createSimpleTest(app, 1);
    const { student } = await createSubmission(app, test, [WRONG]);
    await sitTest(student, test, [RIGHT]);
    await sitTest(test.editor, test, [RIGHT]);
    expect((await getQuality(test)).statistics).toMatchObject({ attemptCount: 1, correctShare: 0 });
  });

  it('has no share or time before the first attempt', async () => {
    const { statistics } = await getQuality(await createSimpleTest(app, 1));
    expect(statistics).toMatchObject({ attemptCount: 0, correctShare: null, medianTimeSec: null });
  });
});

describe('key flags', () => {
  it('names the answer that most high scorers chose in place of the key', async () => {
    const test = await createDisputedTest();
    expect((await getQuality(test)).keyFlag).toEqual({
      testTitle: 'Kinematics 1',
      value: WRONG,
      chosenCount: HIGH_SCORER_COUNT,
      answeredCount: HIGH_SCORER_COUNT,
    });
  });

  it('does not flag a question that only low scorers get wrong', async () => {
    const test = await createDisputedTest();
    expect(await listFlaggedIds(test)).toEqual([test.questionIds[0]]);
  });

  it('flags nothing until the test has enough ranked attempts', async () => {
    const test = await createDisputedTest(MIN_RANKED_COUNT - 1);
    expect(await listFlaggedIds(test)).toEqual([]);
  });

  it('removes the flag when later high scorers agree with the key', async () => {
    const test = await createDisputedTest();
    await createSubmissions(app, test, [RIGHT, RIGHT, RIGHT], HIGH_SCORER_COUNT);
    await app.runBackgroundWork();
    expect(await listFlaggedIds(test)).toEqual([]);
  });

  it('removes the flag when the key is corrected', async () => {
    const test = await createDisputedTest();
    await runRegrade(app, test, KEY_B);
    await app.runBackgroundWork();
    expect((await getQuality(test)).keyFlag).toBeNull();
  });

  it('hides the flag of a confirmed key, also after more attempts', async () => {
    const test = await createDisputedTest();
    await test.editor.post(`${getQuestionPath(test)}/confirm-key`).expect(204);
    await createSubmissions(app, test, [WRONG, RIGHT, RIGHT], 3);
    await app.runBackgroundWork();
    expect(await listFlaggedIds(test)).toEqual([]);
  });
});
