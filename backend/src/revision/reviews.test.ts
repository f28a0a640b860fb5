import { describe, expect, it } from 'vitest';

import { RIGHT, sitTest, WRONG } from '../../test/attempt-factories.js';
import { createQuestion, createTest } from '../../test/content-factories.js';
import {
  createMistakes,
  listCards,
  type MistakeFixture,
  reviewCard,
} from '../../test/revision-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { DAY_MS } from '../common/durations.js';
import type { QuestionType } from '../common/enums.js';
import { getIndiaDayNumber } from '../common/india-time.js';
import type { AnswerValue } from '../grading/grading.schemas.js';
import type { Card } from './revision.schemas.js';

const app = useTestApp();

function countDaysUntilDue({ dueAt }: Card): number {
  return getIndiaDayNumber(new Date(dueAt ?? Number.NaN)) - getIndiaDayNumber(app.clock.now());
}

/** Gives each answer on the day that the card falls due, and returns the card after the last. */
async function reviewWhenDue(mistakes: MistakeFixture, values: AnswerValue[]): Promise<Card> {
  let { card } = (await mistakes.student.get(mistakes.path)).body;
  for (const [reviewCount, value] of values.entries()) {
    app.clock.advance(countDaysUntilDue(card) * DAY_MS);
    ({ card } = await reviewCard(mistakes, value, reviewCount));
  }
  return card;
}

async function createMistakeOfType(
  type: QuestionType,
  value: AnswerValue,
): Promise<Pick<MistakeFixture, 'student' | 'path'>> {
  const editor = await app.createUser('editor');
  const student = await app.createUser('student');
  const { id } = await createQuestion(editor, { type });
  const test = await createTest(editor, { sections: [{ questionIds: [id] }] });
  await sitTest(student, { testId: test.id, questionIds: [id] }, [value]);
  return { student, path: `/revision/cards/${id}` };
}

describe('a review', () => {
  it('asks the question without its key or explanation', async () => {
    const { student, questionIds } = await createMistakes(app);

    const { body, text } = await student.get('/revision/queue');

    expect(body.questions).toMatchObject([{ id: questionIds[0] }]);
    expect(text).not.toMatch(/correctOptions|numericRanges|It follows/);
  });

  it('returns the outcome and the explanation', async () => {
    const { response, question } = await reviewCard(await createMistakes(app), RIGHT);

    expect(response).toEqual({ value: RIGHT, outcome: 'correct' });
    expect(JSON.stringify(question.explanation)).toContain('It follows from the definition.');
  });

  it.each([
    ['a wrong answer', [WRONG], 1],
    ['no answer', [null], 1],
    ['one correct answer', [RIGHT], 2],
    ['two correct answers', [RIGHT, RIGHT], 11],
  ])('sets the next date after %s', async (_name, values, expectedDayCount) => {
    const card = await reviewWhenDue(await createMistakes(app), values);

    expect(countDaysUntilDue(card)).toBe(expectedDayCount);
  });

  it('fixes the mistake at the third correct answer in a row', async () => {
    const card = await reviewWhenDue(await createMistakes(app), [RIGHT, RIGHT, RIGHT]);

    expect(card).toMatchObject({ status: 'fixed', dueAt: null });
  });

  it('ends the streak at a wrong answer', async () => {
    const card = await reviewWhenDue(await createMistakes(app), [RIGHT, WRONG, RIGHT]);

    expect(card).toMatchObject({ status: 'scheduled', correctStreak: 1 });
  });

  it('compares a numeric answer as an exact decimal', async () => {
    const { response } = await reviewCard(await createMistakeOfType('numeric', '4'), '5.00');

    expect(response.outcome).toBe('correct');
  });

  it('does not extend the streak for a partly correct answer', async () => {
    const review = await reviewCard(await createMistakeOfType('multiMCQ', [2]), [0, 1]);

    expect(review).toMatchObject({ response: { outcome: 'partial' }, card: { correctStreak: 0 } });
  });

  it('returns the stored review to a retry, also when the card is due again', async () => {
    const mistakes = await createMistakes(app);
    await reviewCard(mistakes, WRONG);
    app.clock.advance(DAY_MS);

    const retry = await reviewCard(mistakes, RIGHT);

    expect(retry).toMatchObject({ response: { value: WRONG }, card: { status: 'due' } });
  });

  it('counts two concurrent requests once', async () => {
    const mistakes = await createMistakes(app);

    await Promise.all([reviewCard(mistakes, RIGHT), reviewCard(mistakes, RIGHT)]);

    expect(await listCards(mistakes.student)).toMatchObject([{ correctStreak: 1 }]);
  });

  it('is refused before the card is due', async () => {
    const mistakes = await createMistakes(app);
    await reviewCard(mistakes, RIGHT);

    const { body } = await mistakes.student.post(`${mistakes.path}/reviews`, {
      value: RIGHT,
      reviewCount: 1,
    });

    expect(body).toMatchObject({ status: 409, code: 'cardNotDue' });
  });

  it('refuses a value of the wrong type and leaves the card due', async () => {
    const { student, path } = await createMistakes(app);

    const { body } = await student.post(`${path}/reviews`, { value: '5', reviewCount: 0 });

    expect(body.errors).toMatchObject([{ field: 'value', code: 'invalidValue' }]);
    expect(await listCards(student)).toMatchObject([{ status: 'due' }]);
  });
});
