import { earliestPeriodStart, layersOf, type ReportQuery } from '@tierwalk/domain';
import { areaNameOf, questionTextOf } from '../../db/subselects';

/** What the SQL below binds. */
export function bindingsOf(query: ReportQuery): Record<string, unknown> {
  const { from, to } = query;
  return { from, to, firstStart: earliestPeriodStart(from), layers: layersOf(query) };
}

/** Over `audits a`: those that a report counts. */
export const AUDIT_IN_REPORT = `a.cancelled_at is null and a.layer = any(:layers)
  and a.period_start between :firstStart and :to and a.period_end >= :from`;

/** Over `audits a`: the API's AuditCounts. */
export const AUDIT_COUNTS = `count(*) filter (where a.status = 'completed') as done,
  count(*) filter (where a.status = 'missed') as missed,
  count(*) filter (where a.status = 'excused') as excused,
  count(*) filter (where a.synced_late) as synced_late`;

/** Over `findings f`: those that opened in the range. */
export const FINDING_IN_REPORT = 'f.opened_on between :from and :to and f.layer = any(:layers)';

/** Over `findings f`: what a report's row calls it. */
export const FINDING_NAMES = `f.id as finding_id, f.number, ${areaNameOf('f.area_id')} as area_name,
  ${questionTextOf('f')} as question_text`;
