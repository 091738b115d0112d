import { type DrawableQuestion, groupBy, type Layer, qualifies } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';
import { LATEST_VERSIONS } from '../questions/queries';

/** The questions that qualify for a layer and area. */
export type Bank = (pair: { layer: Layer; areaId: string }) => DrawableQuestion[];

export async function loadBank(tx: Knex): Promise<Bank> {
  const questions = await sql<DrawableQuestion>(
    tx,
    `select q.id, q.version, v.active, v.area_ids, v.layers, v.always_ask, v.always_ask_until
     from ${LATEST_VERSIONS} where v.active order by q.position`,
  );
  // Split by area once, or each schedule would search every question's list of areas.
  const byArea = groupBy(
    questions.flatMap((question) => question.areaIds.map((id) => ({ ...question, areaIds: [id] }))),
    ({ areaIds }) => areaIds[0],
  );
  return ({ layer, areaId }) =>
    byArea.get(areaId)?.filter((question) => qualifies(question, layer, areaId)) ?? [];
}
