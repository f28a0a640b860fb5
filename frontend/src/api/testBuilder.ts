import { api, apiClient, readData } from './client';
import { NOT_PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

const SELECTION_OPTIONS = { ...NOT_PERSISTED, staleTime: 0 };

export function getPatternsQueryOptions() {
  return api.queryOptions('get', '/editor/test-builder/patterns');
}

/** The ids are sorted, so that reordering a test does not change the query key. */
export function getSelectionReviewQueryOptions(questionIds: string[], testId: string | undefined) {
  const body = { questionIds: [...questionIds].sort(), testId };
  return api.queryOptions('post', '/editor/test-builder/review', { body }, SELECTION_OPTIONS);
}

export function invalidateSelectionReviews(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['post', '/editor/test-builder/review'] });
}

export function getSelectionPreviewQueryOptions(questionIds: string[]) {
  const body = { questionIds };
  return api.queryOptions('post', '/editor/test-builder/preview', { body }, SELECTION_OPTIONS);
}

export function fillSections(body: Schemas['FillRequest']) {
  return readData(apiClient.POST('/editor/test-builder/fill', { body }));
}

export function splitImport(body: Schemas['ImportSplitRequest']) {
  return readData(apiClient.POST('/editor/test-builder/split-import', { body }));
}
