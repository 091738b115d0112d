import type { Handover, PlantDate } from '@tierwalk/domain';
import type { Knex } from 'knex';

export const HANDOVER_COLUMNS = ['id', 'fromUserId', 'toUserId', 'from', 'to', 'handedBy', 'handedAt'];

/** Those that last until a date or longer, in the order in which they were made. */
export function listHandovers(tx: Knex, until: PlantDate): Promise<Handover[]> {
  return tx('handovers').select(HANDOVER_COLUMNS).where('to', '>=', until).orderBy('position');
}
