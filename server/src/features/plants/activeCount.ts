import { fieldRefusal, LIMITS } from '@tierwalk/domain';
import type { Knex } from 'knex';

/** Call it after a change: a refusal undoes one that leaves the plant with none, or with too many. */
export async function requireActiveCount(tx: Knex, table: 'shifts' | 'areas', field: string): Promise<void> {
  const { length } = await tx(table).where({ active: true }).pluck('id');
  if (length === 0)
    throw fieldRefusal('invalid', field, `This is the last of the plant’s ${table}. Add another first.`);
  if (length > LIMITS[table])
    throw fieldRefusal('invalid', field, `A plant can have at most ${LIMITS[table]} active ${table}`);
}
