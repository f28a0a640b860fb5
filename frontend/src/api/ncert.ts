import type { PickedDocument } from '@/services/documentTransfer';

import { api, apiClient, readData } from './client';
import { saveDocument, uploadDocument, type UploadControls } from './documents';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, NOT_PERSISTED } from './queryClient';
import type { Schemas } from './types';

export type NcertLocation = Omit<Schemas['NcertSummary'], 'id' | 'excerpt'>;
export type NcertBook = Pick<NcertLocation, 'classLevel' | 'subject'>;
export type NcertReport = Schemas['NcertImportReport'];

const PAGE_SIZE = 50;

export function getNcertChaptersQueryOptions(book: NcertBook) {
  return createPagedQueryOptions(['get', '/ncert/chapters', book], (cursor, signal) =>
    apiClient.GET('/ncert/chapters', {
      params: { query: { ...book, cursor, limit: PAGE_SIZE } },
      signal,
    }),
  );
}

export function getNcertExercisesQueryOptions(filter: NcertBook & { chapter: string }) {
  return createPagedQueryOptions(['get', '/ncert/exercises', filter], (cursor, signal) =>
    apiClient.GET('/ncert/exercises', {
      params: { query: { ...filter, cursor, limit: PAGE_SIZE } },
      signal,
    }),
  );
}

export function getNcertSolutionsQueryOptions(
  filter: Partial<NcertLocation> & { search?: string },
) {
  const options = createPagedQueryOptions(['get', '/ncert/solutions', filter], (cursor, signal) =>
    apiClient.GET('/ncert/solutions', {
      params: { query: { ...filter, cursor, limit: PAGE_SIZE } },
      signal,
    }),
  );
  return { ...options, ...(filter.search ? NOT_PERSISTED : {}) };
}

export function fetchNcertSolution(id: string): Promise<Schemas['NcertSolution']> {
  return readData(apiClient.GET('/ncert/solutions/{id}', { params: { path: { id } } }));
}

export function getNcertSourceQueryOptions(id: string) {
  return api.queryOptions(
    'get',
    '/editor/ncert/solutions/{id}',
    { params: { path: { id } } },
    { ...NOT_PERSISTED, staleTime: 0 },
  );
}

export function invalidateNcert(): Promise<void> {
  return invalidatePaths(
    '/ncert/chapters',
    '/ncert/exercises',
    '/ncert/solutions',
    '/ncert/solutions/{id}',
  );
}

export function createNcertSolution(body: Schemas['NcertInput']): Promise<Schemas['NcertSource']> {
  return readData(apiClient.POST('/editor/ncert/solutions', { body }));
}

export function updateNcertSolution(
  id: string,
  body: Schemas['NcertInput'] & { version: number },
): Promise<Schemas['NcertSource']> {
  return readData(
    apiClient.PUT('/editor/ncert/solutions/{id}', { params: { path: { id } }, body }),
  );
}

export async function deleteNcertSolution(id: string): Promise<void> {
  await apiClient.DELETE('/editor/ncert/solutions/{id}', { params: { path: { id } } });
}

export function previewNcertFile(
  document: PickedDocument,
  controls: UploadControls,
): Promise<NcertReport> {
  return uploadDocument('/editor/ncert/imports/preview', document, controls);
}

export async function importNcertFile(
  document: PickedDocument,
  controls: UploadControls,
): Promise<NcertReport> {
  try {
    return await uploadDocument('/editor/ncert/imports', document, controls);
  } finally {
    // A failed or cancelled request may have added rows too.
    void invalidateNcert();
  }
}

export function saveNcertTemplate(): Promise<void> {
  return saveDocument('ncert-template.csv', '/editor/ncert/imports/template');
}
