import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  getAttempt,
  RIGHT,
  sitTest,
  startAttempt,
  submitAttempt,
  WRONG,
} from '../../test/attempt-factories.js';
import { createSeries, createTest } from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { addMs, HOUR_MS, MINUTE_MS } from '../common/durations.js';

const app = useTestApp();
const setUp = async () => createRunningAttempt(app, await createSimpleTest(app));

describe('POST /attempts', () => {
  it('sets the deadline from the time of the server', async () => {
    const { attempt } = await setUp();

    expect(attempt).toMatchObject({
      status: 'inProgress',
      serverTime: app.clock.now().toISOString(),
      endsAt: addMs(app.clock.now(), HOUR_MS).toISOString(),
      result: null,
    });
  });

  it('resumes with the same attempt, deadline and answers after 60 seconds', async () => {
    const { student, attempt, path, testId, questionIds } = await setUp();
    await student
      .put(`${path}/answers`, { answers: buildAnswers(questionIds, [WRONG]) })
      .expect(200);
    app.clock.advance(MINUTE_MS);

    expect(await startAttempt(student, testId)).toMatchObject({
      id: attempt.id,
      endsAt: attempt.endsAt,
      serverTime: app.clock.now().toISOString(),
      answers: [{ questionId: questionIds[0], value: WRONG, valueChangedAtMs: 1000 }],
    });
  });

  it('gives concurrent starts one attempt', async () => {
    const { testId } = await createSimpleTest(app);
    const student = await app.createUser('student');

    const attempts = await Promise.all(
      Array.from({ length: 8 }, () => startAttempt(student, testId)),
    );

    expect(new Set(attempts.map(({ id }) => id)).size).toBe(1);
  });

  it('submits an overdue attempt before it starts the next', async () => {
    const { student, attempt, testId } = await setUp();
    app.clock.advance(HOUR_MS);

    expect(await startAttempt(student, testId)).toMatchObject({ attemptNumber: 2 });
    expect(await getAttempt(student, attempt.id)).toMatchObject({ status: 'submitted' });
  });

  it('refuses a mentor', async () => {
    const { testId } = await createSimpleTest(app);
    const mentor = await app.createUser('mentor');

    await mentor.post('/attempts', { testId }).expect(403);
  });

  it('refuses a test of a paid series without a purchase', async () => {
    const editor = await app.createUser('editor');
    const series = await createSeries(editor, { priceInr: 199, storeProductId: 'paid_series' });
    const test = await createTest(editor, { seriesId: series.id });
    const student = await app.createUser('student');

    const { body } = await student.post('/attempts', { testId: test.id }).expect(403);

    expect(body.code).toBe('purchaseRequired');
  });

  it('hides an unpublished test from a student', async () => {
    const { testId } = await createSimpleTest(app, 1, { published: false });
    const student = await app.createUser('student');

    await student.post('/attempts', { testId }).expect(404);
  });
});

