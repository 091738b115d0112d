import { type Instant, isInside, isUnfinished, type Plant, statusAt } from '@tierwalk/domain';
import type { PlantTime } from '@/hooks/usePlantTime';
import type { HeldAudit } from '@/store/outbox/types';

/** Completed, missed or excused, with nothing left to send. */
export function isPast(audit: HeldAudit, now: Instant): boolean {
  return !isUnfinished(statusAt(audit, now)) && audit.sync === 'synced';
}

/** What can be walked now, then what is unsent, what opens later, and what is over. */
function urgencyOf(audit: HeldAudit, now: Instant): number {
  const status = statusAt(audit, now);
  if (!isUnfinished(status)) return isPast(audit, now) ? 4 : 2;
  if (status === 'in_progress') return 0;
  return isInside(audit, now) ? 1 : 3;
}

/** Today's audits, with last night's shift while it is open and any that has work unsent. */
export function todaysAudits(audits: HeldAudit[], { areas }: Plant, { now, today }: PlantTime): HeldAudit[] {
  const placeOf = ({ areaId }: HeldAudit): number => areas.findIndex(({ id }) => id === areaId);
  return audits
    .filter(
      (audit) =>
        (audit.periodStart <= today && today <= audit.periodEnd) ||
        isInside(audit, now) ||
        audit.sync !== 'synced',
    )
    .sort(
      (a, b) =>
        urgencyOf(a, now) - urgencyOf(b, now) ||
        Date.parse(a.windowEnd) - Date.parse(b.windowEnd) ||
        placeOf(a) - placeOf(b),
    );
}
