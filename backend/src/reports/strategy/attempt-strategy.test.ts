import { describe, expect, it } from 'vitest';

import {
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  type TestFixture,
  WRONG,
} from '../../../test/attempt-factories.js';
import { createQuestion, createQuestions, createTest } from '../../../test/content-factories.js';
import {
  buildBatch,
  getAttemptStrategy,
  sitSteps,
  type Step,
} from '../../../test/strategy-factories.js';
import { useTestApp } from '../../../test/test-app.js';
import { MINUTE_MS } from '../../common/durations.js';
import type { QuestionType } from '../../common/enums.js';

const app = useTestApp();

/** Allows 60 seconds and offers 4 marks per question. */
function createMinuteTest(questionCount: number) {
  return createSimpleTest(app, questionCount, { durationMin: questionCount });
}

async function analyzeSteps(test: Omit<TestFixture, 'editor'>, steps: Step[]) {
  return getAttemptStrategy(await sitSteps(app, test, steps));
}

async function analyzeQuestion(steps: Step[], type: QuestionType = 'singleMCQ') {
  const editor = await app.createUser('editor');
  const questionIds = [(await createQuestion(editor, { type })).id];
  const section = { questionIds, marksCorrect: 4, marksWrong: -1 };
  const sections = [{ ...section, hasPartialMarking: type === 'multiMCQ' }];
  const { id } = await createTest(editor, { sections });
  return (await analyzeSteps({ testId: id, questionIds }, steps)).figures;
}

describe('figures', () => {
  it('computes attempt rate, accuracy, time per question seen and wrong-answer cost', async () => {
    const { figures } = await analyzeSteps(await createMinuteTest(5), [
      [0, 30, [RIGHT]],
      [1, 50, [WRONG]],
      [2, 70, [WRONG]],
      [3, 10],
    ]);

    expect(figures).toMatchObject({
      attemptRate: 3 / 5,
      accuracy: 1 / 3,
      timePerQuestionSec: 40,
      penaltyMarks: 2,
    });
  });

  it('has no accuracy and no time for an attempt without a visit', async () => {
    const { figures, timeline } = await analyzeSteps(await createMinuteTest(2), []);

    expect(figures).toMatchObject({ attemptRate: 0, accuracy: null, timePerQuestionSec: null });
    expect(timeline?.visits).toEqual([]);
  });

  it('counts only the questions that could be answered in an optional section', async () => {
    const editor = await app.createUser('editor');
    const questionIds = (await createQuestions(editor, 5)).map(({ id }) => id);
    const test = await createTest(editor, { sections: [{ questionIds, maxAnsweredCount: 2 }] });

    const report = await analyzeSteps({ testId: test.id, questionIds }, [[0, 30, [RIGHT]]]);

    expect(report.figures.attemptRate).toBe(1 / 2);
    expect(report.actions).toMatchObject([{ kind: 'seeEveryQuestion', stake: 4 }]);
  });
});

describe('classes against a reference time of 60 seconds', () => {
  it.each([
    { paceClass: 'onPace', timeSec: 90, values: [RIGHT] },
    { paceClass: 'slowButRight', timeSec: 91, values: [RIGHT] },
    { paceClass: 'rushed', timeSec: 29, values: [WRONG] },
    { paceClass: 'wrongAfterEffort', timeSec: 30, values: [WRONG] },
    { paceClass: 'skippedQuickly', timeSec: 60, values: [] },
    { paceClass: 'stuckThenSkipped', timeSec: 61, values: [] },
  ])('gives $paceClass at $timeSec seconds', async ({ paceClass, timeSec, values }) => {
    const { figures } = await analyzeSteps(await createMinuteTest(2), [[0, timeSec, values]]);

    expect(figures.classes.filter(({ questionCount }) => questionCount > 0)).toEqual([
      { paceClass, questionCount: 1, timeSec },
      { paceClass: 'notSeen', questionCount: 1, timeSec: 0 },
    ]);
  });

  it('divides each timed phase among its own questions', async () => {
    const editor = await app.createUser('editor');
    const questionIds = (await createQuestions(editor, 3)).map(({ id }) => id);
    const test = await createTest(editor, {
      durationMin: 4,
      phaseDurationsMin: [2, 2],
      sections: [
        { questionIds: questionIds.slice(0, 2), phaseIndex: 0 },
        { name: 'Mathematics', questionIds: questionIds.slice(2), phaseIndex: 1 },
      ],
    });

    const { timeline } = await analyzeSteps({ testId: test.id, questionIds }, []);

    expect(timeline?.questions).toMatchObject([
      { referenceTimeSec: 60, sectionIndex: 0 },
      { referenceTimeSec: 60, sectionIndex: 0 },
      { referenceTimeSec: 120, sectionIndex: 1 },
    ]);
  });
});

