import type { paths } from '@kasoti/api-types';

import { apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import type { Schemas } from './types';

export type TopicFilter = Omit<
  NonNullable<paths['/editor/topics']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;

export function getTopicListQueryOptions(filter: TopicFilter) {
  return createPagedQueryOptions(['get', '/editor/topics', filter], (cursor, signal) =>
    apiClient.GET('/editor/topics', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getChapterListQueryOptions(filter: TopicFilter) {
  return createPagedQueryOptions(['get', '/editor/chapters', filter], (cursor, signal) =>
    apiClient.GET('/editor/chapters', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function createTopic(body: Schemas['TopicInput']): Promise<Schemas['Topic']> {
  return readData(apiClient.POST('/editor/topics', { body }));
}

export function updateTopic(id: string, body: Schemas['TopicInput']): Promise<Schemas['Topic']> {
  return readData(apiClient.PUT('/editor/topics/{id}', { params: { path: { id } }, body }));
}

export function mergeTopic(id: string, targetTopicId: string): Promise<Schemas['Topic']> {
  const body = { targetTopicId };
  return readData(apiClient.POST('/editor/topics/{id}/merge', { params: { path: { id } }, body }));
}

export async function deleteTopic(id: string): Promise<void> {
  await apiClient.DELETE('/editor/topics/{id}', { params: { path: { id } } });
}
