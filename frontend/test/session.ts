import { startSession, type User } from '@/store/authStore';

import { fakeApi } from './fakeApi';

/** Starts and stores a session for `user`, as a successful sign-in does. */
export async function signInAs(user: User): Promise<void> {
  fakeApi.on('get', '/me', () => user);
  await startSession({ token: `token-${user.id}`, user });
}
