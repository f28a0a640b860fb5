import type { SQL } from 'drizzle-orm';
import { PgDialect, type PreparedQueryConfig } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';

import type { Executor } from './database.js';

/**
 * Raw SQL that is built once and planned once per connection, and runs on any executor. Drizzle's
 * `prepare()` covers only its query builders, and binds them to one executor.
 */
export class PreparedStatement<Values extends object, Row extends QueryResultRow = never> {
  private readonly query;

  constructor(
    private readonly name: string,
    statement: SQL,
  ) {
    this.query = new PgDialect({ casing: 'snake_case' }).sqlToQuery(statement);
  }

  /** `values` fills each `sql.placeholder` of the statement. */
  async execute(executor: Executor, values: Values): Promise<Row[]> {
    const { rows } = await executor._.session
      .prepareQuery<PreparedQueryConfig & { execute: QueryResult<Row> }>(
        this.query,
        undefined,
        this.name,
        false,
      )
      .execute(values as Record<string, unknown>);
    return rows;
  }
}
