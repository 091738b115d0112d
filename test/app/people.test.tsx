import { fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@tierwalk/domain';
import { FIXED_USER, fixedId, fixedSignIn } from '@/dev/device/fixedSignIn';
import { page } from '../device/replies';
import { tap, type } from './gestures';
import { renderApp } from './harness';

const ana = {
  ...FIXED_USER,
  id: fixedId(90),
  displayName: 'Ana Ruiz',
  email: 'ana@plant.test',
  role: 'auditor',
};
const replies = {
  'GET /users': page([FIXED_USER, ana]),
  'GET /invites': page([]),
  'GET /teams': page([]),
  'GET /users/:id/workload': { areas: 1, findings: 2, audits: 0, auditsInProgress: 1 },
};

test('an admin deactivates someone and names a successor', async () => {
  const app = await renderApp('/people', { replies: { ...replies, 'PATCH /users/:id': ana } });
  fireEvent.press(await screen.findByText('Ana Ruiz'));
  fireEvent.press(await screen.findByText('Deactivate'));
  expect(await screen.findByText(/They have 1 audit in progress/)).toBeVisible();
  await tap(/Successor/);
  fireEvent.press(await screen.findByText(FIXED_USER.displayName));
  await tap('Deactivate');

  expect(app.callsTo(`PATCH /users/${ana.id}`)).toMatchObject([
    { body: { active: false, successorId: FIXED_USER.id } },
  ]);
  expect(app.path()).toBe('/people');
});

test('the last admin is told why they cannot step down', async () => {
  const refuse = () => Promise.reject(new Refusal('last_admin'));
  await renderApp(`/people/${FIXED_USER.id}`, { replies: { ...replies, 'PATCH /users/:id': refuse } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Auditor' }));
  await tap('Save');
  fireEvent.press(await screen.findByRole('button', { name: 'Become an auditor' }));
  expect(await screen.findByText('A plant needs an admin. Make someone else an admin first.')).toBeVisible();
});

test('an invite’s link names the plant, and joining leads to Home', async () => {
  const app = await renderApp('/auth/accept-invite?code=ABCD', {
    signedOut: true,
    replies: {
      'POST /auth/preview-invite': { ...ana, plantName: 'Riverside plant' },
      'POST /auth/accept-invite': fixedSignIn(),
    },
  });
  expect(await screen.findByText('Join Riverside plant')).toBeVisible();
  await type('Your name', 'Ana Ruiz');
  await type('Choose a password', Math.random().toFixed(12));
  await tap('Join');

  expect(app.callsTo('POST /auth/accept-invite')).toMatchObject([
    { body: { code: 'ABCD', displayName: 'Ana Ruiz' } },
  ]);
  expect(app.path()).toBe('/');
});
