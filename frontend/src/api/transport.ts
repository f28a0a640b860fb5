import { randomUUID } from 'expo-crypto';

import { logger } from '@/lib/logger';
import { getServices } from '@/services';
import { expireSession, useAuthStore } from '@/store/authStore';
import { setOffline } from '@/store/connectivityStore';

import { ApiError, createOfflineError, createResponseError } from './errors';

const CORRELATION_ID_HEADER = 'X-Correlation-Id';

interface BufferedResponse {
  response: Response;
  body: string;
}

async function fetchBuffered(request: Request): Promise<BufferedResponse> {
  const response = await getServices().fetch(request);
  return { response, body: await response.text() };
}

/** The timeout covers the body too: a weak connection often stalls after the headers. */
async function fetchWithTimeout(request: Request, timeoutMs: number): Promise<BufferedResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  request.signal.addEventListener('abort', abortRequest);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(createOfflineError('timeout', `No complete response within ${timeoutMs} ms`));
      abortRequest();
    }, timeoutMs);
  });

  try {
    const abortableRequest = new Request(request, { signal: controller.signal });
    return await Promise.race([fetchBuffered(abortableRequest), timeout]);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
  }
}

/** Sends the request and records in the connectivity store whether a response arrived. */
async function sendRequest(request: Request, timeoutMs: number): Promise<BufferedResponse> {
  try {
    const result = await fetchWithTimeout(request, timeoutMs);
    setOffline(false);
    return result;
  } catch (error) {
    const isCancelledByCaller = request.signal.aborted;
    if (isCancelledByCaller) throw error;
    setOffline(true);
    throw error instanceof ApiError ? error : createOfflineError('network', String(error));
  }
}

/**
 * Creates the API client's `fetch`. It authenticates with the session that is current at the
 * call, and throws an ApiError unless a complete 2xx response arrives within `timeoutMs`.
 */
export function createApiFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return async (request) => {
    const token = useAuthStore.getState().session?.token;
    const correlationId = randomUUID();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    request.headers.set(CORRELATION_ID_HEADER, correlationId);

    const { response, body } = await sendRequest(request, timeoutMs);
    const { status, headers } = response;
    if (response.ok) return new Response(body || null, { status, headers });

    if (status === 401 && token) await expireSession(token);
    if (status >= 500) logger.warn('API request failed', { status, correlationId });
    throw createResponseError(status, body);
  };
}
