import { addDays, addTime, DAY, totalCounts } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import {
  addQuestion,
  addSchedule,
  answerTo,
  nextAudit,
  START,
  type TestPlant,
  walkItems,
} from '@/test/server/stories';

const server = serverForTests();
const TODAY = '2026-11-03';

async function scheduledPlant(layer = 'L1', question = {}) {
  const plant = await server.newPlant();
  await addQuestion(plant, question);
  await addSchedule(plant, { layer });
  return plant;
}

async function walk({ admin }: TestPlant, value: string, layer = 'L1') {
  const items = walkItems(await nextAudit(admin, layer), server.now, () => value);
  return (await admin.post('/sync', { items })).results[0].body;
}

async function failOnDays(days: number[]) {
  const plant = await scheduledPlant();
  await server
    .db('plants')
    .where('id', plant.id)
    .update({ paidThrough: addTime(START, 365 * DAY) });
  for (const day of days) {
    server.setTime(addTime(START, (day - 1) * DAY));
    await walk(plant, 'no');
  }
  return plant;
}

test('a weekly audit is missed once Sunday ends, in any range that its week touches', async () => {
  const { admin } = await scheduledPlant('L2');
  server.setTime('2026-11-08T23:59:00-05:00');
  expect((await admin.get('/reports')).completion).toEqual([]);

  server.setTime('2026-11-09T00:00:00-05:00');
  const missed = [{ layer: 'L2', week: '2026-W45', done: 0, missed: 1, excused: 0, syncedLate: 0 }];
  expect((await admin.get('/reports')).completion).toEqual(missed);
  expect((await admin.get('/reports?from=2026-11-04&to=2026-11-04')).completion).toEqual(missed);
  expect((await admin.get('/reports?layer=L1')).completion).toEqual([]);
});

test('a monthly audit stands in its last week within the range', async () => {
  const plant = await scheduledPlant('L3');
  await walk(plant, 'yes', 'L3');
  const weekUpTo = async (to: string) =>
    (await plant.admin.get(`/reports?from=2026-11-01&to=${to}`)).completion;

  expect(await weekUpTo('2026-11-12')).toMatchObject([{ week: '2026-W46', done: 1 }]);
  expect(await weekUpTo('2026-12-31')).toMatchObject([{ week: '2026-W49', done: 1 }]);
});

test('an excused audit is neither done nor missed, and a late sync is done and says so', async () => {
  const { admin } = await scheduledPlant();
  const items = walkItems(await nextAudit(admin), START);
  server.setTime('2026-11-03T15:00:00-05:00');
  await admin.post('/sync', { items });
  await admin.post(`/audits/${(await nextAudit(admin)).id}/excuse`, { reason: 'Die change' });

  const { completion } = await admin.get('/reports');
  expect(totalCounts(completion)).toEqual({ done: 1, missed: 0, excused: 1, syncedLate: 1 });
});

test('each gap says why', async () => {
  const names = ['Missed', 'Open', 'Unscheduled', 'Unasked', 'Closed'];
  const plant = await server.newPlant({ areas: names.map((name) => ({ name })) });
  const [missed, open, , unasked, closed] = plant.areas.map(({ id }) => id);
  const tomorrow = addDays(TODAY, 1);
  await addQuestion(plant, { areaIds: [missed, open, closed] });
  for (const areaId of [missed, unasked, closed]) await addSchedule(plant, { areaId });
  await addSchedule(plant, { areaId: open, shiftIds: [plant.shifts[1]!.id] });
  await plant.admin.post('/closures', {
    from: tomorrow,
    to: tomorrow,
    reason: 'Retooling',
    areaIds: [closed],
  });
  server.setTime('2026-11-04T15:00:00-05:00');

  const { gaps } = await plant.admin.get(`/reports?from=${tomorrow}&layer=L1`);
  expect(gaps.areas.map(({ areaName, reason }) => [areaName, reason])).toEqual([
    ['Missed', 'missed'],
    ['Unasked', 'no_questions'],
    ['Unscheduled', 'no_schedule'],
    ['Closed', 'not_running'],
    ['Open', 'still_open'],
  ]);
});

test('nothing is a gap before the plant existed', async () => {
  const { admin } = await scheduledPlant();
  expect((await admin.get('/reports?to=2026-11-02')).gaps).toEqual({ areas: [], questions: [] });
});

