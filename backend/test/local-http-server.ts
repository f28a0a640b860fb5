import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll, beforeAll } from 'vitest';

/** Serves `listener` on loopback for the enclosing file. Call it before `useTestApp`. */
export function useLocalHttpServer(listener: RequestListener): { getUrl: () => string } {
  const server = createServer(listener);
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  afterAll(async () => {
    await once(server.close(), 'close');
  });
  return { getUrl: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
