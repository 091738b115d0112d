import type { ExcuseItem } from '../api/sync';
import { type IssuedAudit, issuesOf } from '../planning/reconcile';
import { Refusal } from '../refusals';
import { mayExcuse, mayExcuseOwn } from '../rules/excuses';
import { earlier, toInstant } from '../time/instants';
import { changeAudit, ledgerOf, refuseIfExpired, type SyncBatch } from './batch';

export function recordExcuse(batch: SyncBatch, item: ExcuseItem): IssuedAudit {
  const { actor, now } = batch;
  const { audit } = ledgerOf(batch, item.auditId);
  // A queued excuse can be retried after an answer has voided it.
  const couldBeRetry = audit.status === 'excused' || item.excusedAt !== undefined;
  if (couldBeRetry && audit.excusedBy === actor.id && audit.excuseReason === item.reason) return audit;

  const asIssued = issuesOf(audit).map(({ assigneeId }) => ({ assigneeId, layer: audit.layer }));
  if (!asIssued.some((issued) => mayExcuse(actor, issued, batch))) throw new Refusal('may_not_excuse');
  // Any other excuse counts when it arrives, so that nobody can date one back over a miss.
  const mayBeOffline = asIssued.some((issued) => mayExcuseOwn(actor, issued, batch));
  const at = mayBeOffline && item.excusedAt ? earlier(toInstant(item.excusedAt), now) : now;

  refuseIfExpired(batch, at);
  if (audit.status === 'excused') return audit;
  if (audit.cancelledAt) throw new Refusal('audit_cancelled');
  if (audit.startedAt) throw new Refusal('audit_started');
  if (at >= audit.windowEnd) throw new Refusal('audit_ended');

  changeAudit(batch, audit, {
    status: 'excused',
    excusedAt: at,
    excusedBy: actor.id,
    excuseReason: item.reason,
  });
  return audit;
}
