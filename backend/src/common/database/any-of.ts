import { type Column, type SQL, sql } from 'drizzle-orm';

/** Like `inArray`, with one parameter for any number of `values`. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
