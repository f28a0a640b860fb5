import type { Schemas } from '@/api/types';

import type { ExamClock } from './examClock';
import { toDecimalString } from './numericInput';

/** Option indexes from 0, numeric text as typed (possibly incomplete, such as `5.`), or null. */
export type AnswerValue = number[] | string | null;

export type ExitAction = NonNullable<Schemas['Visit']['exitAction']>;

export interface AnswerChange {
  questionId: string;
  value?: AnswerValue;
  marked?: boolean;
  changedAtMs: number;
  /** Set on a change that came from the server, which is never sent back. */
  isRemote?: true;
}

export interface LocalAnswer {
  value: AnswerValue;
  marked: boolean;
  valueChangedAtMs: number;
  markedChangedAtMs: number;
}

/** Why the server will never accept the attempt's unsent changes. */
export type Refusal = 'discarded' | 'submittedElsewhere' | 'tooLate' | 'forbidden';

/** The device's copy of an attempt, from its start until the server accepts its submission. */
export interface LocalAttempt {
  id: string;
  userId: string;
  testId: string;
  title: string;
  /** On the server's clock. */
  startedAtMs: number;
  durationMs: number;
  /** 0 until the paper arrives. */
  questionCount: number;
  responseMarks: Schemas['ResponseMarks'][] | null;
  clock: ExamClock;
  /** An append-only log, of which the server has acknowledged the first `sentChangeCount`. */
  changes: AnswerChange[];
  sentChangeCount: number;
  /** An append-only log, of which the server has acknowledged the first `sentVisitCount`. */
  visits: Schemas['Visit'][];
  sentVisitCount: number;
  openVisit: { questionId: string; startMs: number } | null;
  currentQuestionId: string | null;
  /** Derived from the logs: one entry for each visited question, by question id. */
  answers: Answers;
  /** Not null once the submission is queued. */
  submittedAtMs: number | null;
  refusal: Refusal | null;
}

export type Answers = Record<string, LocalAnswer>;

export type AttemptStage = 'running' | 'submitting' | 'refused';

const MAX_VISIT_COUNT = 5000;

export const EMPTY_ANSWER: LocalAnswer = {
  value: null,
  marked: false,
  valueChangedAtMs: -1,
  markedChangedAtMs: -1,
};

export function getStage(attempt: LocalAttempt): AttemptStage {
  if (attempt.refusal) return 'refused';
  return attempt.submittedAtMs !== null || getRemainingMs(attempt) === 0 ? 'submitting' : 'running';
}

export function getRemainingMs(attempt: LocalAttempt): number {
  return Math.max(0, attempt.durationMs - attempt.clock.elapsedMs);
}

function getStampMs(attempt: LocalAttempt): number {
  return Math.min(attempt.clock.elapsedMs, attempt.durationMs);
}

/** Returns the value as the server receives it: null for no option or an incomplete number. */
export function normalizeValue(value: AnswerValue): AnswerValue {
  if (typeof value === 'string') return toDecimalString(value);
  return value?.length ? value : null;
}

export function isAnswered(answer: LocalAnswer | undefined): boolean {
  return answer !== undefined && normalizeValue(answer.value) !== null;
}

export function listUnsentChanges(attempt: LocalAttempt): AnswerChange[] {
  return attempt.changes.slice(attempt.sentChangeCount).filter((change) => !change.isRemote);
}

/** Returns `answer` after `change`. A change with neither field only records a visit. */
export function applyChange(answer: LocalAnswer | undefined, change: AnswerChange): LocalAnswer {
  const { value, marked, changedAtMs } = change;
  return {
    ...(answer ?? EMPTY_ANSWER),
    ...(value !== undefined && { value, valueChangedAtMs: changedAtMs }),
    ...(marked !== undefined && { marked, markedChangedAtMs: changedAtMs }),
  };
}

export function appendChange(attempt: LocalAttempt, change: AnswerChange): LocalAttempt {
  const answer = applyChange(attempt.answers[change.questionId], change);
  return {
    ...attempt,
    changes: [...attempt.changes, change],
    answers: { ...attempt.answers, [change.questionId]: answer },
  };
}

/**
 * Records the student's change. Its stamp exceeds that of the field's previous change, so it wins
 * the server's merge also after the clock was set back or another device's clock ran ahead.
 * Other fields do not raise it: a stamp from a later phase would be refused in the current one.
 */
export function recordChange(
  attempt: LocalAttempt,
  questionId: string,
  field: { value: AnswerValue } | { marked: boolean },
): LocalAttempt {
  if (getStage(attempt) !== 'running') return attempt;
  const answer = attempt.answers[questionId] ?? EMPTY_ANSWER;
  const previousStampMs = 'value' in field ? answer.valueChangedAtMs : answer.markedChangedAtMs;
  const changedAtMs = Math.max(getStampMs(attempt), previousStampMs + 1);
  return appendChange(attempt, { questionId, ...field, changedAtMs });
}

/** Makes `questionId` the current question and starts to count the time spent on it. */
export function beginVisit(attempt: LocalAttempt, questionId: string): LocalAttempt {
  if (getStage(attempt) !== 'running') return attempt;
  return {
    ...attempt,
    currentQuestionId: questionId,
    openVisit: { questionId, startMs: getStampMs(attempt) },
    answers: { ...attempt.answers, [questionId]: attempt.answers[questionId] ?? EMPTY_ANSWER },
  };
}

export function endVisit(
  attempt: LocalAttempt,
  exitAction: ExitAction,
  endMs: number = getStampMs(attempt),
): LocalAttempt {
  const { openVisit, visits } = attempt;
  if (!openVisit) return attempt;
  if (visits.length >= MAX_VISIT_COUNT) return { ...attempt, openVisit: null };
  const visit = { ...openVisit, endMs: Math.max(endMs, openVisit.startMs), exitAction };
  return { ...attempt, openVisit: null, visits: [...visits, visit] };
}

export function suspendAttempt(attempt: LocalAttempt): LocalAttempt {
  return { ...endVisit(attempt, 'suspend'), clock: { ...attempt.clock, mode: 'suspended' } };
}

export function resumeAttempt(attempt: LocalAttempt): LocalAttempt {
  if (attempt.clock.mode !== 'suspended') return attempt;
  return { ...attempt, clock: { ...attempt.clock, mode: 'estimated' } };
}

export function queueSubmission(attempt: LocalAttempt): LocalAttempt {
  if (attempt.submittedAtMs !== null) return attempt;
  return { ...endVisit(attempt, 'submit'), submittedAtMs: getStampMs(attempt) };
}

/**
 * Submits at zero. A submission cannot be undone and an unconfirmed clock may have followed a
 * moved wall clock, so such an attempt only stops until the server has confirmed the time.
 */
export function enforceDeadline(attempt: LocalAttempt): LocalAttempt {
  if (getRemainingMs(attempt) > 0) return attempt;
  return attempt.clock.mode === 'confirmed'
    ? queueSubmission(attempt)
    : endVisit(attempt, 'submit');
}
