import fc from 'fast-check';
import { zoneNamed } from '@/server/src/time/zone';
import { addDays, auditPlanner, DAY, groupBy, LAYERS, MINUTE, toInstant, weekdayOf, WEEKDAYS } from '..';

fc.configureGlobal({ seed: 20261103, numRuns: 60 });

const FIRST_DAY = Date.parse('2026-10-01');
const people = new Map(['ana', 'ben', 'cho', 'dev'].map((id) => [id, { active: true, layers: [...LAYERS] }]));
const times = [
  ['06:00', '14:00'],
  ['14:00', '22:00'],
  ['22:00', '06:00'],
] as const;

const plants = fc
  .record({
    zone: fc
      .constantFrom('America/Detroit', 'Europe/Berlin', 'Asia/Kolkata', 'Australia/Lord_Howe')
      .map(zoneNamed),
    weekdays: fc.array(fc.subarray(WEEKDAYS, { minLength: 1 }), { minLength: 1, maxLength: 3 }),
    layer: fc.constantFrom(...LAYERS),
    assigneeIds: fc.shuffledSubarray([...people.keys()], { minLength: 1 }),
    created: fc.integer({ min: 0, max: (200 * DAY) / MINUTE }).map((minutes) => FIRST_DAY + minutes * MINUTE),
  })
  .map(({ zone, weekdays, layer, assigneeIds, created }) => {
    const shifts = weekdays.map((days, n) => ({
      id: `s${n}`,
      plantId: '',
      name: `Shift ${n}`,
      start: times[n]![0],
      end: times[n]![1],
      weekdays: days,
      active: true,
    }));
    const schedule = {
      layer,
      areaId: 'press',
      assigneeIds,
      questionCount: 5,
      active: true,
      shiftIds: null,
      shiftAssignees: [],
      createdAt: toInstant(created),
    };
    const after = (days: number) => toInstant(created + days * DAY);
    const plan = (day = 0, sinceDay = day, closures: any[] = []) =>
      auditPlanner({ zone, shifts, closures, people, since: after(sinceDay), now: after(day) })(
        schedule,
      ).filter(({ wanted }) => wanted);
    return { shifts, schedule, plan, today: zone.wallTimeAt(after(0)).date };
  });

test('a new schedule gets each working period once, none that has ended, and none past 14 days', () => {
  fc.assert(
    fc.property(plants, ({ plan, schedule, shifts, today }) => {
      const audits = plan();
      expect(new Set(audits.map(({ periodKey }) => periodKey)).size).toBe(audits.length);
      audits.forEach((audit, index) => {
        expect(audit.windowEnd > schedule.createdAt && audit.periodStart <= addDays(today, 14)).toBe(true);
        expect(audit.windowStart >= (audits[index - 1]?.windowEnd ?? '')).toBe(true);
        expect(shifts.find(({ id }) => id === audit.shiftId)?.weekdays ?? WEEKDAYS).toContain(
          weekdayOf(audit.periodStart),
        );
      });
      const coming = audits.filter(({ shiftId, periodStart }) => shiftId && periodStart > today);
      expect(coming).toHaveLength(
        schedule.layer === 'L1' ? 2 * shifts.flatMap(({ weekdays }) => weekdays).length : 0,
      );
    }),
  );
});

test('assignees take turns in their listed order', () => {
  fc.assert(
    fc.property(plants, ({ plan, schedule: { assigneeIds } }) => {
      const audits = plan(70, 0);
      expect(audits.map(({ assigneeId }) => assigneeId)).toEqual(
        audits.map((_, turn) => assigneeIds[turn % assigneeIds.length]),
      );
    }),
  );
});

test('planning once after an outage gives the same audits, to the same people, as planning every few days', () => {
  fc.assert(
    fc.property(plants, fc.integer({ min: 1, max: 8 }), ({ plan }, runs) => {
      const regular = Array.from({ length: runs + 1 }, (_, run) => plan(run * 5)).flat();
      const repeats = [...groupBy(regular, ({ periodKey }) => periodKey).values()];
      for (const [first, ...again] of repeats) for (const audit of again) expect(audit).toEqual(first);
      expect(plan(runs * 5, 0)).toEqual(repeats.map(([first]) => first));
    }),
  );
});

test('a closure removes the periods inside it, and no period of another area', () => {
  fc.assert(
    fc.property(plants, fc.nat(10), fc.nat(45), ({ plan, today }, start, length) => {
      const range = { from: addDays(today, start), to: addDays(today, start + length) };
      const all = plan(40, 0);
      const left = plan(40, 0, [{ ...range, areaIds: [] }]);
      expect(
        left.filter(({ periodStart, periodEnd }) => periodStart >= range.from && periodEnd <= range.to),
      ).toEqual([]);
      expect(left).toEqual(
        expect.arrayContaining(
          all.filter(({ periodStart, periodEnd }) => periodEnd < range.from || periodStart > range.to),
        ),
      );
      expect(plan(40, 0, [{ ...range, areaIds: ['weld'] }])).toEqual(all);
    }),
    { numRuns: 25 },
  );
});
