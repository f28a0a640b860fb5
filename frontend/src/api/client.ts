import type { paths } from '@kasoti/api-types';
import createFetchClient from 'openapi-fetch';
import createQueryClient from 'openapi-react-query';

import { getServices } from '@/services';

import { createApiFetch } from './transport';

const REQUEST_TIMEOUT_MS = 15_000;

/** Adds the server address per request, because the services are set after this module loads. */
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(`${getServices().apiUrl}${path}`, init);
  }
}

/** The typed HTTP client. Every failure throws an ApiError, so a result's `error` is never set. */
export const apiClient = createFetchClient<paths>({
  Request: ApiRequest,
  fetch: createApiFetch(REQUEST_TIMEOUT_MS),
});

/** Builds TanStack Query options whose key is `[method, path, parameters]`. */
export const api = createQueryClient(apiClient);

/** Returns the response body of an `apiClient` call. */
export async function readData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  return (await result).data as Data;
}
