import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { byId, unique } from '@tierwalk/domain';
import { offlineApi } from '../api/offline';
import { unpackAudits } from '../api/packedAudits';
import type { RootState } from '../createStore';
import { hasRefusedAnswer, overlay } from './overlay';
import { type HeldAudit, isAnswerEntry, type OutboxEntry } from './types';

const selectByAudit = (state: RootState): Record<string, OutboxEntry[]> => state.outbox.entries;
const selectMyAudits = offlineApi.endpoints.myAudits.select();

const selectListed = createSelector([(state: RootState) => selectMyAudits(state).data], (packed) =>
  byId(packed ? unpackAudits(packed) : []),
);

// An audit keeps its identity until its own parts change.
const heldAudit = weakMapMemoize(overlay);

/** Its status does not read the clock: pass it through `statusAt`. */
export function selectHeldAudit(state: RootState, auditId: string): HeldAudit | undefined {
  return heldAudit(
    selectListed(state).get(auditId),
    state.outbox.pinned[auditId],
    state.outbox.entries[auditId],
  );
}

export const selectHeldAudits = createSelector(
  [selectListed, (state: RootState) => state.outbox.pinned, selectByAudit],
  (listed, pinned, entries): HeldAudit[] =>
    unique([...listed.keys(), ...Object.keys(pinned)]).flatMap(
      (id) => heldAudit(listed.get(id), pinned[id], entries[id]) ?? [],
    ),
);

const oldestFirst = (a: OutboxEntry, b: OutboxEntry): number => a.order - b.order;

export const selectEntries = createSelector([selectByAudit], (entries): OutboxEntry[] =>
  Object.values(entries).flat().sort(oldestFirst),
);

// Home asks at each step of a walk, when only one audit's entries have changed.
const failsOf = weakMapMemoize((entries: OutboxEntry[]) =>
  entries.filter(isAnswerEntry).filter(({ result }) => result === 'fail'),
);

export const selectUnsentFails = createSelector([selectByAudit], (entries) =>
  Object.values(entries)
    .flatMap((ofAudit) => failsOf(ofAudit))
    .sort(oldestFirst),
);

/**
 * What may go now of one audit's entries, in order. Its completion goes last, and waits for a refused answer. It also
 * waits for a revision: were that refused in the same request, the audit would be fixed with the answer before it.
 */
export function sendable(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const waiting = entries.filter(({ refusal }) => !refusal);
  const first = waiting.filter(({ item }) => item.kind !== 'completion');
  const holdsCompletion =
    hasRefusedAnswer(entries) || first.some((entry) => isAnswerEntry(entry) && entry.revises);
  return holdsCompletion ? first : [...first, ...waiting.filter(({ item }) => item.kind === 'completion')];
}

export const selectHasSendable = createSelector([selectByAudit], (entries): boolean =>
  Object.values(entries).some((ofAudit) => sendable(ofAudit).length > 0),
);

export const selectOutboxCounts = createSelector([selectByAudit], (entries) => {
  const counts = { answer: 0, completion: 0, excuse: 0, refused: 0 };
  for (const ofAudit of Object.values(entries))
    for (const { item, refusal } of ofAudit) counts[refusal ? 'refused' : item.kind] += 1;
  return {
    waiting: { answer: counts.answer, audit: counts.completion + counts.excuse },
    refused: counts.refused,
  };
});
