import { fetchAttempt, saveAnswers, submitAttempt } from '@/api/attemptSync';
import { ApiError, hasErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { getAttemptQueryOptions } from '@/api/results';
import type { Schemas } from '@/api/types';
import { formatCount } from '@/lib/format';
import { logger } from '@/lib/logger';
import { showToast } from '@/lib/toast';

import { adoptAttempt, getOwnAttempt, removeAttempt, updateAttempt } from './attemptStore';
import { correctClock, timeRequest, toServerReading } from './examClock';
import {
  endVisit,
  listUnsentChanges,
  normalizeValue,
  type LocalAttempt,
  type Refusal,
} from './localAttempt';
import { hasUncountedAnswer } from './mergeAnswers';

type SyncRequest = (attempt: LocalAttempt) => Promise<void>;

/** Only the API's own codes are final. A proxy's bare 403 or 404 is retried like any failure. */
const REFUSALS_BY_CODE: Record<string, Refusal> = {
  attemptAbandoned: 'discarded',
  lateSubmissionClosed: 'tooLate',
  forbidden: 'forbidden',
  notFound: 'forbidden',
};

function createBatch(attempt: LocalAttempt): Schemas['AnswerBatch'] {
  return {
    answers: listUnsentChanges(attempt).map((change) =>
      change.value === undefined ? change : { ...change, value: normalizeValue(change.value) },
    ),
    visits: attempt.visits.slice(attempt.sentVisitCount),
  };
}

function reportRejectedItems(attemptId: string, rejected: Schemas['RejectedItem'][]): void {
  if (rejected.length === 0) return;
  logger.warn('The server rejected items of a batch', { attemptId, rejected });
  const answerCount = rejected.filter((item) => item.list === 'answers').length;
  if (answerCount > 0) {
    showToast(`${formatCount(answerCount, 'change')} to your answers could not be saved.`, 'error');
  }
}

/** Marks the screens that show attempts and scores stale. The paper's own query is not a 'get'. */
export function invalidateServerData(): void {
  void queryClient.invalidateQueries({ queryKey: ['get'] });
}

/** Replaces the device's copy with the server's graded attempt. */
async function completeAttempt(graded: Schemas['Attempt']): Promise<void> {
  if (getOwnAttempt(graded.id)) {
    invalidateServerData();
    queryClient.setQueryData(getAttemptQueryOptions(graded.id).queryKey, graded);
  }
  await removeAttempt(graded.id);
}

function refuseAttempt(attemptId: string, refusal: Refusal): void {
  updateAttempt(attemptId, (local) => ({ ...endVisit(local, 'submit'), refusal }));
  invalidateServerData();
}

/** The server has closed the attempt. It may still accept the unsent changes in one submission. */
function queueLateSubmission(attemptId: string): void {
  updateAttempt(attemptId, (local) => ({
    ...endVisit(local, 'submit'),
    submittedAtMs: local.submittedAtMs ?? local.durationMs,
  }));
}

async function refreshAttempt({ id, userId }: LocalAttempt): Promise<void> {
  const response = await timeRequest(() => fetchAttempt(id));
  const local = getOwnAttempt(id);
  if (!local) return;
  if (response.body.status === 'inProgress') return adoptAttempt(response, userId);
  if (response.body.status === 'abandoned') return refuseAttempt(id, 'discarded');
  // The server accepts one late submission, so a device with no answer to add leaves it unused.
  if (listUnsentChanges(local).length === 0) return completeAttempt(response.body);
  queueLateSubmission(id);
}

async function sendChanges(attempt: LocalAttempt): Promise<void> {
  const response = await timeRequest(() => saveAnswers(attempt.id, createBatch(attempt)));
  updateAttempt(attempt.id, (local) => ({
    ...local,
    clock: correctClock(local.clock, toServerReading(response, local.startedAtMs)),
    sentChangeCount: attempt.changes.length,
    sentVisitCount: attempt.visits.length,
  }));
  reportRejectedItems(attempt.id, response.body.rejected);
}

async function sendSubmission(attempt: LocalAttempt): Promise<void> {
  const { rejected, ...graded } = await submitAttempt(attempt.id, {
    ...createBatch(attempt),
    submittedAtMs: attempt.submittedAtMs ?? attempt.durationMs,
  });
  reportRejectedItems(attempt.id, rejected);
  const hasRejectedAnswer = rejected.some((item) => item.list === 'answers');
  if (!hasRejectedAnswer && hasUncountedAnswer(attempt, graded.answers)) {
    return refuseAttempt(attempt.id, 'submittedElsewhere');
  }
  await completeAttempt(graded);
}

function selectRequest(attempt: LocalAttempt): SyncRequest | null {
  if (attempt.refusal) return null;
  if (attempt.submittedAtMs !== null) return sendSubmission;
  if (attempt.clock.mode === 'estimated') return refreshAttempt;
  const { answers, visits } = createBatch(attempt);
  return answers.length + visits.length > 0 ? sendChanges : null;
}

/** Turns the server's final answers into state. Rethrows a failure that a retry may fix. */
function handleFailure(attemptId: string, request: SyncRequest, error: unknown): void {
  const refusal = error instanceof ApiError ? REFUSALS_BY_CODE[error.code] : undefined;
  const isClosed = hasErrorCode(error, 'attemptExpired') || hasErrorCode(error, 'attemptSubmitted');
  if (refusal && getOwnAttempt(attemptId)) refuseAttempt(attemptId, refusal);
  else if (isClosed && request === sendChanges) queueLateSubmission(attemptId);
  else throw error;
}

/** Sends the request that the attempt needs next, if any, and for its own user only. */
export function sendNextRequest(attemptId: string): Promise<void> | null {
  const attempt = getOwnAttempt(attemptId);
  const request = attempt && selectRequest(attempt);
  if (!request) return null;
  return request(attempt).catch((error) => handleFailure(attemptId, request, error));
}
