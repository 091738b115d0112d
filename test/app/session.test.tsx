import { act, screen } from '@testing-library/react-native';
import { Refusal } from '@tierwalk/domain';
import { Text } from 'react-native';
import { FIXED_PLANT, fixedSignIn } from '@/dev/device/fixedSignIn';
import { updateMe } from '@/store/session/profile';
import { signIn, signOut } from '@/store/session/thunks';
import { pass, renderApp } from './harness';

const labelled = (label: string) =>
  function Labelled() {
    return <Text>{label}</Text>;
  };
const routes = {
  'auth/sign-in': labelled('Sign-in'),
  setup: labelled('Plant setup'),
  '(app)/(tabs)/index': labelled('At home'),
  '(app)/findings/[id]': labelled('A finding'),
};

test('a link from a mail survives Sign-in, and signing out forgets the screen', async () => {
  const app = await renderApp('/findings/42?from=mail', { routes, signedOut: true });
  expect(app.path()).toBe('/auth/sign-in');

  await act(() => app.store.dispatch(signIn(fixedSignIn())));
  expect(await screen.findByText('A finding')).toBeVisible();
  expect(app.path()).toBe('/findings/42?from=mail');

  await act(() => app.store.dispatch(signOut()));
  expect(await screen.findByText('Sign-in')).toBeVisible();
  await act(() => app.store.dispatch(signIn(fixedSignIn())));
  expect(await screen.findByText('At home')).toBeVisible();
});

test('a user without a plant sets one up, and then reaches Home', async () => {
  const app = await renderApp('/', { routes, plant: null });
  expect(await screen.findByText('Plant setup')).toBeVisible();

  await act(() => app.store.dispatch(updateMe({ plant: FIXED_PLANT })));
  expect(await screen.findByText('At home')).toBeVisible();
});

test('a session that the server has ended leads to Sign-in', async () => {
  const app = await renderApp('/', { routes });
  app.replies['GET /me'] = () => Promise.reject(new Refusal('no_session'));
  act(() => app.device.setActive(true));
  await pass(50);
  expect(await screen.findByText('Sign-in')).toBeVisible();
  expect(app.device.keychain).toBeNull();
});
