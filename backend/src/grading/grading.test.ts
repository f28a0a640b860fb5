import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumMarks } from './decimal.js';
import { type AnswerKey, gradeResponse, type MarkingScheme } from './grade-response.js';
import { gradeSection } from './grade-section.js';
import type { AnswerValue } from './grading.schemas.js';
import { getResponseMarks } from './response-marks.js';
import { summarizeResponses } from './score-summary.js';

const scheme: MarkingScheme = { marksCorrect: 4, marksWrong: -2, hasPartialMarking: true };
const singleKey: AnswerKey = {
  type: 'singleMCQ',
  correctOptions: [0],
  numericRanges: [],
  gradingOverride: null,
};
const toOptions = (letters: string) => letters.split('').map((letter) => 'ABCD'.indexOf(letter));

describe('multi-correct with the key ABD at +4/−2', () => {
  const key: AnswerKey = { ...singleKey, type: 'multiMCQ', correctOptions: toOptions('ABD') };

  it.each([
    ['ABD', 4, 'correct'],
    ['AB', 2, 'partial'],
    ['A', 1, 'partial'],
    ['AC', -2, 'wrong'],
    ['ABCD', -2, 'wrong'],
  ])('gives %s %i marks', (letters, marks, outcome) => {
    expect(gradeResponse(key, scheme, toOptions(letters))).toEqual({ marks, outcome });
  });

  it('treats a subset as wrong without partial marking', () => {
    expect(gradeResponse(key, { ...scheme, hasPartialMarking: false }, toOptions('AB')).marks).toBe(
      -2,
    );
  });
});

describe('numeric with the ranges 1.1 to 1.15 and −3', () => {
  const key: AnswerKey = {
    type: 'numeric',
    correctOptions: [],
    numericRanges: [
      { min: 1.1, max: 1.15 },
      { min: -3, max: -3 },
    ],
    gradingOverride: null,
  };

  it.each([
    ['1.10', 'correct'],
    ['1.15', 'correct'],
    ['-03.0', 'correct'],
    ['1.09', 'wrong'],
    ['1.16', 'wrong'],
    ['3', 'wrong'],
  ])('grades %s as %s', (value, outcome) => {
    expect(gradeResponse(key, scheme, value).outcome).toBe(outcome);
  });
});

describe('regrade overrides', () => {
  it.each<[AnswerKey['gradingOverride'], AnswerValue, number]>([
    [{ kind: 'acceptedOptions', options: [1, 2] }, [2], 4],
    [{ kind: 'acceptedOptions', options: [1, 2] }, [0], -2],
    [{ kind: 'fullMarksIfAnswered' }, [3], 4],
    [{ kind: 'fullMarksIfAnswered' }, null, 0],
    [{ kind: 'dropped' }, null, 4],
  ])('%j gives the answer %j %i marks', (gradingOverride, value, expectedMarks) => {
    expect(gradeResponse({ ...singleKey, gradingOverride }, scheme, value).marks).toBe(
      expectedMarks,
    );
  });

  it('leaves awarded marks out of accuracy', () => {
    const grade = gradeResponse(
      { ...singleKey, gradingOverride: { kind: 'dropped' } },
      scheme,
      [0],
    );

    expect(summarizeResponses([{ ...grade, timeMs: 0 }], 4)).toMatchObject({
      score: 4,
      accuracy: null,
    });
  });

  it('never lifts optional questions above their maximum', () => {
    const questions = [
      { ...singleKey, id: 'dropped', gradingOverride: { kind: 'dropped' } as const },
      { ...singleKey, id: 'answered' },
    ];
    const answers = new Map([['answered', { value: [0], valueChangedAtMs: 1 }]]);

    const grades = gradeSection({ ...scheme, maxAnsweredCount: 1, questions }, answers);

    expect(grades.map(({ marks }) => marks)).toEqual([0, 4]);
  });
});

it('adds fractional marks without floating-point error', () => {
  expect(sumMarks(Array.from({ length: 300 }, () => -0.33))).toBe(-99);
});

