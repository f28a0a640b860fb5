import { api } from './client';

export function getTestQueryOptions(id: string) {
  return api.queryOptions('get', '/tests/{id}', { params: { path: { id } } });
}
