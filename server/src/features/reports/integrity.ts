import {
  type DateRange,
  type Disagreement,
  ENOUGH,
  type FailRate,
  type FastAudit,
  type IntegrityReport,
  sumOf,
  TOO_FAST,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { areaNameOf, personNameOf } from '../../db/subselects';
import { FAIL_STANDS } from '../findings/filters';
import { AUDIT_IN_REPORT, bindingsOf, FINDING_IN_REPORT, FINDING_NAMES } from './conditions';
import { latestOf } from './latestOf';

const COMPLETED = `a.status = 'completed' and ${AUDIT_IN_REPORT}`;

// N/As and findings give the same counts as the answers would, from a tenth of the rows.
const FAIL_RATES = `
  with skipped as (select audit_id, count(*) from answers where is_current and result = 'na' group by 1),
  failed as (select audit_id, count(*) from findings f where f.opened_on >= :firstStart and ${FAIL_STANDS} group by 1),
  rates as (
    select a.area_id, a.layer, count(*) as audits, sum(a.question_count) - coalesce(sum(skipped.count), 0) as checks,
      coalesce(sum(failed.count), 0) as fails
    from audits a left join skipped on skipped.audit_id = a.id left join failed on failed.audit_id = a.id
    where ${COMPLETED} group by 1, 2)
  select rates.*, name as area_name from rates join areas on areas.id = area_id order by position, layer`;

// A pass after the fail counts only while nothing had been done about the finding.
// The dates are worked out first, behind `offset 0`:
// under row-level security, a condition with arithmetic in it uses no index.
const DISAGREEMENTS = `
  select ${FINDING_NAMES}, f.layer, f.opened_at as failed_at, passed.*
  from (
    select f.*, f.opened_on - 1 as day_before, f.opened_on + 1 as day_after
    from findings f where ${FINDING_IN_REPORT} and f.layer <> 'L1' and ${FAIL_STANDS} offset 0) f,
  lateral (
    select p.answered_at as passed_at, p.audit_id as passed_audit_id from answers p
    where p.question_id = f.question_id and p.layer = 'L1' and p.is_current and p.result = 'pass'
      and p.answered_on between f.day_before and f.day_after
      and p.answered_at >= f.opened_at - interval '24 hours'
      and p.answered_at <= least(f.opened_at + interval '24 hours', f.contained_at, f.closed_at)
      and (select area_id from audits where id = p.audit_id) = f.area_id
    order by p.answered_at desc limit 1) passed
  order by f.opened_at desc, f.number desc`;

const SECONDS_TAKEN = `date_part('epoch', a.completed_at - a.started_at)`;

const FAST_AUDITS = `
  select a.id as audit_id, a.layer, a.completed_at, a.question_count,
    greatest(0, round(${SECONDS_TAKEN})) as seconds, ${personNameOf('a.completed_by')} as person_name,
    ${areaNameOf('a.area_id')} as area_name
  from audits a
  where ${COMPLETED} and a.question_count >= ${TOO_FAST.questions}
    and ${SECONDS_TAKEN} < ${TOO_FAST.secondsPerQuestion} * a.question_count
  order by a.completed_at desc, a.id`;

/** Facts that show whether audits are really walked. It compares the layers, so it takes none. */
export async function loadIntegrityReport(
  { tx }: PlantScope,
  { from, to }: DateRange,
): Promise<IntegrityReport> {
  const bindings = bindingsOf({ from, to });
  const rates = await sql<FailRate>(tx, FAIL_RATES, bindings);
  const auditCount = sumOf(rates, ({ audits }) => audits);
  if (auditCount < ENOUGH.audits) {
    const none = { count: 0, latest: [] };
    return { from, to, auditCount, failRates: [], disagreements: none, fastAudits: none };
  }
  return {
    from,
    to,
    auditCount,
    failRates: rates.filter(({ checks }) => checks >= ENOUGH.checks),
    disagreements: await latestOf<Disagreement>(tx, DISAGREEMENTS, bindings),
    fastAudits: await latestOf<FastAudit>(tx, FAST_AUDITS, bindings),
  };
}
