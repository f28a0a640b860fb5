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
import {
  createQuestion,
  createTest,
  createTopic,
  type TestOverrides,
} from '../../test/content-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { DAY_MS, MINUTE_MS } from '../common/durations.js';
import { attemptResults } from '../results/results.tables.js';

const app = useTestApp();

/** Starts an attempt at three single-correct questions, which `buildTest` puts in sections. */
async function setUp(buildTest: (questionIds: string[]) => TestOverrides) {
  const { editor, questionIds } = await createSimpleTest(app, 3);
  const test = await createTest(editor, buildTest(questionIds));
  const { student, attempt, path } = await createRunningAttempt(app, {
    editor,
    testId: test.id,
    questionIds,
  });
  return {
    questionIds,
    save: (answers: object[]) => student.put(`${path}/answers`, { answers }).expect(200),
    submit: (answers: object[]) => submitAttempt(student, attempt.id, { answers }),
  };
}

describe('timed phases', () => {
  it.each([
    ['first', 20 * MINUTE_MS, 0, 4],
    ['first', 20 * MINUTE_MS + 1, 0, 0],
    ['second', 20 * MINUTE_MS - 1, 1, 0],
    ['second', 20 * MINUTE_MS, 1, 4],
  ])(
    'an answer to the %s phase at %i ms counts only within its window',
    async (_name, changedAtMs, index, expectedScore) => {
      const { questionIds, submit } = await setUp((ids) => ({
        phaseDurationsMin: [20, 40],
        sections: [
          { questionIds: ids.slice(0, 1), phaseIndex: 0 },
          { questionIds: ids.slice(1), phaseIndex: 1, name: 'Mathematics' },
        ],
      }));

      const { result } = await submit(buildAnswers(questionIds.slice(index), [RIGHT], changedAtMs));

      expect(result.score).toBe(expectedScore);
    },
  );
});

describe('optional questions', () => {
  async function setUpExceededLimit() {
    const fixture = await setUp((questionIds) => ({
      sections: [{ questionIds, maxAnsweredCount: 2 }],
    }));
    await fixture.save(buildAnswers(fixture.questionIds, [RIGHT], 3000));
    await fixture.save(buildAnswers(fixture.questionIds, [undefined, WRONG, RIGHT], 2000));
    return fixture;
  }

  it('counts the earliest answers when a merge exceeds the limit', async () => {
    const { submit } = await setUpExceededLimit();

    expect((await submit([])).result).toMatchObject({ score: 3, maxScore: 8, accuracy: 0.5 });
  });

  it('unranks a late submit that changes which answers are the earliest', async () => {
    const { submit, questionIds } = await setUpExceededLimit();
    app.clock.advance(DAY_MS);

    const { result } = await submit(buildAnswers(questionIds, [undefined, WRONG], 4000));

    expect(result).toMatchObject({ score: 8, isRanked: false });
  });
});

describe('a paper with several sections', () => {
  /** Physics single, Physics multi (difficult), Chemistry numeric, and Physics again. */
  async function sitMixedTest() {
    const editor = await app.createUser('editor');
    const chemistry = await createTopic(editor, { subject: 'Chemistry' });
    const questions = [
      await createQuestion(editor),
      await createQuestion(editor, { type: 'multiMCQ', difficulty: 'difficult', text: 'Hard one' }),
      await createQuestion(editor, { type: 'numeric', topicId: chemistry.id }),
      await createQuestion(editor),
    ];
    const test = await createTest(editor, {
      sections: questions.map(({ id, type }) => ({
        name: type === 'numeric' ? 'Chemistry' : 'Physics',
        questionIds: [id],
        hasPartialMarking: type === 'multiMCQ',
      })),
    });
    const questionIds = questions.map(({ id }) => id);
    return sitTest(await app.createUser('student'), { testId: test.id, questionIds }, [
      WRONG,
      [3, 0],
      '6',
      RIGHT,
    ]);
  }

  it('has one result row for consecutive sections with the same name', async () => {
    expect((await sitMixedTest()).result.sections).toMatchObject([
      { name: 'Physics', score: 1, maxScore: 8, correctCount: 1, partialCount: 1, accuracy: 0.5 },
      { name: 'Chemistry', subject: 'Chemistry', score: 0, wrongCount: 1 },
      { name: 'Physics', score: 4 },
    ]);
  });

  it('lists the difficult questions with their outcomes', async () => {
    expect((await sitMixedTest()).result.difficultQuestions).toMatchObject([
      { number: 2, excerpt: 'Hard one', outcome: 'partial', marks: 2 },
    ]);
  });

  it('stores the totals of each subject', async () => {
    const { id } = await sitMixedTest();

    const results = await app.database.select().from(attemptResults);

    expect(results.find(({ attemptId }) => attemptId === id)?.subjects).toMatchObject([
      { subject: 'Physics', score: 5, maxScore: 12 },
      { subject: 'Chemistry', score: 0, maxScore: 4 },
    ]);
  });
});
