import type { Shift } from '../api/plants';
import { daysBetween, weekdayOf } from '../time/dates';
import type { Layer } from '../vocabulary';
import type { Period } from './periods';

const A_MONDAY = '2001-01-01';

/** Consecutive periods get consecutive numbers, from the calendar alone, so repeating generation moves nobody's turn. */
export function turnNumber(layer: Layer, shifts: readonly Shift[], { periodStart, shiftId }: Period): number {
  if (layer === 'L3') return Number(periodStart.slice(0, 4)) * 12 + Number(periodStart.slice(5, 7));
  const week = Math.floor(daysBetween(A_MONDAY, periodStart) / 7);
  if (layer === 'L2') return week;

  const weekday = weekdayOf(periodStart);
  const position = shifts.findIndex(({ id }) => id === shiftId);
  return shifts.reduce((turns, { weekdays }, index) => {
    const earlierThisWeek = weekdays.filter((day) => day < weekday || (day === weekday && index < position));
    return turns + week * weekdays.length + earlierThisWeek.length;
  }, 0);
}
