import { act, screen } from '@testing-library/react-native';
import { HOUR, MINUTE } from '@tierwalk/domain';
import { FIXED_USER, fixedId, fixedSignIn } from '@/dev/device/fixedSignIn';
import { queueAnswer } from '@/store/outbox/queue';
import { signIn, signOut } from '@/store/session/thunks';
import { fakeServer } from '../device/fakeServer';
import { fetchFrom } from '../device/replies';
import { anAudit, someQuestions } from '../device/samples';
import { NOW, testDevice } from '../device/testDevice';
import { pass, settle } from './harness';
import { openHome } from './offlineStories';

async function withThreeAnswersWaiting(world?: Parameters<typeof openHome>[0]) {
  const story = await openHome(world);
  await story.setOnline(false);
  await story.answer(['yes', 'no', 'yes']);
  return story;
}

test('app update: the cache’s format changes, and 3 answers still wait with their audit', async () => {
  const story = await withThreeAnswersWaiting();
  const { disk, keysOn } = story.app.device;
  expect(keysOn('cache')).not.toEqual([]);
  for (const key of keysOn('cache')) disk.set(key, JSON.stringify({ version: 0, item: 'another shape' }));
  await story.restart();
  expect(screen.getByText('Offline — 3 answers waiting')).toBeVisible();
  expect(screen.getByText(/3 of 3 answered/)).toBeVisible();
});

describe('large value', () => {
  test('2,000 answers survive a restart in small values, and go in batches of 200', async () => {
    const questions = someQuestions(50);
    const audits = Array.from({ length: 40 }, () => anAudit({ questions }));
    const story = await openHome({ audits });
    await story.setOnline(false);
    story.app.close();
    for (const audit of audits)
      for (const { id } of questions)
        await story.app.store.dispatch(queueAnswer({ auditId: audit.id, questionId: id, value: 'yes' }));

    await story.restart();
    expect(screen.getByText('Offline — 2000 answers waiting')).toBeVisible();
    expect(Math.max(...[...story.app.device.disk.values()].map(({ length }) => length))).toBeLessThan(
      200_000,
    );
    await story.setOnline(true);
    expect(story.server.answers()).toHaveLength(2000);
    expect(story.app.callsTo('POST /sync')).toHaveLength(10);
  });

  test('one unreadable row loses no other, and is not deleted', async () => {
    const story = await withThreeAnswersWaiting();
    const { disk, storage, keysOn } = story.app.device;
    const [bad] = keysOn('outbox');
    jest
      .spyOn(storage, 'getItem')
      .mockImplementation(async (key) =>
        key === bad ? Promise.reject(new Error('Row too big')) : (disk.get(key) ?? null),
      );
    await story.restart();
    await story.setOnline(true);
    expect(story.server.answers()).toHaveLength(2);
    expect(keysOn('outbox')).toEqual([bad]);
    expect(screen.getByText('Some saved work could not be read')).toBeVisible();
  });

  test('a failed read is not an empty outbox', async () => {
    const story = await withThreeAnswersWaiting();
    const listing = jest.spyOn(story.app.device.storage, 'getAllKeys').mockRejectedValue(new Error('Busy'));
    story.app.device.online = true;
    await story.restart();
    expect(screen.getByText('Some saved work could not be read')).toBeVisible();

    listing.mockRestore();
    act(() => story.app.device.setActive(true));
    await settle();
    expect(story.server.answers()).toHaveLength(3);
    expect(screen.queryByText('Some saved work could not be read')).toBeNull();
  });
});

describe('full disk', () => {
  test('the read cache gives way to an answer', async () => {
    const { app, answer, setOnline } = await openHome();
    await setOnline(false);
    const { disk, storage, keysOn } = app.device;
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
      if (keysOn('cache').length > 0) throw new Error('Disk full');
      disk.set(key, value);
    });
    await answer(['yes']);
    expect(keysOn('cache')).toEqual([]);
    expect(keysOn('outbox')).toHaveLength(1);
  });

  test('an answer that still does not fit is not counted as saved', async () => {
    const { app, audit, setOnline } = await openHome();
    await setOnline(false);
    jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    const queued = app.store.dispatch(
      queueAnswer({ auditId: audit.id, questionId: audit.questions[0]!.id, value: 'yes' }),
    );
    await expect(queued).rejects.toMatchObject({ code: 'not_saved' });
    expect(screen.getByText('Offline')).toBeVisible();
  });
});

