import { infiniteQueryOptions } from '@tanstack/react-query';
import type { paths } from '@kasoti/api-types';

import { readData } from './client';

type Cursor = string | undefined;

/**
 * Builds `useInfiniteQuery` options for a route that returns `{items, nextCursor}`.
 * `queryKey` ends with every parameter of `fetchPage` other than the cursor.
 */
export function createPagedQueryOptions<Page extends { nextCursor: string | null }>(
  queryKey: readonly ['get', keyof paths, ...unknown[]],
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<{ data?: Page }>,
) {
  return infiniteQueryOptions({
    // The suffix keeps the pages apart from a plain query of the same route.
    queryKey: [...queryKey, 'paged'],
    // The persisted cache is JSON, which has no undefined, so the first page's parameter is null.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) => readData(fetchPage(pageParam ?? undefined, signal)),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
