import { hasExpired, type Instant, MORNING } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';

/** An expired plant is read-only, so nobody there is chased for work that they cannot do. */
export function isRunning({ plant, now }: PlantScope): boolean {
  return !hasExpired(plant, now);
}

export function morningOf({ zone, today }: PlantScope): Instant {
  return zone.instantAt(today, MORNING);
}
