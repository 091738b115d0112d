import { addTime, DAY } from '@tierwalk/domain';
import type { AppServices } from '@/services/appServices';
import { NOT_SAVED } from '@/services/shelf';
import type { AppThunk, RootState } from '../createStore';
import { defineShelf, type Restorer } from '../shelves';
import { selectEntries } from './selectors';
import { type OutboxChange, outboxChanged } from './slice';
import type { OutboxEntry, PinnedAudit } from './types';

const entryShelf = defineShelf<OutboxEntry>({ name: 'outbox', version: 1 });
const pinShelf = defineShelf<PinnedAudit>({ name: 'pinned', version: 1 });

/** The id of a draft starts with its audit's. That audit stays pinned for as long as the draft is kept. */
export const DRAFTS = { name: 'drafts', version: 1 };
const draftShelf = defineShelf<unknown>(DRAFTS);

const SIGNED_OUT = {
  ...NOT_SAVED,
  message: 'This is not saved, because you were signed out. Sign in again.',
};

const lastTurns = new WeakMap<AppServices, Promise<unknown>>();

/** Changes take turns, so that each is worked out from what the one before it left. */
function inTurn<Result>(services: AppServices, work: () => Promise<Result>): Promise<Result> {
  const turn = (lastTurns.get(services) ?? Promise.resolve()).then(work);
  lastTurns.set(
    services,
    turn.catch(() => undefined),
  );
  return turn;
}

/**
 * Writes a change to disk, and then shows it. With `evenIfUnsaved` a failed write does not stop it: that suits what the
 * server has said, since it says the same again to a replay.
 */
export const changeOutbox =
  (
    plan: (state: RootState, services: AppServices) => OutboxChange | null,
    { evenIfUnsaved = false } = {},
  ): AppThunk =>
  async (dispatch, getState, services) => {
    if (!getState().session.me) throw SIGNED_OUT;
    const [entries, pins] = [dispatch(entryShelf), dispatch(pinShelf)];
    // In this order, an app that ends half-way has lost nothing.
    const write = async ({ pin = [], put = [], remove = [], unpin = [] }: OutboxChange): Promise<void> => {
      await Promise.all(pin.map((audit) => pins.put(audit.id, audit)));
      await Promise.all(put.map((entry) => entries.put(entry.id, entry)));
      await Promise.allSettled([entries.remove(...remove.map(({ id }) => id)), pins.remove(...unpin)]);
    };
    await inTurn(services, async () => {
      if (!entries.isCurrent()) throw SIGNED_OUT;
      const change = plan(getState(), services);
      if (!change) return;
      await write(change).catch((error: unknown) => evenIfUnsaved || Promise.reject(error));
      if (entries.isCurrent()) dispatch(outboxChanged(change));
    });
  };

export const restoreOutbox: Restorer = () => (dispatch, getState, services) => {
  const [entries, pins] = [dispatch(entryShelf), dispatch(pinShelf)];
  const nothing = (): { items: never[]; unreadable: number } => ({ items: [], unreadable: 1 });
  return inTurn(services, async () => {
    const [saved, pinned] = await Promise.all([
      entries.readAll().catch(nothing),
      pins.readAll().catch(nothing),
    ]);
    if (!entries.isCurrent()) return 0;
    const inMemory = new Set(selectEntries(getState()).map(({ id }) => id));
    const put = saved.items.filter(({ id }) => !inMemory.has(id));
    dispatch(outboxChanged({ put, pin: pinned.items.filter(({ id }) => !getState().outbox.pinned[id]) }));
    return saved.unreadable;
  });
};

/** Lets go of those among `which` that have nothing unsent. The server holds all that is known of them. */
export const unpinSent =
  (which: (audit: PinnedAudit) => boolean = () => true): AppThunk =>
  async (dispatch) => {
    const drafts = dispatch(draftShelf);
    const draftIds = await drafts.ids();
    if (!drafts.isCurrent()) return;
    await dispatch(
      changeOutbox(({ outbox }) => {
        const inUse = (id: string): boolean =>
          Boolean(outbox.entries[id]?.length) || draftIds.some((draftId) => draftId.startsWith(id));
        const sent = Object.values(outbox.pinned).filter((audit) => which(audit) && !inUse(audit.id));
        return sent.length > 0 && !outbox.partlyRead ? { unpin: sent.map(({ id }) => id) } : null;
      }),
    );
  };

export const unpinOldAudits = (): AppThunk => (dispatch, getState) =>
  dispatch(unpinSent(({ windowEnd }) => addTime(windowEnd, DAY) < getState().device.now));
