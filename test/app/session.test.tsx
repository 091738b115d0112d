import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@tierwalk/domain';
import { FIXED_PLANT, fixedId, fixedSignIn } from '@/dev/device/fixedSignIn';
import { request } from '@/store/request';
import { updateMe } from '@/store/session/profile';
import { signOut } from '@/store/session/thunks';
import { tap, type } from './gestures';
import { renderApp, settle } from './harness';
import { openHome } from './offlineStories';

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'dana@riverside.test');
  await type('Password', 'any password');
  await tap('Sign in');
  await settle();
}

test('a link from a mail survives Sign-in, and signing out forgets the screen', async () => {
  const app = await renderApp('/findings/42?from=mail', { signedOut: true });
  expect(app.path()).toBe('/auth/sign-in');
  await signIn();
  expect(app.path()).toBe('/findings/42?from=mail');

  await act(() => app.store.dispatch(signOut()));
  await signIn();
  expect(app.path()).toBe('/');
});

test('a user without a plant sets one up, and then reaches Home', async () => {
  const app = await renderApp('/', { plant: null });
  expect(app.path()).toBe('/setup');

  app.replies['GET /me'] = fixedSignIn();
  await act(() => app.store.dispatch(updateMe({ plant: FIXED_PLANT })));
  expect(await screen.findByText('My audits')).toBeVisible();
});

test.each([
  ['the same user goes on where they were', {}, '/outbox'],
  ['another user starts at Home', { id: fixedId(3) }, '/'],
])('after the server has ended a session, %s', async (_story, user, path) => {
  const app = await renderApp('/outbox');
  app.replies['GET /me'] = () => Promise.reject(new Refusal('no_session'));
  act(() => app.device.setActive(true));
  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(app.device.keychain).toBeNull();

  app.replies['GET /me'] = app.replies['POST /auth/sign-in'] = fixedSignIn(user);
  await signIn();
  expect(app.path()).toBe(path);
});

test('a wrong password is not an ended session', async () => {
  const app = await renderApp('/', {
    replies: { 'POST /auth/sign-in': () => Promise.reject(new Refusal('wrong_password')) },
  });
  await expect(app.store.dispatch(request({ url: '/auth/sign-in', method: 'POST' }))).rejects.toMatchObject({
    status: 401,
  });
  await settle();
  expect(app.path()).toBe('/');
});

test('once all is sent, signing out leaves none of the plant’s records on the device', async () => {
  const { app, answer, submit } = await openHome();
  await answer(['yes', 'no', 'yes']);
  await submit();
  await act(() => app.store.dispatch(signOut()));
  expect([...app.device.disk.keys()]).toEqual(['https://tierwalk.test|clock']);
  expect(app.callsTo('POST /auth/sign-out')).toHaveLength(1);
});
