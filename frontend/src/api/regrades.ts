import { queryOptions } from '@tanstack/react-query';

import { api, apiClient, readData } from './client';
import { hasErrorCode } from './errors';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED } from './queryClient';
import type { Schemas } from './types';

export const PROGRESS_INTERVAL_MS = 1000;

/** After a conflict it loads the current question, so that the next request has its version. */
async function refreshQuestionAndRethrow(error: unknown): Promise<never> {
  if (hasErrorCode(error, 'versionConflict')) await invalidatePaths('/editor/questions/{id}');
  throw error;
}

export function getRegradePreviewQueryOptions(id: string, body: Schemas['RegradeInput']) {
  const path = '/editor/questions/{id}/regrades/preview';
  return queryOptions({
    ...NOT_PERSISTED,
    gcTime: 0,
    queryKey: ['post', path, id, body],
    queryFn: ({ signal }) =>
      readData(apiClient.POST(path, { params: { path: { id } }, body, signal })).catch(
        refreshQuestionAndRethrow,
      ),
  });
}

export function startRegrade(
  id: string,
  body: Schemas['RegradeInput'],
): Promise<Schemas['Regrade']> {
  return readData(
    apiClient.POST('/editor/questions/{id}/regrades', { params: { path: { id } }, body }),
  ).catch(refreshQuestionAndRethrow);
}

/** Polls until the regrade has completed. */
export function getRegradeQueryOptions(id: string) {
  return queryOptions({
    ...api.queryOptions('get', '/editor/regrades/{id}', { params: { path: { id } } }),
    refetchInterval: ({ state }) =>
      state.data && state.data.status !== 'completed' ? PROGRESS_INTERVAL_MS : false,
  });
}

export function getRegradeListQueryOptions(id: string) {
  const options = createPagedQueryOptions(
    ['get', '/editor/questions/{id}/regrades', id],
    (cursor, signal) =>
      apiClient.GET('/editor/questions/{id}/regrades', {
        params: { path: { id }, query: { cursor } },
        signal,
      }),
  );
  return { ...options, staleTime: 0 };
}
