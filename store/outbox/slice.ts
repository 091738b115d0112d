import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, PinnedAudit } from './types';

interface OutboxState {
  /** By audit, in order. So a new answer costs the same however many wait for other audits. */
  entries: Record<string, OutboxEntry[]>;
  pinned: Record<string, PinnedAudit>;
  /** Some of what is on disk could not be read, so more may wait than shows. */
  partlyRead: boolean;
  /** The last try to send settled nothing. */
  stalled: boolean;
}

export interface OutboxChange {
  put?: OutboxEntry[];
  remove?: OutboxEntry[];
  pin?: PinnedAudit[];
  unpin?: string[];
}

const initialState: OutboxState = { entries: {}, pinned: {}, partlyRead: false, stalled: false };

function others({ entries }: OutboxState, { id, item }: OutboxEntry): OutboxEntry[] {
  return entries[item.auditId]?.filter((entry) => entry.id !== id) ?? [];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(
      state,
      { payload: { put = [], remove = [], pin = [], unpin = [] } }: PayloadAction<OutboxChange>,
    ) {
      for (const audit of pin) state.pinned[audit.id] = audit;
      for (const entry of remove) state.entries[entry.item.auditId] = others(state, entry);
      for (const entry of put)
        state.entries[entry.item.auditId] = [...others(state, entry), entry].sort(
          (a, b) => a.order - b.order,
        );
      for (const auditId of unpin) {
        Reflect.deleteProperty(state.pinned, auditId);
        Reflect.deleteProperty(state.entries, auditId);
      }
    },
    sendingEnded(state, { payload: { stalled } }: PayloadAction<{ stalled: boolean }>) {
      state.stalled = stalled;
    },
    outboxRead(state, { payload: { whole } }: PayloadAction<{ whole: boolean }>) {
      state.partlyRead = !whole;
    },
  },
});

export const { outboxChanged, outboxRead, sendingEnded } = outboxSlice.actions;
