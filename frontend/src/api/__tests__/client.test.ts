import { fakeApi } from '@test/fakeApi';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { getServices, setServices } from '@/services';
import { useAuthStore } from '@/store/authStore';
import { useConnectivityStore } from '@/store/connectivityStore';

import { signOut } from '../auth';
import { apiClient, readData } from '../client';

function respondWith(response: Response): void {
  setServices({ ...getServices(), fetch: async () => response });
}

beforeEach(async () => {
  jest.useFakeTimers();
  await signInAs(buildUser());
});

describe('a request', () => {
  it('returns the response body', async () => {
    expect(await readData(apiClient.GET('/me'))).toEqual(buildUser());
  });

  it('carries the token and a correlation id', async () => {
    await apiClient.GET('/me');

    const headers = fakeApi.getRequests('get', '/me')[0]?.headers;
    expect(headers?.get('Authorization')).toBe('Bearer token-user-1');
    expect(headers?.get('X-Correlation-Id')).toMatch(/^[\da-f-]{36}$/);
  });

  it("throws the server's problem details", async () => {
    const errors = [{ field: 'displayName', code: 'tooLong', message: 'displayName is too long' }];
    fakeApi.fail('patch', '/me', { status: 400, code: 'validationFailed', errors });

    await expect(apiClient.PATCH('/me', { body: {} })).rejects.toMatchObject({
      status: 400,
      code: 'validationFailed',
      fieldErrors: errors,
    });
  });

  it("throws an ApiError for a proxy's error page", async () => {
    respondWith(new Response('<h1>Not found</h1>', { status: 404 }));

    await expect(apiClient.GET('/me')).rejects.toMatchObject({
      status: 404,
      code: 'unexpectedResponse',
    });
  });

  it.each([
    ['no response arrives', () => fakeApi.stall('get', '/me')],
    [
      'the body stalls',
      () =>
        respondWith(Object.assign(new Response(), { text: () => new Promise(() => undefined) })),
    ],
  ])('times out after 15 seconds when %s', async (_case, arrangeStall) => {
    arrangeStall();
    const outcome = apiClient.GET('/me').catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toMatchObject({ status: 0, code: 'timeout' });
  });
});

describe('connectivity', () => {
  it('is offline after a request without a response', async () => {
    fakeApi.setOffline(true);

    await expect(apiClient.GET('/me')).rejects.toMatchObject({ code: 'network' });

    expect(useConnectivityStore.getState().isOffline).toBe(true);
  });

  it('is online after any response, an error too', async () => {
    useConnectivityStore.setState({ isOffline: true });
    fakeApi.fail('get', '/me', { status: 403, code: 'forbidden' });

    await Promise.allSettled([apiClient.GET('/me')]);

    expect(useConnectivityStore.getState().isOffline).toBe(false);
  });

  it('is unchanged when the caller cancels a request', async () => {
    const controller = new AbortController();
    fakeApi.setOffline(true);

    const request = apiClient.GET('/me', { signal: controller.signal });
    controller.abort();
    await Promise.allSettled([request]);

    expect(useConnectivityStore.getState().isOffline).toBe(false);
  });
});

describe('a 401 response', () => {
  beforeEach(() => fakeApi.fail('get', '/me', { status: 401, code: 'unauthenticated' }));

  it('ends the session and deletes the token', async () => {
    await Promise.allSettled([apiClient.GET('/me')]);

    expect(useAuthStore.getState().session).toBeNull();
    expect(await getServices().tokenStorage.readToken()).toBeNull();
  });

  it('keeps a session that started after the request', async () => {
    const newSession = { token: 'new-token', user: buildUser() };

    const request = apiClient.GET('/me');
    useAuthStore.setState({ session: newSession });
    await Promise.allSettled([request]);

    expect(useAuthStore.getState().session).toEqual(newSession);
  });
});

describe('signOut', () => {
  it('asks the server to revoke the token', async () => {
    fakeApi.on('post', '/auth/logout', () => undefined);

    await signOut();
    await jest.advanceTimersByTimeAsync(0);

    const headers = fakeApi.getRequests('post', '/auth/logout')[0]?.headers;
    expect(headers?.get('Authorization')).toBe('Bearer token-user-1');
  });

  it('does not wait for the server', async () => {
    fakeApi.stall('post', '/auth/logout');

    await signOut();

    expect(await getServices().tokenStorage.readToken()).toBeNull();
  });
});
