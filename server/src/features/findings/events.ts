import type { FindingEvent } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, recordset } from '../../db/sql';
import { announceEvents } from '../notices/announceEvents';

const COLUMNS = 'id, finding_id, kind, "from", "to", old_value, new_value, note, by_user_id, at';
const insertEvents = prepared(
  'insert_finding_events',
  `insert into finding_events (${COLUMNS}) select ${COLUMNS} from json_populate_recordset(null::finding_events, :events)`,
);

/** Adds to findings' history, and tells the people whom each event concerns. */
export async function recordEvents(scope: PlantScope, events: readonly FindingEvent[]): Promise<void> {
  if (events.length === 0) return;
  await Promise.all([insertEvents(scope.tx, { events: recordset(events) }), announceEvents(scope, events)]);
}