test('an N/A leaves its question a gap, even one that replaced a pass', async () => {
  const { admin } = await scheduledPlant('L1', { allowNa: true });
  const audit = await nextAudit(admin);
  await admin.post('/answers', answerTo(audit, 0, 'yes', START));
  expect((await admin.get('/reports')).gaps.questions).toEqual([]);

  await admin.post('/answers', answerTo(audit, 0, 'na', START, { note: 'No first-off today' }));
  expect((await admin.get('/reports')).gaps.questions).toMatchObject([
    { questionId: audit.questions[0]!.id },
  ]);
});

test('fails on days 1, 15 and 30 recur, in a range that holds the third', async () => {
  const { admin } = await failOnDays([1, 15, 30]);

  expect((await admin.get(`/reports?from=${addDays(TODAY, 29)}`)).recurring).toMatchObject([
    {
      since: TODAY,
      failCount: 3,
      askedCount: 3,
      areas: [{ areaName: 'Press 1', failCount: 3 }],
      failedAfterClosure: false,
    },
  ]);
  expect((await admin.get(`/reports?from=${TODAY}&to=${addDays(TODAY, 28)}`)).recurring).toEqual([]);
  expect((await admin.get(`/reports?from=${addDays(TODAY, 30)}`)).recurring).toEqual([]);
});

test('fails on days 1, 15 and 31 do not', async () => {
  const { admin } = await failOnDays([1, 15, 31]);
  expect((await admin.get(`/reports?from=${TODAY}`)).recurring).toEqual([]);
});

test('a fail that was corrected to a pass is no third fail', async () => {
  const { admin } = await failOnDays([1, 2]);
  server.setTime(addTime(START, 2 * DAY));
  const audit = await nextAudit(admin);
  await admin.post('/answers', answerTo(audit, 0, 'no', server.now));
  expect((await admin.get('/reports')).recurring).toHaveLength(1);

  await admin.post('/answers', answerTo(audit, 0, 'yes', server.now, { note: 'Tapped the wrong tile' }));
  expect((await admin.get('/reports')).recurring).toEqual([]);
});

test.each([
  ['/reports?from=2020-01-01&to=2026-11-03', { from: 'Choose a range of at most 1830 days.' }],
  ['/reports/plan?from=2026-01-01', { from: 'Choose a range of at most 93 days.' }],
  ['/reports?from=2026-11-03&to=2026-11-02', { to: 'The end is before the start' }],
  ['/reports/people?from=2026-02-30', { from: 'Enter a date as YYYY-MM-DD' }],
  ['/reports/findings?layer=L4', { layer: 'Choose one of: L1, L2, L3' }],
])('%s is refused by its field', async (path, fields) => {
  const { admin } = await server.newPlant();
  expect(await admin.send('GET', path)).toMatchObject({ status: 422, body: { fields } });
});

test('an auditor sees the whole grid, opens only their own audits, and has only their own row', async () => {
  const plant = await scheduledPlant();
  const auditor = await server.addPerson(plant, { role: 'auditor', layers: ['L1'] });
  await addSchedule(plant, { areaId: plant.areas[1]!.id, assigneeIds: [auditor.id] });
  await walk(plant, 'no');

  const { rows } = await auditor.get(`/reports/plan?from=${TODAY}`);
  const cellsOf = (label: string) => rows.find((row) => row.label === label).cells;
  expect(cellsOf('Press 1 · Day')).toEqual([{ state: 'findings' }]);
  expect(cellsOf('Weld cell · Day')).toEqual([{ state: 'due', auditId: (await nextAudit(auditor)).id }]);
  expect((await auditor.get('/reports/people')).people).toMatchObject([
    { personId: auditor.id, lastAuditAt: null },
  ]);
  expect(await auditor.get('/reports/findings')).toMatchObject({
    opened: 1,
    judged: 0,
    medianHoursToClose: null,
  });
  expect((await auditor.send('GET', '/reports/integrity')).status).toBe(403);
});

test('one audit is too little to say whether audits are real', async () => {
  const plant = await scheduledPlant();
  await walk(plant, 'no');
  expect(await plant.admin.get('/reports/integrity')).toMatchObject({
    auditCount: 1,
    failRates: [],
    fastAudits: { count: 0 },
  });
});
