import type { Closure } from '../api/closures';
import type { Shift } from '../api/plants';
import { type PlantDate, weekdayOf } from '../time/dates';

export interface WorkingCalendar {
  /** Active ones only, in the order in which they start. */
  shifts: readonly Shift[];
  closures: readonly Pick<Closure, 'from' | 'to' | 'areaIds'>[];
}

export function isWorkingDay(
  { shifts, closures }: WorkingCalendar,
  areaId: string,
  date: PlantDate,
): boolean {
  const closed = closures.some(
    ({ from, to, areaIds }) =>
      from <= date && date <= to && (areaIds.length === 0 || areaIds.includes(areaId)),
  );
  const weekday = weekdayOf(date);
  return !closed && shifts.some(({ weekdays }) => weekdays.includes(weekday));
}
