import { api, apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths } from './queryClient';
import type { Schemas } from './types';

function toBooleanParameter(value: boolean | undefined) {
  return value === undefined ? undefined : (`${value}` as const);
}

function toFilterParameters(filter: Schemas['QuestionFilter']) {
  return {
    ...filter,
    isUnused: toBooleanParameter(filter.isUnused),
    isOpenForPractice: toBooleanParameter(filter.isOpenForPractice),
    isIncomplete: toBooleanParameter(filter.isIncomplete),
  };
}

export function getQuestionListQueryOptions(filter: Schemas['QuestionFilter']) {
  return createPagedQueryOptions(['get', '/editor/questions', filter], (cursor, signal) =>
    apiClient.GET('/editor/questions', {
      params: { query: { ...toFilterParameters(filter), cursor } },
      signal,
    }),
  );
}

export function getQuestionCountQueryOptions(filter: Schemas['QuestionFilter']) {
  return api.queryOptions('get', '/editor/questions/count', {
    params: { query: toFilterParameters(filter) },
  });
}

/** Always stale, so that an edit starts from the latest version. */
export function getQuestionQueryOptions(id: string) {
  const init = { params: { path: { id } } };
  return api.queryOptions('get', '/editor/questions/{id}', init, { staleTime: 0 });
}

export function createQuestion(body: Schemas['QuestionInput']): Promise<Schemas['QuestionDetail']> {
  return readData(apiClient.POST('/editor/questions', { body }));
}

export function updateQuestion(
  id: string,
  body: Schemas['QuestionUpdate'],
): Promise<Schemas['QuestionDetail']> {
  return readData(apiClient.PUT('/editor/questions/{id}', { params: { path: { id } }, body }));
}

export async function deleteQuestion(id: string): Promise<void> {
  await apiClient.DELETE('/editor/questions/{id}', { params: { path: { id } } });
}

/** The server changes one batch per request. `onProgress` receives the running total. */
export async function applyBulkAction(
  body: Schemas['BulkAction'],
  onProgress: (changedCount: number) => void,
): Promise<Schemas['BulkActionResult']> {
  let changedCount = 0;
  let result: Schemas['BulkActionResult'];
  do {
    result = await readData(apiClient.POST('/editor/questions/bulk', { body }));
    changedCount += result.changedCount;
    onProgress(changedCount);
  } while (result.hasMore);
  return { ...result, changedCount };
}

/** Refetches, in the background, every list and count that a question or topic is part of. */
export function invalidateQuestions(): void {
  void invalidatePaths(
    '/editor/questions',
    '/editor/questions/count',
    '/editor/topics',
    '/editor/chapters',
    '/editor/overview',
  );
}
