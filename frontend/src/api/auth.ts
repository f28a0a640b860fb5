import { endSession, startSession } from '@/store/authStore';

import { api, apiClient, readData } from './client';
import type { Schemas } from './types';

export const signInMethodsQueryOptions = api.queryOptions('get', '/auth/methods');

export async function signIn(body: Schemas['Credentials']): Promise<void> {
  await startSession(await readData(apiClient.POST('/auth/login', { body })));
}

export async function signInWithGoogle(idToken: string): Promise<void> {
  await startSession(await readData(apiClient.POST('/auth/google', { body: { idToken } })));
}

export async function registerAccount(body: Schemas['Registration']): Promise<void> {
  await startSession(await readData(apiClient.POST('/auth/register', { body })));
}

export async function requestPasswordReset(email: string): Promise<void> {
  await apiClient.POST('/auth/reset-request', { body: { email } });
}

export async function changePassword(body: Schemas['PasswordChange']): Promise<void> {
  await apiClient.PUT('/auth/password', { body });
}

export async function requestAccountDeletion(): Promise<void> {
  await apiClient.DELETE('/me');
}

/** Signs out at once, also offline. Revoking the token on the server is best effort. */
export async function signOut(): Promise<void> {
  void Promise.allSettled([apiClient.POST('/auth/logout')]);
  await endSession();
}
