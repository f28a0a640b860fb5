import type { Schemas } from '@/api/types';
import { countAnswered } from '@/components/attempt/paletteState';
import { createPaperLayout } from '@/components/attempt/paperLayout';
import {
  EMPTY_ANSWER,
  isAnswered,
  normalizeValue,
  type Answers,
  type AnswerValue,
  type LocalAttempt,
} from '@/store/attempts/localAttempt';

export type AttemptProgress = Pick<LocalAttempt, 'answers' | 'visits' | 'responseMarks'>;

export interface ProvisionalSummary {
  /** Exact when the attempt carries response marks; otherwise as if every answer were correct. */
  score: number;
  isExact: boolean;
  maxScore: number;
  answeredCount: number;
  skippedCount: number;
  markedCount: number;
  sections: { name: string; answeredCount: number; questionCount: number; timeSec: number }[];
}

/** A section's marks have two decimal places, and partial marks have four. */
const UNITS_PER_MARK = 10_000;

/** Adds integers, so that no rounding error accumulates. */
function sumMarks(marks: number[]): number {
  return marks.reduce((sum, value) => sum + Math.round(value * UNITS_PER_MARK), 0) / UNITS_PER_MARK;
}

/** Lists the answered questions that count: the earliest ones when the section has a limit. */
function listCountedIds(section: Schemas['PaperSection'], answers: Answers): string[] {
  const getStampMs = (id: string): number => (answers[id] ?? EMPTY_ANSWER).valueChangedAtMs;
  return section.questions
    .map(({ id }) => id)
    .filter((id) => isAnswered(answers[id]))
    .sort((first, second) => getStampMs(first) - getStampMs(second))
    .slice(0, section.maxAnsweredCount ?? undefined);
}

function lookUpMarks(table: Schemas['ResponseMarks'], value: AnswerValue): number {
  if (value === null) return table.skippedMarks;
  const match =
    typeof value === 'string'
      ? table.ranges.find(({ min, max }) => min <= Number(value) && Number(value) <= max)
      : table.choices.find(({ options }) => options.join() === value.join());
  return match?.marks ?? table.otherMarks;
}

/** A dropped question earns its `skippedMarks` only while the section is below its limit. */
function listSectionMarks(
  section: Schemas['PaperSection'],
  { answers, responseMarks }: AttemptProgress,
): number[] {
  const countedIds = listCountedIds(section, answers);
  if (!responseMarks) return countedIds.map(() => section.marksCorrect);

  const tables = responseMarks.filter(({ questionId }) =>
    section.questions.some(({ id }) => id === questionId),
  );
  const answered = tables.filter(({ questionId }) => countedIds.includes(questionId));
  const dropped = tables.filter(
    ({ questionId, skippedMarks }) => skippedMarks > 0 && !isAnswered(answers[questionId]),
  );
  return [...answered, ...dropped]
    .slice(0, section.maxAnsweredCount ?? undefined)
    .map((table) => lookUpMarks(table, normalizeValue(answers[table.questionId]?.value ?? null)));
}

function sumTimeSec(questions: { id: string }[], visits: Schemas['Visit'][]): number {
  const ids = new Set(questions.map(({ id }) => id));
  return visits
    .filter(({ questionId }) => ids.has(questionId))
    .reduce((sum, { startMs, endMs }) => sum + (endMs - startMs) / 1000, 0);
}

/** Adds up what the device knows. The marking rules themselves exist only on the server. */
export function summarizeAttempt(
  paper: Schemas['Paper'],
  progress: AttemptProgress,
): ProvisionalSummary {
  const { answers, visits, responseMarks } = progress;
  const { tabs, questions } = createPaperLayout(paper);
  const answeredCount = countAnswered(questions, answers);
  return {
    score: sumMarks(paper.sections.flatMap((section) => listSectionMarks(section, progress))),
    isExact: responseMarks !== null,
    maxScore: paper.maxScore,
    answeredCount,
    skippedCount: questions.length - answeredCount,
    markedCount: questions.filter(({ id }) => answers[id]?.marked).length,
    sections: tabs.map((tab) => ({
      name: tab.name,
      answeredCount: countAnswered(tab.questions, answers),
      questionCount: tab.questions.length,
      timeSec: sumTimeSec(tab.questions, visits),
    })),
  };
}
