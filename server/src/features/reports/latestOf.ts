import { type Latest, LIMITS } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';

/** The first rows of a `select` that is ordered newest first, and how many it has in all. */
export async function latestOf<Row>(
  tx: Knex,
  select: string,
  bindings: Record<string, unknown>,
): Promise<Latest<Row>> {
  const counting = select.replace('select', 'select count(*) over () as total,');
  const rows = await sql<Row & { total: number }>(tx, `${counting} limit ${LIMITS.reportExamples}`, bindings);
  return { count: rows[0]?.total ?? 0, latest: rows.map(({ total, ...row }) => row as Row) };
}
