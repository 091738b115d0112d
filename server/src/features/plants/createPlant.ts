import {
  addTime,
  DAY,
  fieldRefusal,
  type Plant,
  type PlantInput,
  Refusal,
  TRIAL_DAYS,
} from '@tierwalk/domain';
import { enterPlant, type PlantRow } from '../../db/plantTransaction';
import { found } from '../../db/sql';
import type { AccountContext } from '../../http/route';
import { properZoneName } from '../../time/zone';
import { describePlant } from './queries';

export function requireZone(name: string): string {
  const timeZone = properZoneName(name);
  if (!timeZone)
    throw fieldRefusal('invalid', 'timeZone', 'Choose a time zone from the list, such as America/Detroit');
  return timeZone;
}

/** Starts the trial. The first admin owns the first areas. */
export function createPlant(
  { db, actor, now }: Pick<AccountContext, 'db' | 'actor' | 'now'>,
  input: PlantInput,
): Promise<Plant> {
  return db.transaction(async (tx) => {
    const created: PlantRow[] = await tx('plants')
      .insert({
        name: input.name,
        timeZone: requireZone(input.timeZone),
        trialEndsAt: addTime(now, TRIAL_DAYS * DAY),
        createdAt: now,
        plannedAt: now,
        planningDueAt: now,
      })
      .returning('*');
    const plant = found(created[0]);
    const joined = await tx('users').where({ id: actor.id, plantId: null }).update({ plantId: plant.id });
    if (!joined) throw new Refusal('has_plant');

    const scope = await enterPlant(tx, plant, now);
    await tx('shifts').insert(input.shifts);
    await tx('areas').insert(input.areas.map(({ name }) => ({ name, ownerUserId: actor.id })));
    return describePlant(scope);
  });
}
