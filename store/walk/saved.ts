import type { AppThunk } from '../createStore';
import { pinDraw } from '../outbox/queue';
import { DRAFTS } from '../outbox/saved';
import { defineShelf, type Restorer } from '../shelves';
import { type Walk, walkEnded, walksChanged } from './slice';

const walkShelf = defineShelf<Walk>(DRAFTS);

export const restoreWalks: Restorer = () => async (dispatch, getState) => {
  const shelf = dispatch(walkShelf);
  const { items, unreadable } = await shelf.readAll();
  if (shelf.isCurrent()) dispatch(walksChanged(items.filter(({ auditId }) => !getState().walks[auditId])));
  return unreadable;
};

/** Shows a change at once, so that typing never waits, and resolves when it is on disk. */
export const changeWalk =
  (auditId: string, change: (walk: Walk) => Partial<Walk>): AppThunk =>
  async (dispatch, getState) => {
    const before = getState().walks[auditId] ?? { auditId, place: 0, drafts: {} };
    const walk = { ...before, ...change(before) };
    dispatch(walksChanged([walk]));
    await Promise.all([dispatch(pinDraw(auditId)), dispatch(walkShelf).put(auditId, walk)]);
  };

/** For a change whose loss costs no work: a stale place, or a draft that is already queued. */
const tidyWalk =
  (...change: Parameters<typeof changeWalk>): AppThunk<void> =>
  (dispatch) =>
    void dispatch(changeWalk(...change)).catch(() => undefined);

export const goTo = (auditId: string, place: number): AppThunk<void> => tidyWalk(auditId, () => ({ place }));

export const dropDraft = (auditId: string, questionId: string): AppThunk<void> =>
  tidyWalk(auditId, ({ drafts: { [questionId]: dropped, ...drafts } }) => ({ drafts }));

export const forgetWalk =
  (auditId: string): AppThunk =>
  async (dispatch) => {
    dispatch(walkEnded(auditId));
    await dispatch(walkShelf).remove(auditId);
  };
