import type { PlantDate } from './dates';
import { addTime, type Instant, MINUTE } from './instants';

/** `HH:mm` on the plant's wall clock. */
export type TimeOfDay = string;

/** The zone's offset from an instant on. A list of them is in time order. */
export interface UtcOffset {
  from: Instant;
  minutes: number;
}

export interface WallTime {
  date: PlantDate;
  time: TimeOfDay;
}

/** A plant's time zone. Only the server holds zone rules; the app gets a list of offsets. */
export interface Zone {
  instantAt(date: PlantDate, time: TimeOfDay): Instant;
  wallTimeAt(instant: Instant): WallTime;
}

export function wallTime(offsets: readonly UtcOffset[], instant: Instant): WallTime {
  const offset = offsets.findLast(({ from }) => from <= instant) ?? offsets[0];
  const shifted = addTime(instant, (offset?.minutes ?? 0) * MINUTE);
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}
