import { discardAttempt, fetchAttempt, startAttempt } from '@/api/attemptSync';
import type { Schemas } from '@/api/types';
import { useAuthStore } from '@/store/authStore';

import { adoptAttempt, removeAttempt } from './attemptStore';
import { timeRequest } from './examClock';
import { invalidateServerData } from './syncRequests';

/** Stores a running attempt for the user who was signed in when its request was sent. */
async function receiveAttempt(
  send: () => Promise<Schemas['Attempt']>,
): Promise<Schemas['Attempt']> {
  const userId = useAuthStore.getState().session?.user.id;
  const response = await timeRequest(send);
  if (userId && response.body.status === 'inProgress') adoptAttempt(response, userId);
  return response.body;
}

/** Starts or resumes the user's attempt at a test. Needs a connection. */
export async function startLocalAttempt(testId: string): Promise<Schemas['Attempt']> {
  const attempt = await receiveAttempt(() => startAttempt(testId));
  invalidateServerData();
  return attempt;
}

/** Fetches an attempt that this device does not hold, such as one started on another. */
export function downloadAttempt(attemptId: string): Promise<Schemas['Attempt']> {
  return receiveAttempt(() => fetchAttempt(attemptId));
}

/** Needs a connection: a queued discard could lose to the server's submission at the deadline. */
export async function discardLocalAttempt(attemptId: string): Promise<void> {
  await discardAttempt(attemptId);
  invalidateServerData();
  await removeAttempt(attemptId);
}
