import { act, screen } from '@testing-library/react-native';
import { FIXED_PLANT, FIXED_USER, fixedId } from '@/dev/device/fixedSignIn';
import { selectHeldAudit } from '@/store/outbox/selectors';
import { page } from '../device/replies';
import { anAudit, aQuestion, someQuestions } from '../device/samples';
import { testDevice } from '../device/testDevice';
import { tap } from './gestures';
import { pass, renderApp, settle } from './harness';
import { openHome } from './offlineStories';

const auditor = { ...FIXED_USER, role: 'auditor' as const };
const button = (name: string | RegExp) => screen.getByRole('button', { name });

test('an empty Home tells an auditor whom to ask', async () => {
  await renderApp('/', { user: auditor });
  expect(screen.getByText('No audits scheduled — ask your admin to add a schedule')).toBeVisible();
});

test('an empty Home leads an admin to the first question', async () => {
  const readiness = {
    hasQuestions: false,
    hasColleagues: false,
    hasSchedules: false,
    hasAudits: false,
    unassigned: [],
  };
  await renderApp('/', { replies: { 'GET /plant/readiness': readiness } });
  expect(await screen.findByRole('button', { name: 'Create your first question' })).toBeVisible();
});

test('after midnight, a cold start with no network still shows the night shift and the new day’s audit', async () => {
  const onShift = (date: string, windowStart: string, windowEnd: string) =>
    anAudit({ periodStart: date, periodEnd: date, windowStart, windowEnd });
  const audits = [
    anAudit(),
    onShift('2026-11-03', '2026-11-04T03:00:00.000Z', '2026-11-04T11:00:00.000Z'),
    onShift('2026-11-04', '2026-11-04T11:00:00.000Z', '2026-11-04T19:00:00.000Z'),
  ];
  const device = testDevice();
  const story = await openHome({ audits }, { device });
  expect(story.app.callsTo('GET /me/audits')[0]!.query).toEqual({ to: '2026-11-04' });
  expect(screen.getByText('Tue 3 Nov · Day shift')).toBeVisible();
  expect(screen.getByText('Opens 22:00')).toBeVisible();

  device.online = false;
  device.time.wall = () => Date.parse('2026-11-04T00:40-05:00');
  await story.restart();
  expect(screen.getByText('Wed 4 Nov · Night shift')).toBeVisible();
  expect(screen.getByText('5 h 20 min left')).toBeVisible();
  expect(screen.getByText('Opens 06:00')).toBeVisible();
  expect(screen.getByLabelText('2 Audits due')).toBeVisible();
  expect(button('Start')).toBeVisible();
});

test('an audit submitted offline reads as done and waiting, and its critical fail as not yet alerted', async () => {
  const story = await openHome({ audits: [anAudit({ questions: [aQuestion({ severity: 'critical' })] })] });
  await story.setOnline(false);
  await story.answer(['no']);
  await story.submit();
  expect(screen.getByText('Completed')).toBeVisible();
  expect(screen.getAllByText('Waiting to sync')).toHaveLength(2);
  expect(screen.getByText('Press 1 · Dana Reyes · due 4 Nov')).toBeVisible();
  expect(screen.getByText('Nobody has been alerted yet')).toBeVisible();

  await story.setOnline(true);
  expect(await screen.findByText(/F-1 · Press 1/)).toBeVisible();
  expect(screen.queryByText(/Waiting to sync|Nobody has been alerted/)).toBeNull();
});

test('a walk keeps its questions and its confirmed answers through a redraw and a restart', async () => {
  const story = await openHome();
  await story.answer(['yes']);
  story.app.replies['GET /me/audits'] = page([
    { ...story.audit, drawId: fixedId(99), questions: someQuestions(5) },
  ]);
  act(() => story.app.device.setActive(true));
  await settle();
  await story.setOnline(false);
  await story.restart();
  expect(screen.getByText(/1 of 3 answered/)).toBeVisible();
  expect(selectHeldAudit(story.app.store.getState(), story.audit.id)!.questions).toEqual(
    story.audit.questions.map((question) => ({ ...question, areaIds: [] })),
  );
});

test('a long round folds after its first five audits', async () => {
  await openHome({ audits: Array.from({ length: 8 }, () => anAudit()) });
  expect(screen.getAllByRole('button', { name: 'Start' })).toHaveLength(5);
  await tap('Show 3 more');
  expect(screen.getAllByRole('button', { name: 'Start' })).toHaveLength(8);
});

test('a day whose last audit was missed does not read as a success', async () => {
  await openHome({ audits: [anAudit({ windowEnd: '2026-11-03T13:31:00.000Z' })] });
  await pass(61_000);
  expect(screen.getByText('1 audit missed.')).toBeVisible();
  expect(button('Missed')).toBeVisible();
});

test('the menu says who is signed in, and how long the trial lasts', async () => {
  await renderApp('/', { plant: { subscriptionStatus: 'trial', accessEndsAt: '2026-11-24T12:00:00.000Z' } });
  await tap('Menu');
  expect(screen.getByText(FIXED_USER.displayName)).toBeOnTheScreen();
  expect(screen.getByText('Trial · 21 days left')).toBeOnTheScreen();
});

test('when access ends offline, Start tells an auditor whom to ask', async () => {
  const people = [auditor, { ...FIXED_USER, id: fixedId(3), displayName: 'Bo Lindqvist' }];
  const { app, setOnline } = await openHome({ people, plant: { accessEndsAt: '2026-11-03T13:31:00.000Z' } });
  await setOnline(false);
  await pass(61_000);
  await tap('Start');
  expect(await screen.findByText(/readable. Ask Bo Lindqvist to subscribe/)).toBeVisible();
  expect(app.path()).toBe('/');
});

test.each([auditor, FIXED_USER])(
  'Home offers an $role no excuse unless the plant allows it',
  async (user) => {
    await openHome({ people: [user] });
    expect(screen.getByText(FIXED_PLANT.areas[0]!.name)).toBeVisible();
    expect(screen.queryByText(/Line not running/)).toBeNull();
  },
);

test('an auditor excuses a line that is not running, offline, with a reason', async () => {
  const { server, audit, setOnline } = await openHome({
    people: [auditor],
    plant: { auditorsMayExcuse: true },
  });
  await setOnline(false);
  await tap(/Line not running/);
  await tap('Excuse audit');
  expect(await screen.findByText('Give a reason')).toBeVisible();
  await tap('Maintenance');
  await tap('Excuse audit');
  expect(screen.getByText('Excused')).toBeVisible();

  await setOnline(true);
  expect(server.audit(audit.id)).toMatchObject({ status: 'excused', excuseReason: 'Maintenance' });
});
