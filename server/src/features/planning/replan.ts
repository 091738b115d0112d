import {
  accessEndsAt,
  addTime,
  dayEnd,
  DRAW_AHEAD,
  earlier,
  type Instant,
  type PlantDate,
  type Zone,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { inPlant, type PlantRow, type PlantScope } from '../../db/plantTransaction';
import { found } from '../../db/sql';
import { zoneNamed } from '../../time/zone';
import { loadBank } from './bank';
import { loadBasis } from './basis';
import { drawAudits } from './drawAudits';
import { generateAudits } from './generateAudits';
import type { LiveAudit } from './liveAudits';

type LockedPlant = PlantRow & { plannedAt: Instant };

/** Changes to one plant's set-up take turns on this lock. Answers do not need it. */
export async function lockPlant(tx: Knex): Promise<LockedPlant> {
  return found(await tx<LockedPlant>('plants').forNoKeyUpdate().first());
}

/** The first of: a new date entering the plan, a window ending, an audit coming within a day of opening. */
function nextDue(audits: LiveAudit[], zone: Zone, now: Instant, today: PlantDate): Instant {
  return audits
    .flatMap(({ windowStart, windowEnd }) => [addTime(windowStart, -DRAW_AHEAD), windowEnd])
    .filter((instant) => instant > now)
    .reduce((first, instant) => earlier(first, instant), dayEnd(zone, today));
}

async function replan(tx: Knex, plant: LockedPlant, now: Instant): Promise<void> {
  const zone = zoneNamed(plant.timeZone);
  const today = zone.wallTimeAt(now).date;
  const basis = await loadBasis(tx, zone, now, earlier(plant.plannedAt, now));
  const bank = await loadBank(tx);
  const audits = await generateAudits(tx, basis, bank, accessEndsAt(plant));
  await drawAudits(tx, audits, bank, now, today);
  await tx('plants').update({ plannedAt: now, planningDueAt: nextDue(audits, zone, now, today) });
}

/** Generates, draws and marks as missed whatever has fallen due since planning last ran, however long ago. */
export async function catchUp(db: Knex, plant: PlantRow, now: Instant): Promise<void> {
  if (now < plant.planningDueAt) return;
  await inPlant(db, plant, now, ({ tx }) => replanIfDue(tx, now));
}

async function replanIfDue(tx: Knex, now: Instant): Promise<void> {
  const plant = await lockPlant(tx);
  if (now >= plant.planningDueAt) await replan(tx, plant, now);
}

/** Makes a change to schedules, questions, people or the calendar, and has the audits follow it from now on. */
export async function editPlan<T>(
  { tx, now }: Pick<PlantScope, 'tx' | 'now'>,
  edit: () => Promise<T>,
): Promise<T> {
  await replanIfDue(tx, now);
  const result = await edit();
  await replan(tx, { ...(await lockPlant(tx)), plannedAt: now }, now);
  return result;
}
