import { concatMap } from '../common/collections.js';
import { toSeconds } from '../common/durations.js';
import { sumMarks } from '../grading/decimal.js';
import { ASSESSED_OUTCOMES } from '../grading/score-summary.js';
import {
  type AttemptTrace,
  toQuestionColumns,
  TRACE_STATES,
  type TracedQuestion,
} from '../results/attempt-trace.js';
import type { GradedResponse } from '../results/results.repository.js';
import { findHabits } from './answer-habits.js';
import type { AnswerSheet } from './answer-sheet.js';
import type { DefinedSection, TestDefinition } from './test-definition.js';

/** `responses` are in the order of `questions`. */
export type GradedSection = DefinedSection & { responses: GradedResponse[] };

export function traceAttempt(
  definition: TestDefinition,
  sections: GradedSection[],
  sheet: AnswerSheet,
): AttemptTrace {
  const responses = concatMap(sections, (section) => section.responses);
  const penalties = responses.map(({ marks }) => Math.max(0, -marks));
  const bonusCount = responses.filter(({ outcome }) => outcome === 'bonus').length;
  return {
    answerableCount: sections.reduce((sum, section) => sum + getAnswerLimit(section), -bonusCount),
    penaltyMarks: sumMarks(penalties),
    columns: toQuestionColumns(
      concatMap(sections, (section) =>
        traceQuestions(section, getPaperTimeSec(definition, section)),
      ),
    ),
    habits: concatMap(sections, (section) => traceHabits(section, sheet)),
  };
}

function getAnswerLimit({ questions, maxAnsweredCount }: DefinedSection): number {
  return Math.min(questions.length, maxAnsweredCount ?? Infinity);
}

/** Divides the duration of the section's phase among all the questions of that phase. */
function getPaperTimeSec(definition: TestDefinition, { phaseIndex }: DefinedSection): number {
  const phase = definition.phases[phaseIndex ?? 0];
  const durationMs = phase ? phase.endMs - phase.startMs : definition.durationMs;
  const questionCount = definition.sections
    .filter((section) => section.phaseIndex === phaseIndex)
    .reduce((sum, { questions }) => sum + questions.length, 0);
  return Math.max(1, toSeconds(durationMs / questionCount));
}

/** Among optional questions, only as many unanswered ones miss marks as the limit had room for. */
function traceQuestions(section: GradedSection, paperTimeSec: number): TracedQuestion[] {
  const isUnanswered = ({ outcome }: GradedResponse): boolean =>
    outcome === 'skipped' || outcome === 'overLimit';
  const unanswered = section.responses.filter(isUnanswered);
  const excessCount = section.responses.length - getAnswerLimit(section);
  const excessResponses = unanswered.slice(unanswered.length - excessCount);
  return section.responses.map((response) => {
    const missedMarks = excessResponses.includes(response)
      ? 0
      : sumMarks([section.marksCorrect, -response.marks]);
    return {
      state: getState(response),
      timeSec: toSeconds(response.timeMs),
      paperTimeSec,
      missedMarks: response.outcome === 'bonus' ? null : missedMarks,
    };
  });
}

function getState({ outcome, value, visited }: GradedResponse): TracedQuestion['state'] {
  if (value === null || outcome === 'overLimit') {
    return visited ? TRACE_STATES.skipped : TRACE_STATES.unseen;
  }
  return outcome === 'wrong' ? TRACE_STATES.wrong : TRACE_STATES.right;
}

function traceHabits(section: GradedSection, sheet: AnswerSheet): AttemptTrace['habits'] {
  return concatMap(section.questions, (question, index) => {
    const entry = sheet.get(question.id);
    const response = section.responses[index];
    if (!entry || !response || !ASSESSED_OUTCOMES.includes(response.outcome)) {
      return [];
    }
    const questionIndex = question.number - 1;
    return findHabits(question, section, entry, response).map((habit) => ({
      ...habit,
      questionIndex,
    }));
  });
}
