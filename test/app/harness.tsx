import { type Plant, toInstant, type User } from '@tierwalk/domain';
import { act, getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { StoreProvider } from '@/components/context/StoreProvider';
import { fixedSignIn } from '@/dev/device/fixedSignIn';
import type { AppServices } from '@/services/appServices';
import type { Fetch } from '@/services/http';
import { createStore } from '@/store/createStore';
import { type Call, fetchFrom, page, type Replies } from '../device/replies';
import { type TestDevice, testDevice } from '../device/testDevice';

const SERVER_URL = 'https://tierwalk.test';

// On a cold cache the screens take long to compile. Here, that counts against no test's time limit.
const routes = getMockContext('app');
for (const file of routes.keys()) routes(file);

interface Setting {
  replies?: Replies;
  /** Changes to the fixed user, an admin, and to their plant. */
  user?: Partial<User>;
  plant?: Partial<Plant> | null;
  signedOut?: boolean;
  /** An earlier app's device, to start again on its disk. */
  device?: TestDevice;
  /** Stands between the app and its replies, to lose or garble them. */
  network?: (fetch: Fetch) => Fetch;
  services?: Partial<AppServices>;
}

/** Lets time pass. Timers are fake in these tests. */
export const pass = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets the requests and writes that are under way finish. */
export const settle = () => pass(50);

/** Starts the whole app at a path, against canned replies. */
export async function renderApp(path: string, { device = testDevice(), ...setting }: Setting = {}) {
  const session = fixedSignIn(setting.user, setting.plant);
  const { token, ...me } = session;
  if (!setting.signedOut) device.keychain = { serverUrl: SERVER_URL, userId: me.user.id, token };
  const replies: Replies = {
    'GET /health': { ok: true },
    'POST /auth/sign-in': session,
    'POST /auth/sign-out': null,
    'GET /me': me,
    'GET /me/audits': page([]),
    'GET /findings': page([]),
    'GET /users': page([me.user]),
    ...setting.replies,
  };
  const calls: Call[] = [];
  const fetch = fetchFrom(replies, () => toInstant(device.time.wall()), calls);
  const services = { ...device.services(SERVER_URL, setting.network?.(fetch) ?? fetch), ...setting.services };
  jest.useFakeTimers();
  const store = createStore(services);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StoreProvider services={services} store={store}>
      {children}
    </StoreProvider>
  );
  const view = renderRouter('app', { initialUrl: path, wrapper });
  // First the saved session is read, then the screen's own requests are answered.
  await pass();
  await settle();
  return {
    device,
    store,
    replies,
    callsTo: (route: string) => calls.filter((call) => call.route === route),
    path: view.getPathnameWithParams,
    close: view.unmount,
    async setOnline(online: boolean) {
      act(() => device.setOnline(online));
      await settle();
    },
  };
}
