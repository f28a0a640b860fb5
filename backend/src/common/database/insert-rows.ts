import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Executor } from './database.js';

/**
 * Inserts `rows`, in order, as one JSON parameter; Drizzle's builder takes longer over a parameter
 * per value than PostgreSQL takes to insert it. The first row decides which columns get their
 * default. Binary columns are not supported.
 */
export async function insertRows<Table extends PgTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([key, column]) =>
    sql.identifier(column.keyAsName ? toSnakeCase(key) : column.name),
  );
  const fields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await executor.execute(sql`
    insert into ${table} (${sql.join(names, sql`, `)})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as fields (${sql.join(fields, sql`, `)})`);
}
