import { fieldRefusal, type Page, type PageQuery } from '@tierwalk/domain';
import type { Knex } from 'knex';
import * as yup from 'yup';

export interface SortKey<Row> {
  /** The SQL to sort by. */
  column: string;
  /** Where a row holds that value. */
  key: keyof Row;
  /** What a cursor may hold in its place. */
  schema: yup.Schema;
}

/** Keys that together are unique, all in one direction. */
export interface Order<Row> {
  direction: 'asc' | 'desc';
  keys: SortKey<Row>[];
}

function readCursor<Row>(cursor: string, keys: SortKey<Row>[]): Knex.Value[] {
  try {
    const values = yup
      .array()
      .required()
      .validateSync(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    if (values.join().includes('\0')) throw new RangeError('NUL in a cursor');
    return keys.map(({ schema }, index) => schema.defined().validateSync(values[index], { strict: true }));
  } catch {
    throw fieldRefusal(
      'invalid',
      'cursor',
      'This cursor is not from this list. Start again from its first page.',
    );
  }
}

/** Keyset paging: a deep page costs what the first does, and new rows shift nothing. */
export async function pageOf<Row>(
  query: Knex.QueryBuilder,
  { direction, keys }: Order<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = keys.map(({ column }) => column);
  if (cursor) {
    const past = direction === 'asc' ? '>' : '<';
    query.whereRaw(`(${columns.join()}) ${past} (${keys.map(() => '?').join()})`, readCursor(cursor, keys));
  }
  const rows: Row[] = await query
    .orderByRaw(columns.map((column) => `${column} ${direction}`).join())
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const next = last
    ? Buffer.from(JSON.stringify(keys.map(({ key }) => last[key]))).toString('base64url')
    : null;
  return { items: rows.slice(0, limit), next };
}

/** For a list that is short enough to send whole. */
export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, next: null });

export interface Positioned {
  position: number;
}

/** For a table that numbers its rows as they are added. */
export const NEWEST_FIRST = {
  direction: 'desc',
  keys: [
    {
      column: 'position',
      key: 'position',
      schema: yup.number().integer().min(1).max(Number.MAX_SAFE_INTEGER),
    },
  ],
} satisfies Order<Positioned>;
