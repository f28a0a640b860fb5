import { type Column, type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';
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

/** A prepared statement that returns `columns`, decoded as Drizzle's query builders decode them. */
export class PreparedSelection<Values extends object, Columns extends Record<string, Column>> {
  private readonly statement: PreparedStatement<Values, Record<string, unknown>>;

  constructor(
    name: string,
    private readonly columns: Columns,
    buildStatement: (selection: SQL) => SQL,
  ) {
    const aliases = Object.entries(columns).map(
      ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
    );
    this.statement = new PreparedStatement(name, buildStatement(sql.join(aliases, sql`, `)));
  }

  async execute(executor: Executor, values: Values): Promise<InferColumnsDataTypes<Columns>[]> {
    const rows = await this.statement.execute(executor, values);
    for (const row of rows) {
      for (const [key, column] of Object.entries(this.columns)) {
        row[key] = row[key] === null ? null : column.mapFromDriverValue(row[key]);
      }
    }
    return rows as InferColumnsDataTypes<Columns>[];
  }
}
