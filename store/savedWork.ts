import type { AppThunk, RootState } from './createStore';
import { restoreOutbox } from './outbox/saved';
import { selectHasSendable, selectOutboxCounts } from './outbox/selectors';
import { sendBatch } from './outbox/send';
import { restorePhotos, sendPhoto } from './photos/queue';
import { countPhotos, selectNextPhoto } from './photos/slice';
import { selectEndedWalk, settleEndedWalk } from './walk/endedWalks';
import { restoreWalks } from './walk/saved';

// Every kind of work that the device keeps is listed here.

/** Each reads one kind from disk into its slice, before the first screen shows. */
const restorers: (() => AppThunk)[] = [restoreOutbox, restorePhotos, restoreWalks];

export interface Queue {
  /** Asked after every action, so it must be quick. */
  hasWork: (state: RootState) => boolean;
  /** Sends some of the work. When it rejects, it is tried again after a backoff. */
  send: () => AppThunk;
}

export const queues: Queue[] = [
  { hasWork: selectHasSendable, send: sendBatch },
  { hasWork: (state) => selectNextPhoto(state) !== undefined, send: sendPhoto },
  { hasWork: (state) => selectEndedWalk(state) !== undefined, send: settleEndedWalk },
];

/** How many of each thing wait to be sent, by its name in the singular. */
export function selectWaiting(state: RootState): Record<string, number> {
  return { ...selectOutboxCounts(state).waiting, photo: countPhotos(state, 'pending') };
}

/** How many things need the user before they can be sent. */
export function selectRefusedCount(state: RootState): number {
  return selectOutboxCounts(state).refused + countPhotos(state, 'failed');
}

export const restoreSavedWork = (): AppThunk => async (dispatch) => {
  await Promise.allSettled(restorers.map((restore) => dispatch(restore())));
};
