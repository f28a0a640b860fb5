import { startLocalAttempt } from '@/store/attempts/attemptLifecycle';
import { startAttemptRuntime } from '@/store/attempts/attemptRuntime';
import { updateAttempt, useAttemptStore } from '@/store/attempts/attemptStore';
import { recordChange, type AnswerValue, type LocalAttempt } from '@/store/attempts/localAttempt';

import { ATTEMPT_ID, serveAttempt, type FakeAttemptApi } from './fakeAttemptApi';
import { fakeDevice, setUpFakeDevice } from './fakeDevice';
import { buildPaper } from './fixtures/papers';
import { buildUser } from './fixtures/users';
import { signInAs } from './session';

let stopRuntime: (() => void) | undefined;

/** Prepares each test of a file to run the attempt runtime without any screen. */
export function setUpAttemptRuntime(): void {
  setUpFakeDevice();
  afterEach(killRuntime);
}

export async function launchRuntime(): Promise<void> {
  stopRuntime = startAttemptRuntime();
  await fakeDevice.advanceTime(0);
}

/** Ends the process without a background event. Only what reached storage survives. */
export async function killRuntime(): Promise<void> {
  stopRuntime?.();
  stopRuntime = undefined;
  await fakeDevice.advanceTime(0);
  fakeDevice.endProcess();
}

/** Signs in as the default student, launches the runtime and starts an attempt. */
export async function beginAttempt(durationMin = 3): Promise<FakeAttemptApi> {
  await signInAs(buildUser());
  await launchRuntime();
  const server = serveAttempt(buildPaper([{}], { durationMin }));
  await startLocalAttempt('test-1');
  return server;
}

export function answerQuestion(questionId: string, value: AnswerValue): void {
  updateAttempt(ATTEMPT_ID, (attempt) => recordChange(attempt, questionId, { value }));
}

export function findLocalAttempt(): LocalAttempt | undefined {
  return useAttemptStore.getState().attempts[ATTEMPT_ID];
}

export function getLocalAttempt(): LocalAttempt {
  const attempt = findLocalAttempt();
  if (!attempt) throw new Error(`The attempt store holds no attempt with id ${ATTEMPT_ID}`);
  return attempt;
}
