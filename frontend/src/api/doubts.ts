import type { paths } from '@kasoti/api-types';

import { api, apiClient } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type ThreadFilter = Omit<
  NonNullable<paths['/doubts']['get']['parameters']['query']>,
  'cursor'
>;

export function getThreadListQueryOptions(filter: ThreadFilter) {
  return createPagedQueryOptions(['get', '/doubts', filter], (cursor, signal) =>
    apiClient.GET('/doubts', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getThreadQueryOptions(id: string) {
  // A thread can be hidden or answered at any time, so each visit refetches it.
  return api.queryOptions('get', '/doubts/{id}', { params: { path: { id } } }, { staleTime: 0 });
}

export function getReplyListQueryOptions(id: string) {
  const options = createPagedQueryOptions(['get', '/doubts/{id}/replies', id], (cursor, signal) =>
    apiClient.GET('/doubts/{id}/replies', { params: { path: { id }, query: { cursor } }, signal }),
  );
  return { ...options, staleTime: 0 };
}

export function getLinkedQuestionQueryOptions(id: string) {
  return api.queryOptions(
    'get',
    '/doubts/questions/{id}',
    { params: { path: { id } } },
    NOT_PERSISTED,
  );
}

export function getBlockListQueryOptions() {
  return createPagedQueryOptions(['get', '/doubts/blocks'], (cursor, signal) =>
    apiClient.GET('/doubts/blocks', { params: { query: { cursor } }, signal }),
  );
}

export function getReportedPostListQueryOptions() {
  return createPagedQueryOptions(['get', '/editor/doubts/reported'], (cursor, signal) =>
    apiClient.GET('/editor/doubts/reported', { params: { query: { cursor } }, signal }),
  );
}

export function getQueueCountsQueryOptions() {
  return api.queryOptions('get', '/editor/doubts/counts');
}

export function refetchStaleThreadLists(): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: ['get', '/doubts'], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

export function invalidateDoubts(): Promise<void> {
  return invalidatePaths(
    '/doubts',
    '/doubts/{id}',
    '/doubts/{id}/replies',
    '/doubts/blocks',
    '/editor/doubts/reported',
    '/editor/doubts/counts',
  );
}

export async function createThread(body: Schemas['DoubtThreadInput']): Promise<void> {
  await apiClient.POST('/doubts', { body });
}

export async function createReply(
  threadId: string,
  body: Schemas['DoubtReplyInput'],
): Promise<void> {
  await apiClient.POST('/doubts/{id}/replies', { params: { path: { id: threadId } }, body });
}

export async function acceptReply(threadId: string, replyId: string | null): Promise<void> {
  await apiClient.PUT('/doubts/{id}/accepted-reply', {
    params: { path: { id: threadId } },
    body: { replyId },
  });
}

export async function deletePost(id: string): Promise<void> {
  await apiClient.DELETE('/doubts/posts/{id}', { params: { path: { id } } });
}

export async function reportPost(id: string, reason: Schemas['DoubtReportReason']): Promise<void> {
  await apiClient.POST('/doubts/posts/{id}/reports', {
    params: { path: { id } },
    body: { reason },
  });
}

export async function restorePost(id: string): Promise<void> {
  await apiClient.POST('/editor/doubts/posts/{id}/restore', { params: { path: { id } } });
}

export async function blockAuthor(postId: string): Promise<void> {
  await apiClient.POST('/doubts/posts/{id}/block-author', { params: { path: { id: postId } } });
}

export async function removeBlock(id: string): Promise<void> {
  await apiClient.DELETE('/doubts/blocks/{id}', { params: { path: { id } } });
}
