import { toSeconds } from '../common/durations.js';
import { isWithinRanges } from '../grading/grade-response.js';
import { ASSESSED_OUTCOMES, CORRECT_OUTCOMES } from '../grading/score-summary.js';
import type { Question } from '../questions/questions.schemas.js';
import type { ResponseSummary } from './question-quality.repository.js';
import type { QuestionStatistics } from './question-quality.schemas.js';

const COMMON_VALUE_COUNT = 5;

type Group = ResponseSummary['groups'][number];

export function buildQuestionStatistics(
  question: Question,
  { groups, medianTimeMs }: ResponseSummary,
): QuestionStatistics {
  const countResponses = (isMatch: (group: Group) => boolean): number =>
    groups.filter(isMatch).reduce((sum, { count }) => sum + count, 0);
  const assessedCount = countResponses(({ outcome }) => ASSESSED_OUTCOMES.includes(outcome));
  const correctCount = countResponses(({ outcome }) => CORRECT_OUTCOMES.includes(outcome));
  return {
    attemptCount: countResponses(() => true),
    answeredCount: countResponses(({ value }) => value !== null),
    correctShare: assessedCount === 0 ? null : correctCount / assessedCount,
    medianTimeSec: medianTimeMs === null ? null : toSeconds(medianTimeMs),
    optionCounts: question.options.map((_option, index) =>
      countResponses(({ value }) => Array.isArray(value) && value.includes(index)),
    ),
    commonValues: listCommonValues(question, groups),
  };
}

function listCommonValues(question: Question, groups: Group[]): QuestionStatistics['commonValues'] {
  const countsByValue = new Map<string, number>();
  for (const { value, count } of groups) {
    if (typeof value === 'string') {
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + count);
    }
  }
  return [...countsByValue]
    .toSorted(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, COMMON_VALUE_COUNT)
    .map(([value, count]) => ({
      value,
      count,
      isInKey: isWithinRanges(value, question.numericRanges),
    }));
}
