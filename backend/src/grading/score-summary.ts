import { toSeconds } from '../common/durations.js';
import { sumMarks } from './decimal.js';
import type { Grade } from './grade-response.js';
import type { Outcome, ScoreSummary } from './grading.schemas.js';

/** A partly correct answer counts as correct in accuracy and mastery. */
export const CORRECT_OUTCOMES: readonly Outcome[] = ['correct', 'partial'];

/** The outcomes that enter accuracy and mastery. */
export const ASSESSED_OUTCOMES: readonly Outcome[] = [...CORRECT_OUTCOMES, 'wrong'];

export function summarizeResponses(
  responses: readonly (Grade & { timeMs: number })[],
  maxScore: number,
): ScoreSummary {
  const countOutcomes = (...outcomes: Outcome[]): number =>
    responses.filter(({ outcome }) => outcomes.includes(outcome)).length;
  const correctCount = countOutcomes(...CORRECT_OUTCOMES);
  const assessedCount = countOutcomes(...ASSESSED_OUTCOMES);
  return {
    score: sumMarks(responses.map(({ marks }) => marks)),
    maxScore,
    questionCount: responses.length,
    correctCount,
    partialCount: countOutcomes('partial'),
    wrongCount: countOutcomes('wrong'),
    skippedCount: countOutcomes('skipped', 'overLimit'),
    bonusCount: countOutcomes('bonus'),
    accuracy: assessedCount === 0 ? null : correctCount / assessedCount,
    timeSec: toSeconds(responses.reduce((sum, { timeMs }) => sum + timeMs, 0)),
  };
}
