import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearQueryCache, openQueryCache } from '../cachePersistence';
import { MAX_CACHE_LENGTH, MAX_QUERY_LENGTH } from '../cacheSerialization';
import { NOT_PERSISTED, queryClient } from '../queryClient';

const WRITE_THROTTLE_MS = 1000;

/** Simulates an exit and a launch: the memory is lost and the device's storage is kept. */
async function relaunchAs(userId: string): Promise<void> {
  await jest.advanceTimersByTimeAsync(2 * WRITE_THROTTLE_MS);
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await clearQueryCache();
  await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value ?? '']));
  await openQueryCache(userId);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await openQueryCache('asha');
});

describe('the persisted query cache', () => {
  it('restores a response for the same account', async () => {
    queryClient.setQueryData(['home'], 'cached');

    await relaunchAs('asha');

    expect(queryClient.getQueryData(['home'])).toBe('cached');
  });

  it('restores nothing for another account', async () => {
    queryClient.setQueryData(['home'], 'cached');

    await relaunchAs('kabir');

    expect(queryClient.getQueryData(['home'])).toBeUndefined();
  });

  it('keeps a response whose refetch failed, without the error', async () => {
    queryClient.setQueryData(['home'], 'cached');
    await queryClient.prefetchQuery({
      queryKey: ['home'],
      queryFn: () => Promise.reject(new Error('refetch failed')),
      staleTime: 0,
    });

    await relaunchAs('asha');

    expect(queryClient.getQueryState(['home'])).toMatchObject({ data: 'cached', error: null });
  });

  it('omits a query that opts out', async () => {
    await queryClient.prefetchQuery({
      queryKey: ['paper'],
      queryFn: () => 'large',
      ...NOT_PERSISTED,
    });

    await relaunchAs('asha');

    expect(queryClient.getQueryData(['paper'])).toBeUndefined();
  });

  it('omits a response longer than the limit for one query', async () => {
    queryClient.setQueryData(['long'], 'x'.repeat(MAX_QUERY_LENGTH));

    await relaunchAs('asha');

    expect(queryClient.getQueryData(['long'])).toBeUndefined();
  });

  it('drops the oldest responses past the total limit', async () => {
    const responseLength = MAX_QUERY_LENGTH / 2;
    const lastIndex = MAX_CACHE_LENGTH / responseLength;
    for (let index = 0; index <= lastIndex; index += 1) {
      queryClient.setQueryData([index], 'x'.repeat(responseLength), {
        updatedAt: Date.now() + index,
      });
    }

    await relaunchAs('asha');

    expect(queryClient.getQueryData([0])).toBeUndefined();
    expect(queryClient.getQueryData([lastIndex])).toBeDefined();
  });

  it('keeps only the first page of a list', async () => {
    queryClient.setQueryData(['list'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    await relaunchAs('asha');

    expect(queryClient.getQueryData(['list'])).toEqual({ pages: ['first'], pageParams: [null] });
  });

  it('leaves nothing on the device once cleared, even with a write pending', async () => {
    queryClient.setQueryData(['home'], 'cached');

    await clearQueryCache();
    await jest.advanceTimersByTimeAsync(2 * WRITE_THROTTLE_MS);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
