import {
  type Audit,
  counted,
  describeDay,
  earlier,
  type Finding,
  findingLabel,
  firstFew,
  groupBy,
  type Instant,
  type NoticePart,
  sumOf,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { areaNameOf } from '../../db/subselects';
import { notifyAdmins } from './notify';

type Misses = Pick<Audit, 'layer' | 'periodEnd'> & { areaName: string; count: number };

async function missedAudits({ tx, now, today }: PlantScope, since: Instant): Promise<NoticePart[]> {
  const misses = await sql<Misses>(
    tx,
    `select layer, ${areaNameOf('area_id')} as area_name, count(*), min(period_end) as period_end
     from audits where status = 'missed' and cancelled_at is null and window_end > :since and window_end <= :now
     group by layer, area_id order by layer desc, count desc, area_name`,
    { since, now },
  );
  if (misses.length === 0) return [];
  const total = sumOf(misses, ({ count }) => count);
  const from = misses.reduce((first, { periodEnd }) => earlier(first, periodEnd), today);
  const places = misses.map(
    ({ layer, areaName, count }) => `${layer} ${areaName}${count > 1 ? ` (${count})` : ''}`,
  );
  return [
    {
      title: `${counted(total, 'audit')} missed`,
      text: firstFew(places),
      path: `/audits?status=missed&from=${from}&to=${today}`,
    },
  ];
}

async function overdueFindings({ tx, today }: PlantScope): Promise<NoticePart[]> {
  const overdue = await sql<Pick<Finding, 'number' | 'severity' | 'areaName'>>(
    tx,
    `select number, severity, ${areaNameOf('area_id')} as area_name from findings
     where status <> 'closed' and due_date < :today and severity in ('critical', 'high')
     order by severity, due_date, number`,
    { today },
  );
  return Array.from(
    groupBy(overdue, ({ severity }) => severity),
    ([severity, findings]) => ({
      title: `${counted(findings.length, `${severity} finding`)} overdue`,
      text: firstFew(findings.map(({ number, areaName }) => `${findingLabel(number)} in ${areaName}`)),
      path: `/findings?overdue=true&severity=${severity}`,
    }),
  );
}

/** Tells admins what was missed since the last morning, and what is serious and overdue. With neither, it says nothing. */
export async function sendDigest(scope: PlantScope, since: Instant): Promise<void> {
  const parts = [...(await missedAudits(scope, since)), ...(await overdueFindings(scope))];
  if (parts.length === 0) return;
  await notifyAdmins(scope, {
    kind: 'digest',
    occasion: scope.today,
    title: `Morning digest for ${describeDay(scope.today)}`,
    body: parts.map(({ title }) => title).join(', '),
    parts,
  });
}
