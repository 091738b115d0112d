import {
  type AreaGap,
  datesIn,
  dayEnd,
  gapReason,
  gravestFirst,
  type QuestionGap,
  type Report,
  type ReportQuery,
  type UndoneAudits,
} from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { LATEST_VERSIONS } from '../questions/queries';
import { AUDIT_COUNTS, AUDIT_IN_REPORT, bindingsOf } from './conditions';
import { loadSetup, WRITTEN_AT } from './setup';

const AUDITS_OF_PAIR = `audits a where a.area_id = pair.area_id and a.layer = pair.layer and ${AUDIT_IN_REPORT}`;

async function loadAreaGaps(scope: PlantScope, query: ReportQuery): Promise<AreaGap[]> {
  // A sub-select with a limit stops at each pair's first completed audit, where `not exists` may read them all.
  const pairs = await sql<UndoneAudits & { areaName: string }>(
    scope.tx,
    `with pairs as (
       select id as area_id, name as area_name, position, layer from areas, unnest(cast(:layers as text[])) layer where active),
     uncovered as materialized (
       select * from pairs pair where (select 1 from ${AUDITS_OF_PAIR} and a.status = 'completed' limit 1) is null)
     select pair.*, undone.* from uncovered pair, lateral (
       select ${AUDIT_COUNTS}, count(*) filter (where a.status in ('scheduled', 'in_progress')) as open
       from ${AUDITS_OF_PAIR}) undone
     order by pair.position, pair.layer`,
    bindingsOf(query),
  );
  if (pairs.length === 0) return [];
  const setup = await loadSetup(scope);
  const dates = datesIn(query);
  const gaps = pairs.map((pair) => {
    const { areaId, areaName, layer, missed } = pair;
    return { areaId, areaName, layer, missed, reason: gapReason(setup, pair, dates) };
  });
  return gaps.sort(gravestFirst);
}

function loadQuestionGaps({ tx, zone }: PlantScope, query: ReportQuery): Promise<QuestionGap[]> {
  return sql(
    tx,
    `select q.id as question_id, v.text as question_text from ${LATEST_VERSIONS}
     where v.active and v.layers && :layers and ${WRITTEN_AT} < :end and (
       select 1 from answers where question_id = q.id and layer = any(:layers)
         and answered_on between :from and :to and is_current and result <> 'na' limit 1) is null
     order by q.position`,
    { ...bindingsOf(query), end: dayEnd(zone, query.to) },
  );
}

export async function loadGaps(scope: PlantScope, query: ReportQuery): Promise<Report['gaps']> {
  if (query.to < scope.zone.wallTimeAt(scope.plant.createdAt).date) return { areas: [], questions: [] };
  return { areas: await loadAreaGaps(scope, query), questions: await loadQuestionGaps(scope, query) };
}
