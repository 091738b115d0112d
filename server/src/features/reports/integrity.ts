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
import { nameById } from '../audits/nameById';
import { AUDIT_IN_REPORT, bindingsOf, FAIL_STANDS, FINDING_IN_REPORT, FINDING_NAMES } from './conditions';
import { latestOf } from './latestOf';

const COMPLETED = `a.status = 'completed' and ${AUDIT_IN_REPORT}`;

// Draws, N/As and findings give the same counts as the answers would, from a tenth of the rows.
const FAIL_RATES = `
  with parts as (
    select a.area_id, a.layer, count(*) as audits, sum(cardinality(d.question_ids)) as checks, 0 as fails
    from audits a join draws d on d.id = a.draw_id where ${COMPLETED} group by 1, 2
    union all
    select a.area_id, a.layer, 0, -count(*), 0 from audits a join answers n on n.audit_id = a.id
    where ${COMPLETED} and n.is_current and n.result = 'na' group by 1, 2
    union all
    select a.area_id, a.layer, 0, 0, count(*) from audits a join findings f on f.audit_id = a.id
    where ${COMPLETED} and ${FAIL_STANDS} group by 1, 2)
  select area_id, name as area_name, layer, sum(audits) as audits, sum(checks) as checks, sum(fails) as fails
  from parts join areas on areas.id = area_id group by position, area_id, name, layer order by position, layer`;

// A pass after the fail counts only while nothing had been done about the finding.
const DISAGREEMENTS = `
  select ${FINDING_NAMES}, f.layer, f.opened_at as failed_at, passed.*
  from findings f, lateral (
    select p.answered_at as passed_at, p.audit_id as passed_audit_id from answers p
    where p.question_id = f.question_id and p.layer = 'L1' and p.is_current and p.result = 'pass'
      and p.answered_on between f.opened_on - 1 and f.opened_on + 1
      and p.answered_at >= f.opened_at - interval '24 hours'
      and p.answered_at <= least(f.opened_at + interval '24 hours', f.contained_at, f.closed_at)
      and (select area_id from audits where id = p.audit_id) = f.area_id
    order by p.answered_at desc limit 1) passed
  where ${FINDING_IN_REPORT} and f.layer <> 'L1' and ${FAIL_STANDS}
  order by f.opened_at desc, f.number desc`;

const SECONDS_TAKEN = `date_part('epoch', a.completed_at - a.started_at)`;

const FAST_AUDITS = `
  select a.id as audit_id, a.layer, a.completed_at, cardinality(d.question_ids) as question_count,
    greatest(0, round(${SECONDS_TAKEN})) as seconds, ${nameById('a.completed_by')} as person_name,
    (select name from areas where id = a.area_id) as area_name
  from audits a join draws d on d.id = a.draw_id
  where ${COMPLETED} and cardinality(d.question_ids) >= ${TOO_FAST.questions}
    and ${SECONDS_TAKEN} < ${TOO_FAST.secondsPerQuestion} * cardinality(d.question_ids)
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
