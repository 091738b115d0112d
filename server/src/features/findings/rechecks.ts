import { LAYERS, type PlantDate, type Recheck, recheckOutcome } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';

/** A revised answer shares the finding that its audit opened earlier. */
const LONGEST_AUDIT_DAYS = 31;

// Layer by layer, the index gives answers by date, so the search stops on the day that completes the count.
const PROGRESS = `
  select f.id as finding_id, f.question_id, f.area_id, f.recheck_count as wanted, since.results, since.finding_ids
  from findings f, lateral (
    select array_agg(result order by answered_at) as results, array_agg(finding_id order by answered_at) as finding_ids
    from (
      select a.* from unnest(cast(:layers as text[])) asked_in, lateral (
        select result, finding_id, answered_at from answers
        where question_id = f.question_id and layer = asked_in and answered_on >= f.closed_on
          and is_current and result <> 'na' and answered_at >= f.closed_at
          and audit_id <> f.audit_id and (select area_id from audits where id = answers.audit_id) = f.area_id
        order by answered_on fetch first (f.recheck_count) rows with ties) a
      order by a.answered_at limit f.recheck_count) answered) since
  where f.status = 'closed' and f.recheck_count > 0`;

/**
 * Over `findings f`, closed with a recheck. Where this is false the fix has held, and its answers need not be read:
 * it was settled, and no later fail had opened a finding by then. A device's clock may run a little into the next day.
 * Under row-level security, arithmetic bounds an index scan only from inside a sub-select.
 */
export const MAY_NOT_HAVE_HELD = `f.recheck_pending or exists (
  select from findings again where again.question_id = f.question_id and again.area_id = f.area_id and again.id <> f.id
    and again.opened_on between (select f.closed_on - ${LONGEST_AUDIT_DAYS}) and (select f.recheck_settled_on + 1)
    and (select answered_at from answers where id = again.answer_id) >= f.closed_at)`;

type Progress = Omit<Recheck, 'held' | 'failedFindingId'> & {
  results: string[] | null;
  findingIds: (string | null)[] | null;
};

function toRecheck({ results, findingIds, ...recheck }: Progress): Recheck {
  const failed = results?.indexOf('fail') ?? -1;
  return {
    ...recheck,
    held: failed < 0 ? (results?.length ?? 0) : failed,
    failedFindingId: findingIds?.[failed] ?? null,
  };
}

/** Whether the fix held, for those of some findings that were closed with a recheck. */
export async function loadRechecks(tx: Knex, findingIds: readonly string[]): Promise<Recheck[]> {
  if (findingIds.length === 0) return [];
  const rows = await sql<Progress>(tx, `${PROGRESS} and f.id = any(:findingIds) order by f.number`, {
    findingIds,
    layers: LAYERS,
  });
  return rows.map(toRecheck);
}

/** Gives the rechecks that still wait for answers, and stops following the rest. */
export async function settleRechecks(tx: Knex, today: PlantDate): Promise<Recheck[]> {
  const rechecks = await loadRechecks(tx, await tx('findings').whereRaw('recheck_pending').pluck('id'));
  const waiting = rechecks.filter((recheck) => recheckOutcome(recheck) === 'waiting');
  const settled = rechecks.filter((recheck) => !waiting.includes(recheck)).map(({ findingId }) => findingId);
  if (settled.length > 0)
    await tx('findings').whereIn('id', settled).update({ recheckPending: false, recheckSettledOn: today });
  return waiting;
}
