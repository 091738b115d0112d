import type { DateRange, PlantDate } from './dates';
import type { WallTime } from './zone';

// Records and printed pages are read long afterwards, so these always give the year.

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Nov 2026" */
export function describeMonth(date: PlantDate): string {
  return `${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;
}

/** "3 Nov 2026" */
export function describeDate(date: PlantDate): string {
  return `${Number(date.slice(8))} ${describeMonth(date)}`;
}

/** "5 Oct 2026 – 8 Nov 2026" */
export function describeDates({ from, to }: DateRange): string {
  return from === to ? describeDate(to) : `${describeDate(from)} – ${describeDate(to)}`;
}

/** "3 Nov 2026 07:42" */
export function describeWallTime({ date, time }: WallTime): string {
  return `${describeDate(date)} ${time}`;
}
