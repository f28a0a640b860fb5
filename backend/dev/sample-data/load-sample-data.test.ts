import { and, eq, gte, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/common/durations.js';
import { topics } from '../../src/questions/questions.tables.js';
import { topicStats } from '../../src/results/results.tables.js';
import { useTestApp } from '../../test/test-app.js';
import type { SampleAttempt } from './load-attempts.js';
import { loadSampleData, type SampleData } from './load-sample-data.js';

describe('loadSampleData', () => {
  const app = useTestApp();
  const now = app.clock.now();
  let sampleData: SampleData;
  let studentAttempts: SampleAttempt[];

  beforeAll(async () => {
    sampleData = await loadSampleData(app.nest, app.clock);
    const studentId = sampleData.testLogins.student.id;
    studentAttempts = sampleData.attempts.filter(({ userId }) => userId === studentId);
  }, 300_000);

  it('publishes a series for every exam', async () => {
    const student = await app.createUser('student');

    const { body } = await student.get('/series').expect(200);

    const exams = new Set(body.items.map((series: { exam: string }) => series.exam));
    expect(exams).toEqual(new Set(['jeeMain', 'jeeAdvanced', 'neet', 'mhtCet', 'boards']));
  });

  it('leaves enough unused questions for one more JEE Main mock', () => {
    const usedQuestions = new Set(
      sampleData.tests.flatMap((test) => test.sections.flatMap(({ questions }) => questions)),
    );
    const unusedQuestions = sampleData.questions.filter(
      (question) =>
        !usedQuestions.has(question) &&
        question.status === 'published' &&
        !question.isOpenForPractice,
    );

    for (const subject of ['Physics', 'Chemistry', 'Mathematics']) {
      const types = unusedQuestions
        .filter(({ topic }) => topic.subject === subject)
        .map(({ type }) => type);
      expect(types.filter((type) => type === 'singleMCQ').length).toBeGreaterThanOrEqual(20);
      expect(types.filter((type) => type === 'numeric').length).toBeGreaterThanOrEqual(5);
    }
  });

  it('submits every attempt within the last eight weeks', () => {
    const agesMs = sampleData.attempts.map(
      ({ submittedAt }) => now.getTime() - Date.parse(submittedAt!),
    );

    expect(Math.min(...agesMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...agesMs)).toBeLessThan(56 * DAY_MS);
  });

  it('gives the test student higher scores in later attempts', () => {
    const shares = studentAttempts.map(({ result }) => result!.score / result!.maxScore);

    expect(Math.min(...shares.slice(-4))).toBeGreaterThan(Math.max(...shares.slice(0, 3)));
  });

  it('gives the test student three weak topics', async () => {
    const weakTopics = await app.database
      .select({ chapter: topics.chapter })
      .from(topicStats)
      .innerJoin(topics, eq(topics.id, topicStats.topicId))
      .where(
        and(
          eq(topicStats.userId, sampleData.testLogins.student.id),
          gte(topicStats.attempted, 10),
          sql`${topicStats.weightedCorrect} < 0.5 * ${topicStats.weightedAttempted}`,
        ),
      )
      .orderBy(topics.chapter);

    expect(weakTopics.map(({ chapter }) => chapter)).toEqual([
      'Equilibrium',
      'Integral Calculus',
      'Rotational Motion',
    ]);
  });

  it('leaves the 3-minute test for the test student to sit', () => {
    const shortTest = sampleData.tests.find(({ durationMin }) => durationMin === 3)!;

    expect(studentAttempts.map(({ testId }) => testId)).not.toContain(shortTest.id);
  });
});
