import { apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths } from './queryClient';
import type { Schemas } from './types';

export const friendshipsQueryOptions = createPagedQueryOptions(
  ['get', '/friends'],
  (cursor, signal) => apiClient.GET('/friends', { params: { query: { cursor } }, signal }),
);

/** Refreshes after a refusal too, which means that the other student has changed the request. */
function changeFriendships<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return readData(request).finally(() => invalidatePaths('/friends', '/leaderboard'));
}

export async function sendFriendRequest(code: string): Promise<Schemas['Friendship']> {
  const friendship = await readData(apiClient.POST('/friends', { body: { code } }));
  await invalidatePaths('/friends', '/leaderboard');
  return friendship;
}

export async function acceptFriendRequest(id: string): Promise<void> {
  await changeFriendships(apiClient.POST('/friends/{id}/accept', { params: { path: { id } } }));
}

export async function declineFriendRequest(id: string): Promise<void> {
  await changeFriendships(apiClient.POST('/friends/{id}/decline', { params: { path: { id } } }));
}

export async function removeFriendship(id: string): Promise<void> {
  await changeFriendships(apiClient.DELETE('/friends/{id}', { params: { path: { id } } }));
}
