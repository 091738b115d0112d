import {
  auditPlanner,
  type Instant,
  isUnfinished,
  type Period,
  type PlanningBasis,
  reconcile,
  withHandovers,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { recordset, sql } from '../../db/sql';
import { updateAudits } from '../audits/store';
import { listHandovers } from '../handovers/queries';
import { listSchedules } from '../schedules/queries';
import type { Bank } from './bank';
import { LIVE_AUDIT_COLUMNS, type LiveAudit, lockLiveAudits } from './liveAudits';

const slotOf = ({ scheduleId, shiftId, periodStart }: Period & { scheduleId: string }): string =>
  `${scheduleId} ${shiftId} ${periodStart}`;

/** An unfinished audit is missed when its window ends, unless the plant's access ended before it could be begun. */
function settle(audit: LiveAudit, now: Instant, accessEndsAt: Instant): LiveAudit {
  if (audit.cancelledAt || audit.windowEnd > now || !isUnfinished(audit.status)) return audit;
  const blocked = !audit.startedAt && audit.windowEnd > accessEndsAt;
  return blocked ? { ...audit, cancelledAt: audit.windowEnd } : { ...audit, status: 'missed' };
}

function differs(audit: LiveAudit, before: LiveAudit | undefined): boolean {
  return (
    audit !== before &&
    (Object.keys(audit) as (keyof LiveAudit)[]).some((key) => audit[key] !== before?.[key])
  );
}

async function insertAudits(tx: Knex, audits: readonly object[]): Promise<LiveAudit[]> {
  if (audits.length === 0) return [];
  const columns = `schedule_id, layer, area_id, shift_id, assignee_id, question_count,
    period_key, period_start, period_end, window_start, window_end`;
  return sql(
    tx,
    `insert into audits as a (${columns}) select ${columns} from json_populate_recordset(null::audits, :audits)
     returning ${LIVE_AUDIT_COLUMNS}`,
    { audits: recordset(audits) },
  );
}

/** Makes the stored audits match what the schedules want, and gives the recent and coming ones. */
export async function generateAudits(
  tx: Knex,
  basis: PlanningBasis,
  bank: Bank,
  accessEndsAt: Instant,
): Promise<LiveAudit[]> {
  const planFor = auditPlanner(basis);
  const activeAreas = new Set<string>(await tx('areas').where({ active: true }).pluck('id'));
  const plan = (await listSchedules(tx)).flatMap((schedule) => {
    const { id: scheduleId, layer, areaId, questionCount } = schedule;
    const active = schedule.active && activeAreas.has(areaId) && bank(schedule).length > 0;
    return planFor({ ...schedule, active }).map((planned) => ({
      scheduleId,
      layer,
      areaId,
      questionCount,
      ...planned,
    }));
  });
  const planned = new Map(plan.map((audit) => [slotOf(audit), audit]));

  const existing = await lockLiveAudits(tx, basis.since);
  const taken = new Set(existing.map(slotOf));
  const added = await insertAudits(
    tx,
    plan.filter((audit) => audit.wanted && !taken.has(slotOf(audit))),
  );
  const handovers = added.length > 0 ? await listHandovers(tx, basis.zone.wallTimeAt(basis.since).date) : [];
  const stored = existing.concat(added);
  const assigned = existing.concat(added.map((audit) => withHandovers(basis, audit, handovers)));

  const audits = assigned.map((audit) =>
    settle(reconcile(basis, audit, planned.get(slotOf(audit))), basis.now, accessEndsAt),
  );
  await updateAudits(
    tx,
    audits.filter((audit, index) => differs(audit, stored[index])),
  );
  return audits;
}
