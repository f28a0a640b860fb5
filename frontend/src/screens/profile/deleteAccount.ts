import { requestAccountDeletion } from '@/api/auth';
import { ApiError, isOfflineError } from '@/api/errors';
import { endSession, useAuthStore } from '@/store/authStore';

import { eraseUserData } from './eraseUserData';

const GATEWAY_ERROR_STATUSES = [502, 504];

/** Whether the server may have deleted the account although the request failed. */
export function isOutcomeUnknown(error: unknown): boolean {
  const isGatewayError = error instanceof ApiError && GATEWAY_ERROR_STATUSES.includes(error.status);
  return isGatewayError || isOfflineError(error);
}

/**
 * If the account was deleted, the session's next change is its expiry. Any other change, such as
 * a refreshed profile, shows that the account still exists.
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
    if (isOutcomeUnknown(error)) eraseIfSessionExpires(userId);
    throw error;
  }
  await endSession();
  // A background request may have met the ended session first.
  useAuthStore.setState({ isExpired: false });
  await eraseUserData(userId);
}
