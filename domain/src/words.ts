import { type PlantDate, weekdayOf } from './time/dates';
import { describeDate } from './time/dateWords';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "1 answer", "3 answers". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "Press 1, Press 2 and 38 more". */
export function firstFew(names: readonly string[], most = 5): string {
  const named = names.slice(0, most).join(', ');
  return names.length > most ? `${named} and ${names.length - most} more` : named;
}

/** "Fri 6 Nov 2026" */
export function dateInWords(date: PlantDate): string {
  return `${DAYS[weekdayOf(date) - 1]} ${describeDate(date)}`;
}

/** "Fri 6 Nov" */
export function dayInWords(date: PlantDate): string {
  return dateInWords(date).slice(0, -5);
}
