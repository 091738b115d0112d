import { hash, randomUUID } from 'node:crypto';
import {
  byId,
  type Draw,
  drawInOrder,
  groupBy,
  type Instant,
  isDueForDraw,
  type PlantDate,
  versionKey,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { recordset, sql } from '../../db/sql';
import { settleRechecks } from '../findings/rechecks';
import type { Bank } from './bank';
import type { LiveAudit } from './liveAudits';
import { loadRecency, updateRecency } from './recency';

interface NewDraw extends Draw {
  auditId: string;
  drawBasis: string;
}

async function saveDraws(tx: Knex, draws: NewDraw[]): Promise<void> {
  await sql(
    tx,
    `with given as (
       select * from json_to_recordset(:draws)
         as (id uuid, audit_id uuid, question_ids uuid[], versions integer[], draw_basis text)),
     added as (
       insert into draws (id, audit_id, question_ids, versions) select id, audit_id, question_ids, versions from given
       on conflict do nothing)
     update audits a set draw_id = g.id, draw_basis = g.draw_basis from given g
     where a.id = g.audit_id and a.id = any(:auditIds)`,
    { draws: recordset(draws), auditIds: draws.map(({ auditId }) => auditId) },
  );
}

/** Draws for the audits that open within a day, and again for unstarted ones whose bank has changed. */
export async function drawAudits(
  tx: Knex,
  live: LiveAudit[],
  bankOf: Bank,
  now: Instant,
  today: PlantDate,
): Promise<void> {
  await updateRecency(
    tx,
    live.filter(({ drawId }) => drawId).map(({ id }) => id),
  );
  const allRechecks = await settleRechecks(tx, today);
  const due = live.filter((audit) => isDueForDraw(audit, now));

  const schedules = [...groupBy(due, ({ scheduleId }) => scheduleId)].flatMap(([scheduleId, audits]) => {
    const [{ layer, areaId }] = audits;
    const bank = bankOf({ layer, areaId });
    const rechecks = allRechecks.filter((recheck) => recheck.areaId === areaId);
    const source = [
      bank.map(({ id, version }) => versionKey(id, version)),
      rechecks.map(({ findingId, held }) => `${findingId} ${held}`),
    ];
    const digest = hash('sha1', source.join(), 'base64url');
    const basisOf = (audit: LiveAudit): string => `${audit.questionCount} ${digest}`;
    const needsDraw = (audit: LiveAudit): boolean => !audit.startedAt && audit.drawBasis !== basisOf(audit);
    // An empty bank keeps the draws that there are.
    return bank.length > 0 && audits.some(needsDraw)
      ? [{ scheduleId, audits, bank, rechecks, basisOf, needsDraw }]
      : [];
  });
  if (schedules.length === 0) return;

  const recency = await loadRecency(
    tx,
    schedules.map(({ scheduleId }) => scheduleId),
  );
  const held = byId(
    await tx<Draw>('draws').whereIn(
      'id',
      due.flatMap(({ drawId }) => drawId ?? []),
    ),
  );
  const draws = schedules.flatMap(({ scheduleId, basisOf, ...schedule }) =>
    drawInOrder({
      ...schedule,
      held,
      lastAnswered: recency.get(scheduleId) ?? new Map(),
      today,
      random: Math.random,
      newId: randomUUID,
    }).map(({ audit, draw }) => ({ ...draw, auditId: audit.id, drawBasis: basisOf(audit) })),
  );
  await saveDraws(tx, draws);
}