describe('changed answers', () => {
  const NONE = { questionCount: 0, marks: 0 };

  it('costs a change from right to wrong the marks and the penalty', async () => {
    const figures = await analyzeQuestion([
      [0, 10, [RIGHT]],
      [0, 10, [WRONG]],
    ]);

    expect(figures.rightToWrong).toEqual({ questionCount: 1, marks: 5 });
  });

  it('credits a change from wrong to right within one visit', async () => {
    const figures = await analyzeQuestion([[0, 10, [WRONG, RIGHT]]]);

    expect(figures.wrongToRight).toEqual({ questionCount: 1, marks: 5 });
  });

  it('counts nothing when the student returns to the first answer', async () => {
    const figures = await analyzeQuestion([[0, 10, [RIGHT, WRONG, RIGHT]]]);

    expect(figures).toMatchObject({ rightToWrong: NONE, wrongToRight: NONE });
  });

  it('does not take a keystroke for an answer, even across a suspension', async () => {
    const figures = await analyzeQuestion(
      [
        [0, 10, ['5'], 'suspend'],
        [0, 10, ['52']],
      ],
      'numeric',
    );

    expect(figures.rightToWrong).toEqual(NONE);
  });

  it('counts a number that was changed on a later visit', async () => {
    const figures = await analyzeQuestion(
      [
        [0, 10, ['5']],
        [0, 10, [null, '6']],
      ],
      'numeric',
    );

    expect(figures.rightToWrong).toEqual({ questionCount: 1, marks: 5 });
  });

  it('costs a partly correct answer its partial marks and the penalty', async () => {
    const steps: Step[] = [
      [0, 10, [[0], [0, 1]]],
      [0, 10, [[0, 1, 2]]],
    ];

    const figures = await analyzeQuestion(steps, 'multiMCQ');

    expect(figures.rightToWrong).toEqual({ questionCount: 1, marks: 3 });
  });
});

describe('answers left without Save & Next', () => {
  it.each<[string, Step[], number, number]>([
    ['drops a right answer left through the palette', [[0, 9, [RIGHT], 'navigate']], 1, 4],
    ['drops a right answer left by submitting', [[0, 9, [RIGHT], 'submit']], 1, 4],
    ['drops no marks for a wrong answer', [[0, 9, [WRONG], 'navigate']], 1, 0],
    ['keeps an answer saved by Mark for Review', [[0, 9, [RIGHT], 'markAndNext']], 0, 0],
    [
      'keeps an answer saved on a later visit',
      [
        [0, 9, [RIGHT], 'navigate'],
        [0, 9],
      ],
      0,
      0,
    ],
    [
      'keeps a saved answer that was only read again',
      [
        [0, 9, [RIGHT]],
        [0, 9, [], 'navigate'],
      ],
      0,
      0,
    ],
    ['does not take a suspension for leaving', [[0, 9, [RIGHT], 'suspend']], 0, 0],
    [
      'falls back to the saved wrong answer',
      [
        [0, 9, [WRONG]],
        [0, 9, [RIGHT], 'navigate'],
      ],
      1,
      5,
    ],
    [
      'does not fall back to a cleared answer',
      [
        [0, 9, [WRONG]],
        [0, 9, [null, RIGHT], 'navigate'],
      ],
      1,
      4,
    ],
  ])('%s', async (_name, steps, questionCount, marks) => {
    expect((await analyzeQuestion(steps)).unsaved).toEqual({ questionCount, marks });
  });
});

