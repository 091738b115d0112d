import type { Audit } from '../api/audits';
import type { RefusalCode } from '../refusals';
import type { Instant } from '../time/instants';

type Handable = Pick<Audit, 'status' | 'startedAt' | 'cancelledAt' | 'windowEnd'>;

/** Why an audit can no longer go to someone else, if so. */
export function handOverObstacle(audit: Handable, now: Instant): RefusalCode | null {
  if (audit.cancelledAt) return 'audit_cancelled';
  if (audit.startedAt) return 'audit_started';
  if (audit.windowEnd <= now) return 'audit_ended';
  return audit.status === 'excused' ? 'nothing_to_hand_over' : null;
}

export function canHandOver(audit: Handable, now: Instant): boolean {
  return handOverObstacle(audit, now) === null;
}
