import type { paths } from '@kasoti/api-types';

import { api, apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED, queryClient } from './queryClient';
import type { ReportFilter } from './reports';
import type { Schemas } from './types';

export type CardFilter = Omit<
  NonNullable<paths['/revision/cards']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;
export type CardScope = Pick<CardFilter, 'subject' | 'topicId'>;

export const notebookTopicsQueryOptions = api.queryOptions('get', '/revision/topics');

export function getRevisionSummaryQueryOptions(scope: CardScope) {
  return api.queryOptions('get', '/revision/summary', { params: { query: scope } });
}

export function getCardListQueryOptions(filter: CardFilter) {
  return createPagedQueryOptions(['get', '/revision/cards', filter], (cursor, signal) =>
    apiClient.GET('/revision/cards', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getCardQueryOptions(questionId: string) {
  const init = { params: { path: { questionId } } };
  return api.queryOptions('get', '/revision/cards/{questionId}', init, NOT_PERSISTED);
}

/** A queue serves one round, so it is neither refetched during it nor kept after it. */
export function getReviewQueueQueryOptions(scope: CardScope) {
  const options = { ...NOT_PERSISTED, gcTime: 0, staleTime: 'static' as const };
  return api.queryOptions('get', '/revision/queue', { params: { query: scope } }, options);
}

export function getAnnotationsQueryOptions(attemptId: string) {
  return api.queryOptions('get', '/revision/attempts/{attemptId}/annotations', {
    params: { path: { attemptId } },
  });
}

export function getCauseReportQueryOptions(filter: ReportFilter) {
  return api.queryOptions('get', '/reports/causes', { params: { query: filter } });
}

export async function reviewCard(
  questionId: string,
  body: Schemas['ReviewInput'],
): Promise<Schemas['RevisionSolution']> {
  const solution = await readData(
    apiClient.POST('/revision/cards/{questionId}/reviews', {
      params: { path: { questionId } },
      body,
    }),
  );
  void invalidatePaths('/revision/summary', '/revision/cards', '/revision/cards/{questionId}');
  return solution;
}

export async function updateAnnotation(
  questionId: string,
  body: Schemas['AnnotationChange'],
): Promise<Schemas['Annotation']> {
  const annotation = await readData(
    apiClient.PATCH('/revision/cards/{questionId}', { params: { path: { questionId } }, body }),
  );
  queryClient.setQueryData<Schemas['RevisionSolution']>(
    getCardQueryOptions(questionId).queryKey,
    (solution) => solution && { ...solution, card: { ...solution.card, ...annotation } },
  );
  queryClient.setQueriesData<Schemas['AnnotationList']>(
    { queryKey: ['get', '/revision/attempts/{attemptId}/annotations'] },
    (list) =>
      list && {
        items: [...list.items.filter((item) => item.questionId !== questionId), annotation],
      },
  );
  void invalidatePaths('/revision/cards', '/revision/topics', '/reports/causes');
  return annotation;
}
