import { formatDone, weekBars } from './completion';
import { formatHours } from './findingFigures';
import { withDefaultRange } from './range';

test.each([
  [0, 0, '–'],
  [5, 0, '100%'],
  [999, 1, '99%'],
  [1, 999, '1%'],
  [0, 3, '0%'],
  [2, 1, '67%'],
])('%i done and %i missed read %s', (done, missed, text) => {
  expect(formatDone({ done, missed })).toBe(text);
});

test('every week of a range has a bar, cut to the range, across a week 53', () => {
  const completion = [{ layer: 'L1', week: '2026-W53', done: 4, missed: 1, excused: 0, syncedLate: 0 }];
  expect(weekBars({ from: '2026-12-25', to: '2027-01-05', completion }, 'L1')).toMatchObject([
    { week: '2026-W52', from: '2026-12-25', to: '2026-12-27', done: 0 },
    { week: '2026-W53', from: '2026-12-28', to: '2027-01-03', done: 4 },
    { week: '2027-W01', from: '2027-01-04', to: '2027-01-05', done: 0 },
  ]);
});

test('a report without dates covers this week so far and the four before it', () => {
  expect(withDefaultRange({}, '2026-11-03')).toEqual({ from: '2026-10-05', to: '2026-11-03' });
  expect(withDefaultRange({ from: '2026-12-01' }, '2026-11-03').to).toBe('2026-12-01');
});

test('a time to close is given in the unit that suits it', () => {
  expect([null, 0.25, 0.999, 30.26, 84].map(formatHours)).toEqual([
    '–',
    '15 min',
    '1 h',
    '30.3 h',
    '3.5 days',
  ]);
});
