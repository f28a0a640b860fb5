import { endSession, startSession } from '@/store/authStore';

import { apiClient, readData } from './client';
import type { Schemas } from './types';

export async function signIn(body: Schemas['Credentials']): Promise<void> {
  await startSession(await readData(apiClient.POST('/auth/login', { body })));
}

export async function registerAccount(body: Schemas['Registration']): Promise<void> {
  await startSession(await readData(apiClient.POST('/auth/register', { body })));
}

/** Signs out at once, also offline. Revoking the token on the server is best effort. */
export async function signOut(): Promise<void> {
  void Promise.allSettled([apiClient.POST('/auth/logout')]);
  await endSession();
}
