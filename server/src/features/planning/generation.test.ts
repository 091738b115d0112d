import { addDays, type Audit, wallTime } from '@tierwalk/domain';
import vectors from '@/test/server/calendar/fixtures/vectors.json';
import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, answerTo, nextAudit, type TestPlant } from '@/test/server/stories';

const server = serverForTests();

const auditsOf = (plant: TestPlant): Promise<Audit[]> =>
  server.db('audits').where({ plantId: plant.id, cancelledAt: null }).orderBy('windowStart');
const keysOf = async (plant: TestPlant) => (await auditsOf(plant)).map(({ periodKey }) => periodKey);
const idsOf = async (plant: TestPlant) => (await auditsOf(plant)).map(({ id }) => id);

async function scheduled(scheduleFields: object = {}, setup: object = {}) {
  const plant = await server.newPlant(setup);
  const question = await addQuestion(plant);
  const schedule = await addSchedule(plant, scheduleFields);
  const edit = (change: object) => plant.admin.put(`/schedules/${schedule.id}`, { ...schedule, ...change });
  return { plant, question, edit };
}

test.each(vectors.l1Generation)(
  'an L1 schedule saved at $local in $zone gets $total audits, once',
  async (vector) => {
    server.setTime(vector.savedAt);
    const { plant, edit } = await scheduled({}, { timeZone: vector.zone });
    await Promise.all([edit({}), edit({}), server.advanceTo(vector.savedAt)]);

    const keys = await keysOf(plant);
    const tomorrow = addDays(wallTime(plant.utcOffsets, vector.savedAt).date, 1);
    expect(vector).toMatchObject({
      total: keys.length,
      onNext14Dates: keys.filter((key) => key >= tomorrow).length,
      todayOrStillOpen: keys.filter((key) => key < tomorrow),
      lastKey: keys.at(-1),
    });
  },
);

test('Week 53: generating on both sides of New Year gives one L2 audit and one bar', async () => {
  server.setTime('2026-12-31T17:00:00Z');
  const { plant } = await scheduled({ layer: 'L2' });
  await server.advanceTo('2027-01-01T17:00:00Z');
  expect(await keysOf(plant)).toEqual(['2026-W53', '2027-W01', '2027-W02']);

  await server.advanceTo('2027-01-04T17:00:00Z');
  const { completion } = await plant.admin.get('/reports?from=2026-12-28&to=2027-01-03&layer=L2');
  expect(completion).toMatchObject([{ week: '2026-W53', done: 0, missed: 1 }]);
});

test('an audit reads as missed from its window’s end, with no job having run', async () => {
  const { plant } = await scheduled({ layer: 'L2' });
  const status = async () =>
    (await plant.admin.get('/me/audits?from=2026-11-03&to=2026-11-03')).items[0].status;
  server.setTime('2026-11-09T04:59:59.999Z');
  expect(await status()).toBe('scheduled');
  server.setTime('2026-11-09T05:00:00Z');
  expect(await status()).toBe('missed');
});

test('after an outage longer than the plan, no shift is left out', async () => {
  const { plant } = await scheduled();
  await server.advanceTo('2026-11-28T13:30:00Z');
  expect((await auditsOf(plant)).filter(({ status }) => status === 'missed')).toHaveLength(25 * 3);
});

test('audits wait for their first question, and the time without one is no miss', async () => {
  const plant = await server.newPlant();
  await addSchedule(plant);
  expect(await keysOf(plant)).toEqual([]);

  server.setTime('2026-11-05T20:00:00Z');
  await addQuestion(plant);
  expect((await keysOf(plant))[0]).toBe('2026-11-05#Swing');
});

test('switching a schedule or its questions off spares the open window, and the same audits come back', async () => {
  const { plant, question, edit } = await scheduled();
  const before = await idsOf(plant);
  await edit({ active: false });
  expect(await keysOf(plant)).toEqual(['2026-11-03#Day']);
  await edit({ active: true });
  expect(await idsOf(plant)).toEqual(before);

  await plant.admin.put(`/questions/${question.id}`, { ...question, active: false });
  expect((await plant.admin.get('/me/audits')).items).toMatchObject([
    { questions: [{ id: question.id, version: 1 }] },
  ]);
  await server.advanceTo('2026-11-05T13:30:00Z');
  expect(await auditsOf(plant)).toMatchObject([{ status: 'missed' }]);
});

test('renaming and moving a shift duplicates nothing, and changes only unopened audits', async () => {
  const { plant } = await scheduled();
  const before = await idsOf(plant);
  await plant.admin.patch(`/shifts/${plant.shifts[0]!.id}`, { name: 'Early', start: '07:00' });

  const audits = await auditsOf(plant);
  expect(audits.map(({ id }) => id)).toEqual(before);
  expect(audits[0]).toMatchObject({ periodKey: '2026-11-03#Day', windowStart: '2026-11-03T11:00:00.000Z' });
  expect(audits[3]).toMatchObject({ periodKey: '2026-11-04#Early', windowStart: '2026-11-04T12:00:00.000Z' });
});

test('a change of zone moves only unopened windows', async () => {
  const { plant } = await scheduled({ layer: 'L2' });
  await plant.admin.patch('/plant', { timeZone: 'America/Chicago' });
  expect((await auditsOf(plant)).map(({ windowEnd }) => windowEnd.slice(5, 13))).toEqual([
    '11-09T05',
    '11-16T06',
    '11-23T06',
  ]);
});

test('a new assignee takes the open audit unless it has been started', async () => {
  const { plant, edit } = await scheduled();
  const lead = await server.addPerson(plant);
  await edit({ assigneeIds: [lead.id] });
  const open = await nextAudit(lead);
  expect(open.periodKey).toBe('2026-11-03#Day');

  await lead.post('/answers', answerTo(open, 0, 'yes', server.now));
  await edit({ assigneeIds: [plant.admin.id] });
  expect((await lead.get('/me/audits')).items).toMatchObject([{ id: open.id }]);
});
