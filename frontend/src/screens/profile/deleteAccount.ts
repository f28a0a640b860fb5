import { requestAccountDeletion } from '@/api/auth';
import { isOfflineError } from '@/api/errors';
import { endSession, useAuthStore } from '@/store/authStore';

import { eraseUserData } from './eraseUserData';

/**
 * A request without a response may have succeeded. If so, the session's next change is its expiry;
 * any other change, such as a refreshed profile, shows that the account still exists.
 */
function eraseIfSessionExpires(userId: string): void {
  const unsubscribe = useAuthStore.subscribe(({ isExpired }) => {
    unsubscribe();
    if (isExpired) void eraseUserData(userId);
  });
}

/** Deletes the signed-in user's account on the server, then their data on this device. */
export async function deleteAccount(userId: string): Promise<void> {
  try {
    await requestAccountDeletion();
  } catch (error) {
    if (isOfflineError(error)) eraseIfSessionExpires(userId);
    throw error;
  }
  await endSession();
  // A background request may have met the ended session first.
  useAuthStore.setState({ isExpired: false });
  await eraseUserData(userId);
}
