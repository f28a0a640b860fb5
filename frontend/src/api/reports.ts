import type { Exam } from '@/lib/labels';

import { api, apiClient } from './client';
import { createPagedQueryOptions } from './paging';
import type { Schemas } from './types';

export type ReportFilter = {
  exam?: Exam;
  period: Schemas['ReportPeriod'];
  /** A linked student, when a mentor reads the reports. */
  studentId?: string;
};

export function getPerformanceReportQueryOptions(filter: ReportFilter) {
  return api.queryOptions('get', '/reports', { params: { query: filter } });
}

export function getReportAttemptsQueryOptions(filter: ReportFilter) {
  return createPagedQueryOptions(['get', '/reports/attempts', filter], (cursor, signal) =>
    apiClient.GET('/reports/attempts', { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getTopicReportQueryOptions(filter: ReportFilter) {
  return api.queryOptions('get', '/reports/topics', { params: { query: filter } });
}

export function getKnowledgeReportQueryOptions(filter: ReportFilter) {
  return api.queryOptions('get', '/reports/knowledge', { params: { query: filter } });
}

export function getTopicMistakesQueryOptions(id: string) {
  return api.queryOptions('get', '/reports/topics/{id}/mistakes', { params: { path: { id } } });
}
