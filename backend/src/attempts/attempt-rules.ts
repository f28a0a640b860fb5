import { addMs, DAY_MS, MINUTE_MS } from '../common/durations.js';
import { ApiError } from '../common/errors/api-error.js';
import type { AttemptRow } from './attempts.tables.js';

export const RANKED_GRACE_MS = 15 * MINUTE_MS;
const LATE_SUBMISSION_DAY_COUNT = 7;

export type Submission = Pick<
  AttemptRow,
  'status' | 'submittedAt' | 'submissionKind' | 'timeUsedMs' | 'unrankedReason'
>;

export function isOverdue(attempt: AttemptRow, now: Date): boolean {
  return attempt.status === 'inProgress' && now >= attempt.endsAt;
}

export function isSubmittedByDevice({ status, submissionKind }: AttemptRow): boolean {
  return status === 'submitted' && submissionKind !== 'server';
}

/** Tells whether a submit that arrives at `now` may change answers and stay ranked. */
export function isWithinGrace(
  { endsAt, keyServedAt }: Pick<AttemptRow, 'endsAt' | 'keyServedAt'>,
  now: Date,
): boolean {
  return now <= addMs(endsAt, RANKED_GRACE_MS) && (keyServedAt === null || now < keyServedAt);
}

/** The outcome of each question implies the key, and a late submit could still use it to rank. */
export function areOutcomesWithheld(
  attempt: Pick<AttemptRow, 'submissionKind' | 'endsAt' | 'keyServedAt'>,
  now: Date,
): boolean {
  return attempt.submissionKind === 'server' && isWithinGrace(attempt, now);
}

export function assertSubmittable(attempt: AttemptRow, now: Date): void {
  if (attempt.status === 'abandoned') {
    throw createClosedError(attempt);
  }
  if (now > addMs(attempt.endsAt, LATE_SUBMISSION_DAY_COUNT * DAY_MS)) {
    const detail = `Attempt ${attempt.id} accepts a submit for ${LATE_SUBMISSION_DAY_COUNT} days after endsAt`;
    throw new ApiError(409, 'lateSubmissionClosed', detail);
  }
}

/** The refusal of a write to an attempt that is no longer running. */
export function createClosedError(attempt: AttemptRow): ApiError {
  if (attempt.status === 'abandoned') {
    return new ApiError(409, 'attemptAbandoned', `Attempt ${attempt.id} was discarded`);
  }
  if (isSubmittedByDevice(attempt)) {
    return new ApiError(409, 'attemptSubmitted', `Attempt ${attempt.id} was submitted`);
  }
  const detail = `Attempt ${attempt.id} is past endsAt; send unsent answers with a submit`;
  return new ApiError(409, 'attemptExpired', detail);
}

export function createServerSubmission(attempt: AttemptRow): Submission {
  return {
    status: 'submitted',
    submittedAt: attempt.endsAt,
    submissionKind: 'server',
    timeUsedMs: getElapsedMs(attempt, attempt.endsAt),
    unrankedReason: attempt.unrankedReason,
  };
}

/** `isLate` is true for a submit that changed an answer outside the grace period. */
export function createDeviceSubmission(
  attempt: AttemptRow,
  request: { now: Date; submittedAtMs?: number; isLate: boolean },
): Submission {
  const { now, submittedAtMs = getElapsedMs(attempt, now), isLate } = request;
  const durationMs = getElapsedMs(attempt, attempt.endsAt);
  const timelyKind = submittedAtMs >= durationMs ? 'timer' : 'student';
  return {
    status: 'submitted',
    submittedAt: now < attempt.endsAt ? now : attempt.endsAt,
    submissionKind: isLate ? 'late' : timelyKind,
    timeUsedMs: Math.min(Math.max(Math.floor(submittedAtMs), 0), durationMs),
    unrankedReason: attempt.unrankedReason ?? (isLate ? 'lateSubmission' : null),
  };
}

function getElapsedMs({ startedAt }: AttemptRow, time: Date): number {
  return time.getTime() - startedAt.getTime();
}
