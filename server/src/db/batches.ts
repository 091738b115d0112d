import type { Knex } from 'knex';
import { sql } from './sql';

/** Reads a query of any length through a cursor, which ends with the transaction. One for each transaction. */
export async function* inBatches<Row>(
  tx: Knex.Transaction,
  query: Knex.QueryBuilder,
  size: number,
): AsyncGenerator<Row[]> {
  await tx.raw('declare batches no scroll cursor for ?', [query]);
  const fetch = (): Promise<Row[]> => sql<Row>(tx, `fetch ${size} from batches`);
  let rows = await fetch();
  while (rows.length > 0) {
    // PostgreSQL reads the next batch while this one is used. Its failure is met below, unless the reader has left.
    const next = fetch();
    next.catch(() => undefined);
    yield rows;
    rows = await next;
  }
}
