import type { DateRange } from '../time/dates';

export interface Closure extends DateRange {
  id: string;
  plantId: string;
  reason: string;
  /** Empty closes the whole plant. */
  areaIds: string[];
}
