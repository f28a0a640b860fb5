import { listTracedQuestions } from '../../results/attempt-trace.js';
import { classifyPace, getReferenceTimeSec } from './pace-class.js';
import type { DetailedAttempt } from './strategy.repository.js';
import type { AttemptTimeline } from './strategy.schemas.js';

export function buildTimeline(
  attempt: DetailedAttempt,
  visits: AttemptTimeline['visits'],
): AttemptTimeline {
  const { sections, questionIds, solverTimesSec, trace } = attempt;
  const sectionIndexes = sections.flatMap(({ questionCount }, sectionIndex) =>
    Array.from({ length: questionCount }, () => sectionIndex),
  );
  return {
    durationSec: attempt.durationSec,
    timeUsedSec: attempt.timeUsedSec,
    sectionNames: sections.map(({ name }) => name),
    questions: listTracedQuestions(trace).map((question, index) => {
      const solverTimeSec = solverTimesSec?.[index] ?? null;
      const referenceTimeSec = getReferenceTimeSec(question, solverTimeSec);
      return {
        id: questionIds[index] ?? null,
        number: index + 1,
        sectionIndex: sectionIndexes[index] ?? 0,
        paceClass: classifyPace(question, referenceTimeSec),
        timeSec: question.timeSec,
        referenceTimeSec,
        referenceSource: solverTimeSec === null ? 'paper' : 'solvers',
      };
    }),
    visits,
  };
}
