import { api } from './client';
import { NOT_PERSISTED } from './queryClient';

export function getAttemptQueryOptions(id: string) {
  return api.queryOptions('get', '/attempts/{id}', { params: { path: { id } } });
}

export function getSolutionsQueryOptions(id: string) {
  return api.queryOptions(
    'get',
    '/attempts/{id}/solutions',
    { params: { path: { id } } },
    NOT_PERSISTED,
  );
}