describe('actions', () => {
  it('keeps the three largest stakes, with time valued at the rate of the paper', async () => {
    const { actions } = await analyzeSteps(await createMinuteTest(7), [
      [0, 10, [WRONG]],
      [1, 10, [WRONG]],
      [2, 120],
      [3, 40, [WRONG]],
      [4, 100, [RIGHT]],
      [5, 10, [RIGHT], 'navigate'],
      [6, 10],
    ]);

    // 120 seconds are worth 8 marks; the 40 slow seconds 2.67, and the unsaved answer 4.
    expect(actions).toMatchObject([
      { kind: 'slowDown', questionCount: 2, unit: 'marks', stake: 10 },
      { kind: 'leaveSooner', questionCount: 1, unit: 'seconds', stake: 120 },
      { kind: 'reworkMistakes', questionCount: 1, unit: 'marks', stake: 5 },
    ]);
  });

  it('stakes only the time past the reference on a slow right answer', async () => {
    const { actions } = await analyzeSteps(await createMinuteTest(2), [
      [0, 100, [RIGHT]],
      [1, 5],
    ]);

    expect(actions).toMatchObject([{ kind: 'buildSpeed', unit: 'seconds', stake: 40 }]);
  });

  it('counts a question once although it was changed, unsaved and rushed', async () => {
    const test = await createMinuteTest(1);

    const { actions } = await analyzeSteps(test, [[0, 10, [RIGHT, WRONG], 'navigate']]);

    expect(actions).toMatchObject([
      { kind: 'trustFirstAnswer', stake: 5, attempts: [{ questionIds: test.questionIds }] },
    ]);
  });

  it('puts rushed and changed answers within reach on the result', async () => {
    const { student, attemptId } = await sitSteps(app, await createMinuteTest(4), [
      [0, 10, [WRONG]],
      [1, 10, [RIGHT, WRONG]],
      [2, 60, [WRONG]],
    ]);

    const { body } = await student.get(`/reports/attempts/${attemptId}/insights`).expect(200);

    expect(body.withinReach).toEqual({ marks: 10, rushedCount: 1, changedCount: 1 });
  });
});

describe('timeline', () => {
  it('lists the visits in time order', async () => {
    const { timeline } = await analyzeSteps(await createMinuteTest(2), [
      [1, 10],
      [0, 20],
      [1, 5],
    ]);

    expect(timeline?.visits).toEqual([
      { questionIndex: 1, startMs: 0, endMs: 10_000 },
      { questionIndex: 0, startMs: 10_000, endMs: 30_000 },
      { questionIndex: 1, startMs: 30_000, endMs: 35_000 },
    ]);
  });

  async function createExpiredAttempt() {
    const fixture = await createRunningAttempt(app, await createMinuteTest(1));
    const batch = buildBatch(fixture.questionIds, [[0, 10, [WRONG]]]);
    await fixture.student.put(`${fixture.path}/answers`, batch).expect(200);
    app.clock.advance(MINUTE_MS);
    await app.runBackgroundWork();
    return { ...fixture, attemptId: fixture.attempt.id };
  }

  it('is withheld while a late submit could still be ranked', async () => {
    const report = await getAttemptStrategy(await createExpiredAttempt());

    expect(report).toMatchObject({ timeline: null, actions: [] });
  });

  it('is served once the grace period has ended', async () => {
    const sitting = await createExpiredAttempt();
    app.clock.advance(16 * MINUTE_MS);

    expect((await getAttemptStrategy(sitting)).timeline?.visits).toHaveLength(1);
  });

  it('follows a late submit', async () => {
    const sitting = await createExpiredAttempt();
    const batch = buildBatch(sitting.questionIds, [[0, 10, [WRONG, RIGHT]]]);
    await sitting.student.post(`${sitting.path}/submit`, batch).expect(200);

    const { figures, timeline } = await getAttemptStrategy(sitting);

    expect(timeline?.questions[0]?.paceClass).toBe('onPace');
    expect(figures.wrongToRight.questionCount).toBe(1);
  });
});
