import type { Notice } from '../api/notices';
import { isWorkingDay, type WorkingCalendar } from '../planning/workingCalendar';
import { datesIn, type PlantDate } from '../time/dates';
import { HOUR } from '../time/instants';

/** When the day's notices go out, in plant time. */
export const MORNING = '08:00';
export const SHIFT_REMINDER_LEAD = 2 * HOUR;
const REMINDER_WORKING_DAYS = 2;

/** Whether a weekly or monthly audit is down to its last two working days, today included. */
export function isReminderDay(
  calendar: WorkingCalendar,
  { areaId, periodEnd }: { areaId: string; periodEnd: PlantDate },
  today: PlantDate,
): boolean {
  const daysLeft = datesIn({ from: today, to: periodEnd });
  return daysLeft.filter((date) => isWorkingDay(calendar, areaId, date)).length <= REMINDER_WORKING_DAYS;
}

const SCREENS: Partial<Record<Notice['kind'], string>> = {
  digest: '/notices',
  subscription: '/subscription',
  deletion: '/people',
};

/** The screen that a notice opens, from the inbox, a push or a mail. */
export function noticePath({
  kind,
  findingId,
  auditId,
}: Pick<Notice, 'kind' | 'findingId' | 'auditId'>): string {
  if (findingId) return `/findings/${findingId}`;
  if (auditId) return kind === 'reminder' ? `/walk/${auditId}` : `/audits/${auditId}`;
  return SCREENS[kind] ?? '/';
}
