import type { AppThunk, RootState } from './createStore';
import { restoreOutbox } from './outbox/saved';
import { selectHasSendable, selectOutboxCounts } from './outbox/selectors';
import { sendBatch } from './outbox/send';
import { outboxRead } from './outbox/slice';
import { restorePhotos, sendPhoto } from './photos/queue';
import { countPhotos, selectNextPhoto } from './photos/slice';
import type { Restorer } from './shelves';
import { selectEndedWalk, settleEndedWalk } from './walk/endedWalks';
import { restoreWalks } from './walk/saved';

// Every kind of work that the device keeps is listed here.

/** Each reads one kind from disk into its slice, before the first screen shows. */
const restorers: Restorer[] = [restoreOutbox, restorePhotos, restoreWalks];

interface Queue {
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

export const restoreSavedWork = (): AppThunk => async (dispatch, getState) => {
  const { token } = getState().session;
  const reads = await Promise.allSettled(restorers.map((restore) => dispatch(restore())));
  const whole = reads.every((read) => read.status === 'fulfilled' && read.value === 0);
  if (getState().session.token === token) dispatch(outboxRead({ whole }));
};
