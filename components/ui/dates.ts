import {
  addDays,
  type DateRange,
  describeDate,
  describeDay,
  describeMonth,
  type Instant,
  type Layer,
  monthOf,
} from '@tierwalk/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { PlantTime } from '@/hooks/usePlantTime';

// A day is a YYYY-MM-DD string on the plant's calendar. It becomes a Date only to be shown or picked,
// and is read back in the same zone, so the device's zone never shifts it.

/** Noon, which no clock change skips. */
export const dayToDate = (day: string): Date => parseISO(`${day}T12:00`);

export const dateToDay = (date: Date): string => format(date, 'yyyy-MM-dd');

const sameYear = (one: string, other: string): boolean => one.slice(0, 4) === other.slice(0, 4);

/** "9 Nov", with the year when it is not the year of `today`. */
export function formatDay(day: string, today = day): string {
  return sameYear(day, today) ? format(dayToDate(day), 'd MMM') : describeDate(day);
}

/** "W45", the ISO week of a day. */
export const formatWeek = (day: string): string => format(dayToDate(day), "'W'I");

/** "5 Oct – 8 Nov" or "9–15 Nov", with years where they are needed. */
export function formatRange(from: string, to: string, today = to): string {
  const end = formatDay(to, today);
  if (from === to) return end;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${format(dayToDate(from), 'd')}–${end}`;
  return `${formatDay(from, to)} – ${end}`;
}

/** "Tue 3 Nov", "W45 · 2–8 Nov" or "Nov 2026". */
export function formatPeriod(layer: Layer, { from, to }: DateRange): string {
  if (layer === 'L2') return `${formatWeek(from)} · ${formatRange(from, to)}`;
  return layer === 'L1' ? describeDay(from) : describeMonth(from);
}

/** "6 Nov 07:42", on the plant's clock. */
export function formatInstant(instant: Instant, { today, wallTimeOf }: PlantTime): string {
  const { date, time } = wallTimeOf(instant);
  return `${formatDay(date, today)} ${time}`;
}

export const lastDays = (count: number, to: string): DateRange => ({ from: addDays(to, 1 - count), to });

export const lastMonth = (today: string): DateRange => monthOf(addDays(monthOf(today).from, -1));
