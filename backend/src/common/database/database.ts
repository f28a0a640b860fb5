import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

/** The injection token and type of the Drizzle client. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** The parameter type of a repository method that may run inside its caller's transaction. */
export type Executor = Database | Transaction;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createDatabase(pool: Pool): Database {
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  const databasesByClient = new WeakMap<PoolClient, Database>();
  // Drizzle's own transaction on a pool keeps the connection when BEGIN fails, so that each
  // restart of PostgreSQL under load would leave the pool with fewer usable connections.
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(run, config);
    } finally {
      client.release();
    }
  };
  return database;
}
