import { addTime, DAY, earlier, timeBetween } from './instants';

/** `YYYY-MM-DD` on the plant's calendar. Arithmetic on it involves no zone. */
export type PlantDate = string;

export interface DateRange {
  from: PlantDate;
  to: PlantDate;
}

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function isPlantDate(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(date: PlantDate, days: number): PlantDate {
  return addTime(date, days * DAY).slice(0, 10);
}

/** The same day of a later month, or that month's last day if it is shorter. */
export function addMonths(date: PlantDate, months: number): PlantDate {
  const first = new Date(monthOf(date).from);
  first.setUTCMonth(first.getUTCMonth() + months);
  const month = monthKey(first.toISOString());
  return earlier(month + date.slice(7), monthOf(`${month}-01`).to);
}

export function daysBetween(from: PlantDate, to: PlantDate): number {
  return timeBetween(from, to) / DAY;
}

export function datesIn({ from, to }: DateRange): PlantDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));
}

export function weekdayOf(date: PlantDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function weekOf(date: PlantDate): DateRange {
  const from = addDays(date, 1 - weekdayOf(date));
  return { from, to: addDays(from, 6) };
}

export function monthOf(date: PlantDate): DateRange {
  const from = `${monthKey(date)}-01`;
  return { from, to: addDays(`${monthKey(addDays(from, 31))}-01`, -1) };
}

/** "2026-W53". An ISO week belongs to the year of its Thursday. */
export function weekKey(date: PlantDate): string {
  const thursday = addDays(date, 4 - weekdayOf(date));
  const year = thursday.slice(0, 4);
  const week = Math.floor(daysBetween(`${year}-01-01`, thursday) / 7) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}

export function monthKey(date: PlantDate): string {
  return date.slice(0, 7);
}

/** The whole days, weeks or months that a range touches. */
export function periodsIn({ from, to }: DateRange, periodOf: (date: PlantDate) => DateRange): DateRange[] {
  const periods: DateRange[] = [];
  for (let period = periodOf(from); period.from <= to; period = periodOf(addDays(period.to, 1)))
    periods.push(period);
  return periods;
}
