import type { Recheck } from '../api/findings';
import type { AgeBand, FindingsReport, ParetoBar, RecheckOutcome } from '../api/reports';
import { groupBy, sumOf } from '../collections';
import { addDays, daysBetween, type PlantDate } from '../time/dates';
import { counted } from '../words';
import { NO_FIGURE } from './shares';

const AGE_BANDS = [
  { label: 'Up to 7 days', youngest: -Infinity, oldest: 7 },
  { label: '8 to 14 days', youngest: 8, oldest: 14 },
  { label: '15 to 30 days', youngest: 15, oldest: 30 },
  { label: 'Over 30 days', youngest: 31, oldest: Infinity },
];

export function ageBands(
  days: readonly { openedOn: PlantDate; count: number }[],
  today: PlantDate,
): AgeBand[] {
  const daysAgo = (age: number): PlantDate | undefined =>
    Number.isFinite(age) ? addDays(today, -age) : undefined;
  return AGE_BANDS.map(({ label, youngest, oldest }) => ({
    label,
    from: daysAgo(oldest),
    to: daysAgo(youngest),
    count: sumOf(days, ({ openedOn, count }) => {
      const age = daysBetween(openedOn, today);
      return youngest <= age && age <= oldest ? count : 0;
    }),
  }));
}

/** Sums counts by key, largest first. What has no key comes last. */
export function paretoBars(parts: readonly ParetoBar[]): ParetoBar[] {
  return Array.from(groupBy(parts, ({ key }) => key).values(), (group) => ({
    ...group[0],
    count: sumOf(group, ({ count }) => count),
  })).sort((a, b) => Number(!a.key) - Number(!b.key) || b.count - a.count || a.label.localeCompare(b.label));
}

/** "25 min", "6 h" or "3.5 days". */
export function formatHours(hours: number | null): string {
  if (hours === null) return NO_FIGURE;
  const minutes = Math.round(hours * 60);
  if (minutes < 60) return `${minutes} min`;
  return hours < 48 ? `${Number(hours.toFixed(1))} h` : counted(Number((hours / 24).toFixed(1)), 'day');
}

export function recheckOutcome({ held, wanted, failedFindingId }: Recheck): RecheckOutcome {
  if (failedFindingId) return 'failed';
  return held < wanted ? 'waiting' : 'held';
}

/** "Of 8 fixes rechecked: 5 held, 1 failed again, 2 still being checked." */
export function describeRechecks({ count, held, failed, waiting }: FindingsReport['rechecks']): string {
  return `Of ${counted(count, 'fix', 'fixes')} rechecked: ${held} held, ${failed} failed again, ${waiting} still being checked.`;
}
