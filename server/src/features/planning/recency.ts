import type { Knex } from 'knex';
import { sql } from '../../db/sql';

/** Notes when each question was last answered. Sync only flags its audit, which keeps this off the hot path. */
export async function updateRecency(tx: Knex, lockedAuditIds: string[]): Promise<void> {
  await sql(
    tx,
    `with flagged as (
       update audits set recency_pending = false where recency_pending and id = any(:lockedAuditIds)
       returning id, area_id)
     insert into question_recency (area_id, layer, question_id, answered_at)
     select f.area_id, a.layer, a.question_id, max(a.answered_at)
     from flagged f join answers a on a.audit_id = f.id group by 1, 2, 3
     on conflict (plant_id, area_id, layer, question_id) do update
       set answered_at = greatest(question_recency.answered_at, excluded.answered_at)`,
    { lockedAuditIds },
  );
}

/** By schedule, then by question: when it was last answered in that area and layer, in milliseconds. */
export async function loadRecency(
  tx: Knex,
  scheduleIds: string[],
): Promise<Map<string, Map<string, number>>> {
  const rows = await sql<{ id: string; times: Record<string, number> }>(
    tx,
    `select s.id, json_object_agg(r.question_id, date_part('epoch', r.answered_at) * 1000) as times
     from schedules s join question_recency r on r.area_id = s.area_id and r.layer = s.layer
     where s.id = any(:scheduleIds) group by s.id`,
    { scheduleIds },
  );
  return new Map(rows.map(({ id, times }) => [id, new Map(Object.entries(times))]));
}
