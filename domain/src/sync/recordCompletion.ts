import type { CompletionItem } from '../api/sync';
import { type IssuedAudit, issuesOf } from '../planning/reconcile';
import { Refusal } from '../refusals';
import { toInstant } from '../time/instants';
import { isInside, placeStamp } from '../time/windows';
import { changeAudit, ownLedger, refuseIfExpired, type SyncBatch } from './batch';

/** Completes an audit whose Submit and answers all lie inside its window, however late they arrive. */
export function recordCompletion(batch: SyncBatch, item: CompletionItem): IssuedAudit {
  const { audit, draws, answers } = ownLedger(batch, item.auditId);
  if (audit.status === 'completed') return audit;

  refuseIfExpired(batch, audit.startedAt ?? batch.now);
  const windows = issuesOf(audit);
  const { at, window } = placeStamp(toInstant(item.answeredAt), batch.now, windows);
  if (!window) throw new Refusal(at < audit.windowStart ? 'audit_not_open' : 'audit_missed');

  const draw = draws.find(({ id }) => id === item.drawId) ?? draws.find(({ id }) => id === audit.drawId);
  const inTime = answers.filter(({ answeredAt }) => windows.some((issued) => isInside(issued, answeredAt)));
  const answered = new Set(inTime.map(({ questionId }) => questionId));
  if (!draw?.questionIds.every((id) => answered.has(id))) throw new Refusal('audit_incomplete');

  changeAudit(batch, audit, {
    status: 'completed',
    drawId: draw.id,
    questionCount: draw.questionIds.length,
    completedAt: at,
    completedBy: batch.actor.id,
    syncedLate: batch.now >= window.windowEnd,
    cancelledAt: null,
  });
  return audit;
}
