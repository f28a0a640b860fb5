import { describe, expect, it } from 'vitest';

import { useTestApp } from '../../../test/test-app.js';
import { ConnectionPool } from './connection-pool.js';

describe('a transaction', () => {
  const app = useTestApp();

  it('gives its connection back to the pool when the connection is lost before BEGIN', async () => {
    const pool = app.nest.get(ConnectionPool);
    pool.once('acquire', (client) => void client.end());

    await expect(app.database.transaction(async () => undefined)).rejects.toThrow('begin');

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });
});
