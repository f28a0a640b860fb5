import { classifyPace, getReferenceTimeSec } from './pace-class.js';
import type { DetailedAttempt, VisitSpan } from './strategy.repository.js';
import type { AttemptTimeline } from './strategy.schemas.js';

export function buildTimeline(attempt: DetailedAttempt, visits: VisitSpan[]): AttemptTimeline {
  const { sections, questionIds, solverTimesSec, trace } = attempt;
  const sectionIndexes = sections.flatMap(({ questionCount }, sectionIndex) =>
    Array.from({ length: questionCount }, () => sectionIndex),
  );
  const indexesById = new Map(questionIds.map((id, index) => [id, index]));
  return {
    durationSec: attempt.durationSec,
    timeUsedSec: attempt.timeUsedSec,
    sectionNames: sections.map(({ name }) => name),
    questions: trace.questions.map((question, index) => {
      const [, timeSec] = question;
      const solverTimeSec = solverTimesSec?.[index] ?? null;
      const referenceTimeSec = getReferenceTimeSec(question, solverTimeSec);
      return {
        id: questionIds[index] ?? null,
        number: index + 1,
        sectionIndex: sectionIndexes[index] ?? 0,
        paceClass: classifyPace(question, referenceTimeSec),
        timeSec,
        referenceTimeSec,
        referenceSource: solverTimeSec === null ? 'paper' : 'solvers',
      };
    }),
    visits: visits.flatMap(({ questionId, startMs, endMs }) => {
      const questionIndex = indexesById.get(questionId);
      return questionIndex === undefined ? [] : [{ questionIndex, startMs, endMs }];
    }),
  };
}
