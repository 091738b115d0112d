import type { Finding } from '../api/findings';
import { LIMITS } from '../limits';
import { addDays, daysBetween, type PlantDate } from '../time/dates';
import type { Severity } from '../vocabulary';

export const DAYS_TO_CLOSE: Record<Severity, number> = { critical: 1, high: 3, medium: 7, low: 14 };

export function defaultDueDate(severity: Severity, failedOn: PlantDate): PlantDate {
  return addDays(failedOn, DAYS_TO_CLOSE[severity]);
}

export function isOverdue(
  { status, dueDate }: Pick<Finding, 'status' | 'dueDate'>,
  today: PlantDate,
): boolean {
  return status !== 'closed' && today > dueDate;
}

export function daysOverdue(finding: Pick<Finding, 'status' | 'dueDate'>, today: PlantDate): number {
  return isOverdue(finding, today) ? daysBetween(finding.dueDate, today) : 0;
}

export function isNote(note: string | null | undefined): note is string {
  return [...(note ?? '').trim()].length >= LIMITS.noteMin;
}

export const FINDING_PREFIX = 'F-';

export function findingLabel(number: number): string {
  return FINDING_PREFIX + number;
}
