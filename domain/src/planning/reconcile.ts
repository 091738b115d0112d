import type { Audit } from '../api/audits';
import { type AuditWindow, isInside } from '../time/windows';
import { isEligible, type PlannedAudit, type PlanningBasis } from './generate';

/** To whom, and for which window, an audit was given out. A device may still hold an earlier issue. */
interface Issue extends AuditWindow {
  assigneeId: string | null;
}

export interface IssuedAudit extends Audit {
  /** How many to draw. Once it is completed, how many were asked. */
  questionCount: number;
  earlierIssues: Issue[];
}

/** What the API shows of it. */
export const shownAudit = ({ questionCount, earlierIssues, ...audit }: IssuedAudit): Audit => audit;

export const NOT_HANDED = { handedAt: null, handedBy: null, handedFrom: null };

/** The present issue first. */
export function issuesOf({ assigneeId, windowStart, windowEnd, earlierIssues }: IssuedAudit): Issue[] {
  return [{ assigneeId, windowStart, windowEnd }, ...earlierIssues];
}

export function wasIssuedTo(audit: IssuedAudit, userId: string): boolean {
  return issuesOf(audit).some(({ assigneeId }) => assigneeId === userId);
}

/** Applies a change, and remembers the issue that it replaces. */
export function reissue<A extends IssuedAudit>(audit: A, change: Partial<IssuedAudit>): A {
  const next = { ...audit, ...change };
  const differs = (issue: Issue): boolean =>
    issue.assigneeId !== next.assigneeId ||
    issue.windowStart !== next.windowStart ||
    issue.windowEnd !== next.windowEnd;
  return differs(audit) ? { ...next, earlierIssues: issuesOf(audit).filter(differs) } : next;
}

/** What an existing audit becomes, given what the plan now says of its period. */
export function reconcile<A extends IssuedAudit>(
  basis: Pick<PlanningBasis, 'people' | 'now'>,
  audit: A,
  planned: (PlannedAudit & { questionCount: number }) | undefined,
): A {
  const { now } = basis;
  if (audit.startedAt || (!audit.cancelledAt && audit.windowEnd <= now)) return audit;

  const keepsAssignee = (audit.handedAt || !planned) && isEligible(basis, audit.assigneeId, audit.layer);
  const assignment = keepsAssignee
    ? { assigneeId: audit.assigneeId }
    : { ...NOT_HANDED, assigneeId: planned?.assigneeId ?? null };
  if (!audit.cancelledAt && isInside(audit, now)) return reissue(audit, assignment);

  if (!planned?.wanted || planned.windowEnd <= now)
    return { ...audit, cancelledAt: audit.cancelledAt ?? now };
  const { periodKey, windowStart, windowEnd, questionCount } = planned;
  return reissue(audit, {
    ...assignment,
    periodKey,
    windowStart,
    windowEnd,
    questionCount,
    cancelledAt: null,
  });
}
