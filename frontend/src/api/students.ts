import { api, apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths } from './queryClient';
import type { Schemas } from './types';

export const studentsQueryOptions = createPagedQueryOptions(
  ['get', '/students'],
  (cursor, signal) => apiClient.GET('/students', { params: { query: { cursor } }, signal }),
);

/** Always stale, so that opening a student checks the link even when the reports are cached. */
export function getStudentQueryOptions(studentId: string) {
  return api.queryOptions(
    'get',
    '/students/{studentId}',
    { params: { path: { studentId } } },
    { staleTime: 0 },
  );
}

export function getActivityQueryOptions(studentId: string, month: string) {
  return api.queryOptions('get', '/students/{studentId}/activity', {
    params: { path: { studentId }, query: { month } },
  });
}

export async function linkStudent(code: string): Promise<Schemas['CodeOwner']> {
  const student = await readData(apiClient.POST('/students', { body: { code } }));
  await invalidatePaths('/students');
  return student;
}
