import { sumBy } from '../../common/collections.js';
import { sumMarks } from '../../grading/decimal.js';
import { type Habit, listTracedQuestions } from '../../results/attempt-trace.js';
import { classifyPace, getReferenceTimeSec } from './pace-class.js';
import type { TracedAttempt } from './strategy.repository.js';
import { paceClassSchema, type StrategyFigures } from './strategy.schemas.js';

/** Pools `attempts`: each ratio is one of sums, so a long test weighs more than a short one. */
export function computeFigures(attempts: TracedAttempt[]): StrategyFigures {
  const correctCount = sumBy(attempts, (attempt) => attempt.correctCount);
  const answeredCount = correctCount + sumBy(attempts, (attempt) => attempt.wrongCount);
  const answerableCount = sumBy(attempts, ({ trace }) => trace.answerableCount);
  const classes = countClasses(attempts);
  const seenClasses = classes.filter(({ paceClass }) => paceClass !== 'notSeen');
  const seenCount = sumBy(seenClasses, ({ questionCount }) => questionCount);
  const timeSec = sumBy(attempts, (attempt) => attempt.timeSec);
  return {
    attemptRate: answerableCount === 0 ? null : answeredCount / answerableCount,
    accuracy: answeredCount === 0 ? null : correctCount / answeredCount,
    timePerQuestionSec: seenCount === 0 ? null : Math.round(timeSec / seenCount),
    penaltyMarks: sumMarks(attempts.map(({ trace }) => trace.penaltyMarks)),
    classes,
    rightToWrong: sumHabit(attempts, 'rightToWrong'),
    wrongToRight: sumHabit(attempts, 'wrongToRight'),
    unsaved: sumHabit(attempts, 'unsaved'),
  };
}

function countClasses(attempts: TracedAttempt[]): StrategyFigures['classes'] {
  const totals = new Map(
    paceClassSchema.options.map((paceClass) => [
      paceClass,
      { paceClass, questionCount: 0, timeSec: 0 },
    ]),
  );
  for (const { trace, solverTimesSec } of attempts) {
    listTracedQuestions(trace).forEach((question, index) => {
      const referenceSec = getReferenceTimeSec(question, solverTimesSec?.[index]);
      const total = totals.get(classifyPace(question, referenceSec));
      if (total) {
        total.questionCount += 1;
        total.timeSec += question.timeSec;
      }
    });
  }
  return [...totals.values()];
}

function sumHabit(attempts: TracedAttempt[], habit: Habit): StrategyFigures[Habit] {
  const items = attempts.flatMap(({ trace }) =>
    trace.habits.filter((item) => item.habit === habit),
  );
  return { questionCount: items.length, marks: sumMarks(items.map(({ marks }) => marks)) };
}
