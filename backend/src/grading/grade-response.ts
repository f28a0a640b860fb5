import type { QuestionType } from '../common/enums.js';
import type { GradingOverride, NumericRange } from '../questions/questions.schemas.js';
import { multiplyMarks, toHundredths } from './decimal.js';
import type { AnswerValue, Outcome } from './grading.schemas.js';

export interface MarkingScheme {
  marksCorrect: number;
  /** Zero or negative. */
  marksWrong: number;
  hasPartialMarking: boolean;
}

export interface AnswerKey {
  type: QuestionType;
  correctOptions: readonly number[];
  numericRanges: readonly NumericRange[];
  gradingOverride: GradingOverride | null;
}

export interface Grade {
  outcome: Outcome;
  marks: number;
}

const PARTIAL_SHARE_PER_OPTION = 1 / 4;

export function gradeResponse(key: AnswerKey, scheme: MarkingScheme, value: AnswerValue): Grade {
  if (isAwardedFullMarks(key, value !== null)) {
    return { outcome: 'bonus', marks: scheme.marksCorrect };
  }
  if (value === null) {
    return { outcome: 'skipped', marks: 0 };
  }

  const correct: Grade = { outcome: 'correct', marks: scheme.marksCorrect };
  const wrong: Grade = { outcome: 'wrong', marks: scheme.marksWrong };
  if (typeof value === 'string') {
    return isWithinRanges(value, key.numericRanges) ? correct : wrong;
  }
  if (!value.every((option) => getAcceptedOptions(key).includes(option))) {
    return wrong;
  }
  if (
    key.gradingOverride?.kind === 'acceptedOptions' ||
    value.length === key.correctOptions.length
  ) {
    return correct;
  }
  if (!scheme.hasPartialMarking) {
    return wrong;
  }
  const marks = multiplyMarks(scheme.marksCorrect, value.length * PARTIAL_SHARE_PER_OPTION);
  return { outcome: 'partial', marks };
}

export function isAwardedFullMarks({ gradingOverride }: AnswerKey, isAnswered: boolean): boolean {
  const kind = gradingOverride?.kind;
  return kind === 'dropped' || (kind === 'fullMarksIfAnswered' && isAnswered);
}

/** Returns the options that a student can choose without the answer being wrong. */
export function getAcceptedOptions({
  gradingOverride,
  correctOptions,
}: AnswerKey): readonly number[] {
  return gradingOverride?.kind === 'acceptedOptions' ? gradingOverride.options : correctOptions;
}

export function isWithinRanges(value: string, ranges: readonly NumericRange[]): boolean {
  const hundredths = toHundredths(value);
  return ranges.some(
    ({ min, max }) => toHundredths(min) <= hundredths && hundredths <= toHundredths(max),
  );
}
