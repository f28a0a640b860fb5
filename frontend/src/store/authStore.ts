import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { clearQueryCache, openQueryCache } from '@/api/cachePersistence';
import type { Schemas } from '@/api/types';
import { logger } from '@/lib/logger';
import { getServices } from '@/services';

const USER_KEY = 'kasoti.user';

export type User = Schemas['User'];

export interface Session {
  token: string;
  user: User;
}

interface AuthState {
  /** False until the stored session has been read at launch. */
  isRestored: boolean;
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  isExpired: boolean;
}

export const useAuthStore = create<AuthState>(() => ({
  isRestored: false,
  session: null,
  isExpired: false,
}));

/** Returns the signed-in user. Only for screens in a route group that requires a session. */
export function useCurrentUser(): User {
  const user = useAuthStore((state) => state.session?.user);
  if (!user) throw new Error('useCurrentUser was called without a session');
  return user;
}

/** A storage failure is logged, not thrown: the session in memory still works until exit. */
async function awaitStorageWrites(...writes: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(writes)) {
    if (result.status === 'rejected') {
      logger.error('Session storage write failed', { error: result.reason });
    }
  }
}

function writeUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

async function readStoredSession(): Promise<Session | null> {
  try {
    const [token, userJson] = await Promise.all([
      getServices().tokenStorage.readToken(),
      AsyncStorage.getItem(USER_KEY),
    ]);
    // The iOS Keychain outlives an uninstall, so a token can exist without its user.
    return token && userJson ? { token, user: JSON.parse(userJson) } : null;
  } catch (error) {
    logger.error('Session storage read failed', { error });
    return null;
  }
}

/** Loads the stored session and its cached responses. Needs no connection. */
export async function restoreSession(): Promise<void> {
  const session = await readStoredSession();
  if (session) await openQueryCache(session.user.id);
  useAuthStore.setState({ isRestored: true, session });
}

export async function startSession(session: Session): Promise<void> {
  await awaitStorageWrites(
    clearQueryCache(),
    getServices().tokenStorage.writeToken(session.token),
    writeUser(session.user),
  );
  await openQueryCache(session.user.id);
  useAuthStore.setState({ session, isExpired: false });
}

/** Stores a newer profile. A response that arrives after a change of account is ignored. */
export async function setCurrentUser(user: User): Promise<void> {
  const { session } = useAuthStore.getState();
  if (session?.user.id !== user.id) return;
  useAuthStore.setState({ session: { ...session, user } });
  await awaitStorageWrites(writeUser(user));
}

/** Erases the token, the profile and the cached responses. Unsent answers stay on the device. */
export async function endSession(): Promise<void> {
  useAuthStore.setState({ session: null });
  await awaitStorageWrites(
    clearQueryCache(),
    getServices().tokenStorage.deleteToken(),
    AsyncStorage.removeItem(USER_KEY),
  );
}

/** Ends the session after a 401, unless `refusedToken` belongs to an earlier session. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (useAuthStore.getState().session?.token !== refusedToken) return;
  useAuthStore.setState({ isExpired: true });
  await endSession();
}
