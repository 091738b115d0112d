import { MINUTE } from '@tierwalk/domain';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '@/hooks/useServices';
import { useToken } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { AppServices } from '@/services/appServices';
import { offlineApi } from '@/store/api/offline';
import { startBackground } from '@/store/background';
import type { AppStore } from '@/store/createStore';
import { unpinOldAudits } from '@/store/outbox/saved';
import { selectHasPlant } from '@/store/session/selectors';

const REFRESH = { pollingInterval: 5 * MINUTE, skipPollingIfUnfocused: true };

function KeepMeFresh(): null {
  offlineApi.endpoints.me.useQuerySubscription(undefined, REFRESH);
  return null;
}

/** Whatever screen is open, the device is ready to lose its signal. */
function KeepCacheFresh(): null {
  const dispatch = useAppDispatch();
  const hour = useAppSelector(({ device }) => device.now.slice(0, 13));
  const { refetch } = offlineApi.endpoints.myAudits.useQuerySubscription(undefined, REFRESH);
  offlineApi.endpoints.myFindings.useQuerySubscription(undefined, REFRESH);
  offlineApi.endpoints.people.useQuerySubscription(undefined, REFRESH);
  useEffect(() => {
    void refetch();
    // What cannot be tidied now is tidied in an hour.
    dispatch(unpinOldAudits()).catch(() => undefined);
  }, [hour, refetch, dispatch]);
  return null;
}

/** The splash screen stays until the saved session has been read. */
function OnceStarted({ children }: { children: ReactNode }): ReactElement {
  const status = useAppSelector(({ session }) => session.status);
  const token = useToken();
  const hasPlant = useAppSelector(selectHasPlant);
  return (
    <>
      {status === 'signedIn' && <KeepMeFresh key={`me ${token}`} />}
      {hasPlant && <KeepCacheFresh key={token} />}
      {status !== 'starting' && children}
    </>
  );
}

interface StoreProviderProps {
  services: AppServices;
  store: AppStore;
  children: ReactNode;
}

export function StoreProvider({ services, store, children }: StoreProviderProps): ReactElement {
  useEffect(() => startBackground(store, services), [store, services]);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <OnceStarted>{children}</OnceStarted>
      </Provider>
    </ServicesContext>
  );
}
