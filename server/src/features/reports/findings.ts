import {
  type AgeBand,
  ageBands,
  type Cause,
  CAUSE_LABELS,
  DAYS_TO_CLOSE,
  type FindingsReport,
  type FindingTotals,
  type ParetoBar,
  paretoBars,
  type PlantDate,
  type RecheckedFix,
  type RecheckOutcome,
  recheckOutcome,
  type ReportQuery,
  SEVERITIES,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { found, sql } from '../../db/sql';
import { UNCLOSED } from '../findings/filters';
import { loadRechecks, MAY_NOT_HAVE_HELD } from '../findings/rechecks';
import { LATEST_VERSIONS } from '../questions/queries';
import { bindingsOf, FINDING_IN_REPORT, FINDING_NAMES } from './conditions';
import { latestOf } from './latestOf';

const DEFAULT_DUE_DATE = `f.opened_on + case f.severity
  ${SEVERITIES.map((severity) => `when '${severity}' then ${DAYS_TO_CLOSE[severity]}`).join(' ')} end`;

// A device's clock may run a little ahead, so a quick move can be stamped before the fail.
const medianHoursTo = (moment: string): string =>
  `percentile_cont(0.5) within group (order by greatest(0, date_part('epoch', ${moment} - f.opened_at)))
     filter (where ${moment} is not null) / 3600`;

async function loadTotals({ tx, today }: PlantScope, query: ReportQuery): Promise<FindingTotals> {
  const [totals] = await sql<FindingTotals>(
    tx,
    `select count(*) as opened, count(f.closed_on) as closed,
       count(*) filter (where f.closed_on <= ${DEFAULT_DUE_DATE}) as closed_in_time,
       count(*) filter (where f.status = 'closed' or ${DEFAULT_DUE_DATE} < :today) as judged,
       ${medianHoursTo('f.contained_at')} as median_hours_to_contain,
       ${medianHoursTo('f.closed_at')} as median_hours_to_close
     from findings f where ${FINDING_IN_REPORT}`,
    { ...bindingsOf(query), today },
  );
  return found(totals);
}

async function loadAges({ tx, today }: PlantScope, query: ReportQuery): Promise<AgeBand[]> {
  const days = await sql<{ openedOn: PlantDate; count: number }>(
    tx,
    `select f.opened_on, count(*) from findings f where ${UNCLOSED} and f.layer = any(:layers) group by 1`,
    bindingsOf(query),
  );
  return ageBands(days, today);
}

async function loadPareto({ tx }: PlantScope, query: ReportQuery): Promise<FindingsReport['pareto']> {
  const countsBy = (column: string): string =>
    `(select f.${column} as key, count(*) from findings f where ${FINDING_IN_REPORT} group by 1) counts`;
  const parts = (text: string): Promise<ParetoBar[]> => sql(tx, text, bindingsOf(query));
  const areas = await parts(
    `select key, name as label, count from areas join ${countsBy('area_id')} on key = id`,
  );
  const categories = await parts(
    `select v.category as key, coalesce(v.category, 'No category') as label, count
     from ${LATEST_VERSIONS} join ${countsBy('question_id')} on key = q.id`,
  );
  const causes = await sql<{ key: Cause | null; count: number }>(
    tx,
    `select * from ${countsBy('cause')}`,
    bindingsOf(query),
  );
  return {
    area: paretoBars(areas),
    category: paretoBars(categories),
    cause: paretoBars(
      causes.map(({ key, count }) => ({ key, count, label: key ? CAUSE_LABELS[key] : 'No cause recorded' })),
    ),
  };
}

const RECHECKED = 'f.recheck_count > 0 and f.closed_on between :from and :to and f.layer = any(:layers)';

async function loadRecheckedFixes(
  { tx }: PlantScope,
  query: ReportQuery,
): Promise<FindingsReport['rechecks']> {
  const { count, latest } = await latestOf<
    Pick<RecheckedFix, 'findingId' | 'number' | 'questionText' | 'areaName'>
  >(
    tx,
    `select ${FINDING_NAMES} from findings f where ${RECHECKED} order by f.closed_at desc, f.number desc`,
    bindingsOf(query),
  );
  const doubtful = await sql<{ findingId: string }>(
    tx,
    `select f.id as finding_id from findings f where ${RECHECKED} and (${MAY_NOT_HAVE_HELD})`,
    bindingsOf(query),
  );
  const rechecks = await loadRechecks(
    tx,
    [...latest, ...doubtful].map(({ findingId }) => findingId),
  );
  const tally = (outcome: RecheckOutcome): number =>
    rechecks.filter((recheck) => recheckOutcome(recheck) === outcome).length;
  const [failed, waiting] = [tally('failed'), tally('waiting')];
  return {
    count,
    held: count - failed - waiting,
    failed,
    waiting,
    latest: latest.map((fix) => ({
      ...fix,
      ...found(rechecks.find(({ findingId }) => findingId === fix.findingId)),
    })),
  };
}

export async function loadFindingsReport(scope: PlantScope, query: ReportQuery): Promise<FindingsReport> {
  return {
    ...query,
    ...(await loadTotals(scope, query)),
    unclosedByAge: await loadAges(scope, query),
    pareto: await loadPareto(scope, query),
    rechecks: await loadRecheckedFixes(scope, query),
  };
}
