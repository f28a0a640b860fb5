import {
  type AnswerKey,
  getAcceptedOptions,
  gradeResponse,
  isAwardedFullMarks,
  type MarkingScheme,
} from './grade-response.js';
import type { ResponseMarks } from './grading.schemas.js';

/** Tabulates `gradeResponse`, so that a device can score a retake without any marking rule. */
export function getResponseMarks(
  question: AnswerKey & { id: string },
  scheme: MarkingScheme,
): ResponseMarks {
  const choices = listSelectionsWithinKey(question).map((options) => ({
    options,
    marks: gradeResponse(question, scheme, options).marks,
  }));
  return {
    questionId: question.id,
    skippedMarks: gradeResponse(question, scheme, null).marks,
    choices,
    ranges: question.numericRanges.map((range) => ({ ...range, marks: scheme.marksCorrect })),
    otherMarks: isAwardedFullMarks(question, true) ? scheme.marksCorrect : scheme.marksWrong,
  };
}

/** Lists each valid selection that holds no wrong option, with its options in ascending order. */
function listSelectionsWithinKey(key: AnswerKey): number[][] {
  const selections: number[][] = [];
  for (const option of getAcceptedOptions(key).toSorted((left, right) => left - right)) {
    const prefixes = key.type === 'multiMCQ' ? [[], ...selections] : [[]];
    selections.push(...prefixes.map((prefix) => [...prefix, option]));
  }
  return selections;
}
