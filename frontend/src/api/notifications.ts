import { api, apiClient } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, queryClient } from './queryClient';
import type { Schemas } from './types';

export const inboxQueryOptions = createPagedQueryOptions(
  ['get', '/notifications'],
  (cursor, signal) => apiClient.GET('/notifications', { params: { query: { cursor } }, signal }),
);

export const unreadCountQueryOptions = api.queryOptions('get', '/notifications/unread-count');

export const notificationPreferencesQueryOptions = api.queryOptions(
  'get',
  '/notifications/preferences',
);

/** Leaves the cached inbox as it is, so that its new rows stay marked while it is on screen. */
export async function markNotificationsRead(until: string): Promise<void> {
  await apiClient.POST('/notifications/read', { body: { until } });
  // A new notification also means that the screen it opens has changed.
  await invalidatePaths(
    '/notifications/unread-count',
    '/friends',
    '/mentors',
    '/doubts/{id}/replies',
  );
}

export async function saveNotificationPreferences(
  body: Schemas['NotificationPreferences'],
): Promise<void> {
  await apiClient.PUT('/notifications/preferences', { body });
  await queryClient.cancelQueries(notificationPreferencesQueryOptions);
  queryClient.setQueryData(notificationPreferencesQueryOptions.queryKey, body);
}
