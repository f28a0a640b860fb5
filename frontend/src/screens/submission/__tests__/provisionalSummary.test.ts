import type { Schemas } from '@/api/types';
import { EMPTY_ANSWER, type AnswerValue } from '@/store/attempts/localAttempt';
import { buildPaper } from '@test/fixtures/papers';

import { summarizeAttempt, type AttemptProgress } from '../provisionalSummary';

/** The answers are stamped in the order of the keys of `values`. */
function buildProgress(
  values: Record<string, AnswerValue>,
  overrides: Partial<AttemptProgress> = {},
): AttemptProgress {
  const entries = Object.entries(values).map(([questionId, value], index) => [
    questionId,
    { ...EMPTY_ANSWER, value, valueChangedAtMs: index },
  ]);
  return { answers: Object.fromEntries(entries), visits: [], responseMarks: null, ...overrides };
}

function buildMarks(
  questionId: string,
  overrides: Partial<Schemas['ResponseMarks']> = {},
): Schemas['ResponseMarks'] {
  const choices = [
    { options: [0, 1], marks: 4 },
    { options: [0], marks: 1 },
  ];
  return { questionId, skippedMarks: 0, choices, ranges: [], otherMarks: -2, ...overrides };
}

describe('on a first attempt', () => {
  it("gives each answered question its section's full marks", () => {
    const paper = buildPaper([{ questionCount: 2 }, { questionType: 'numeric', marksCorrect: 2 }]);
    const summary = summarizeAttempt(paper, buildProgress({ q1: [0], q3: '7', q4: '-' }));

    expect(summary).toMatchObject({ score: 6, isExact: false, answeredCount: 2, skippedCount: 4 });
  });

  it("counts no more answers than a section's limit", () => {
    const paper = buildPaper([{ maxAnsweredCount: 1 }]);

    expect(summarizeAttempt(paper, buildProgress({ q1: [0], q2: [0] })).score).toBe(4);
  });
});

describe('on a retake', () => {
  it.each([
    [[0, 1], 4],
    [[0], 1],
    [[0, 2], -2],
    [null, 0],
    ['5.22', 3],
    ['5.24', 3],
    ['5.25', -2],
  ])('looks up the response %p as %d marks', (value, expectedScore) => {
    const responseMarks = [buildMarks('q1', { ranges: [{ min: 5.22, max: 5.24, marks: 3 }] })];
    const summary = summarizeAttempt(buildPaper(), buildProgress({ q1: value }, { responseMarks }));

    expect(summary).toMatchObject({ score: expectedScore, isExact: true });
  });

  it("counts the earliest answers past a section's limit", () => {
    const responseMarks = [buildMarks('q1'), buildMarks('q2')];
    const progress = buildProgress({ q2: [0], q1: [0, 1] }, { responseMarks });

    expect(summarizeAttempt(buildPaper([{ maxAnsweredCount: 1 }]), progress).score).toBe(1);
  });

  it.each([
    ['within the limit', { q1: [0, 1] }, 8],
    ['when answers fill the limit', { q1: [0, 1], q2: [0] }, 5],
    ['when its answer is past the limit', { q1: [0, 1], q2: [0], q3: [0] }, 5],
  ])('scores a dropped optional question as the server does %s', (_name, values, expectedScore) => {
    const dropped = buildMarks('q3', { skippedMarks: 4, choices: [], otherMarks: 4 });
    const responseMarks = [buildMarks('q1'), buildMarks('q2'), dropped];
    const paper = buildPaper([{ maxAnsweredCount: 2 }]);

    expect(summarizeAttempt(paper, buildProgress(values, { responseMarks })).score).toBe(
      expectedScore,
    );
  });

  it('adds partial marks of three decimals without rounding each', () => {
    const choices = [{ options: [0], marks: 0.625 }];
    const responseMarks = [buildMarks('q1', { choices }), buildMarks('q2', { choices })];
    const progress = buildProgress({ q1: [0], q2: [0] }, { responseMarks });

    expect(summarizeAttempt(buildPaper(), progress).score).toBe(1.25);
  });
});

it('adds the visits of each section', () => {
  const paper = buildPaper([{ questionCount: 1 }, { name: 'Chemistry' }]);
  const visits = [
    { questionId: 'q1', startMs: 0, endMs: 4000 },
    { questionId: 'q2', startMs: 4000, endMs: 9000 },
    { questionId: 'q1', startMs: 9000, endMs: 12_000 },
  ];
  const { sections } = summarizeAttempt(paper, buildProgress({}, { visits }));

  expect(sections.map(({ timeSec }) => timeSec)).toEqual([7, 5]);
});
