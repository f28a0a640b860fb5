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

/** Adds in hundredths, the precision of marks, so that no rounding error accumulates. */
function sumMarks(marks: number[]): number {
  return marks.reduce((sum, value) => sum + Math.round(value * 100), 0) / 100;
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

function computeScore({ sections }: Schemas['Paper'], progress: AttemptProgress): number {
  const { answers, responseMarks } = progress;
  if (!responseMarks) {
    return sumMarks(
      sections.map((section) => listCountedIds(section, answers).length * section.marksCorrect),
    );
  }
  const countedIds = new Set(sections.flatMap((section) => listCountedIds(section, answers)));
  return sumMarks(
    responseMarks.map((table) => {
      const answer = countedIds.has(table.questionId) ? answers[table.questionId] : undefined;
      return lookUpMarks(table, normalizeValue(answer?.value ?? null));
    }),
  );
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
    score: computeScore(paper, progress),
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