describe('locked keychain', () => {
  async function startedWhileLocked() {
    const story = await withThreeAnswersWaiting();
    const reading = jest.spyOn(story.app.device.tokens, 'read').mockRejectedValue(new Error('Locked'));
    story.app.device.active = false;
    await story.restart();
    return { ...story, reading };
  }

  test('is tried again in the foreground', async () => {
    const { app, reading } = await startedWhileLocked();
    reading.mockRestore();
    act(() => app.device.setActive(true));
    expect(await screen.findByText('Offline — 3 answers waiting')).toBeVisible();
  });

  test('then leads to Sign-in, with nothing wiped', async () => {
    const { app } = await startedWhileLocked();
    act(() => app.device.setActive(true));
    await settle();
    expect(app.path()).toBe('/auth/sign-in');
    expect(app.device.keychain).not.toBeNull();
    expect(app.device.keysOn('outbox')).toHaveLength(3);
  });
});

describe('wrong clock', () => {
  async function onTabletThatIs(hoursFast: number) {
    const time = { true: Date.parse(NOW), error: hoursFast * HOUR };
    const device = testDevice();
    device.time.wall = () => time.true + time.error;
    const audits = [anAudit()];
    const server = fakeServer({ audits });
    const network = () => fetchFrom(server.replies, () => new Date(time.true).toISOString());
    const story = await openHome({ audits }, { device, network });
    await story.setOnline(false);
    return Object.assign(story, { server, time });
  }

  test('a tablet 3 hours fast that submits offline at a true 13:00 has completed at 13:00', async () => {
    const story = await onTabletThatIs(3);
    story.time.true = Date.parse('2026-11-03T13:00-05:00');
    await story.restart();
    await story.answer(['yes', 'yes', 'yes']);
    await story.submit();
    story.time.true += 2 * HOUR;
    await story.setOnline(true);
    expect(story.server.audit(story.audit.id)).toMatchObject({
      status: 'completed',
      completedAt: expect.stringMatching(/^2026-11-03T18:00:00/),
    });
  });

  test('turning the clock back reopens no window, even after a restart', async () => {
    const story = await onTabletThatIs(0);
    story.time.true = Date.parse('2026-11-03T13:59-05:00');
    await pass(1000);
    story.time.error = -2 * HOUR;
    await pass(2 * MINUTE);
    expect(screen.getByText('Missed')).toBeVisible();
    await story.restart();
    expect(screen.getByText('Missed')).toBeVisible();
  });
});

test('shared tablet: B sees and sends none of A’s answers, and they sync as A’s when A returns', async () => {
  const b = { ...FIXED_USER, id: fixedId(3), displayName: 'Bo Lindqvist' };
  const { app, server, setOnline } = await withThreeAnswersWaiting({ people: [FIXED_USER, b] });
  const changeTo = async (user: typeof b) => {
    await act(() => app.store.dispatch(signOut()));
    expect([app.device.keychain, ...app.device.keysOn('cache'), ...app.device.keysOn('profile')]).toEqual([
      null,
    ]);
    await act(() => app.store.dispatch(signIn(fixedSignIn(user))));
    await settle();
  };

  await changeTo(b);
  expect(screen.getByText('Offline')).toBeVisible();
  await setOnline(true);
  expect(screen.queryByText(/Check 2|answered|waiting/i)).toBeNull();
  expect(app.callsTo('POST /sync')).toEqual([]);

  await changeTo(FIXED_USER);
  expect(server.answers().map(({ answeredBy }) => answeredBy)).toEqual(Array(3).fill(FIXED_USER.id));
});
