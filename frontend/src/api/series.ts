import type { Exam, Kind } from '@/lib/labels';

import { api, apiClient } from './client';
import { createPagedQueryOptions } from './paging';

export type SeriesFilter = { exam?: Exam; kind?: Kind; search?: string };

export function getSeriesListQueryOptions(filter: SeriesFilter) {
  return createPagedQueryOptions(['get', '/series', filter], (cursor, signal) =>
    apiClient.GET('/series', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getSeriesQueryOptions(id: string) {
  return api.queryOptions('get', '/series/{id}', { params: { path: { id } } });
}
