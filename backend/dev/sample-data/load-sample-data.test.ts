import { beforeAll, describe, expect, it } from 'vitest';

import { useTestApp } from '../../test/test-app.js';
import { loadSampleData, type SampleData } from './load-sample-data.js';

describe('loadSampleData', () => {
  const app = useTestApp();
  let sampleData: SampleData;

  beforeAll(async () => {
    sampleData = await loadSampleData(app.nest, app.clock);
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
});
