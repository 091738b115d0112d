import type { PeopleReport, PersonCounts, ReportQuery } from '@tierwalk/domain';
import { sql } from '../../db/sql';
import { personNameOf } from '../../db/subselects';
import type { ActorScope } from '../../http/route';
import { AUDIT_COUNTS, AUDIT_IN_REPORT, bindingsOf } from './conditions';

// Whoever holds a layer has a row, so that a leader who never audits is not left off the page.
const PEOPLE = `
  with counts as (
    select a.person_id, a.layer, ${AUDIT_COUNTS} from audits a
    where ${AUDIT_IN_REPORT} and a.status in ('completed', 'missed', 'excused') group by 1, 2
    union all
    select id, unnest(layers), 0, 0, 0, 0 from users where active),
  people as (
    select person_id, layer, sum(done) as done, sum(missed) as missed, sum(excused) as excused,
      sum(synced_late) as synced_late
    from counts where layer = any(:layers) and (:everyone or person_id = :actorId) group by 1, 2)
  select p.*, coalesce(${personNameOf('p.person_id')}, 'Unassigned') as person_name, latest.*
  from people p left join lateral (
    select a.id as last_audit_id, a.completed_at as last_audit_at from audits a
    where a.person_id = p.person_id and a.layer = p.layer and a.status = 'completed'
    order by a.period_start desc, a.completed_at desc limit 1) latest on true
  order by p.layer desc, p.person_id is null, person_name, p.person_id`;

/** Leaders come first. An auditor gets only their own rows. */
export async function loadPeopleReport({ tx, actor }: ActorScope, query: ReportQuery): Promise<PeopleReport> {
  const reader = { everyone: actor.role === 'admin', actorId: actor.id };
  return { ...query, people: await sql<PersonCounts>(tx, PEOPLE, { ...bindingsOf(query), ...reader }) };
}
