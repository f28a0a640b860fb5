import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  getAttempt,
  RIGHT,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestion, createTest } from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { HOUR_MS } from '../common/durations.js';
import { attemptValueChanges, attemptVisits } from './attempts.tables.js';

const app = useTestApp();

/** Starts an attempt at two single-correct questions and a numeric one. */
async function setUp() {
  const { editor, questionIds } = await createSimpleTest(app, 2);
  const { id: numericId } = await createQuestion(editor, { type: 'numeric' });
  const test = await createTest(editor, {
    sections: [{ questionIds }, { questionIds: [numericId] }],
  });
  const { student, attempt, path } = await createRunningAttempt(app, {
    editor,
    testId: test.id,
    questionIds,
  });
  return {
    attemptId: attempt.id,
    questionId: questionIds[0]!,
    questionIds,
    numericId,
    save: async (batch: object) => (await student.put(`${path}/answers`, batch).expect(200)).body,
    getAnswers: async () => (await getAttempt(student, attempt.id)).answers,
  };
}

describe('merging answers', () => {
  it('replies with the time of the server', async () => {
    const { save } = await setUp();

    expect(await save({})).toEqual({ serverTime: app.clock.now().toISOString(), rejected: [] });
  });

  it('keeps the later value when the earlier one arrives last', async () => {
    const { save, getAnswers, questionId } = await setUp();
    await save({ answers: [{ questionId, value: RIGHT, changedAtMs: 2000 }] });

    await save({ answers: [{ questionId, value: WRONG, changedAtMs: 1000 }] });

    expect(await getAnswers()).toMatchObject([{ value: RIGHT, valueChangedAtMs: 2000 }]);
  });

  it('keeps the value when another device marks and views the question later', async () => {
    const { save, getAnswers, questionId } = await setUp();
    await save({
      answers: [{ questionId, marked: true, changedAtMs: 5000 }],
      visits: [{ questionId, startMs: 4000, endMs: 6000 }],
    });

    await save({ answers: [{ questionId, value: RIGHT, changedAtMs: 1000 }] });

    expect(await getAnswers()).toEqual([
      {
        questionId,
        value: RIGHT,
        valueChangedAtMs: 1000,
        marked: true,
        markedChangedAtMs: 5000,
        visited: true,
        timeSec: 2,
      },
    ]);
  });

  it('clears an answer with null', async () => {
    const { save, getAnswers, questionIds } = await setUp();
    await save({ answers: buildAnswers(questionIds, [RIGHT]) });

    await save({ answers: buildAnswers(questionIds, [null], 2000) });

    expect(await getAnswers()).toMatchObject([{ value: null }]);
  });

  it('prefers an answer to a cleared one with the same stamp, in either order', async () => {
    const { save, getAnswers, questionIds } = await setUp();
    await save({ answers: buildAnswers(questionIds, [RIGHT, null]) });

    await save({ answers: buildAnswers(questionIds, [null, RIGHT]) });

    expect(await getAnswers()).toMatchObject([{ value: RIGHT }, { value: RIGHT }]);
  });

  it.each([
    ['-', null],
    ['.', null],
    ['5.', '5'],
    ['-.5', '-0.5'],
    ['12.50', '12.50'],
  ])('stores the typed number %s as %s', async (value, expectedValue) => {
    const { save, getAnswers, numericId } = await setUp();

    await save({ answers: buildAnswers([numericId], [value]) });

    expect(await getAnswers()).toMatchObject([{ value: expectedValue }]);
  });

  it('records each value of a question once', async () => {
    const { save, attemptId, numericId } = await setUp();
    const answers = ['5', null, '7'].map((value, index) => ({
      questionId: numericId,
      value,
      changedAtMs: index,
    }));
    await save({ answers });

    await save({ answers });

    const { value, changedAtMs } = attemptValueChanges;
    const history = await app.database
      .select({ value })
      .from(attemptValueChanges)
      .where(eq(attemptValueChanges.attemptId, attemptId))
      .orderBy(changedAtMs);
    expect(history).toEqual([{ value: '5' }, { value: null }, { value: '7' }]);
  });

  it('still saves answers once the history is full', async () => {
    const { save, getAnswers, questionId } = await setUp();
    await save({
      answers: Array.from({ length: 5000 }, (_, changedAtMs) => ({
        questionId,
        value: WRONG,
        changedAtMs,
      })),
    });

    await save({ answers: [{ questionId, value: RIGHT, changedAtMs: 6000 }] });

    expect(await getAnswers()).toMatchObject([{ value: RIGHT }]);
  });
});

