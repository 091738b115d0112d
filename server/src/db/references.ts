import { fieldRefusal, unique } from '@tierwalk/domain';
import type { Knex } from 'knex';

/** Refuses, under its field, any id that is not a row of this plant. */
export async function requireIds(
  tx: Knex,
  table: string,
  field: string,
  ids: readonly string[],
): Promise<void> {
  const wanted = unique(ids);
  if (wanted.length === 0) return;
  const known = await tx(table).whereRaw('id = any(?)', [wanted]).pluck('id');
  if (known.length < wanted.length)
    throw fieldRefusal('not_found', field, 'This plant has no such choice. Refresh and choose again.');
}
