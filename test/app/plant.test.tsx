import { Picker } from '@react-native-picker/picker';
import { fieldRefusal } from '@tierwalk/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FIXED_PLANT, FIXED_USER, fixedId } from '@/dev/device/fixedSignIn';
import { page } from '../device/replies';
import { choose, tap, tick, type } from './gestures';
import { renderApp } from './harness';

test('Plant setup sends the chosen zone, the preset shifts and the pasted areas', async () => {
  const app = await renderApp('/setup', {
    plant: null,
    replies: {
      'GET /time-zones': page([{ id: 'Europe/Kyiv', name: 'Eastern European Time' }]),
      'POST /plants': FIXED_PLANT,
    },
  });

  await type('Plant name', 'Dnipro works');
  await tap(/^Time zone/);
  await tap(/^Kyiv/);
  await tap('Next');
  await choose('Mon–Fri');
  await choose('1 shift');
  await tap('Next');
  await type('Areas', 'Press 1\nPaint');
  app.replies['GET /me'] = { user: FIXED_USER, plant: FIXED_PLANT };
  await tap('Create plant');

  expect(app.callsTo('POST /plants')[0]!.body).toEqual({
    name: 'Dnipro works',
    timeZone: 'Europe/Kyiv',
    shifts: [{ name: 'Day', start: '07:00', end: '15:30', weekdays: [1, 2, 3, 4, 5] }],
    areas: [{ name: 'Press 1' }, { name: 'Paint' }],
  });
  expect(app.path()).toBe('/');
});

test('a shift’s refused name shows under its field, and stays as typed', async () => {
  const closure = {
    id: fixedId(90),
    from: '2026-11-26',
    to: '2026-11-27',
    reason: 'Thanksgiving',
    areaIds: [],
  };
  await renderApp('/plant', {
    replies: {
      'GET /closures': page([closure]),
      'PATCH /shifts/:id': () => {
        throw fieldRefusal('invalid', 'name', 'Another shift has this name');
      },
    },
  });
  expect(await screen.findByText('26–27 Nov · Whole plant')).toBeOnTheScreen();

  await tap(/^Swing/);
  await type('Shift name', 'Day');
  await tap('Save');

  expect(screen.getByText('Another shift has this name')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shift name')).toHaveDisplayValue('Day');
});

test('editing a schedule drops an assignee who has gone, and keeps its shifts', async () => {
  const [day, swing] = FIXED_PLANT.shifts.map(({ id }) => id);
  const outlook = { bankCount: 30, alwaysAskCount: 0, warnings: ['nobody_eligible'] };
  const plan = {
    layer: 'L1',
    areaId: FIXED_PLANT.areas[0]!.id,
    questionCount: 12,
    active: true,
    shiftIds: [day, swing],
    shiftAssignees: [],
  };
  const audit = { periodStart: '2026-11-03', periodEnd: '2026-11-03', shiftId: day, assigneeId: null };
  const app = await renderApp('/schedules', {
    replies: {
      'GET /schedules': page([{ ...plan, ...outlook, id: fixedId(91), assigneeIds: [fixedId(99)] }]),
      'POST /schedules/preview': { ...outlook, audits: [audit] },
      'PUT /schedules/:id': plan,
    },
  });

  await tap('Press 1, L1: Needs an assignee');
  expect(await screen.findByText('Tue 3 Nov · Day')).toBeOnTheScreen();
  await tick(FIXED_USER.displayName);
  await tap('Save');

  expect(app.callsTo(`PUT /schedules/${fixedId(91)}`)[0]!.body).toEqual({
    ...plan,
    assigneeIds: [FIXED_USER.id],
  });
  expect(app.path()).toBe('/schedules');
});

test('a lone admin schedules every area and layer with one Save', async () => {
  const app = await renderApp('/schedules/several', {
    replies: { 'GET /schedules': page([]), 'POST /schedules/bulk': page([]) },
  });
  expect(await screen.findByText('Adds 6 schedules')).toBeOnTheScreen();
  await tap('Save');

  expect(app.callsTo('POST /schedules/bulk')[0]!.body).toMatchObject({
    areaIds: FIXED_PLANT.areas.map(({ id }) => id),
    layers: ['L1', 'L2', 'L3'].map((layer) => ({ layer, assigneeIds: [FIXED_USER.id] })),
  });
});

test('a new line is set up like one that the plant has', async () => {
  const [pattern] = FIXED_PLANT.areas;
  const app = await renderApp('/plant/areas/new', { replies: { 'POST /areas': page([pattern]) } });
  await type('Areas', 'Press 2');
  if (Platform.OS === 'ios') await tap(/^Set up like/);
  fireEvent(screen.UNSAFE_getAllByType(Picker).at(-1)!, 'valueChange', pattern!.id);
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Save');

  expect(app.callsTo('POST /areas')[0]!.body).toMatchObject({
    areas: [{ name: 'Press 2' }],
    likeAreaId: pattern!.id,
  });
});

test('a hand-over is listed with its days, and withdrawn after a question', async () => {
  const handover = {
    id: fixedId(92),
    fromUserId: fixedId(99),
    toUserId: FIXED_USER.id,
    from: '2026-12-14',
    to: '2026-12-18',
  };
  const app = await renderApp('/schedules/hand-over', {
    replies: { 'GET /handovers': page([handover]), 'DELETE /handovers/:id': handover },
  });
  expect(await screen.findByText('14–18 Dec')).toBeOnTheScreen();
  await tap(/^Withdraw: /);
  await tap('Withdraw');

  expect(app.callsTo(`DELETE /handovers/${handover.id}`)).toHaveLength(1);
});
