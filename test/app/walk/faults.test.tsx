import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aQuestion } from '../../device/samples';
import { choose, tap, type } from '../gestures';
import { pass } from '../harness';
import { openWalk } from './walking';

test('Full disk: the walk stays on its question and says that it is not saved', async () => {
  const { app, server } = await openWalk();
  await choose('No');
  await type('Note', 'No tag on the part');
  const full = jest.spyOn(app.device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await tap('Next');
  expect(screen.getByText(/This is not saved/)).toBeVisible();
  expect(screen.getByText('1 / 3')).toBeVisible();

  full.mockRestore();
  await tap('Next');
  expect(screen.getByText('2 / 3')).toBeVisible();
  expect(screen.queryByText(/This is not saved/)).toBeNull();
  expect(server.answers()).toMatchObject([{ value: 'no', note: 'No tag on the part' }]);
});

test('Impatient taps: Next, three times during a slow write, gives one answer and one step', async () => {
  const { app, server } = await openWalk();
  await choose('Yes');
  jest.spyOn(app.device.storage, 'setItem').mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    app.device.disk.set(key, value);
  });

  for (let taps = 0; taps < 3; taps++) await tap('Next');
  expect(screen.getByText('1 / 3')).toBeVisible();
  await pass(5000);

  expect(screen.getByText('2 / 3')).toBeVisible();
  expect(server.answers()).toHaveLength(1);
});

test('Decimals: "1,.2" is refused, "10,9" fails, and −20 can be typed and passes', async () => {
  const range = (min: number, max: number) =>
    aQuestion({ answerType: 'number', expected: null, min, max, unit: '°C' });
  const { server } = await openWalk({ questions: [range(9.5, 10.5), range(-25, -18)] });
  expect(screen.getByText('Expected: 9.5 to 10.5 °C')).toBeVisible();

  await type('Reading', '1,.2');
  await tap('Next');
  expect(screen.getByText('Enter a number, like 9.5 or -20')).toBeVisible();
  await type('Reading', '10,9');
  expect(screen.getByText('Add an evidence photo')).toBeVisible();
  await tap('Next');

  const keypadWithMinus = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Reading')).toHaveProp('keyboardType', keypadWithMinus);
  await type('Reading', '−20');
  await tap('Next');

  expect(server.answers()).toMatchObject([
    { value: '10.9', result: 'fail' },
    { value: '-20', result: 'pass' },
  ]);
});

describe('Picked day', () => {
  // Jest's `process.env` is a copy, which would not change the zone.
  const { env } = process.getBuiltinModule('node:process');
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  afterEach(() => void (env.TZ = ownZone));

  test.each([
    ['Asia/Kolkata', '2027-01-10T00:30+05:30'],
    ['America/Detroit', '2027-01-10T23:30-05:00'],
  ])('10 January, picked in %s at %s, is shown and saved as 10 January', async (zone, time) => {
    env.TZ = zone;
    const picked = new Date(time);
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onChange }) => onChange?.({ type: 'set' } as any, picked));
    const { server } = await openWalk();
    await choose('No');

    await tap('Due date: Fri 6 Nov');
    if (Platform.OS === 'ios') {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, picked);
      await tap('Done');
    }
    expect(screen.getByRole('button', { name: 'Due date: Sun 10 Jan' })).toBeVisible();
    await tap('Next');

    expect(server.findings()).toMatchObject([{ dueDate: '2027-01-10' }]);
  });
});
