import type { Closure } from '../api/closures';
import type { Shift } from '../api/plants';
import type { Schedule } from '../api/schedules';
import { datesIn, type PlantDate, weekdayOf } from '../time/dates';
import { PERIOD_OF } from './periods';

export interface WorkingCalendar {
  /** Active ones only, in the order in which they start. */
  shifts: readonly Shift[];
  closures: readonly Pick<Closure, 'from' | 'to' | 'areaIds'>[];
}

export function coversShift({ shiftIds }: Pick<Schedule, 'shiftIds'>, shiftId: string): boolean {
  return shiftIds?.includes(shiftId) ?? true;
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

/** Whether this week's (L2) or month's (L3) audit would be due although its working days are over. */
export function isPastWorkingDays(
  calendar: WorkingCalendar,
  areaId: string,
  layer: 'L2' | 'L3',
  today: PlantDate,
): boolean {
  const worked = datesIn(PERIOD_OF[layer](today)).filter((date) => isWorkingDay(calendar, areaId, date));
  return worked.length > 0 && worked.every((date) => date < today);
}
