import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';

/** The injection token and type of the Drizzle client. */
export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** The parameter type of a repository method that may run inside its caller's transaction. */
export type Executor = Database | Transaction;

export function createDatabase(pool: Pool): Database {
  return drizzle(pool, { casing: 'snake_case' });
}
