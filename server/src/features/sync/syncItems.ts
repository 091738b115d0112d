import {
  type Answer,
  type Audit,
  recordItem,
  recordItems,
  Refusal,
  type SyncBatch,
  type SyncItem,
  type SyncResult,
} from '@tierwalk/domain';
import type { ChangeScope } from '../../http/route';
import { loadBatch } from './loadBatch';
import { saveChanges } from './saveChanges';

async function inBatch<T>(
  scope: ChangeScope,
  items: SyncItem[],
  record: (batch: SyncBatch) => T,
): Promise<T> {
  const batch = await loadBatch(scope, items);
  const result = record(batch);
  await saveChanges(scope, batch.changes);
  if (batch.changes.events.length > 0) scope.sendMailSoon();
  return result;
}

/** Records items in order. One that is refused does not undo the others. */
export function syncItems(scope: ChangeScope, items: (SyncItem | Refusal)[]): Promise<SyncResult[]> {
  const readable = items.filter((item): item is SyncItem => !(item instanceof Refusal));
  return inBatch(scope, readable, (batch) => recordItems(batch, items));
}

export function syncItem(scope: ChangeScope, item: SyncItem): Promise<Answer | Audit> {
  return inBatch(scope, [item], (batch) => recordItem(batch, item));
}
