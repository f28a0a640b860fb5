import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { APP_VERSION } from '@/config/env';
import { logger } from '@/lib/logger';

import { serializeCache } from './cacheSerialization';
import { queryClient } from './queryClient';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

function createPersister(): ReturnType<typeof createAsyncStoragePersister> {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'kasoti.queryCache',
    serialize: serializeCache,
  });
}

let closeOpenCache: (() => Promise<void>) | undefined;

/** Restores the account's cached responses, and writes later ones to the device. */
export async function openQueryCache(userId: string): Promise<void> {
  const persister = createPersister();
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
  closeOpenCache = async () => {
    stopPersisting();
    await persister.removeClient();
  };
  await restoration.catch((error: unknown) => logger.warn('Query cache restore failed', { error }));
}

/** Erases the cached responses from memory and from the device. */
export async function clearQueryCache(): Promise<void> {
  const removal = closeOpenCache?.();
  closeOpenCache = undefined;
  queryClient.clear();
  await removal;
}
