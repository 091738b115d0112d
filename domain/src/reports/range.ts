import type { ReportFilters, ReportQuery } from '../api/reports';
import { LIMITS } from '../limits';
import { fieldRefusal } from '../refusals';
import { addDays, type DateRange, daysBetween, type PlantDate, weekOf } from '../time/dates';
import { later } from '../time/instants';
import { type Layer, LAYERS } from '../vocabulary';

/** Without dates, a report runs up to today and covers this week and the four before it. */
export function withDefaultRange({ from, to, layer }: ReportFilters, today: PlantDate): ReportQuery {
  const end = to ?? later(today, from ?? today);
  return { from: from ?? weekOf(addDays(end, -28)).from, to: end, layer };
}

export function rangeProblem({ from, to }: DateRange, days: number = LIMITS.reportDays): string | undefined {
  return daysBetween(from, to) < days ? undefined : `Choose a range of at most ${days} days.`;
}

/** Fills in the dates, and refuses a range that is too long. */
export function reportQuery(filters: ReportFilters, today: PlantDate, days?: number): ReportQuery {
  const query = withDefaultRange(filters, today);
  const problem = rangeProblem(query, days);
  if (problem) throw fieldRefusal('invalid', 'from', problem);
  return query;
}

export function layersOf({ layer }: Pick<ReportQuery, 'layer'>): readonly Layer[] {
  return layer ? [layer] : LAYERS;
}
