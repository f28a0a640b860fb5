import { api, apiClient, readData } from './client';
import type { Schemas } from './types';

export function getPracticeOverviewQueryOptions(exam: Schemas['Exam']) {
  return api.queryOptions('get', '/practice', { params: { query: { exam } } }, { staleTime: 0 });
}

export function createPracticeTest(
  input: Schemas['PracticeInput'],
): Promise<Schemas['PracticeTest']> {
  return readData(apiClient.POST('/practice/tests', { body: input }));
}
