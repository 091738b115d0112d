import type { Notice } from '@tierwalk/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fixedId, fixedSignIn } from '@/dev/device/fixedSignIn';
import { updateMe } from '@/store/session/profile';
import { signIn, signOut } from '@/store/session/thunks';
import { page } from '../device/replies';
import { anAudit } from '../device/samples';
import { NOW, testDevice } from '../device/testDevice';
import { tap } from './gestures';
import { pass, renderApp, settle } from './harness';

const FAILED: Notice = {
  id: fixedId(70),
  kind: 'failed',
  title: 'Check failed in Press 1',
  body: 'Is the red bin locked?',
  findingId: fixedId(71),
  auditId: null,
  parts: null,
  at: NOW,
  readAt: null,
};

const replies = {
  'GET /notices': page([FAILED]),
  'GET /notices/unread': { count: 1 },
  'POST /notices/:id/read': FAILED,
  'POST /devices': {},
};

function testGateway() {
  const handlers = new Set<(notice: Notice) => void>();
  return {
    handlers,
    register: jest.fn(async (_deviceId: string) => undefined),
    onNotice(handler: (notice: Notice) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async send(...notices: Notice[]) {
      for (const handler of handlers) act(() => notices.forEach(handler));
      await settle();
    },
  };
}

test('with no gateway, the bell opens the inbox and a notice opens its finding', async () => {
  const app = await renderApp('/', { replies });
  await tap('Notices, 1 unread');
  fireEvent.press(await screen.findByText(FAILED.title));
  await settle();

  expect(app.path()).toBe(`/findings/${FAILED.findingId}`);
  expect(app.callsTo(`POST /notices/${FAILED.id}/read`)).toHaveLength(1);
  expect(app.callsTo('POST /devices')).toEqual([]);
});

test('a pushed notice is shown, and opens its finding', async () => {
  const push = testGateway();
  const app = await renderApp('/', { replies, services: { push } });
  await push.send(FAILED);
  expect(screen.getByText(FAILED.body)).toBeOnTheScreen();
  await tap(/Open$/);
  expect(app.path()).toBe(`/findings/${FAILED.findingId}`);
});

test('notices that come during a walk wait for its end', async () => {
  const [push, audit] = [testGateway(), anAudit()];
  await renderApp(`/walk/${audit.id}`, {
    replies: { ...replies, 'GET /me/audits': page([audit]) },
    services: { push },
  });
  await push.send(FAILED);
  await push.send(FAILED, FAILED);
  expect(screen.queryByText(FAILED.title)).toBeNull();

  act(() => router.replace('/'));
  await settle();
  expect(screen.getByText('See this and 2 more notices')).toBeOnTheScreen();
});

test('a shared tablet registers for each user, once it has a signal, and stops listening when they leave or mute', async () => {
  const [push, device] = [testGateway(), testDevice()];
  const app = await renderApp('/', {
    device,
    replies: { 'POST /devices': () => Promise.reject(new TypeError('No signal')) },
    services: { push },
  });
  expect(push.register).not.toHaveBeenCalled();
  app.replies['POST /devices'] = {};
  await pass(2000);
  const { deviceId } = app.callsTo('POST /devices')[0]!.body;

  await act(() => app.store.dispatch(signOut()));
  await settle();
  expect(push.handlers.size).toBe(0);

  const next = fixedSignIn({ id: fixedId(72) });
  await act(() => app.store.dispatch(signIn(next)));
  await settle();
  expect(push.register.mock.calls).toEqual([[deviceId], [deviceId]]);
  expect(push.handlers.size).toBe(1);

  await act(() => app.store.dispatch(updateMe({ user: { ...next.user, notifications: false } })));
  expect(push.handlers.size).toBe(0);
});
