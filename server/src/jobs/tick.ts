import { allPlants } from '../db/acrossPlants';
import { catchUp } from '../features/planning/replan';
import type { Services } from '../services';

/** Does whatever has fallen due in any plant. It can be repeated at will, and one plant's fault stops no other. */
export async function tick({ db, clock, log }: Services): Promise<void> {
  for (const plant of await allPlants(db)) {
    try {
      await catchUp(db, plant, clock.now());
    } catch (error) {
      log.error({ err: error, plantId: plant.id }, 'tick failed for a plant');
    }
  }
}
