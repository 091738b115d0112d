import {
  activeOnly,
  addDays,
  byId,
  type Instant,
  type PlanningBasis,
  type PlantDate,
  type User,
  type WorkingCalendar,
  type Zone,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { listShifts } from '../plants/queries';

export async function loadCalendar(tx: Knex, from: PlantDate): Promise<WorkingCalendar> {
  return {
    shifts: activeOnly(await listShifts(tx)),
    closures: await tx('closures').where('to', '>=', from),
  };
}

export async function loadBasis(tx: Knex, zone: Zone, now: Instant, since = now): Promise<PlanningBasis> {
  // The longest period that is still open began a month before.
  const calendar = await loadCalendar(tx, addDays(zone.wallTimeAt(since).date, -31));
  const people = await tx<User>('users').select('id', 'active', 'layers');
  return { ...calendar, people: byId(people), zone, since, now };
}
