import { sql } from 'drizzle-orm';

import type { Database } from '../src/common/database/database.js';

/** Lists the tables, of every schema, in which some row contains one of `texts` in any column. */
export async function listTablesContaining(database: Database, texts: string[]): Promise<string[]> {
  const { rows: tables } = await database.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  const containsText = sql.join(
    texts.map((text) => sql`strpos(lower(scanned_row::text), lower(${text})) > 0`),
    sql` or `,
  );
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rows } = await database.execute(
      sql`select from ${sql.raw(name)} as scanned_row where ${containsText} limit 1`,
    );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

/** Lists the tables that have a foreign key to `users`, named as in `listTablesContaining`. */
export async function listTablesReferencingUsers(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ name: string }>(sql`
    select distinct format('%s.%s', connamespace::regnamespace, conrelid::regclass) as name
    from pg_constraint where confrelid = 'users'::regclass order by name`);
  return rows.map(({ name }) => name);
}
