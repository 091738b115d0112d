// Prints each vector as Tierwalk computes it from the vector's inputs. It runs as a process, so that TZ can be set.
import {
  addDays,
  addTime,
  calendarPeriod,
  defaultDueDate,
  isInside,
  isOverdue,
  MINUTE,
  monthKey,
  type Period,
  periodsToPlan,
  SEVERITIES,
  shiftPeriod,
  statusAt,
  timeBetween,
  wallTime,
  WEEKDAYS,
  weekKey,
} from '@tierwalk/domain';
import { zoneNamed } from '../../../server/src/time/zone';
import { THREE_SHIFTS } from '../stories';
import vectors from './fixtures/vectors.json';

const asShift = (shift: (typeof THREE_SHIFTS)[0]) => ({
  ...shift,
  id: shift.name,
  plantId: '',
  weekdays: WEEKDAYS,
  active: true,
});
const dateAt = (zone: string, instant: string) => zoneNamed(zone).wallTimeAt(instant).date;
/** As the app works it out offline, from the offsets that it was sent. */
const deviceDateAt = (zone: string, instant: string) =>
  wallTime(zoneNamed(zone).offsets(2025, 2029), instant).date;
const windowOf = ({ periodKey, windowStart, windowEnd }: Period) => ({
  periodKey,
  windowStart,
  windowEnd,
  minutes: timeBetween(windowStart, windowEnd) / MINUTE,
});
const calendarWindow =
  (layer: 'L2' | 'L3') =>
  ({ zone, date }: { zone: string; date: string }) => ({
    zone,
    date,
    ...windowOf(calendarPeriod(zoneNamed(zone), layer, date)),
  });

const computed = {
  processOffset: new Date('2027-01-01').getTimezoneOffset(),
  l1Windows: vectors.l1Windows.map(({ zone, date, shift }) => {
    const period = shiftPeriod(zoneNamed(zone), asShift(shift), date);
    const before = zoneNamed(zone).instantAt(addDays(date, -2), '12:00');
    const created = periodsToPlan(zoneNamed(zone), 'L1', [asShift(shift)], before, before).some(
      ({ periodStart }) => periodStart === date,
    );
    return { zone, date, shift, ...windowOf(period), created, reportWeek: weekKey(period.periodEnd) };
  }),
  l2Windows: vectors.l2Windows.map(calendarWindow('L2')),
  l3Windows: vectors.l3Windows.map(calendarWindow('L3')),
  periodAtInstant: vectors.periodAtInstant.map(({ zone, now }) => {
    const localDate = dateAt(zone, now);
    return { zone, now, localDate, l2Key: weekKey(localDate), l3Key: monthKey(localDate) };
  }),
  missedBoundaries: vectors.missedBoundaries.map((vector) => ({
    ...vector,
    insideWindow: isInside(vector, vector.now),
    missedIfUnfinished: statusAt({ ...vector, status: 'in_progress' }, vector.now) === 'missed',
  })),
  dueDates: vectors.dueDates.map(({ zone, answeredAt, local }) => ({
    zone,
    answeredAt,
    local: dateAt(zone, answeredAt) + local.slice(10),
    due: Object.fromEntries(
      SEVERITIES.map((severity) => [severity, defaultDueDate(severity, deviceDateAt(zone, answeredAt))]),
    ),
  })),
  overdueBoundaries: vectors.overdueBoundaries.map(({ zone, dueDate }) => {
    const midnight = zoneNamed(zone).instantAt(addDays(dueDate, 1), '00:00');
    const around = [-2, -1, 0, 1].map((milliseconds) => addTime(midnight, milliseconds));
    const overdueAt = (instant: string) => isOverdue({ status: 'contained', dueDate }, dateAt(zone, instant));
    return {
      zone,
      dueDate,
      lastNotOverdue: around.findLast((at) => !overdueAt(at)),
      firstOverdue: around.find(overdueAt),
    };
  }),
  eightOClock: vectors.eightOClock.map(({ zone, date }) => {
    const [previous, at] = [addDays(date, -1), date].map((day) => zoneNamed(zone).instantAt(day, '08:00'));
    return { zone, date, at, minutesSincePrevious: timeBetween(previous!, at!) / MINUTE };
  }),
  l1Generation: vectors.l1Generation.map(({ zone, savedAt }) => {
    const { date, time } = zoneNamed(zone).wallTimeAt(savedAt);
    const periods = periodsToPlan(zoneNamed(zone), 'L1', THREE_SHIFTS.map(asShift), savedAt, savedAt);
    return {
      zone,
      savedAt,
      local: `${date} ${time}`,
      total: periods.length,
      onNext14Dates: periods.filter(({ periodStart }) => periodStart > date).length,
      todayOrStillOpen: periods
        .filter(({ periodStart }) => periodStart <= date)
        .map(({ periodKey }) => periodKey),
      lastKey: periods.at(-1)?.periodKey,
    };
  }),
};

console.log(JSON.stringify(computed));
