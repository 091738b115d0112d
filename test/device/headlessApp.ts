import type { AppServices } from '@/services/appServices';
import { offlineApi } from '@/store/api/offline';
import { startBackground } from '@/store/background';
import { createStore, type RootState } from '@/store/createStore';

/** The app without its screens: the real store, outbox and background work. */
export async function startHeadless(services: AppServices) {
  const store = createStore(services);
  const stop = startBackground(store, services);
  const until = (isSo: (state: RootState) => boolean) =>
    new Promise<void>((resolve) => {
      const check = () => {
        if (!isSo(store.getState())) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(check);
      check();
    });
  await until(({ session }) => session.status !== 'starting');
  // StoreProvider subscribes in the app. RTK Query drops an invalidated reply that has no subscriber.
  if (store.getState().session.me)
    store.dispatch(offlineApi.endpoints.myAudits.initiate(undefined, { forceRefetch: false }));
  const refreshAudits = () =>
    store.dispatch(offlineApi.endpoints.myAudits.initiate(undefined, { forceRefetch: true }));
  return { ...store, services, stop, until, refreshAudits };
}
