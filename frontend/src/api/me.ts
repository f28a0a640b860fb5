import { QueryObserver } from '@tanstack/react-query';

import { setCurrentUser } from '@/store/authStore';

import { api, apiClient, readData } from './client';
import { NOT_PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

// The auth store persists the profile, because routing needs it before any query runs.
const profileQueryOptions = api.queryOptions('get', '/me', {}, NOT_PERSISTED);

/**
 * Keeps the auth store's profile current: fetches it now, at foreground and after a reconnect.
 * Returns a function that stops.
 */
export function startProfileRefresh(): () => void {
  return new QueryObserver(queryClient, profileQueryOptions).subscribe(({ data }) => {
    if (data) void setCurrentUser(data);
  });
}

async function storeProfile(user: Schemas['User']): Promise<void> {
  // A refresh that started before the change would bring the old profile back.
  await queryClient.cancelQueries(profileQueryOptions);
  queryClient.setQueryData(profileQueryOptions.queryKey, user);
  await setCurrentUser(user);
}

export async function completeOnboarding(body: Schemas['Onboarding']): Promise<void> {
  await storeProfile(await readData(apiClient.PUT('/me/onboarding', { body })));
}

export async function updateProfile(body: Schemas['ProfileUpdate']): Promise<void> {
  await storeProfile(await readData(apiClient.PATCH('/me', { body })));
}
