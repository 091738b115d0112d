import type { Audit } from '../api/audits';
import type { Handover } from '../api/handovers';
import { isEligible, type PlanningBasis } from '../planning/generate';
import { type IssuedAudit, reissue } from '../planning/reconcile';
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

/** The `handed` fields tell planning to leave the assignee alone, and tell the record what happened. */
export function handedOver<A extends IssuedAudit>(
  audit: A,
  { toUserId, handedAt, handedBy }: Pick<Handover, 'toUserId' | 'handedAt' | 'handedBy'>,
): A {
  return reissue(audit, { assigneeId: toUserId, handedAt, handedBy, handedFrom: audit.assigneeId });
}

/** A newly planned audit, after the hand-overs that would have moved it, in the order in which they were made. */
export function withHandovers<A extends IssuedAudit>(
  basis: Pick<PlanningBasis, 'people'>,
  planned: A,
  handovers: readonly Handover[],
): A {
  return handovers
    .filter(({ from, to }) => planned.periodStart <= to && from <= planned.periodEnd)
    .filter(({ toUserId }) => isEligible(basis, toUserId, planned.layer))
    .reduce(
      (audit, handover) => (audit.assigneeId === handover.fromUserId ? handedOver(audit, handover) : audit),
      planned,
    );
}
