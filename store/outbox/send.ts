import { type Answer, type Audit, LIMITS, type SyncReply, type SyncResult } from '@tierwalk/domain';
import { isRefused, UNREACHABLE } from '@/services/apiError';
import { api } from '../api/base';
import type { AppThunk } from '../createStore';
import { request } from '../request';
import { currentAnswers } from './overlay';
import { changeOutbox } from './saved';
import { sendable } from './selectors';
import { sendingEnded } from './slice';
import { isAnswerEntry, type OutboxEntry, type PinnedAudit } from './types';

interface Confirmation {
  entry: OutboxEntry;
  stored: Answer | Audit;
}

const post =
  (batch: OutboxEntry[]): AppThunk<Promise<SyncResult[]>> =>
  async (dispatch) => {
    try {
      const body = { items: batch.map(({ item }) => item) };
      return (await dispatch(request<SyncReply>({ url: '/sync', method: 'POST', body }))).results;
    } catch (error) {
      if (!isRefused(error)) throw error;
      return batch.map(() => ({ status: error.status, body: error }));
    }
  };

/** A result confirms an entry only by naming it. */
function confirmations(batch: OutboxEntry[], results: SyncResult[]): Confirmation[] {
  return batch.flatMap((entry, place) => {
    const { status, body } = results[place] ?? {};
    const expectedId = isAnswerEntry(entry) ? entry.item.clientId : entry.item.auditId;
    if (status !== 200 || !body || !('id' in body)) return [];
    return ('clientId' in body ? body.clientId : body.id) === expectedId ? [{ entry, stored: body }] : [];
  });
}

/** A completion that failed along with one of its answers is not refused itself: it waits for that answer. */
function refusals(batch: OutboxEntry[], results: SyncResult[]): OutboxEntry[] {
  const refused = batch.flatMap((entry, place): OutboxEntry[] => {
    const refusal = { ...results[place]?.body, status: results[place]?.status };
    return isRefused(refusal) ? [{ ...entry, refusal }] : [];
  });
  const heldUp = new Set(refused.filter(isAnswerEntry).map(({ item }) => item.auditId));
  return refused.filter(({ item }) => item.kind !== 'completion' || !heldUp.has(item.auditId));
}

function withConfirmed(audit: PinnedAudit, { entry, stored }: Confirmation): PinnedAudit {
  if (!isAnswerEntry(entry) || !('clientId' in stored)) return { ...audit, ...stored, drawId: audit.drawId };
  const { ownerId, dueDate, fixedNote } = entry.item;
  return {
    ...audit,
    answers: currentAnswers([...audit.answers, { ...stored, ownerId, dueDate, fixedNote }]),
  };
}

/** The read cache may be older than a confirmation, so the pinned audit remembers it. */
function repinned(pinned: Record<string, PinnedAudit>, confirmed: Confirmation[]): PinnedAudit[] {
  const changed = new Map<string, PinnedAudit>();
  for (const confirmation of confirmed) {
    const { auditId } = confirmation.entry.item;
    const audit = changed.get(auditId) ?? pinned[auditId];
    if (audit) changed.set(auditId, withConfirmed(audit, confirmation));
  }
  return [...changed.values()];
}

const refreshAfter =
  (confirmed: Confirmation[]): AppThunk<void> =>
  (dispatch) => {
    if (confirmed.some(({ stored }) => 'findingId' in stored && stored.findingId))
      dispatch(api.util.invalidateTags(['Finding', 'Notice', 'Report']));
    if (confirmed.some(({ entry }) => !isAnswerEntry(entry)))
      dispatch(api.util.invalidateTags(['Audit', 'Report']));
  };

/** Sends one request's worth. It rejects if the server settled none of it. */
const settleBatch = (): AppThunk => async (dispatch, getState) => {
  const { outbox, session } = getState();
  const batch = Object.values(outbox.entries).flatMap(sendable).slice(0, LIMITS.syncItems);
  const results = await dispatch(post(batch));
  if (getState().session.token !== session.token) return;

  const confirmed = confirmations(batch, results);
  const change = { put: refusals(batch, results), remove: confirmed.map(({ entry }) => entry) };
  await dispatch(
    changeOutbox((state) => ({ ...change, pin: repinned(state.outbox.pinned, confirmed) }), {
      evenIfUnsaved: true,
    }),
  );
  dispatch(refreshAfter(confirmed));
  if (change.put.length + change.remove.length === 0) throw UNREACHABLE;
};

export const sendBatch = (): AppThunk => async (dispatch, getState) => {
  const { token } = getState().session;
  const [outcome] = await Promise.allSettled([dispatch(settleBatch())]);
  if (getState().session.token !== token) return;
  dispatch(sendingEnded({ stalled: outcome.status === 'rejected' }));
  if (outcome.status === 'rejected') throw outcome.reason;
};
