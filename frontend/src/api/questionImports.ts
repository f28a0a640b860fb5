import type { PickedDocument } from '@/services/documentTransfer';

import { api, apiClient, readData } from './client';
import { saveDocument, uploadDocument, type UploadControls } from './documents';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

const POLL_INTERVAL_MS = 1500;

export type QuestionImport = Schemas['QuestionImport'];
export type ImportOptions = Pick<QuestionImport, 'publish' | 'openForPractice'>;
export type ExportFormat = 'csv' | 'zip';

export function getImportListQueryOptions() {
  return createPagedQueryOptions(['get', '/editor/question-imports'], (cursor, signal) =>
    apiClient.GET('/editor/question-imports', { params: { query: { cursor } }, signal }),
  );
}

/** Polls while the import runs. */
export function getImportQueryOptions(id: string) {
  return api.queryOptions(
    'get',
    '/editor/question-imports/{id}',
    { params: { path: { id } } },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data?.status === 'running' ? POLL_INTERVAL_MS : false),
    },
  );
}

export function getImportPreviewQueryOptions(id: string) {
  return api.queryOptions(
    'get',
    '/editor/question-imports/{id}/preview',
    { params: { path: { id } } },
    NOT_PERSISTED,
  );
}

export function getRejectionListQueryOptions(id: string) {
  const path = '/editor/question-imports/{id}/rejections';
  return createPagedQueryOptions(['get', path, id], (cursor, signal) =>
    apiClient.GET(path, { params: { path: { id }, query: { cursor } }, signal }),
  );
}

function cacheImport(questionImport: QuestionImport): QuestionImport {
  queryClient.setQueryData(getImportQueryOptions(questionImport.id).queryKey, questionImport);
  void invalidatePaths('/editor/question-imports');
  return questionImport;
}

export async function uploadQuestionFile(
  document: PickedDocument,
  controls: UploadControls,
): Promise<QuestionImport> {
  return cacheImport(await uploadDocument('/editor/question-imports', document, controls));
}

export async function startImport(id: string, options: ImportOptions): Promise<QuestionImport> {
  const request = { params: { path: { id } }, body: options };
  return cacheImport(
    await readData(apiClient.POST('/editor/question-imports/{id}/start', request)),
  );
}

export async function discardImport(id: string): Promise<void> {
  await apiClient.DELETE('/editor/question-imports/{id}', { params: { path: { id } } });
  void invalidatePaths('/editor/question-imports');
}

/** An import changes questions, topics and counts, so every editor query is marked stale. */
export function invalidateImportedContent(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[1]).startsWith('/editor/'),
  });
}

export function saveQuestionTemplate(): Promise<void> {
  return saveDocument('question-template.csv', '/editor/question-files/template');
}

export function saveRejectedRows(id: string): Promise<void> {
  return saveDocument('rejected-rows.csv', `/editor/question-imports/${id}/rejections/file`);
}

export function saveQuestionExport(
  filter: Schemas['QuestionFilter'],
  format: ExportFormat,
): Promise<void> {
  return saveDocument(`questions.${format}`, '/editor/question-files/export', {
    ...filter,
    format,
  });
}
