import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  getAttempt,
  RIGHT,
  startAttempt,
  submitAttempt,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestion, createTest } from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/durations.js';
import { attempts } from './attempts.tables.js';

const app = useTestApp();
const GRACE_MS = 15 * MINUTE_MS;

/** Saves 2 of 4 right answers, then moves the clock to `overdueMs` after the deadline. */
async function setUp(overdueMs: number) {
  const fixture = await createRunningAttempt(app, await createSimpleTest(app));
  const answers = buildAnswers(fixture.questionIds, [RIGHT, RIGHT, RIGHT, RIGHT]);
  const [savedAnswers, unsentAnswers] = [answers.slice(0, 2), answers.slice(2)];
  await fixture.student.put(`${fixture.path}/answers`, { answers: savedAnswers }).expect(200);
  app.clock.advance(HOUR_MS + overdueMs);
  const submit = (body: object) => submitAttempt(fixture.student, fixture.attempt.id, body);
  return { ...fixture, savedAnswers, unsentAnswers, submit };
}

describe('the difficult questions of an expired attempt', () => {
  async function listDifficultQuestions(overdueMs: number) {
    const editor = await app.createUser('editor');
    const question = await createQuestion(editor, { difficulty: 'difficult' });
    const test = await createTest(editor, { sections: [{ questionIds: [question.id] }] });
    const student = await app.createUser('student');
    const attempt = await startAttempt(student, test.id);
    app.clock.advance(HOUR_MS + overdueMs);
    return (await getAttempt(student, attempt.id)).result?.difficultQuestions;
  }

  it('are withheld while a late submit could still rank', async () => {
    expect(await listDifficultQuestions(GRACE_MS)).toEqual([]);
  });

  it('are listed after the grace period', async () => {
    expect(await listDifficultQuestions(GRACE_MS + 1)).toHaveLength(1);
  });
});

describe('expiry', () => {
  it('leaves the attempt running until its deadline', async () => {
    const { student, attempt } = await setUp(-1);
    await app.runBackgroundWork();

    expect(await getAttempt(student, attempt.id)).toMatchObject({ status: 'inProgress' });
  });

  it('submits on a read, as of the deadline', async () => {
    const { student, attempt } = await setUp(MINUTE_MS);

    expect(await getAttempt(student, attempt.id)).toMatchObject({
      submittedAt: attempt.endsAt,
      result: { score: 8, submissionKind: 'server', isRanked: true, timeUsedSec: 3600 },
    });
  });

  it('submits more attempts in a sweep than its first batches hold', async () => {
    const test = await createSimpleTest(app, 1);
    await Promise.all(Array.from({ length: 101 }, () => createRunningAttempt(app, test)));
    app.clock.advance(HOUR_MS);

    await app.runBackgroundWork();

    const isSubmitted = and(eq(attempts.testId, test.testId), eq(attempts.status, 'submitted'));
    expect(await app.database.$count(attempts, isSubmitted)).toBe(101);
  });

  it('refuses an answer write', async () => {
    const { student, path, unsentAnswers } = await setUp(0);

    const { body } = await student.put(`${path}/answers`, { answers: unsentAnswers }).expect(409);

    expect(body.code).toBe('attemptExpired');
  });

  it('lets a student finish a test that was unpublished meanwhile', async () => {
    const { editor, student, path, testId, submit, unsentAnswers } = await setUp(-MINUTE_MS);
    await editor.put(`/editor/tests/${testId}/published`, { published: false }).expect(200);

    await startAttempt(student, testId);
    await student.get(`${path}/paper`).expect(200);

    expect((await submit({ answers: unsentAnswers })).result).toMatchObject({
      score: 16,
      isRanked: true,
    });
  });
});

describe.each([
  ['before the sweep', async () => {}],
  ['after the sweep', () => app.runBackgroundWork()],
])('a submit that arrives past the deadline, %s', (_description, runSweep) => {
  it('grades an answer given 100 ms before zero, and stays ranked', async () => {
    const { submit, questionIds } = await setUp(300);
    await runSweep();

    const { result } = await submit({
      answers: buildAnswers(questionIds.slice(2), [RIGHT], HOUR_MS - 100),
      submittedAtMs: HOUR_MS,
    });

    expect(result).toMatchObject({ score: 12, isRanked: true, submissionKind: 'timer' });
  });

  it('grades the offline answers with the saved ones, once, after 15 minutes', async () => {
    const { submit, unsentAnswers } = await setUp(GRACE_MS);
    await runSweep();

    const { result } = await submit({ answers: unsentAnswers });

    expect(result).toMatchObject({ score: 16, isRanked: true, rankedCount: 1, attemptCount: 1 });
  });

  it('keeps its score but loses its rank when it changes an answer later than that', async () => {
    const { submit, unsentAnswers } = await setUp(GRACE_MS + 1);
    await runSweep();

    const { result } = await submit({ answers: unsentAnswers });

    expect(result).toMatchObject({
      score: 16,
      isRanked: false,
      unrankedReason: 'lateSubmission',
      submissionKind: 'late',
      rankedCount: 0,
      attemptCount: 1,
    });
  });

  it('stays ranked after 7 days when it changes no answer', async () => {
    const { submit, savedAnswers, questionIds } = await setUp(7 * DAY_MS);
    await runSweep();

    const { result } = await submit({
      answers: [...savedAnswers, { questionId: questionIds[3], marked: true, changedAtMs: 5 }],
    });

    expect(result).toMatchObject({ score: 8, isRanked: true });
  });

  it('is refused later than that', async () => {
    const { student, path } = await setUp(7 * DAY_MS + 1);
    await runSweep();

    expect((await student.post(`${path}/submit`).expect(409)).body.code).toBe(
      'lateSubmissionClosed',
    );
  });

  it('ignores a change stamped after the deadline', async () => {
    const { submit, questionIds } = await setUp(MINUTE_MS);
    await runSweep();

    const { result } = await submit({ answers: buildAnswers(questionIds, [WRONG], HOUR_MS + 1) });

    expect(result.score).toBe(8);
  });

  it('is accepted only once', async () => {
    const { submit, unsentAnswers } = await setUp(MINUTE_MS);
    await runSweep();
    await submit({});

    expect((await submit({ answers: unsentAnswers })).result.score).toBe(8);
  });
});

describe('a submit within 15 minutes of the deadline', () => {
  it('stays ranked and is counted once when it races with the sweep and a read', async () => {
    const { student, attempt, submit, unsentAnswers } = await setUp(0);

    await Promise.all([
      app.runBackgroundWork(),
      submit({ answers: unsentAnswers }),
      getAttempt(student, attempt.id),
    ]);

    expect((await getAttempt(student, attempt.id)).result).toMatchObject({
      score: 16,
      isRanked: true,
      attemptCount: 1,
    });
  });

  it('loses its rank when the solutions were served', async () => {
    const { student, path, submit, unsentAnswers } = await setUp(MINUTE_MS);
    await student.get(`${path}/solutions`).expect(200);

    expect((await submit({ answers: unsentAnswers })).result.unrankedReason).toBe('lateSubmission');
  });

  it('loses its rank when a retake has carried the marks', async () => {
    const { student, testId, submit, unsentAnswers } = await setUp(MINUTE_MS);
    await startAttempt(student, testId);

    expect((await submit({ answers: unsentAnswers })).result.unrankedReason).toBe('lateSubmission');
  });
});
