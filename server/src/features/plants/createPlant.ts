import { addTime, DAY, type Plant, type PlantInput, Refusal, TRIAL_DAYS } from '@tierwalk/domain';
import { enterPlant, type PlantRow } from '../../db/plantTransaction';
import { found } from '../../db/sql';
import type { AccountContext } from '../../http/route';
import { insertAreas } from './areas';
import { describePlant } from './queries';
import { insertShifts } from './shifts';
import { requireZone } from './timeZones';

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
    await insertShifts(tx, input.shifts, 'shifts');
    await insertAreas(tx, input.areas, actor.id);
    return describePlant(scope);
  });
}
