import type { WallTime } from '@tierwalk/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A day is a YYYY-MM-DD string on the plant's calendar. It becomes a Date only to be shown or picked,
// and is read back in the same zone, so the device's zone never shifts it.

/** Noon, which no clock change skips. */
export const dayToDate = (day: string): Date => parseISO(`${day}T12:00`);

export const dateToDay = (date: Date): string => format(date, 'yyyy-MM-dd');

/** "Fri 13 Nov" */
export const formatWeekday = (day: string): string => format(dayToDate(day), 'EEE d MMM');

/** "9 Nov 2026" */
export const formatFullDay = (day: string): string => format(dayToDate(day), 'd MMM yyyy');

const sameYear = (one: string, other: string): boolean => one.slice(0, 4) === other.slice(0, 4);

/** "9 Nov", with the year when it is not the year of `today`. */
export function formatDay(day: string, today = day): string {
  return sameYear(day, today) ? format(dayToDate(day), 'd MMM') : formatFullDay(day);
}

/** "Nov 2026", from a day or from YYYY-MM. */
export const formatMonth = (day: string): string => format(dayToDate(`${day.slice(0, 7)}-01`), 'MMM yyyy');

/** "W45", the ISO week of a day. */
export const formatWeek = (day: string): string => format(dayToDate(day), "'W'I");

/** "5 Oct – 8 Nov" or "9–15 Nov", with years where they are needed. */
export function formatRange(from: string, to: string, today = to): string {
  const end = formatDay(to, today);
  if (from === to) return end;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${format(dayToDate(from), 'd')}–${end}`;
  return `${formatDay(from, to)} – ${end}`;
}

/** "6 Nov 07:42" */
export const formatWallTime = ({ date, time }: WallTime, today?: string): string =>
  `${formatDay(date, today)} ${time}`;
