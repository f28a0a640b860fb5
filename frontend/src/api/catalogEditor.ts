import type { Exam } from '@/lib/labels';

import { api, apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED, queryClient } from './queryClient';
import { getSeriesQueryOptions } from './series';
import type { Schemas } from './types';

export type CatalogFilter = { exam?: Exam; search?: string; published?: 'true' | 'false' };

export function getEditorSeriesListQueryOptions(filter: CatalogFilter) {
  return createPagedQueryOptions(['get', '/editor/series', filter], (cursor, signal) =>
    apiClient.GET('/editor/series', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getEditorTestListQueryOptions(filter: CatalogFilter) {
  return createPagedQueryOptions(['get', '/editor/tests', filter], (cursor, signal) =>
    apiClient.GET('/editor/tests', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getEditorTestQueryOptions(id: string) {
  return api.queryOptions(
    'get',
    '/editor/tests/{id}',
    { params: { path: { id } } },
    { ...NOT_PERSISTED, staleTime: 0 },
  );
}

/** Marks stale every list and count that a change to a test or a series affects. */
function invalidateLists(): void {
  void invalidatePaths(
    '/editor/series',
    '/editor/tests',
    '/editor/overview',
    '/editor/questions',
    '/editor/questions/count',
  );
}

function cacheTest(test: Schemas['EditorTest']): Schemas['EditorTest'] {
  queryClient.setQueryData(getEditorTestQueryOptions(test.id).queryKey, test);
  invalidateLists();
  void invalidatePaths('/series/{id}', '/tests/{id}');
  return test;
}

function cacheSeries(series: Schemas['SeriesDetail']): Schemas['SeriesDetail'] {
  queryClient.setQueryData(getSeriesQueryOptions(series.id).queryKey, series);
  invalidateLists();
  void invalidatePaths('/series/{id}', '/editor/tests/{id}');
  return series;
}

export async function createTest(body: Schemas['TestInput']) {
  return cacheTest(await readData(apiClient.POST('/editor/tests', { body })));
}

export async function updateTest(id: string, body: Schemas['TestUpdate']) {
  const params = { path: { id } };
  return cacheTest(await readData(apiClient.PUT('/editor/tests/{id}', { params, body })));
}

export async function setTestPublished(id: string, published: boolean) {
  const request = { params: { path: { id } }, body: { published } };
  return cacheTest(await readData(apiClient.PUT('/editor/tests/{id}/published', request)));
}

export async function duplicateTest(id: string) {
  const params = { path: { id } };
  return cacheTest(await readData(apiClient.POST('/editor/tests/{id}/duplicate', { params })));
}

export async function deleteTest(id: string): Promise<void> {
  await apiClient.DELETE('/editor/tests/{id}', { params: { path: { id } } });
  invalidateLists();
  void invalidatePaths('/series/{id}');
}

export async function createSeries(body: Schemas['SeriesInput']) {
  return cacheSeries(await readData(apiClient.POST('/editor/series', { body })));
}

export async function updateSeries(id: string, body: Schemas['SeriesInput']) {
  const params = { path: { id } };
  return cacheSeries(await readData(apiClient.PUT('/editor/series/{id}', { params, body })));
}

export async function setSeriesPublished(id: string, published: boolean) {
  const request = { params: { path: { id } }, body: { published } };
  return cacheSeries(await readData(apiClient.PUT('/editor/series/{id}/published', request)));
}

export async function deleteSeries(id: string): Promise<void> {
  await apiClient.DELETE('/editor/series/{id}', { params: { path: { id } } });
  invalidateLists();
}
