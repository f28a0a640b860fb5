import { api, apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths } from './queryClient';
import type { Schemas } from './types';

export function getPurchaseListQueryOptions() {
  return createPagedQueryOptions(['get', '/purchases'], (cursor, signal) =>
    apiClient.GET('/purchases', { params: { query: { cursor } }, signal }),
  );
}

export function getLatestPurchaseQueryOptions(seriesId: string) {
  return api.queryOptions('get', '/purchases', { params: { query: { seriesId, limit: 1 } } });
}

export function fetchOffer(
  seriesId: string,
  store: Schemas['Store'],
): Promise<Schemas['PurchaseOffer']> {
  return readData(apiClient.GET('/purchases/offer', { params: { query: { seriesId, store } } }));
}

export function verifyPurchase(body: Schemas['ReceiptSubmission']): Promise<Schemas['Purchase']> {
  return readData(apiClient.POST('/purchases/verify', { body }));
}

/** Refetches the purchases and every response that says whether a test is locked. */
export function invalidateEntitlements(): Promise<void> {
  return invalidatePaths('/purchases', '/series', '/series/{id}', '/tests/{id}');
}
