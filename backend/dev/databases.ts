import { escapeIdentifier, type QueryResult } from 'pg';

import type { Config } from '../src/common/config/config.js';
import { ConnectionPool } from '../src/common/database/connection-pool.js';

export function getDatabaseName(config: Config): string {
  return decodeURIComponent(new URL(config.databaseUrl).pathname.slice(1));
}

/** Returns `config` pointed at another database of the same PostgreSQL server. */
export function withDatabaseName(config: Config, databaseName: string): Config {
  const url = new URL(config.databaseUrl);
  url.pathname = encodeURIComponent(databaseName);
  return Object.assign({}, config, { databaseUrl: url.href });
}

export async function createDatabaseIfMissing(
  config: Config,
  templateName: string = 'template1',
): Promise<void> {
  const name = getDatabaseName(config);
  const existing = await queryServer(config, 'select from pg_database where datname = $1', [name]);
  if (existing.rowCount === 0) {
    const [database, template] = [name, templateName].map(escapeIdentifier);
    await queryServer(config, `create database ${database} template ${template}`);
  }
}

export async function dropDatabase(config: Config): Promise<void> {
  const database = escapeIdentifier(getDatabaseName(config));
  await queryServer(config, `drop database if exists ${database} with (force)`);
}

/** Atomically gives the database of `replacement` the name of that of `config`, which is dropped. */
export async function replaceDatabase(config: Config, replacement: Config): Promise<void> {
  const obsolete = withDatabaseName(config, `${getDatabaseName(config)}_obsolete`);
  const [name, replacementName, obsoleteName] = [config, replacement, obsolete]
    .map(getDatabaseName)
    .map(escapeIdentifier);
  await dropDatabase(obsolete);
  // The statements of one query run in one transaction.
  await queryServer(
    config,
    `alter database ${name} rename to ${obsoleteName};
     alter database ${replacementName} rename to ${name}`,
  );
  await dropDatabase(obsolete);
}

async function queryServer(config: Config, text: string, values?: string[]): Promise<QueryResult> {
  const pool = new ConnectionPool(withDatabaseName(config, 'postgres'));
  try {
    await pool.assertReachable();
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}
