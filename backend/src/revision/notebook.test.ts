import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  sitTest,
  submitAttempt,
  WRONG,
} from '../../test/attempt-factories.js';
import { createQuestion, createTest, createTopic } from '../../test/content-factories.js';
import { KEY_B, runRegrade } from '../../test/regrade-factories.js';
import {
  createMistakes,
  listCardIds,
  listCards,
  reviewCard,
} from '../../test/revision-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { HOUR_MS } from '../common/durations.js';

const app = useTestApp();

describe('the notebook', () => {
  it('holds the wrong answers, and neither correct nor skipped ones', async () => {
    const { student, questionIds } = await createMistakes(app, [WRONG, RIGHT, undefined]);

    expect(await listCards(student)).toMatchObject([
      { questionId: questionIds[0], status: 'due', mistakeCount: 1 },
    ]);
  });

  it('tells Home how many mistakes are due', async () => {
    const mistakes = await createMistakes(app, [WRONG, WRONG, WRONG]);
    await reviewCard(mistakes, RIGHT);

    expect((await mistakes.student.get('/home')).body.dueMistakeCount).toBe(2);
  });

  it('counts the cards by status', async () => {
    const mistakes = await createMistakes(app, [WRONG, WRONG]);
    const { card } = await reviewCard(mistakes, RIGHT);

    expect((await mistakes.student.get('/revision/summary')).body).toEqual({
      dueCount: 1,
      scheduledCount: 1,
      fixedCount: 0,
      reservedCount: 0,
      nextDueAt: card.dueAt,
    });
  });

  it('restarts the schedule when the mistake is repeated in a test', async () => {
    const mistakes = await createMistakes(app);
    await reviewCard(mistakes, RIGHT);

    await sitTest(mistakes.student, mistakes, [WRONG]);

    expect(await listCards(mistakes.student)).toMatchObject([
      { status: 'due', mistakeCount: 2, correctStreak: 0 },
    ]);
  });

  it('shows the solution beside the wrong answer, also after a correct retake', async () => {
    const mistakes = await createMistakes(app);
    await sitTest(mistakes.student, mistakes, [RIGHT]);

    expect((await mistakes.student.get(mistakes.path)).body).toMatchObject({
      question: { correctOptions: RIGHT },
      response: { value: WRONG, outcome: 'wrong' },
    });
  });

  it('lists each topic of its cards once', async () => {
    const { student } = await createMistakes(app, [WRONG, WRONG]);

    expect((await student.get('/revision/topics')).body.topics).toHaveLength(1);
  });

  it('pages through cards of the same time without a gap or a repeat', async () => {
    const { student, questionIds } = await createMistakes(app, [WRONG, WRONG, WRONG]);

    const { body } = await student.get('/revision/cards?limit=2');
    const cards = [...body.items, ...(await listCards(student, `cursor=${body.nextCursor}`))];

    expect(cards.map(({ questionId }) => questionId)).toEqual(questionIds.toSorted().reverse());
  });

  it.each([
    ['cause=misread', { cause: 'misread' }],
    ['hasNote=true', { note: 'Check the units' }],
    ['isBookmarked=true', { isBookmarked: true }],
  ])('filters by %s', async (query, change) => {
    const { student, path, questionIds } = await createMistakes(app, [WRONG, WRONG]);
    await student.patch(path, change).expect(200);

    expect(await listCardIds(student, query)).toEqual([questionIds[0]]);
  });

  it.each(['subject', 'topicId'] as const)(
    'filters the list and the queue by %s',
    async (field) => {
      const { student, editor } = await createMistakes(app);
      const topic = await createTopic(editor, { subject: 'Chemistry' });
      const questionIds = [(await createQuestion(editor, { topicId: topic.id })).id];
      const test = await createTest(editor, { sections: [{ questionIds }] });
      await sitTest(student, { testId: test.id, questionIds }, [WRONG]);
      const query = `${field}=${{ subject: topic.subject, topicId: topic.id }[field]}`;

      expect(await listCardIds(student, query)).toEqual(questionIds);
      expect((await student.get(`/revision/queue?${query}`)).body.questions).toMatchObject([
        { id: questionIds[0] },
      ]);
      expect((await student.get(`/revision/summary?${query}`)).body.dueCount).toBe(1);
    },
  );
});

describe('annotations', () => {
  it('keeps the fields that a change omits', async () => {
    const { student, path, attemptId } = await createMistakes(app);
    await student.patch(path, { cause: 'guess', note: '<b>100%</b>' });
    await student.patch(path, { isBookmarked: true });

    const { body } = await student.get(`/revision/attempts/${attemptId}/annotations`);

    expect(body.items).toMatchObject([{ cause: 'guess', note: '<b>100%</b>', isBookmarked: true }]);
  });

  it('lists a bookmarked correct answer without scheduling it', async () => {
    const { student, path } = await createMistakes(app, [RIGHT]);

    await student.patch(path, { isBookmarked: true });

    expect(await listCards(student)).toMatchObject([{ status: null, dueAt: null }]);
  });

  it('drops a correct answer from the notebook with its bookmark', async () => {
    const { student, path } = await createMistakes(app, [RIGHT]);
    await student.patch(path, { isBookmarked: true });

    await student.patch(path, { isBookmarked: false });

    expect(await listCards(student)).toEqual([]);
  });

  it.each([
    ['a note of 1,001 characters', { note: 'x'.repeat(1001) }],
    ['an unknown cause', { cause: 'luck' }],
    ['an empty change', {}],
  ])('refuses %s', async (_name, change) => {
    const { student, path } = await createMistakes(app);

    expect((await student.patch(path, change)).body.code).toBe('validationFailed');
  });
});

describe('after a regrade', () => {
  it('removes the card of an answer that became correct', async () => {
    const mistakes = await createMistakes(app);

    await runRegrade(app, mistakes, KEY_B);

    expect(await listCards(mistakes.student)).toEqual([]);
    expect((await mistakes.student.get('/revision/queue')).body.questions).toEqual([]);
  });

  it('adds a card for an answer that became wrong', async () => {
    const mistakes = await createMistakes(app, [RIGHT]);

    await runRegrade(app, mistakes, KEY_B);

    expect(await listCards(mistakes.student)).toMatchObject([{ status: 'due' }]);
  });

  it('keeps the schedule of an answer that is still wrong', async () => {
    const mistakes = await createMistakes(app, [WRONG, WRONG]);
    const { card } = await reviewCard(mistakes, RIGHT);

    await runRegrade(app, mistakes, KEY_B, 1);

    expect(await listCards(mistakes.student)).toEqual([card]);
  });

  it('keeps the note of a dropped question, unscheduled', async () => {
    const mistakes = await createMistakes(app);
    await mistakes.student.patch(mistakes.path, { note: 'Ambiguous' });

    await runRegrade(app, mistakes, { kind: 'dropped' });

    expect(await listCards(mistakes.student)).toMatchObject([{ note: 'Ambiguous', status: null }]);
  });
});

describe('after a late submission', () => {
  it('holds the wrong answers of that submission', async () => {
    const { student, attempt, path, questionIds } = await createRunningAttempt(
      app,
      await createSimpleTest(app, 2),
    );
    await student
      .put(`${path}/answers`, { answers: buildAnswers(questionIds, [WRONG, RIGHT]) })
      .expect(200);
    app.clock.advance(2 * HOUR_MS);
    await app.runBackgroundWork();

    await submitAttempt(student, attempt.id, {
      answers: buildAnswers(questionIds, [RIGHT, WRONG], 2000),
    });

    expect(await listCardIds(student)).toEqual([questionIds[1]]);
  });
});
