import { counted, daysBetween, type PlantDate } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, sql } from '../../db/sql';
import { notify } from './notify';
import { type Subject, SUBJECTS } from './subjects';
import { isRunning, morningOf } from './timing';

const unannounced = prepared<{ id: string }>(
  'unannounced_due_findings',
  `select f.id from findings f
   where f.status <> 'closed' and f.due_date <= :today
     and (f.id, f.owner_id) not in (select finding_id, user_id from notices where kind = 'due' and at >= :morning)`,
);

function titleOf({ label, areaName, dueDate }: Subject, today: PlantDate): string {
  const days = daysBetween(dueDate, today);
  return `${label} in ${areaName} is ${days > 0 ? `${counted(days, 'day')} overdue` : 'due today'}`;
}

/** From 08:00 on, tells owners of each finding that is due or overdue: once per finding, owner and date. */
export async function announceDueFindings(scope: PlantScope): Promise<void> {
  if (!isRunning(scope) || scope.now < morningOf(scope)) return;
  const { tx, today } = scope;
  const findingIds = (await unannounced(tx, { today, morning: morningOf(scope) })).map(({ id }) => id);
  if (findingIds.length === 0) return;
  // In one order, so that two processes inserting the same notices cannot deadlock.
  const findings = await sql<Subject>(tx, `${SUBJECTS} order by f.number`, { findingIds });
  await notify(
    scope,
    findings.map((finding) => ({
      userId: finding.ownerId,
      kind: 'due',
      occasion: `${finding.id} ${today}`,
      findingId: finding.id,
      title: titleOf(finding, today),
      body: finding.description,
    })),
  );
}
