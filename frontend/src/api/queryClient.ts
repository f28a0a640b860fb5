import type { paths } from '@kasoti/api-types';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const MINUTE_MS = 60_000;

/** Retries once after a dropped connection or a server error. A timeout has waited long enough. */
function shouldRetry(failureCount: number, error: unknown): boolean {
  const isTransient =
    error instanceof ApiError && (error.code === 'network' || error.status >= 500);
  return isTransient && failureCount < 1;
}

// networkMode 'always': the operating system's network state is unreliable, so requests never pause.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: shouldRetry,
      staleTime: MINUTE_MS / 2,
      gcTime: 24 * 60 * MINUTE_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Query options for a large response: never written to the device, and soon freed from memory. */
export const NOT_PERSISTED = { meta: { isPersisted: false }, gcTime: 5 * MINUTE_MS };

/** Marks every query of the given routes stale, and refetches those on screen. */
export async function invalidatePaths(...apiPaths: (keyof paths)[]): Promise<void> {
  await Promise.all(
    apiPaths.map((path) => queryClient.invalidateQueries({ queryKey: ['get', path] })),
  );
}
