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

const SECONDS_TAKEN = `date_part('epoch', a.completed_at - a.started_at)`;
const QUESTIONS_ASKED = 'cardinality(d.question_ids)';

// Draws, N/As and findings give the counts that the answers would, from a tenth of the rows.
const COMPLETED_AUDITS = `
  with done as materialized (
    select a.id, a.area_id, a.layer, ${QUESTIONS_ASKED} as questions, ${SECONDS_TAKEN} as seconds
    from audits a join draws d on d.id = a.draw_id where a.status = 'completed' and ${AUDIT_IN_REPORT}),
  asked as (
    select area_id, layer, count(*) as audits, sum(questions) as questions, array_agg(id) filter (
      where questions >= ${TOO_FAST.questions} and seconds < ${TOO_FAST.secondsPerQuestion} * questions) as fast_ids
    from done group by 1, 2),
  not_passed as (
    select area_id, layer, count(*) filter (where failed) as fails, count(*) filter (where not failed) as skipped
    from done join (
      select audit_id, false as failed from answers where is_current and result = 'na'
      union all
      select f.audit_id, true from findings f where ${FAIL_STANDS}) results on audit_id = done.id
    group by 1, 2)
  select area_id, name as area_name, layer, audits, questions - coalesce(skipped, 0) as checks,
    coalesce(fails, 0) as fails, fast_ids
  from asked left join not_passed using (area_id, layer) join areas on areas.id = area_id
  order by position, layer`;

// A pass after the fail counts only while nothing had been done about the finding.
// The dates are worked out first: under row-level security, arithmetic is no index condition.
const DISAGREEMENTS = `
  select ${FINDING_NAMES}, f.layer, f.opened_at as failed_at, passed.*
  from (
    with higher as materialized (
      select f.*, f.opened_on - 1 as day_before, f.opened_on + 1 as day_after from findings f
      where ${FINDING_IN_REPORT} and f.layer <> 'L1' and ${FAIL_STANDS})
    select * from higher) f,
  lateral (
    select p.answered_at as passed_at, p.audit_id as passed_audit_id from answers p
    where p.question_id = f.question_id and p.layer = 'L1' and p.is_current and p.result = 'pass'
      and p.answered_on between f.day_before and f.day_after
      and p.answered_at >= f.opened_at - interval '24 hours'
      and p.answered_at <= least(f.opened_at + interval '24 hours', f.contained_at, f.closed_at)
      and (select area_id from audits where id = p.audit_id) = f.area_id
    order by p.answered_at desc limit 1) passed
  order by f.opened_at desc, f.number desc`;

const FAST_AUDITS = `
  select a.id as audit_id, a.layer, a.completed_at, greatest(0, round(${SECONDS_TAKEN})) as seconds,
    (select ${QUESTIONS_ASKED} from draws d where d.id = a.draw_id) as question_count,
    (select name from areas where id = a.area_id) as area_name, ${nameById('a.completed_by')} as person_name
  from audits a where a.id = any(:ids) order by a.completed_at desc, a.id`;

/** Facts that show whether audits are really walked. It compares the layers, so it takes none. */
export async function loadIntegrityReport(
  { tx }: PlantScope,
  { from, to }: DateRange,
): Promise<IntegrityReport> {
  const bindings = bindingsOf({ from, to });
  const rates = await sql<FailRate & { fastIds: string[] | null }>(tx, COMPLETED_AUDITS, bindings);
  const auditCount = sumOf(rates, ({ audits }) => audits);
  if (auditCount < ENOUGH.audits) {
    const none = { count: 0, latest: [] };
    return { from, to, auditCount, failRates: [], disagreements: none, fastAudits: none };
  }
  return {
    from,
    to,
    auditCount,
    failRates: rates.filter(({ checks }) => checks >= ENOUGH.checks).map(({ fastIds, ...rate }) => rate),
    disagreements: await latestOf<Disagreement>(tx, DISAGREEMENTS, bindings),
    fastAudits: await latestOf<FastAudit>(tx, FAST_AUDITS, {
      ids: rates.flatMap(({ fastIds }) => fastIds ?? []),
    }),
  };
}
