import { type DateRange, type PlantDate, weekdayOf } from './dates';
import type { WallTime } from './zone';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Mon" for 1. */
export const weekdayName = (weekday: number): string => DAYS[weekday - 1] ?? '';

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

/** "Fri 6 Nov 2026" */
export function describeDayAndYear(date: PlantDate): string {
  return `${weekdayName(weekdayOf(date))} ${describeDate(date)}`;
}

/** "Fri 6 Nov", for notices. What is read long afterwards needs the year. */
export function describeDay(date: PlantDate): string {
  return describeDayAndYear(date).slice(0, -5);
}
