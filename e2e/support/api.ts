import type { components, paths } from '@kasoti/api-types';
import createClient, { type Client } from 'openapi-fetch';

import { API_URL } from './environment';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** Creates a typed client for the real server. Any response other than 2xx throws. */
export function createApiClient(token?: string): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({ baseUrl: API_URL, headers });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

/** Returns the response body of an ApiClient call. */
export async function readData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  return (await result).data as Data;
}
