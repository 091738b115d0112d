import { setupListeners } from '@reduxjs/toolkit/query/react';
import type { AppServices, Unsubscribe } from '@/services/appServices';
import { createRunner } from '@/services/runner';
import { api } from './api/base';
import type { AppStore, RootState } from './createStore';
import { readClock, sendingAsked } from './deviceSlice';
import { checkConnection } from './request';
import { queues, restoreSavedWork } from './savedWork';
import { selectSignedIn } from './session/selectors';
import { resumeSession } from './session/thunks';

const CLOCK_READ_MS = 1000;

const selectOnline = (state: RootState): boolean => state.device.online;

const all =
  (...stops: Unsubscribe[]): Unsubscribe =>
  () =>
    stops.forEach((stop) => stop());

/** Listens for a flag turning true, or a count going up. */
function whenRises(
  store: AppStore,
  select: (state: RootState) => boolean | number,
  listener: () => void,
): Unsubscribe {
  let last = select(store.getState());
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    if (last > before) listener();
  });
}

function keepSending(store: AppStore, { network, foreground }: AppServices): Unsubscribe {
  const { dispatch, getState } = store;
  const runners = [
    ...queues.map(({ hasWork, send }) =>
      createRunner(
        () => selectSignedIn(getState()) && hasWork(getState()),
        () => dispatch(send()),
      ),
    ),
    createRunner(
      () => getState().device.inDoubt || !selectOnline(getState()),
      () => dispatch(checkConnection()),
    ),
  ];
  const wake = (): void => runners.forEach((runner) => runner.wake());
  return all(
    store.subscribe(() => runners.forEach((runner) => runner.run())),
    whenRises(store, selectOnline, wake),
    whenRises(store, selectSignedIn, wake),
    whenRises(store, ({ device }) => device.nudges, wake),
    network.onChange(() => dispatch(sendingAsked())),
    foreground.onChange((active) => {
      if (!active) return;
      if (getState().outbox.partlyRead) void dispatch(restoreSavedWork());
      wake();
    }),
    ...runners.map((runner) => runner.stop),
  );
}

function keepQueriesFresh(store: AppStore, { foreground }: AppServices): Unsubscribe {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) =>
    all(
      foreground.onChange((active) => dispatch(active ? onFocus() : onFocusLost())),
      whenRises(store, selectOnline, () => dispatch(onOnline())),
    ),
  );
}

/** Resumes the saved session, and does all that goes on without a screen. */
export function startBackground(store: AppStore, services: AppServices): Unsubscribe {
  const { dispatch } = store;
  // Reading the clock any sooner would save the device's own time over the corrected one.
  const clockRestored = services.clock.restore();
  const tick = (): Promise<void> => clockRestored.then(() => dispatch(readClock()));
  void tick().then(() => dispatch(resumeSession()));
  const ticker = setInterval(tick, CLOCK_READ_MS);
  return all(
    keepSending(store, services),
    keepQueriesFresh(store, services),
    whenRises(
      store,
      ({ session }) => !session.token,
      () => dispatch(api.util.resetApiState()),
    ),
    () => clearInterval(ticker),
  );
}
