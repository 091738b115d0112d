import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@tierwalk/domain';
import { type } from './gestures';
import { renderApp, settle } from './harness';

// Unlike the config's numbers, as after a store build has raised them.
jest.mock('expo-application', () => ({ nativeApplicationVersion: '3.4.5', nativeBuildVersion: '678' }));

test('Check 12: Settings shows the version and build of the binary', async () => {
  await renderApp('/settings', { user: { role: 'auditor' } });
  expect(await screen.findByText('Version 3.4.5 (build 678)')).toBeVisible();
});

test('a switch whose change is refused moves back and says why', async () => {
  await renderApp('/settings', {
    replies: { 'PATCH /plant': () => Promise.reject(new Refusal('plant_expired')) },
  });
  fireEvent.press(await screen.findByRole('switch', { name: 'Photo setting' }));
  expect(await screen.findByText(/Not saved\. This plant’s subscription has ended/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Photo setting' })).toBeChecked();
});

test('signing out clears the keychain, and signing in fills it again', async () => {
  const app = await renderApp('/settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'ana@plant.test ');
  expect(app.device.keychain).toBeNull();

  const password = String(Math.random());
  await type('Password', password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await settle();
  expect(app.callsTo('POST /auth/sign-in')).toMatchObject([{ body: { email: 'ana@plant.test', password } }]);
  expect(app.device.keychain).not.toBeNull();
  expect(app.path()).toBe('/');
});
