import type { RecurringIssue } from '../api/reports';
import { counted, dotted } from '../words';

/** A question recurs when it fails in this many audits within this many plant dates. */
export const RECURRING = { fails: 3, days: 30 } as const;

/** "Press 2 (4), Weld cell (1) · asked 38 times · failed again after closure" */
export function describeRecurring(
  { areas, askedCount, failedAfterClosure }: RecurringIssue,
  areasNamed = 3,
): string {
  const places = areas.slice(0, areasNamed).map(({ areaName, failCount }) => `${areaName} (${failCount})`);
  if (areas.length > areasNamed) places.push(counted(areas.length - areasNamed, 'more area'));
  return dotted(
    places.join(', '),
    `asked ${counted(askedCount, 'time')}`,
    failedAfterClosure && 'failed again after closure',
  );
}
