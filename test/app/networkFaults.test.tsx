import { act, screen } from '@testing-library/react-native';
import { MINUTE, Refusal } from '@tierwalk/domain';
import { FIXED_PLANT, fixedSignIn } from '@/dev/device/fixedSignIn';
import type { Fetch } from '@/services/http';
import { signIn } from '@/store/session/thunks';
import { response } from '../device/replies';
import { anAudit } from '../device/samples';
import { tap, tapInDialog } from './gestures';
import { pass, settle } from './harness';
import { openHome } from './offlineStories';

type Fault = (fetch: Fetch) => Fetch;
const healthy: Fault = (fetch) => fetch;
const onSync =
  (fault: Fault): Fault =>
  (fetch) =>
  (url, init) =>
    (url.endsWith('/sync') ? fault(fetch) : fetch)(url, init);

async function onFaultyNetwork(world?: Parameters<typeof openHome>[0]) {
  const network = { fault: healthy };
  const story = await openHome(world, { network: (fetch) => (url, init) => network.fault(fetch)(url, init) });
  return Object.assign(story, { network });
}

test('lost reply: after the session has expired too, every answer exists once and the audit completes', async () => {
  const { app, server, audit, network, answer, submit } = await onFaultyNetwork();
  network.fault = onSync(
    (fetch) => (url, init) => fetch(url, init).then(() => Promise.reject(new TypeError('Lost'))),
  );
  await answer(['yes', 'no', 'yes']);
  await submit();
  expect(server.answers()).toHaveLength(1);

  network.fault = (fetch) => (url, init) => fetch(url, { ...init, headers: {} });
  await pass(MINUTE);
  expect(app.path()).toBe('/auth/sign-in');
  expect(app.device.keysOn('outbox')).toHaveLength(4);

  network.fault = healthy;
  await act(() => app.store.dispatch(signIn(fixedSignIn())));
  await settle();
  expect(server.answers().map(({ value }) => value)).toEqual(['yes', 'no', 'yes']);
  expect(server.audit(audit.id).status).toBe('completed');
  expect(app.device.keysOn('outbox')).toEqual([]);
});

test('dead air: the walk never waits, and our own timer aborts and retries', async () => {
  const { server, network, answer } = await onFaultyNetwork();
  network.fault =
    () =>
    (_url, { signal }) =>
      new Promise((_, reject) => signal!.addEventListener('abort', reject));
  await answer(['yes', 'yes', 'yes']);
  await pass(MINUTE / 2);
  expect(screen.getByText('Offline — 3 answers waiting')).toBeVisible();

  network.fault = healthy;
  await pass(MINUTE);
  expect(server.answers()).toHaveLength(3);
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test.each(['<h1>Guest Wi-Fi</h1>', '{"results":[{"status":200,"body":{}}]}'])(
  'Wi-Fi login page: nothing leaves the outbox for %s',
  async (page) => {
    const { app, network, answer } = await onFaultyNetwork();
    network.fault = () => async () => response(200, page);
    await answer(['yes', 'yes', 'yes']);
    await pass(2 * MINUTE);
    expect(app.device.keysOn('outbox')).toHaveLength(3);
    expect(screen.getByText('Offline — 3 answers waiting')).toBeVisible();
  },
);

test('a busy server is left alone for as long as it asks, even when the app comes to the foreground', async () => {
  const { app, server, answer } = await openHome();
  app.replies['POST /sync'] = () => Promise.reject(new Refusal('too_fast', { retryAfterSeconds: 90 }));
  await answer(['yes']);
  app.replies['POST /sync'] = server.replies['POST /sync']!;
  act(() => app.device.setActive(true));
  await pass(89_000);
  expect(app.callsTo('POST /sync')).toHaveLength(1);
  expect(screen.getByText('Retrying — 1 answer waiting')).toBeVisible();

  await pass(2000);
  expect(server.answers()).toHaveLength(1);
});

describe('one bad item', () => {
  async function withRefusedAnswer() {
    const [a, b] = [anAudit(), anAudit({ areaId: FIXED_PLANT.areas[1]!.id })];
    const story = await onFaultyNetwork({ audits: [a, b] });
    await story.setOnline(false);
    for (const audit of [a, b]) {
      await story.answer([audit === a ? 'no' : 'yes', 'yes', 'yes'], audit);
      await story.submit(audit);
    }
    story.network.fault = onSync(
      (fetch) => (url, init) => fetch(url, { ...init, body: String(init.body).replace('"no"', '"nope"') }),
    );
    await story.setOnline(true);
    story.network.fault = healthy;
    await story.restart();
    await tap('1 item could not be sent');
    return { ...story, a, b };
  }

  test('is kept with its reason, holds up only its own audit, and can be retried', async () => {
    const { server, a, b } = await withRefusedAnswer();
    expect(screen.getByText('Answer yes or no')).toBeVisible();
    expect([server.audit(a.id).status, server.audit(b.id).status]).toEqual(['in_progress', 'completed']);

    await tap('Retry');
    expect(server.audit(a.id).status).toBe('completed');
    expect(screen.getByText('Everything is sent')).toBeVisible();
  });

  test('can be corrected at its question, and then the audit completes', async () => {
    const { app, server, a, answer } = await withRefusedAnswer();
    await tap('Correct');
    expect(app.path()).toBe(`/walk/${a.id}?question=${a.questions[0]!.id}`);

    await answer(['yes'], a);
    expect(server.audit(a.id).status).toBe('completed');
    expect(app.device.keysOn('outbox')).toEqual([]);
  });

  test('is discarded only after a confirmation, and what still waits cannot be', async () => {
    await withRefusedAnswer();
    expect(screen.getByText('Audit submitted')).toBeVisible();
    expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(1);
    await tap('Discard');
    await tap('Cancel');
    expect(screen.getByText('Answer yes or no')).toBeVisible();

    await tap('Discard');
    await tapInDialog('Discard');
    expect(screen.queryByText('Answer yes or no')).toBeNull();
    expect(screen.getByText(/Answer every question/)).toBeVisible();
  });
});
