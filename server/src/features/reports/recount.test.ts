import { addDays, LAYERS, totalCounts } from '@tierwalk/domain';
import * as fc from 'fast-check';
import { serverForTests } from '@/test/server/harness';
import { checkExports } from '@/test/server/reports/checkExports';
import { HISTORY, randomHistory } from '@/test/server/reports/randomHistory';
import { readRows, recount, tally } from '@/test/server/reports/recount';
import { zoneNamed } from '../../time/zone';

const server = serverForTests();

const queries = fc
  .record({ start: fc.nat(42), length: fc.nat(60), layer: fc.constantFrom(undefined, undefined, ...LAYERS) })
  .map(({ start, length, layer }) => ({
    from: addDays(HISTORY.from, start),
    to: addDays(HISTORY.from, start + length),
    ...(layer && { layer }),
  }));

const keyed = (rows, keyOf, valueOf) => tally(rows, keyOf, ([row]) => valueOf(row));
const pairOf = ({ areaId, layer }) => `${areaId} ${layer}`;

async function checkReport(get, counted, query) {
  const { completion, gaps, recurring } = await get('/reports');
  expect(tally(completion, ({ layer, week }) => `${layer} ${week}`, totalCounts)).toEqual(counted.completion);
  expect(gaps.areas.map(pairOf).sort()).toEqual(counted.areaGaps.sort());
  expect(gaps.questions.map(({ questionId }) => questionId).sort()).toEqual(counted.questionGaps.sort());
  const figuresOf = ({ since, failCount, askedCount, failedAfterClosure, areas }) => ({
    since,
    failCount,
    askedCount,
    failedAfterClosure,
    areas: keyed(
      areas,
      ({ areaId }) => areaId,
      (area) => area.failCount,
    ),
  });
  expect(keyed(recurring, ({ questionId }) => questionId, figuresOf)).toEqual(counted.recurring);
  const repeats = recurring.map(({ areas }) => areas[0].failCount);
  expect(repeats).toEqual([...repeats].sort((a, b) => b - a));

  for (const { questionId, since, failCount } of recurring) {
    const listed = await get('/findings', { ...query, from: since, question: questionId, standing: true });
    expect(listed.items).toHaveLength(failCount);
  }
  const missed = await get('/audits', { ...query, status: 'missed', limit: 200 });
  expect(missed.items).toHaveLength(totalCounts(completion).missed);
}

async function checkPlan(get, counted) {
  const { columns, rows } = await get('/reports/plan');
  const cells = rows.flatMap((row) =>
    row.cells.map((cell, place) => ({
      ...cell,
      slot: `${row.areaId} ${row.shiftId} ${columns[place].from}`,
    })),
  );
  const audited = cells.filter(({ auditId }) => auditId);
  expect(
    keyed(
      audited,
      ({ slot }) => slot,
      ({ state }) => state,
    ),
  ).toEqual(counted.cells);
  expect(
    cells.filter(({ state, reason }) => !['done', 'findings', 'due'].includes(state) && !reason),
  ).toEqual([]);
}

async function checkPeople(get, counted) {
  const { people } = await get('/reports/people');
  const keyOf = ({ personId, layer }) => `${personId} ${layer}`;
  expect(
    tally(
      people.filter((row) => row.done + row.missed + row.excused > 0),
      keyOf,
      totalCounts,
    ),
  ).toEqual(counted.people);
  expect(
    keyed(
      people.filter((row) => row.lastAuditAt),
      keyOf,
      (row) => row.lastAuditAt,
    ),
  ).toEqual(counted.lastAudits);
}

async function checkFindings(get, counted) {
  const report = await get('/reports/findings');
  expect(report).toMatchObject(counted.findingCounts);
  expect([report.medianHoursToContain, report.medianHoursToClose]).toEqual(
    counted.medianHours.map((hours) => hours && expect.closeTo(hours)),
  );
  expect(report.unclosedByAge.map(({ count }) => count)).toEqual(counted.unclosedByAge);
  for (const [kind, bars] of Object.entries(report.pareto))
    expect(
      keyed(
        bars,
        ({ key }) => key,
        ({ count }) => count,
      ),
    ).toEqual(counted.pareto[kind]);
  const fixes: any[] = Object.values(counted.rechecks);
  expect(report.rechecks).toMatchObject({
    count: fixes.length,
    held: fixes.filter(({ held, wanted }) => held === wanted).length,
    failed: fixes.filter(({ failedFindingId }) => failedFindingId).length,
    waiting: fixes.filter(({ held, wanted, failedFindingId }) => held < wanted && !failedFindingId).length,
  });
  for (const fix of report.rechecks.latest) expect(fix).toMatchObject(counted.rechecks[fix.findingId]);
}

async function checkIntegrity(get, counted) {
  const { auditCount, failRates, disagreements, fastAudits } = await get('/reports/integrity');
  const rates = Object.entries<any>(counted.failRates).filter(([, { checks }]) => checks >= 20);
  expect(auditCount).toBe(counted.completedCount);
  expect([
    keyed(failRates, pairOf, ({ checks, fails }) => ({ checks, fails })),
    disagreements.count,
    fastAudits.count,
  ]).toEqual(
    auditCount < 10 ? [{}, 0, 0] : [Object.fromEntries(rates), counted.disagreements, counted.fastAudits],
  );
}

test.each([20261203, 77_001])(
  'screens, PDF and spreadsheets equal a plain recount of random history %i',
  async (seed) => {
    const { plant } = await randomHistory(server, seed);
    const rows = await readRows(server.db, plant.id, zoneNamed(plant.timeZone).wallTimeAt(server.now).date);
    const whole = recount(rows, HISTORY);
    expect(Object.values(totalCounts(Object.values(whole.completion)))).not.toContain(0);
    expect([whole.recurring, whole.rechecks]).not.toContainEqual({});

    const getFor =
      (query) =>
      (path: string, params = query) =>
        plant.admin.get(`${path}?${new URLSearchParams(params)}`);
    const agrees = fc.asyncProperty(queries, async (query) => {
      const get = getFor(query);
      const counted = recount(rows, query);
      await checkReport(get, counted, query);
      await checkPeople(get, counted);
      await checkFindings(get, counted);
      await checkPlan(get, recount(rows, { layer: 'L1', ...query }));
      await checkIntegrity(get, recount(rows, { ...query, layer: undefined }));
    });
    await fc.assert(agrees, { seed, numRuns: 20, examples: [[HISTORY]], endOnFailure: true });

    const filesAgree = fc.asyncProperty(queries, (query) =>
      checkExports(getFor(query), recount(rows, query)),
    );
    await fc.assert(filesAgree, { seed, numRuns: 8, examples: [[HISTORY]], endOnFailure: true });
  },
  180_000,
);
