import fc from 'fast-check';
import { addTime, type DrawableQuestion, drawInOrder, HOUR } from '..';

fc.configureGlobal({ seed: 20261103 });

const START = '2026-11-03T11:00:00.000Z';
const bankOf = (size: number): DrawableQuestion[] =>
  Array.from({ length: size }, (_, n) => ({
    id: `q${n}`,
    version: 1,
    active: true,
    areaIds: [],
    layers: [],
    alwaysAsk: false,
    alwaysAskUntil: null,
  }));

function draw(bank: DrawableQuestion[], questionCount: number, auditCount: number, rest: object = {}) {
  const audits = Array.from({ length: auditCount }, (_, n) => {
    const windowStart = addTime(START, n * 8 * HOUR);
    return {
      status: 'scheduled' as const,
      drawId: null,
      questionCount,
      periodStart: windowStart.slice(0, 10),
      windowStart,
      windowEnd: addTime(windowStart, 8 * HOUR),
    };
  });
  const defaults = {
    needsDraw: () => true,
    held: new Map(),
    lastAnswered: new Map(),
    rechecks: [],
    random: () => 0,
    newId: () => 'draw',
  };
  return drawInOrder({ ...defaults, audits: audits.reverse(), bank, today: '2026-11-03', ...rest }).map(
    (drawn) => drawn.draw.questionIds,
  );
}

const chance = fc
  .infiniteStream(fc.double({ min: 0, max: 1, noNaN: true }))
  .map((stream) => () => stream.next().value);
const sizes = fc.integer({ min: 1, max: 50 });

test('audits drawn ahead of any answer still cover the bank in the fewest audits', () => {
  fc.assert(
    fc.property(sizes, sizes, chance, (size, count, random) => {
      const draws = draw(bankOf(size), count, Math.ceil(size / count), { random });
      for (const ids of draws) expect(new Set(ids).size).toBe(Math.min(size, count));
      expect(new Set(draws.flat()).size).toBe(size);
    }),
  );
});

test('no question is drawn while one answered less recently is left out', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(5), { minLength: 1, maxLength: 40 }),
      sizes,
      chance,
      (times, count, random) => {
        const lastAnswered = new Map(times.flatMap((time, n) => (time ? [[`q${n}`, time] as const] : [])));
        const [ids] = draw(bankOf(times.length), count, 1, { lastAnswered, random });
        expect(ids!.map((id) => lastAnswered.get(id) ?? 0)).toEqual([...times].sort().slice(0, count));
      },
    ),
  );
});

test('always-ask questions come first and are all asked, until their end date', () => {
  const bank = bankOf(8).map((question, n) => ({
    ...question,
    alwaysAsk: n >= 5,
    alwaysAskUntil: n === 5 ? null : '2026-11-03',
  }));
  expect(draw(bank, 2, 3)).toEqual([
    ['q5', 'q6', 'q7'],
    ['q5', 'q6', 'q7'],
    ['q5', 'q0'],
  ]);
});

test('a recheck is asked in as many audits as it still needs', () => {
  const rechecks = [{ questionId: 'q9', wanted: 3, held: 1 }];
  expect(draw(bankOf(10), 2, 3, { rechecks })).toEqual([
    ['q9', 'q0'],
    ['q9', 'q1'],
    ['q2', 'q3'],
  ]);
});
