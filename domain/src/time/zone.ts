import { addDays, type PlantDate } from './dates';
import { type Instant, MINUTE } from './instants';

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

export const dayStart = (zone: Zone, date: PlantDate): Instant => zone.instantAt(date, '00:00');

/** The first instant that is no longer on this date. */
export const dayEnd = (zone: Zone, date: PlantDate): Instant => dayStart(zone, addDays(date, 1));

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function wallTime(offsets: readonly UtcOffset[], instant: Instant): WallTime {
  const offset = offsets.findLast(({ from }) => from <= instant) ?? offsets[0];
  // Exports call this for every row, and `toISOString` is slow.
  const wall = new Date(Date.parse(instant) + (offset?.minutes ?? 0) * MINUTE);
  return {
    date: `${wall.getUTCFullYear()}-${twoDigits(wall.getUTCMonth() + 1)}-${twoDigits(wall.getUTCDate())}`,
    time: `${twoDigits(wall.getUTCHours())}:${twoDigits(wall.getUTCMinutes())}`,
  };
}
