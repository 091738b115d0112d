import { describeExpected, judgeValue } from '..';

const range = (min: number | null, max: number | null) => ({
  answerType: 'number' as const,
  expected: null,
  min,
  max,
  allowNa: false,
  unit: 'bar',
});

test.each([
  [9.5, 10.5, '9.5', 'pass'],
  [9.5, 10.5, ' 10,50 ', 'pass'],
  [9.5, 10.5, '10,9', 'fail'],
  [9.5, 10.5, '10.50000000000000001', 'fail'],
  [10, null, '9.995', 'fail'],
  [null, 9.995, '+9.995', 'pass'],
  [-25, -18, '-20', 'pass'],
  [-25, -18, '−17.9', 'fail'],
  [0, 1e-7, '.0000001', 'pass'],
  [0, 1, '-0', 'pass'],
])('between %s and %s, “%s” is a %s', (min, max, typed, result) => {
  expect(judgeValue(range(min, max), typed)?.result).toBe(result);
});

test.each(['', '-', '.', '1,.2', '1e3', '0x10', '1 000', '1,000.5', 'Infinity', 'yes', 'na'])(
  '“%s” is no reading',
  (typed) => {
    expect(judgeValue(range(0, 1), typed)).toBeNull();
  },
);

test('a choice fails when it differs from the expected one', () => {
  const check = { ...range(null, null), answerType: 'yes_no' as const, expected: 'no' as const };
  expect(['No', 'yes', 'pass'].map((typed) => judgeValue(check, typed))).toEqual([
    { value: 'no', result: 'pass' },
    { value: 'yes', result: 'fail' },
    null,
  ]);
});

test('a range reads in plain words', () => {
  expect([range(5.5, 6.5), range(0, null), range(null, 3)].map(describeExpected)).toEqual([
    '5.5 to 6.5 bar',
    'at least 0 bar',
    'at most 3 bar',
  ]);
});