describe('POST /attempts/:id/submit', () => {
  it('scores 2 correct, 1 wrong and 1 skipped as 7 with an accuracy of two thirds', async () => {
    const { student, ...test } = await setUp();

    const { result } = await sitTest(student, test, [RIGHT, RIGHT, WRONG]);

    expect(result).toMatchObject({
      score: 7,
      maxScore: 16,
      correctCount: 2,
      wrongCount: 1,
      skippedCount: 1,
      accuracy: 2 / 3,
    });
  });

  it('has no accuracy when nothing was answered', async () => {
    const { student, attempt } = await setUp();

    expect((await submitAttempt(student, attempt.id)).result).toMatchObject({
      score: 0,
      accuracy: null,
    });
  });

  it('takes the time used from the stamp of the submit', async () => {
    const { student, attempt } = await setUp();
    app.clock.advance(50 * MINUTE_MS);

    const { result } = await submitAttempt(student, attempt.id, { submittedAtMs: 20 * MINUTE_MS });

    expect(result).toMatchObject({ timeUsedSec: 1200, submissionKind: 'student' });
  });

  it('answers a retry with the stored result, counted once', async () => {
    const { student, attempt, questionIds } = await setUp();
    const first = await submitAttempt(student, attempt.id, {
      answers: buildAnswers(questionIds, [WRONG]),
    });

    const retry = await submitAttempt(student, attempt.id, {
      answers: buildAnswers(questionIds, [RIGHT], 2000),
    });

    expect(retry).toEqual(first);
    expect(retry.result).toMatchObject({ score: -1, attemptCount: 1 });
  });

  it('counts concurrent submits once', async () => {
    const { student, attempt } = await setUp();

    const replies = await Promise.all([1, 2, 3, 4].map(() => submitAttempt(student, attempt.id)));

    expect(replies.map(({ result }) => result.attemptCount)).toEqual([1, 1, 1, 1]);
  });

  it('grades the valid items and lists the others', async () => {
    const { student, attempt, questionIds } = await setUp();

    const reply = await submitAttempt(student, attempt.id, {
      answers: buildAnswers(questionIds, [[9], RIGHT]),
    });

    expect(reply).toMatchObject({
      result: { score: 4 },
      rejected: [{ index: 0, code: 'invalidValue' }],
    });
  });

  it('refuses later answer writes', async () => {
    const { student, attempt, path, questionIds } = await setUp();
    await submitAttempt(student, attempt.id);

    const { body } = await student
      .put(`${path}/answers`, { answers: buildAnswers(questionIds, [RIGHT]) })
      .expect(409);

    expect(body.code).toBe('attemptSubmitted');
  });

  it('grades every save that it races with and that was acknowledged', async () => {
    const { student, attempt, path, questionIds } = await setUp();
    const answers = buildAnswers(questionIds, [RIGHT, RIGHT, RIGHT, RIGHT]);

    const [{ result }, ...saves] = await Promise.all([
      submitAttempt(student, attempt.id),
      ...answers.map((answer) => student.put(`${path}/answers`, { answers: [answer] })),
    ]);

    expect(result.correctCount).toBe(saves.filter(({ status }) => status === 200).length);
  });
});

describe('POST /attempts/:id/discard', () => {
  it('leaves no result, also when repeated', async () => {
    const { student, path } = await setUp();
    await student.post(`${path}/discard`).expect(200);

    const { body } = await student.post(`${path}/discard`).expect(200);

    expect(body).toMatchObject({ status: 'abandoned', result: null });
  });

  it('uses up the first attempt', async () => {
    const { student, path, ...test } = await setUp();
    await student.post(`${path}/discard`).expect(200);

    const { result } = await sitTest(student, test, [RIGHT]);

    expect(result).toMatchObject({ isRanked: false, unrankedReason: 'retake' });
  });

  it('refuses a later submit', async () => {
    const { student, path } = await setUp();
    await student.post(`${path}/discard`).expect(200);

    expect((await student.post(`${path}/submit`).expect(409)).body.code).toBe('attemptAbandoned');
  });

  it('cannot erase an attempt whose time has run out', async () => {
    const { student, path } = await setUp();
    app.clock.advance(HOUR_MS);

    expect((await student.post(`${path}/discard`).expect(409)).body.code).toBe('attemptExpired');
  });
});

describe("another user's attempt", () => {
  it.each([
    ['get', ''],
    ['get', '/paper'],
    ['get', '/solutions'],
    ['put', '/answers'],
    ['post', '/submit'],
    ['post', '/discard'],
  ] as const)('is not found by %s /attempts/:id%s', async (method, suffix) => {
    const { student, attempt, path, questionIds } = await setUp();
    await student.put(`${path}/answers`, {}).expect(200);
    const other = await app.createUser('student');

    await other[method](path + suffix, { answers: buildAnswers(questionIds, [RIGHT]) }).expect(404);

    expect(await getAttempt(student, attempt.id)).toEqual(attempt);
  });
});
