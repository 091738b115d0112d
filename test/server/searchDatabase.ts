import type { Knex } from 'knex';
import { sql } from '@/server/src/db/sql';

/** The tables, of any schema, in which any column holds some text, in any letter case. */
export async function tablesHolding(db: Knex, text: string): Promise<string[]> {
  const tables = await sql<{ name: string }>(
    db,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await sql(
      db,
      `select from ${name} whole_row where strpos(lower(whole_row::text), lower(:text)) > 0`,
      { text },
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}
