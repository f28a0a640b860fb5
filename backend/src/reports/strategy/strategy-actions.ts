import { groupBy } from '../../common/collections.js';
import { getFirstRow } from '../../common/database/first-row.js';
import { sumMarks } from '../../grading/decimal.js';
import {
  listTracedQuestions,
  type TracedHabit,
  type TracedQuestion,
} from '../../results/attempt-trace.js';
import { classifyPace, getReferenceTimeSec } from './pace-class.js';
import type { DetailedAttempt } from './strategy.repository.js';
import type { ActionKind, ResultInsights, StrategyAction } from './strategy.schemas.js';

const MAX_ACTION_COUNT = 3;

interface Stake {
  kind: ActionKind;
  unit: StrategyAction['unit'];
  amount: number;
}

interface QuestionStake extends Stake {
  questionId: string;
  attempt: DetailedAttempt;
}

/** `attempts` are latest first. A question that several of them hold counts in the latest only. */
export function chooseActions(attempts: DetailedAttempt[]): StrategyAction[] {
  return [...groupBy(listStakes(attempts), ({ kind }) => kind).values()]
    .map((stakes) => ({ stakes, weight: sumMarks(stakes.map(convertToMarks)) }))
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_ACTION_COUNT)
    .map(({ stakes }) => buildAction(stakes));
}

/** The marks that more care would have earned, with no more knowledge. */
export function findMarksWithinReach(attempt: DetailedAttempt): ResultInsights['withinReach'] {
  const stakes = listStakes([attempt]);
  const rushed = stakes.filter(({ kind }) => kind === 'slowDown');
  const changed = stakes.filter(({ kind }) => kind === 'trustFirstAnswer');
  return {
    marks: sumMarks([...rushed, ...changed].map(({ amount }) => amount)),
    rushedCount: rushed.length,
    changedCount: changed.length,
  };
}

function listStakes(attempts: DetailedAttempt[]): QuestionStake[] {
  const countedIds = new Set<string>();
  return attempts.flatMap((attempt) => {
    const { trace, questionIds, solverTimesSec } = attempt;
    const habitsByIndex = groupBy(trace.habits, ({ questionIndex }) => questionIndex);
    return listTracedQuestions(trace).flatMap((question, index) => {
      const questionId = questionIds[index];
      if (questionId === undefined || countedIds.has(questionId)) {
        return [];
      }
      countedIds.add(questionId);
      const stake =
        findHabitStake(habitsByIndex.get(index) ?? []) ??
        findPaceStake(question, getReferenceTimeSec(question, solverTimesSec?.[index]));
      return stake && stake.amount > 0 ? [{ ...stake, questionId, attempt }] : [];
    });
  });
}

function findHabitStake(habits: TracedHabit[]): Stake | undefined {
  const change = habits.find(({ habit }) => habit === 'rightToWrong');
  if (change) {
    return { kind: 'trustFirstAnswer', unit: 'marks', amount: change.marks };
  }
  const unsaved = habits.find(({ habit, marks }) => habit === 'unsaved' && marks > 0);
  return unsaved && { kind: 'saveAnswers', unit: 'marks', amount: unsaved.marks };
}

function findPaceStake(question: TracedQuestion, referenceSec: number): Stake | undefined {
  const { timeSec, missedMarks } = question;
  if (missedMarks === null) {
    return undefined;
  }
  switch (classifyPace(question, referenceSec)) {
    case 'rushed':
      return { kind: 'slowDown', unit: 'marks', amount: missedMarks };
    case 'wrongAfterEffort':
      return { kind: 'reworkMistakes', unit: 'marks', amount: missedMarks };
    case 'notSeen':
      return { kind: 'seeEveryQuestion', unit: 'marks', amount: missedMarks };
    case 'stuckThenSkipped':
      return { kind: 'leaveSooner', unit: 'seconds', amount: timeSec };
    case 'slowButRight':
      return { kind: 'buildSpeed', unit: 'seconds', amount: Math.round(timeSec - referenceSec) };
    case 'onPace':
    case 'skippedQuickly':
      return undefined;
  }
}

/** Time is worth the marks that the paper offers in that time. */
function convertToMarks({ unit, amount, attempt }: QuestionStake): number {
  return unit === 'marks' ? amount : (amount * attempt.maxScore) / attempt.durationSec;
}

function buildAction(stakes: QuestionStake[]): StrategyAction {
  const { kind, unit } = getFirstRow(stakes);
  return {
    kind,
    unit,
    questionCount: stakes.length,
    stake: sumMarks(stakes.map(({ amount }) => amount)),
    attempts: [...groupBy(stakes, ({ attempt }) => attempt)].map(([attempt, attemptStakes]) => ({
      attemptId: attempt.attemptId,
      testTitle: attempt.testTitle,
      submittedAt: attempt.submittedAt.toISOString(),
      questionIds: attemptStakes.map(({ questionId }) => questionId),
    })),
  };
}
