import type { AttemptAnswer } from './attempts.schemas.js';

export type StoredAnswer = Omit<AttemptAnswer, 'visited' | 'timeSec'>;
export type StoredVisit = [questionId: string, startMs: number, endMs: number];

/** The state of each question that the user has visited, answered or marked, by question id. */
export type AnswerSheet = Map<string, StoredAnswer & { timeMs: number }>;

const UNANSWERED = { value: null, valueChangedAtMs: null, marked: false, markedChangedAtMs: null };

/** `visits` are sorted by start. Time that the visits of two devices share is counted once. */
export function buildAnswerSheet(answers: StoredAnswer[], visits: StoredVisit[]): AnswerSheet {
  const sheet: AnswerSheet = new Map(
    answers.map((answer) => [answer.questionId, { ...answer, timeMs: 0 }]),
  );
  let countedUntilMs = 0;
  for (const [questionId, startMs, endMs] of visits) {
    const entry = sheet.get(questionId) ?? { questionId, ...UNANSWERED, timeMs: 0 };
    entry.timeMs += Math.max(0, endMs - Math.max(startMs, countedUntilMs));
    countedUntilMs = Math.max(countedUntilMs, endMs);
    sheet.set(questionId, entry);
  }
  return sheet;
}
