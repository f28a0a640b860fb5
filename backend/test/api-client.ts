import type { Server } from 'node:http';

import supertest, { type Test } from 'supertest';

type Send = (path: string, body?: object) => Test;

export type ApiClient = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Send>;

export function createApiClient(server: Server | string, token?: string): ApiClient {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const createSender =
    (method: keyof ApiClient): Send =>
    (path, body) =>
      supertest(server)[method](path).set(headers).send(body);
  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
  };
}
