import type { Answer } from '../api/answers';
import type { Audit } from '../api/audits';
import { type SyncItem, syncItemParser, type SyncResult } from '../api/sync';
import { LIMITS } from '../limits';
import { shownAudit } from '../planning/reconcile';
import { fieldRefusal, Refusal } from '../refusals';
import type { SyncBatch } from './batch';
import { recordAnswer } from './recordAnswer';
import { recordCompletion } from './recordCompletion';
import { recordExcuse } from './recordExcuse';

function orRefusal<T>(work: () => T): T | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Reads each item, or gives its refusal in its place. */
export function parseSyncItems(items: readonly unknown[]): (SyncItem | Refusal)[] {
  if (items.length > LIMITS.syncItems) {
    throw fieldRefusal('too_large', 'items', `Send at most ${LIMITS.syncItems} items at a time.`);
  }
  const parse = syncItemParser();
  return items.map((item) => orRefusal(() => parse(item)));
}

/** Records one item and gives what the API shows of it. A refused item throws, having changed nothing. */
export function recordItem(batch: SyncBatch, item: SyncItem): Answer | Audit {
  if (item.kind === 'answer') {
    const { answeredOn, isCurrent, fingerprint, ...answer } = recordAnswer(batch, item);
    return answer;
  }
  return shownAudit(item.kind === 'completion' ? recordCompletion(batch, item) : recordExcuse(batch, item));
}

export function recordItems(batch: SyncBatch, items: readonly (SyncItem | Refusal)[]): SyncResult[] {
  return items.map((item) => {
    const outcome = item instanceof Refusal ? item : orRefusal(() => recordItem(batch, item));
    return outcome instanceof Refusal
      ? { status: outcome.status, body: outcome.body }
      : { status: 200, body: outcome };
  });
}
