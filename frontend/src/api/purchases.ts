import { api, apiClient, readData } from './client';
import { createPagedQueryOptions } from './paging';
import { invalidatePaths, queryClient } from './queryClient';
import type { Schemas } from './types';

const ENTITLEMENT_PATHS = ['/purchases', '/series', '/series/{id}', '/tests/{id}'] as const;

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
export async function invalidateEntitlements(): Promise<void> {
  // Invalidation does not restart a first fetch, whose response can predate the purchase.
  await Promise.all(
    ENTITLEMENT_PATHS.map((path) =>
      queryClient.cancelQueries({ queryKey: ['get', path], type: 'active' }),
    ),
  );
  await invalidatePaths(...ENTITLEMENT_PATHS);
}
