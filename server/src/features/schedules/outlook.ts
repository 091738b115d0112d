import {
  auditPlanner,
  type IssuedAudit,
  type ListedSchedule,
  type Page,
  reconcile,
  type ScheduleInput,
  scheduleOutlook,
  type SchedulePreview,
} from '@tierwalk/domain';
import { onePage } from '../../db/paging';
import type { PlantScope } from '../../db/plantTransaction';
import { found, sql } from '../../db/sql';
import { ISSUED_AUDIT_COLUMNS } from '../audits/store';
import { loadBank } from '../planning/bank';
import { loadBasis } from '../planning/basis';
import { listAreas } from '../plants/queries';
import { listSchedules, type StoredSchedule } from './queries';

export async function listWithOutlook({ tx, zone, now, today }: PlantScope): Promise<Page<ListedSchedule>> {
  const basis = await loadBasis(tx, zone, now);
  const bank = await loadBank(tx);
  const items = (await listSchedules(tx)).map(({ createdAt, ...schedule }) => ({
    ...schedule,
    ...scheduleOutlook(basis, schedule, bank(schedule), today),
  }));
  return onePage(items);
}

/** Who would have which audit after saving, once there are questions to ask. Stores nothing. */
export async function previewSchedule(
  { tx, zone, now, today }: PlantScope,
  input: ScheduleInput,
): Promise<SchedulePreview> {
  const { layer, areaId, questionCount } = input;
  const area = found((await listAreas(tx)).find(({ id }) => id === areaId));
  const basis = await loadBasis(tx, zone, now);
  const bank = await loadBank(tx);
  const stored = await tx<StoredSchedule>('schedules').where({ layer, areaId }).first('id', 'createdAt');
  const issued = await sql<IssuedAudit>(
    tx,
    `select ${ISSUED_AUDIT_COLUMNS} from audits a where a.schedule_id = :id and a.window_end > :now`,
    { id: stored?.id ?? null, now },
  );

  const schedule = { ...input, active: input.active && area.active, createdAt: stored?.createdAt ?? now };
  const audits = auditPlanner(basis)(schedule).flatMap((planned) => {
    const { periodKey, periodStart, periodEnd, shiftId } = planned;
    const before = issued.find((audit) => audit.periodStart === periodStart && audit.shiftId === shiftId);
    const after = before && reconcile(basis, before, { ...planned, questionCount });
    const isDue = after ? !after.cancelledAt : planned.wanted;
    return isDue
      ? { periodKey, periodStart, periodEnd, shiftId, assigneeId: (after ?? planned).assigneeId }
      : [];
  });
  return { ...scheduleOutlook(basis, schedule, bank(input), today), audits };
}