describe('for generated questions', () => {
  const settings = { seed: 20_270_113, numRuns: 2000 };
  const schemes = fc.record({
    correctHundredths: fc.integer({ min: 1, max: 10_000 }),
    penaltyHundredths: fc.nat(10_000),
    hasPartialMarking: fc.boolean(),
  });
  const toScheme = (
    generated: typeof schemes extends fc.Arbitrary<infer Value> ? Value : never,
  ): MarkingScheme => ({
    marksCorrect: generated.correctHundredths / 100,
    marksWrong: -generated.penaltyHundredths / 100,
    hasPartialMarking: generated.hasPartialMarking,
  });
  const optionMask = fc.integer({ min: 1, max: 15 });
  const maskToOptions = (mask: number) => [0, 1, 2, 3].filter((index) => mask & (1 << index));
  const toMultiKey = (mask: number): AnswerKey => ({
    ...singleKey,
    type: 'multiMCQ',
    correctOptions: maskToOptions(mask),
  });

  it('the score of multi-correct questions agrees with an oracle on bit masks and integers', () => {
    const property = fc.property(
      schemes,
      fc.array(fc.tuple(optionMask, optionMask), { maxLength: 30 }),
      (generated, pairs) => {
        let quarterHundredths = 0;
        for (const [key, answer] of pairs) {
          const bitCount = answer.toString(2).replaceAll('0', '').length;
          if (answer === key) quarterHundredths += 4 * generated.correctHundredths;
          else if (generated.hasPartialMarking && (answer | key) === key)
            quarterHundredths += bitCount * generated.correctHundredths;
          else quarterHundredths -= 4 * generated.penaltyHundredths;
        }

        const marks = pairs.map(
          ([key, answer]) =>
            gradeResponse(toMultiKey(key), toScheme(generated), maskToOptions(answer)).marks,
        );

        expect(sumMarks(marks)).toBe(quarterHundredths / 400);
      },
    );
    fc.assert(property, settings);
  });

  it('a numeric answer near a bound agrees with an oracle on integers', () => {
    const toDecimal = (hundredths: bigint) =>
      `${hundredths}`.replace(/\d+/, (digits) => digits.padStart(3, '0').replace(/\d\d$/, '.$&'));
    const lowerBound = fc.bigInt(-99_999_999_990n, 99_999_999_990n);
    const property = fc.property(
      lowerBound,
      fc.bigInt(0n, 2n),
      fc.bigInt(-1n, 3n),
      (min, width, offset) => {
        const numericRanges = [
          { min: Number(toDecimal(min)), max: Number(toDecimal(min + width)) },
        ];

        const { outcome } = gradeResponse(
          { ...singleKey, type: 'numeric', numericRanges },
          scheme,
          toDecimal(min + offset),
        );

        expect(outcome).toBe(offset >= 0n && offset <= width ? 'correct' : 'wrong');
      },
    );
    fc.assert(property, settings);
  });

  it('the marks that a retake carries agree with grading', () => {
    const overrides = fc.constantFrom<AnswerKey['gradingOverride'][]>(
      null,
      { kind: 'dropped' },
      { kind: 'fullMarksIfAnswered' },
      { kind: 'acceptedOptions', options: [2, 1] },
    );
    const property = fc.property(
      schemes,
      optionMask,
      overrides,
      fc.option(optionMask.map(maskToOptions)),
      (generated, key, gradingOverride, value) => {
        const question = { ...toMultiKey(key), gradingOverride, id: 'question' };

        const { choices, skippedMarks, otherMarks } = getResponseMarks(
          question,
          toScheme(generated),
        );

        const choice = choices.find(({ options }) => options.join() === value?.join());
        expect(value === null ? skippedMarks : (choice?.marks ?? otherMarks)).toBe(
          gradeResponse(question, toScheme(generated), value).marks,
        );
      },
    );
    fc.assert(property, settings);
  });
});
