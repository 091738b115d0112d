import { randomUUID } from 'node:crypto';
import type { Finding, FindingEvent } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, recordset } from '../../db/sql';
import type { ActorScope } from '../../http/route';
import { announceEvents } from '../notices/announceEvents';

export type EventDetails = Partial<FindingEvent> & Pick<FindingEvent, 'kind'>;

const COLUMNS = 'id, finding_id, kind, "from", "to", old_value, new_value, note, by_user_id, at';
const insertEvents = prepared(
  'insert_finding_events',
  `insert into finding_events (${COLUMNS}) select ${COLUMNS} from json_populate_recordset(null::finding_events, :events)`,
);

/** Something that the actor does now. Unless it says so, it leaves the finding's status as it is. */
export function newEvent(
  { actor, now }: ActorScope,
  { id, status }: Pick<Finding, 'id' | 'status'>,
  event: EventDetails,
): FindingEvent {
  const unchanged = { from: status, to: status, oldValue: null, newValue: null, note: '' };
  return { ...unchanged, id: randomUUID(), findingId: id, byUserId: actor.id, at: now, ...event };
}

/** Adds to findings' history, and tells the people whom each event concerns. */
export async function recordEvents(scope: PlantScope, events: readonly FindingEvent[]): Promise<void> {
  if (events.length === 0) return;
  await Promise.all([insertEvents(scope.tx, { events: recordset(events) }), announceEvents(scope, events)]);
}
