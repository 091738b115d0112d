import type { Shift } from '../api/plants';
import {
  addDays,
  type DateRange,
  datesIn,
  monthKey,
  monthOf,
  periodsIn,
  type PlantDate,
  weekdayOf,
  weekKey,
  weekOf,
} from '../time/dates';
import { earlier, type Instant } from '../time/instants';
import type { AuditWindow } from '../time/windows';
import { dayEnd, dayStart, type Zone } from '../time/zone';
import type { Layer } from '../vocabulary';

const DAYS_AHEAD = 14;

/** No audit exists yet for a period that starts after this date. */
export const lastPlannedDay = (today: PlantDate): PlantDate => addDays(today, DAYS_AHEAD);

/** The dates of the period that holds a date. */
export const PERIOD_OF: Record<Layer, (date: PlantDate) => DateRange> = {
  L1: (date) => ({ from: date, to: date }),
  L2: weekOf,
  L3: monthOf,
};

/** No period that reaches a date starts before this. It lets a search by dates use the indexes, which are by start. */
export const earliestPeriodStart = (date: PlantDate): PlantDate =>
  earlier(weekOf(date).from, monthOf(date).from);

/** One shift on one date, one ISO week, or one month. */
export interface Period extends AuditWindow {
  shiftId: string | null;
  periodKey: string;
  periodStart: PlantDate;
  periodEnd: PlantDate;
}

export function shiftPeriod(
  zone: Zone,
  shift: Pick<Shift, 'id' | 'name' | 'start' | 'end'>,
  date: PlantDate,
): Period {
  return {
    shiftId: shift.id,
    periodKey: `${date}#${shift.name}`,
    periodStart: date,
    periodEnd: date,
    windowStart: zone.instantAt(date, shift.start),
    windowEnd: zone.instantAt(shift.end > shift.start ? date : addDays(date, 1), shift.end),
  };
}

/** The week (L2) or month (L3) that holds a date. */
export function calendarPeriod(zone: Zone, layer: 'L2' | 'L3', date: PlantDate): Period {
  const { from, to } = PERIOD_OF[layer](date);
  return {
    shiftId: null,
    periodKey: layer === 'L2' ? weekKey(date) : monthKey(date),
    periodStart: from,
    periodEnd: to,
    windowStart: dayStart(zone, from),
    windowEnd: dayEnd(zone, to),
  };
}

function periodsOn(zone: Zone, layer: Layer, shifts: readonly Shift[], range: DateRange): Period[] {
  if (layer === 'L1') {
    return datesIn(range).flatMap((date) =>
      shifts
        .filter(({ weekdays }) => weekdays.includes(weekdayOf(date)))
        .map((shift) => shiftPeriod(zone, shift, date)),
    );
  }
  return periodsIn(range, PERIOD_OF[layer]).map(({ from }) => calendarPeriod(zone, layer, from));
}

/** The periods that had not ended at `since` and start within 14 days of `now`, by date and then in the shifts' order. */
export function periodsToPlan(
  zone: Zone,
  layer: Layer,
  shifts: readonly Shift[],
  since: Instant,
  now: Instant,
): Period[] {
  const range = {
    from: addDays(zone.wallTimeAt(since).date, -1),
    to: lastPlannedDay(zone.wallTimeAt(now).date),
  };
  return periodsOn(zone, layer, shifts, range).filter(
    ({ windowStart, windowEnd }) => windowEnd > since && windowEnd > windowStart,
  );
}
