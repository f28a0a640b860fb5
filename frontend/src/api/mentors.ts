import { queryOptions } from '@tanstack/react-query';

import { apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED } from './queryClient';
import type { Schemas } from './types';

export const mentorsQueryOptions = createPagedQueryOptions(['get', '/mentors'], (cursor, signal) =>
  apiClient.GET('/mentors', { params: { query: { cursor } }, signal }),
);

/** Creates an invite unless one is open. Never reused or refetched: a used code must not renew. */
export const mentorInviteQueryOptions = queryOptions({
  ...NOT_PERSISTED,
  queryKey: ['post', '/mentors/invite'],
  queryFn: () => readData(apiClient.POST('/mentors/invite')),
  gcTime: 0,
  refetchOnWindowFocus: false,
});

export async function cancelMentorInvite(): Promise<void> {
  await apiClient.DELETE('/mentors/invite');
}

export function lookUpMentor(code: string): Promise<Schemas['CodeOwner']> {
  return readData(apiClient.POST('/mentors/lookup', { body: { code } }));
}

export async function linkMentor(code: string): Promise<void> {
  await apiClient.POST('/mentors', { body: { code } });
  await invalidatePaths('/mentors');
}

export async function unlinkMentor(mentorId: string): Promise<void> {
  await apiClient.DELETE('/mentors/{mentorId}', { params: { path: { mentorId } } });
  await invalidatePaths('/mentors');
}
