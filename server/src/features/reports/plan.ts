import { type GridAudit, type PlanGrid, planGrid, type ReportQuery } from '@tierwalk/domain';
import { sql } from '../../db/sql';
import type { ActorScope } from '../../http/route';
import { AUDIT_IN_REPORT, bindingsOf } from './conditions';
import { loadSetup } from './setup';

/** Plan against actual for one layer: L1, unless the query names another. */
export async function loadPlanGrid(
  scope: ActorScope,
  { from, to, layer = 'L1' }: ReportQuery,
): Promise<PlanGrid> {
  const query = { from, to, layer };
  const audits = await sql<GridAudit>(
    scope.tx,
    `select a.id, a.area_id, a.shift_id, a.period_start, a.status, a.excuse_reason, a.assignee_id, a.started_by,
       a.completed_by, (select 1 from findings where audit_id = a.id limit 1) is not null as has_findings
     from audits a where ${AUDIT_IN_REPORT}`,
    bindingsOf(query),
  );
  return planGrid(await loadSetup(scope), audits, query, scope.actor);
}
