import type { AnswerValue } from '../grading/grading.schemas.js';
import type { ExitAction } from './answers.schemas.js';
import type { AttemptAnswer } from './attempts.schemas.js';

export type StoredAnswer = Omit<AttemptAnswer, 'visited' | 'timeSec'>;
export type StoredVisit = [
  questionId: string,
  startMs: number,
  endMs: number,
  exitAction: ExitAction | null,
];
export type StoredValueChange = [questionId: string, changedAtMs: number, value: AnswerValue];

export interface SheetEntry extends StoredAnswer {
  timeMs: number;
  /** In time order, as are `valueChanges`. */
  visits: { startMs: number; exitAction: ExitAction | null }[];
  valueChanges: { changedAtMs: number; value: AnswerValue }[];
}

/** The state of each question that the user has visited, answered or marked, by question id. */
export type AnswerSheet = Map<string, SheetEntry>;

const UNANSWERED = { value: null, valueChangedAtMs: null, marked: false, markedChangedAtMs: null };

/**
 * `visits` are sorted by start, and the `valueChanges` of each question by stamp. Time that the
 * visits of two devices share is counted once.
 */
export function buildAnswerSheet(
  answers: StoredAnswer[],
  visits: StoredVisit[],
  valueChanges: StoredValueChange[],
): AnswerSheet {
  const sheet: AnswerSheet = new Map(
    answers.map((answer) => [answer.questionId, createEntry(answer)]),
  );
  let countedUntilMs = 0;
  for (const [questionId, startMs, endMs, exitAction] of visits) {
    const entry = sheet.get(questionId) ?? createEntry({ questionId, ...UNANSWERED });
    entry.timeMs += Math.max(0, endMs - Math.max(startMs, countedUntilMs));
    entry.visits.push({ startMs, exitAction });
    countedUntilMs = Math.max(countedUntilMs, endMs);
    sheet.set(questionId, entry);
  }
  for (const [questionId, changedAtMs, value] of valueChanges) {
    sheet.get(questionId)?.valueChanges.push({ changedAtMs, value });
  }
  return sheet;
}

function createEntry(answer: StoredAnswer): SheetEntry {
  return { timeMs: 0, visits: [], valueChanges: [], ...answer };
}
