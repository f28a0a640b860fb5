import { api, apiClient } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths } from './queryClient';
import type { Schemas } from './types';

export type ReportState = 'open' | 'resolved';

export const attentionListQueryOptions = createPagedQueryOptions(
  ['get', '/editor/needs-attention'],
  (cursor, signal) =>
    apiClient.GET('/editor/needs-attention', { params: { query: { cursor } }, signal }),
);

export function getQualityQueryOptions(id: string) {
  const init = { params: { path: { id } } };
  return api.queryOptions('get', '/editor/questions/{id}/quality', init, { staleTime: 0 });
}

export function getReportListQueryOptions(id: string, state: ReportState) {
  const options = createPagedQueryOptions(
    ['get', '/editor/questions/{id}/reports', id, state],
    (cursor, signal) =>
      apiClient.GET('/editor/questions/{id}/reports', {
        params: { path: { id }, query: { state, cursor } },
        signal,
      }),
  );
  return { ...options, staleTime: 0 };
}

export async function reportQuestion(
  id: string,
  body: Schemas['QuestionReportInput'],
): Promise<void> {
  await apiClient.POST('/questions/{id}/reports', { params: { path: { id } }, body });
}

export async function resolveReports(
  id: string,
  body: Schemas['QuestionReportResolution'],
): Promise<void> {
  const params = { path: { id } };
  await apiClient.POST('/editor/questions/{id}/reports/resolve', { params, body });
  await invalidateQuality();
}

export async function confirmKey(id: string): Promise<void> {
  await apiClient.POST('/editor/questions/{id}/confirm-key', { params: { path: { id } } });
  await invalidateQuality();
}

/** Refetches everything that a report, a flag or a regrade is part of. */
export function invalidateQuality(): Promise<void> {
  return invalidatePaths(
    '/editor/needs-attention',
    '/editor/questions/{id}',
    '/editor/questions/{id}/quality',
    '/editor/questions/{id}/reports',
    '/editor/questions/{id}/regrades',
  );
}
