import type { AuditCounts, Report, WeekCounts } from '../api/reports';
import { groupBy, sumOf } from '../collections';
import { type DateRange, periodsIn, weekKey, weekOf } from '../time/dates';
import { earlier, later } from '../time/instants';
import type { Layer } from '../vocabulary';
import { formatShare } from './shares';

export function totalCounts(rows: readonly AuditCounts[]): AuditCounts {
  return {
    done: sumOf(rows, ({ done }) => done),
    missed: sumOf(rows, ({ missed }) => missed),
    excused: sumOf(rows, ({ excused }) => excused),
    syncedLate: sumOf(rows, ({ syncedLate }) => syncedLate),
  };
}

/** Done%: "91%", or a dash when nothing was due. */
export function formatDone({ done, missed }: Pick<AuditCounts, 'done' | 'missed'>): string {
  return formatShare(done, done + missed);
}

/** What always stands beside Done%: "4 excused · 2 synced late". */
export function describeExceptions({ excused, syncedLate }: AuditCounts, separator = ' · '): string {
  return `${excused} excused${separator}${syncedLate} synced late`;
}

export function describeCounts(counts: AuditCounts): string {
  return `${counts.done} done · ${counts.missed} missed · ${describeExceptions(counts)}`;
}

/** Its dates are those of the week that lie in the range. */
export type WeekBar = WeekCounts & DateRange;

/** A layer's bar for every week of the range, those with nothing due too. */
export function weekBars(report: Pick<Report, 'from' | 'to' | 'completion'>, layer: Layer): WeekBar[] {
  const rows = groupBy(report.completion, (row) => `${row.layer} ${row.week}`);
  return periodsIn(report, weekOf).map(({ from, to }) => ({
    layer,
    week: weekKey(from),
    from: later(from, report.from),
    to: earlier(to, report.to),
    ...totalCounts(rows.get(`${layer} ${weekKey(from)}`) ?? []),
  }));
}
