import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '@/config/env';
import { logger } from '@/lib/logger';

import { serializeCache } from './cacheSerialization';
import { queryClient } from './queryClient';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

let closeOpenCache: (() => Promise<void>) | undefined;

function createPersister(isOpen: () => boolean): ReturnType<typeof createAsyncStoragePersister> {
  return createAsyncStoragePersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // The persister throttles its writes, so one can still be due after the cache is erased.
      setItem: async (key, value) => (isOpen() ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
    key: 'kasoti.queryCache',
    serialize: serializeCache,
  });
}

/** Restores the account's cached responses, and writes later ones to the device. */
export async function openQueryCache(userId: string): Promise<void> {
  const persister = createPersister(() => closeOpenCache === closeCache);
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    // A cache written by another account or another app version is discarded.
    buster: `${APP_VERSION}:${userId}`,
    dehydrateOptions: {
      // The default would drop a query whose refetch failed, which is every query while offline.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  });
  async function closeCache(): Promise<void> {
    stopPersisting();
    await persister.removeClient();
  }
  closeOpenCache = closeCache;
  await restoration.catch((error: unknown) => logger.warn('Query cache restore failed', { error }));
}

/** Erases the cached responses from memory and from the device. */
export async function clearQueryCache(): Promise<void> {
  const removal = closeOpenCache?.();
  closeOpenCache = undefined;
  queryClient.clear();
  await removal;
}
