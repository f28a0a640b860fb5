import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createSimpleTest,
  RIGHT,
  sitTest,
  startAttempt,
  submitAttempt,
  WRONG,
} from '../../../test/attempt-factories.js';
import { type TestUser, useTestApp } from '../../../test/test-app.js';
import { DAY_MS, MINUTE_MS } from '../../common/durations.js';
import type { AnswerValue } from '../../grading/grading.schemas.js';
import type { KnowledgeReport } from './topic-reports.schemas.js';

const app = useTestApp();

async function getKnowledge(student: TestUser, query: string = ''): Promise<KnowledgeReport> {
  return (await student.get(`/reports/knowledge?${query}`).expect(200)).body;
}

function repeatAnswers(rightCount: number, wrongCount: number): AnswerValue[] {
  return [...Array(rightCount).fill(RIGHT), ...Array(wrongCount).fill(WRONG)];
}

describe('a weak topic', () => {
  it.each([
    { rightCount: 0, wrongCount: 10, expectedCount: 1 },
    { rightCount: 0, wrongCount: 9, expectedCount: 0 },
    { rightCount: 4, wrongCount: 6, expectedCount: 1 },
    { rightCount: 5, wrongCount: 5, expectedCount: 0 },
  ])(
    'is listed $expectedCount times after $rightCount right and $wrongCount wrong answers',
    async ({ rightCount, wrongCount, expectedCount }) => {
      const student = await app.createUser('student');
      await sitTest(
        student,
        await createSimpleTest(app, 10),
        repeatAnswers(rightCount, wrongCount),
      );

      expect((await student.get('/reports/topics')).body.weakTopics).toHaveLength(expectedCount);
    },
  );

  it('is flagged at 50% accuracy when the right answers are the older ones', async () => {
    const student = await app.createUser('student');
    const test = await createSimpleTest(app, 5);
    await sitTest(student, test, repeatAnswers(5, 0));
    app.clock.advance(14 * DAY_MS);
    await sitTest(student, test, repeatAnswers(0, 5));

    const { body } = await student.get('/reports/topics');

    // 5 × 0.9² / (5 × 0.9² + 5) = 0.81 / 1.81.
    expect(body.weakTopics).toMatchObject([{ mastery: expect.closeTo(0.447514, 6) }]);
    expect(body.subjects).toMatchObject([{ accuracy: 0.5, weakTopicCount: 1 }]);
  });
});

describe('GET /reports/knowledge', () => {
  it('adds the time on a skipped question to its topic', async () => {
    const student = await app.createUser('student');
    const { testId, questionIds } = await createSimpleTest(app, 2);
    const attempt = await startAttempt(student, testId);
    app.clock.advance(15 * MINUTE_MS);
    await submitAttempt(student, attempt.id, {
      answers: buildAnswers(questionIds, [WRONG]),
      visits: [
        { questionId: questionIds[0], startMs: 0, endMs: 2 * MINUTE_MS },
        { questionId: questionIds[1], startMs: 2 * MINUTE_MS, endMs: 7 * MINUTE_MS },
      ],
    });

    expect((await getKnowledge(student)).topics).toMatchObject([
      { answeredCount: 1, mastery: 0, timeSec: 420, quadrant: 'needsTime' },
    ]);
  });

  it('plots no topic for an attempt without answers', async () => {
    const student = await app.createUser('student');
    await sitTest(student, await createSimpleTest(app, 1), []);

    expect(await getKnowledge(student)).toMatchObject({ attemptCount: 1, topics: [] });
  });

  it('plots the topics answered in the period, with their figures of all time', async () => {
    const student = await app.createUser('student');
    const repeatedTest = await createSimpleTest(app, 1);
    await sitTest(student, await createSimpleTest(app, 1), [RIGHT]);
    await sitTest(student, repeatedTest, [WRONG]);
    app.clock.advance(10.5 * DAY_MS);
    await sitTest(student, repeatedTest, [RIGHT]);

    // 1 / (1 + 0.9^1.5) = 1 / 1.853815.
    expect((await getKnowledge(student, 'period=week')).topics).toMatchObject([
      { answeredCount: 2, mastery: expect.closeTo(0.539428, 6) },
    ]);
  });
});

describe('GET /reports/topics/:id/mistakes', () => {
  it("lists the student's wrong answers in the topic by attempt, newest first", async () => {
    const student = await app.createUser('student');
    const test = await createSimpleTest(app, 3);
    await sitTest(await app.createUser('student'), test, [WRONG]);
    for (const values of [[WRONG, RIGHT], [RIGHT], [RIGHT, WRONG]]) {
      app.clock.advance(MINUTE_MS);
      await sitTest(student, test, values);
    }
    const [topic] = (await getKnowledge(student)).topics;
    await sitTest(student, await createSimpleTest(app, 1), [WRONG]);

    const { body } = await student.get(`/reports/topics/${topic?.id}/mistakes`).expect(200);

    expect(body.attempts).toMatchObject([
      { questionIds: [test.questionIds[1]] },
      { questionIds: [test.questionIds[0]] },
    ]);
  });
});
