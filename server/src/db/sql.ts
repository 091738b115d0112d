import { Refusal } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { camelKeys, snakeKeys } from './names';

type Bindings = Record<string, unknown>;

const BINDING = /(?<!:):(\w+)/g;

async function rowsOf<Row>(query: Knex.Raw): Promise<Row[]> {
  const result: { rows: object[] } = await query;
  return result.rows.map(camelKeys<Row>);
}

/**
 * Runs SQL with `:named` bindings, for what the query builder says less clearly.
 * Statements that a transaction starts together, here or by `prepared`, run in that order and share one round trip.
 */
export function sql<Row>(db: Knex, text: string, bindings: Bindings = {}): Promise<Row[]> {
  // Without the space, Knex takes the cast in `null::audits` for a binding named `audits`.
  return rowsOf(db.raw(text.replaceAll('::', ':: '), bindings as Knex.ValueDict));
}

/** A statement on a hot path: its text is worked out once, and PostgreSQL plans it once per connection. */
export function prepared<Row>(name: string, named: string): (db: Knex, bindings: Bindings) => Promise<Row[]> {
  const keys: string[] = [];
  const text = named.replace(BINDING, (_match, key: string) => `$${keys.indexOf(key) + 1 || keys.push(key)}`);
  return (db, bindings) =>
    rowsOf(db.raw(name).options({ name, text, values: keys.map((key) => bindings[key]) }));
}

/**
 * SQL for the rows whose column holds one of a binding's ids, in the order of the ids, for a prepared statement.
 * With `= any(…)`, PostgreSQL would either plan it anew each time, or keep a scan that suited an empty table.
 */
export function lookUp(table: string, column: string, ids: string, lock = ''): string {
  return `(select found.* from unnest((select ${ids}::uuid[])) wanted,
    lateral (select * from ${table} where ${column} = wanted offset 0 ${lock}) found)`;
}

/** Any number of rows as one binding, for `json_populate_recordset`. */
export function recordset(rows: Iterable<object>): string {
  return JSON.stringify(Array.from(rows, snakeKeys));
}

/** Another plant's rows are invisible, so they are not found either. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
