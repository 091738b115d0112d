import type { Plant, PlantChange } from '@tierwalk/domain';
import type { PlantRow, PlantScope } from '../../db/plantTransaction';
import { found } from '../../db/sql';
import { editPlan } from '../planning/replan';
import { describePlant } from './queries';
import { requireZone } from './timeZones';

export async function changePlant(scope: PlantScope, change: PlantChange): Promise<Plant> {
  const { id } = scope.plant;
  const timeZone = change.timeZone && requireZone(change.timeZone);
  const [plant] = await editPlan<PlantRow[]>(scope, () =>
    scope
      .tx<PlantRow>('plants')
      .where({ id })
      .update({ id, ...change, timeZone })
      .returning('*'),
  );
  return describePlant({ ...scope, plant: found(plant) });
}
