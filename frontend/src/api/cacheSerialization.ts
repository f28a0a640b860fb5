import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

// Android's AsyncStorage holds 6 MB in all, and unsent answers need that space more than a cache.
export const MAX_CACHE_LENGTH = 500_000;
export const MAX_QUERY_LENGTH = 100_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Drops the error of a failed refetch, and every page of a list after the first. */
function compactQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently fetched queries that fit in MAX_CACHE_LENGTH characters. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(compactQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);

  const queries: PersistedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > Math.min(MAX_QUERY_LENGTH, remainingLength)) continue;
    queries.push(query);
    remainingLength -= queryLength;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