describe('a bad item', () => {
  it.each([
    ['a missing stamp', { changedAtMs: undefined }, 'malformed'],
    ['a value that is a number', { value: 1 }, 'malformed'],
    ['a question of no test', { questionId: randomUUID() }, 'unknownQuestion'],
    ['two options for a single-correct question', { value: [0, 1] }, 'invalidValue'],
    ['a fifth option', { value: [4] }, 'invalidValue'],
    ['a decimal for a question with options', { value: '1' }, 'invalidValue'],
    ['a stamp after endsAt', { changedAtMs: HOUR_MS + 1 }, 'outsideWindow'],
    ['a negative stamp', { changedAtMs: -1 }, 'outsideWindow'],
  ])('with %s is listed, and the rest is saved', async (_description, defect, code) => {
    const { save, getAnswers, questionIds } = await setUp();
    const [first, second] = buildAnswers(questionIds, [RIGHT, RIGHT]);

    const { rejected } = await save({ answers: [{ ...first, ...defect }, second] });

    expect(rejected).toMatchObject([{ list: 'answers', index: 0, code }]);
    expect(await getAnswers()).toMatchObject([{ questionId: questionIds[1], value: RIGHT }]);
  });

  it.each(['1.234', '1e3', '1234567890', '5\0'])('with the number %j is listed', async (value) => {
    const { save, numericId } = await setUp();

    const { rejected } = await save({ answers: buildAnswers([numericId], [value]) });

    expect(rejected).toMatchObject([{ code: 'invalidValue' }]);
  });

  it('among the visits is listed', async () => {
    const { save, questionId } = await setUp();

    const { rejected } = await save({ visits: [null, { questionId, startMs: 2, endMs: 1 }] });

    expect(rejected).toMatchObject([
      { list: 'visits', index: 0 },
      { list: 'visits', index: 1 },
    ]);
  });
});

describe('visits', () => {
  it('keeps the longest copy of a visit, with its exit action', async () => {
    const { save, attemptId, questionId } = await setUp();
    const ongoingVisit = { questionId, startMs: 0, endMs: 1000 };
    await save({ visits: [ongoingVisit] });
    await save({ visits: [{ ...ongoingVisit, endMs: 9000, exitAction: 'navigate' }] });

    await save({ visits: [ongoingVisit] });

    const visits = await app.database
      .select()
      .from(attemptVisits)
      .where(eq(attemptVisits.attemptId, attemptId));
    expect(visits).toMatchObject([{ endMs: 9000, exitAction: 'navigate' }]);
  });

  it('counts the time that two devices share once', async () => {
    const { save, getAnswers, questionIds } = await setUp();

    await save({
      visits: [
        { questionId: questionIds[0], startMs: 0, endMs: 10_000 },
        { questionId: questionIds[1], startMs: 6000, endMs: 13_000 },
      ],
    });

    expect(await getAnswers()).toMatchObject([{ timeSec: 10 }, { timeSec: 3 }]);
  });

  it('counts no time after endsAt', async () => {
    const { save, getAnswers, questionId } = await setUp();

    await save({ visits: [{ questionId, startMs: HOUR_MS - 5000, endMs: 2 * HOUR_MS }] });

    expect(await getAnswers()).toMatchObject([{ timeSec: 5 }]);
  });

  it('drops those past 5,000, not counting repeats', async () => {
    const { save, attemptId, questionId } = await setUp();
    const visits = Array.from({ length: 5010 }, (_, startMs) => ({
      questionId,
      startMs,
      endMs: startMs + 1,
    }));
    await save({ visits: visits.slice(0, 3000) });

    await save({ visits });

    expect(await app.database.$count(attemptVisits, eq(attemptVisits.attemptId, attemptId))).toBe(
      5000,
    );
  });
});
