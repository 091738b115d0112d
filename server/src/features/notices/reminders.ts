import {
  addTime,
  type Audit,
  describeDay,
  firstFew,
  groupBy,
  isReminderDay,
  SHIFT_REMINDER_LEAD,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, recordset, sql } from '../../db/sql';
import { loadCalendar } from '../planning/basis';
import { type NewNotice, notify } from './notify';
import { isRunning } from './timing';

interface OpenAudit extends Pick<Audit, 'layer' | 'areaId' | 'periodEnd' | 'windowEnd'> {
  auditId: string;
  userId: string;
  areaName: string;
}

const unreminded = (condition: string): string => `
  select a.id as audit_id, a.assignee_id as user_id, a.layer, a.area_id, a.period_end, a.window_end, areas.name as area_name
  from audits a join areas on areas.id = a.area_id
  where ${condition} and a.window_start <= :now and a.window_end > :now
    and a.status in ('scheduled', 'in_progress') and a.cancelled_at is null
    and (select active from users where id = a.assignee_id)
    and (select 1 from reminders where audit_id = a.id and user_id = a.assignee_id) is null
  order by areas.position, a.id`;

const endingShiftAudits = prepared<OpenAudit>(
  'ending_shift_audits',
  unreminded(`a.layer = 'L1' and a.window_end <= :soon`),
);

/** Gives the audits that this transaction is the first to remind of. */
async function claim(tx: Knex, audits: OpenAudit[]): Promise<OpenAudit[]> {
  const rows = await sql<Pick<OpenAudit, 'auditId'>>(
    tx,
    `insert into reminders (audit_id, user_id)
     select audit_id, user_id from json_populate_recordset(null::reminders, :audits)
     on conflict do nothing returning audit_id`,
    { audits: recordset(audits) },
  );
  const claimed = new Set(rows.map(({ auditId }) => auditId));
  return audits.filter(({ auditId }) => claimed.has(auditId));
}

function noticeOf({ zone }: PlantScope, audits: [OpenAudit, ...OpenAudit[]]): NewNotice {
  const [{ auditId, userId, layer, areaName, periodEnd, windowEnd }] = audits;
  const deadline = layer === 'L1' ? zone.wallTimeAt(windowEnd).time : describeDay(periodEnd);
  const reminder = { userId, kind: 'reminder', occasion: auditId } as const;
  if (audits.length === 1) {
    const title = `Your ${layer} audit of ${areaName} is due by ${deadline}`;
    return { ...reminder, auditId, title, body: 'Submit it by then, or it counts as missed.' };
  }
  return {
    ...reminder,
    title: `${audits.length} of your ${layer} audits are due by ${deadline}`,
    body: `Still to submit: ${firstFew(audits.map((audit) => audit.areaName))}.`,
  };
}

/** A person's audits that end together share one notice. */
async function remind(scope: PlantScope, audits: OpenAudit[]): Promise<void> {
  if (audits.length === 0) return;
  const claimed = await claim(scope.tx, audits);
  const groups = groupBy(claimed, ({ userId, layer, windowEnd }) => `${userId} ${layer} ${windowEnd}`);
  await notify(
    scope,
    Array.from(groups.values(), (group) => noticeOf(scope, group)),
  );
}

export async function remindOfShiftAudits(scope: PlantScope): Promise<void> {
  if (!isRunning(scope)) return;
  const { tx, now } = scope;
  await remind(scope, await endingShiftAudits(tx, { now, soon: addTime(now, SHIFT_REMINDER_LEAD) }));
}

export async function remindOfLongerAudits(scope: PlantScope): Promise<void> {
  const { tx, now, today } = scope;
  const open = await sql<OpenAudit>(tx, unreminded(`a.layer <> 'L1'`), { now });
  const calendar = await loadCalendar(tx, today);
  await remind(
    scope,
    open.filter((audit) => isReminderDay(calendar, audit, today)),
  );
}
