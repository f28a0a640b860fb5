import { api } from './client';
import type { ReportFilter } from './reports';

export function getStrategyReportQueryOptions(filter: ReportFilter) {
  return api.queryOptions('get', '/reports/strategy', { params: { query: filter } });
}

export function getAttemptStrategyQueryOptions(id: string, studentId?: string) {
  return api.queryOptions('get', '/reports/attempts/{id}/strategy', {
    params: { path: { id }, query: { studentId } },
  });
}

export function getResultInsightsQueryOptions(id: string) {
  return api.queryOptions('get', '/reports/attempts/{id}/insights', { params: { path: { id } } });
}
