import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Schemas } from '@/api/types';
import { logger } from '@/lib/logger';
import { showToast } from '@/lib/toast';
import { useAuthStore } from '@/store/authStore';

import { deleteAttempt, readAttempts, writeAttempt } from './attemptStorage';
import {
  advanceClock,
  CHECKPOINT_INTERVAL_MS,
  correctClock,
  createClock,
  readDeviceTime,
  toServerReading,
  type Timed,
} from './examClock';
import { enforceDeadline, getStage, suspendAttempt, type LocalAttempt } from './localAttempt';
import { mergeAnswers } from './mergeAnswers';
import { deletePaperFiles } from './paperFiles';

interface AttemptState {
  /** Nothing is written before `ready`, so that a failed read cannot lead to an overwrite. */
  loadStatus: 'loading' | 'ready' | 'failed';
  /** The attempts of every user of this device, by attempt id. */
  attempts: Record<string, LocalAttempt>;
  /** By attempt id: whether its last write to device storage failed. */
  writeFailures: Record<string, boolean>;
  /** By attempt id: the number of requests that failed since the last one that succeeded. */
  syncFailureCounts: Record<string, number>;
}

export const useAttemptStore = create<AttemptState>(() => ({
  loadStatus: 'loading',
  attempts: {},
  writeFailures: {},
  syncFailureCounts: {},
}));

export async function loadAttempts(): Promise<void> {
  try {
    const { attempts, hasUnreadableData } = await readAttempts();
    useAttemptStore.setState({ loadStatus: 'ready', attempts });
    // The app can reach the background before its attempts are loaded.
    if (AppState.currentState === 'background') {
      for (const attemptId of Object.keys(attempts)) updateAttempt(attemptId, suspendAttempt);
    }
    if (hasUnreadableData) {
      showToast('Some answers saved on this phone could not be read. Check your test.', 'error');
    }
  } catch (error) {
    logger.error('Attempt storage read failed', { error });
    useAttemptStore.setState({ loadStatus: 'failed' });
  }
}

/** Returns the attempt only when it belongs to the signed-in user. */
export function getOwnAttempt(attemptId: string): LocalAttempt | undefined {
  const attempt = useAttemptStore.getState().attempts[attemptId];
  return attempt?.userId === useAuthStore.getState().session?.user.id ? attempt : undefined;
}

function setWriteFailure(attemptId: string, hasFailed: boolean): void {
  const { writeFailures } = useAttemptStore.getState();
  if (Boolean(writeFailures[attemptId]) === hasFailed) return;
  useAttemptStore.setState({ writeFailures: { ...writeFailures, [attemptId]: hasFailed } });
}

/** Writes the attempt to device storage, and records the outcome in `writeFailures`. */
export async function persistAttempt(attemptId: string): Promise<void> {
  const attempt = useAttemptStore.getState().attempts[attemptId];
  if (!attempt) return;
  try {
    await writeAttempt(attempt);
    setWriteFailure(attemptId, false);
  } catch (error) {
    logger.error('Attempt storage write failed', { attemptId, error });
    setWriteFailure(attemptId, true);
  }
}

function setAttempt(attempt: LocalAttempt): void {
  useAttemptStore.setState(({ attempts }) => ({
    attempts: { ...attempts, [attempt.id]: attempt },
  }));
}

function advanceAttempt(attempt: LocalAttempt): LocalAttempt {
  return enforceDeadline({ ...attempt, clock: advanceClock(attempt.clock, readDeviceTime()) });
}

/** Applies `update` at the current time and writes the result to the device at once. */
export function updateAttempt(
  attemptId: string,
  update: (attempt: LocalAttempt) => LocalAttempt,
): void {
  const attempt = useAttemptStore.getState().attempts[attemptId];
  if (!attempt) return;
  setAttempt(enforceDeadline(update(advanceAttempt(attempt))));
  void persistAttempt(attemptId);
}

function getCheckpointIndex(attempt: LocalAttempt): number {
  return Math.floor(attempt.clock.elapsedMs / CHECKPOINT_INTERVAL_MS);
}

/** Advances the clock, and writes only when a checkpoint is due or the time is up. */
export function tickAttempt(attempt: LocalAttempt): void {
  const advanced = advanceAttempt(attempt);
  setAttempt(advanced);
  const isCheckpointDue = getCheckpointIndex(advanced) !== getCheckpointIndex(attempt);
  if (isCheckpointDue || getStage(advanced) !== 'running') void persistAttempt(attempt.id);
}

function createLocalAttempt(response: Timed<Schemas['Attempt']>, userId: string): LocalAttempt {
  const attempt = response.body;
  const startedAtMs = Date.parse(attempt.startedAt);
  const mode = AppState.currentState === 'background' ? 'suspended' : 'confirmed';
  return {
    id: attempt.id,
    userId,
    testId: attempt.testId,
    title: attempt.testTitle,
    startedAtMs,
    durationMs: Date.parse(attempt.endsAt) - startedAtMs,
    questionCount: 0,
    responseMarks: attempt.responseMarks,
    clock: { ...createClock(toServerReading(response, startedAtMs)), mode },
    changes: [],
    sentChangeCount: 0,
    visits: [],
    sentVisitCount: 0,
    openVisit: null,
    currentQuestionId: null,
    answers: {},
    submittedAtMs: null,
    refusal: null,
  };
}

/** Merges the server's copy of a running attempt into the device's, creating that if needed. */
export function adoptAttempt(response: Timed<Schemas['Attempt']>, userId: string): void {
  const attempt = response.body;
  const startedAtMs = Date.parse(attempt.startedAt);
  const { loadStatus, attempts } = useAttemptStore.getState();
  if (loadStatus !== 'ready') {
    throw new Error(`adoptAttempt requires loadStatus ready, received ${loadStatus}`);
  }
  if (!attempts[attempt.id]) setAttempt(createLocalAttempt(response, userId));
  updateAttempt(attempt.id, (local) => ({
    ...mergeAnswers(local, attempt.answers),
    startedAtMs,
    clock: correctClock(local.clock, toServerReading(response, startedAtMs)),
  }));
}

/** Erases the device's copy. One that fails to erase is sent again at launch, harmlessly. */
export async function removeAttempt(attemptId: string): Promise<void> {
  useAttemptStore.setState(({ attempts: { [attemptId]: _removed, ...attempts } }) => ({
    attempts,
  }));
  try {
    await Promise.all([deleteAttempt(attemptId), deletePaperFiles(attemptId)]);
  } catch (error) {
    logger.warn('Attempt storage cleanup failed', { attemptId, error });
  }
}
