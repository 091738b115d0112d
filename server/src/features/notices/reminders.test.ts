import { serverForTests } from '@/test/server/harness';
import { failChecks, noticesOf, titlesOf } from '@/test/server/notices';
import { addQuestion, addSchedule, nextAudit, START, THREE_SHIFTS, walkItems } from '@/test/server/stories';
import { tick } from '../../jobs/tick';

const server = serverForTests();

/** As two processes would. */
async function tickTwiceAt(time: string) {
  server.setTime(time);
  await Promise.all([tick(server.services), tick(server.services)]);
}

test('an unfinished L1 audit gets one reminder, two hours before its shift ends, and a finished one none', async () => {
  const plant = await server.newPlant();
  const prompt = await server.addPerson(plant, { layers: ['L1'] });
  await addQuestion(plant);
  await addSchedule(plant);
  await addSchedule(plant, { areaId: plant.areas[1]!.id, assigneeIds: [prompt.id] });
  await prompt.post('/sync', { items: walkItems(await nextAudit(prompt), START) });
  const audit = await nextAudit(plant.admin);

  await server.advanceTo('2026-11-03T11:59-05:00');
  expect(await titlesOf(plant.admin, 'reminder')).toEqual([]);
  await tickTwiceAt('2026-11-03T12:00-05:00');
  await server.advanceTo('2026-11-03T13:30-05:00');

  expect(await titlesOf(plant.admin, 'reminder')).toEqual(['Your L1 audit of Press 1 is due by 14:00']);
  expect(await server.mailTo(plant.admin.email)).toMatchObject([
    { text: expect.stringContaining(`/app/walk/${audit.id}`) },
  ]);
  expect(await titlesOf(prompt, 'reminder')).toEqual([]);
});

test('weekly and monthly audits are reminded of when two working days are left', async () => {
  const plant = await server.newPlant({ shifts: [{ ...THREE_SHIFTS[0], weekdays: [1, 2, 3, 4, 5] }] });
  await addQuestion(plant);
  await plant.admin.post('/closures', { from: '2026-11-26', to: '2026-11-27', reason: 'Thanksgiving' });
  const leader = await server.addPerson(plant, { layers: ['L3'] });
  await addSchedule(plant, { layer: 'L2' });
  await addSchedule(plant, { layer: 'L3', assigneeIds: [leader.id] });

  for (const time of ['04T09:00', '05T07:59']) await server.advanceTo(`2026-11-${time}-05:00`);
  expect(await titlesOf(plant.admin, 'reminder')).toEqual([]);
  for (const day of ['05', '06']) await tickTwiceAt(`2026-11-${day}T08:00-05:00`);
  expect(await noticesOf(plant.admin, 'reminder')).toMatchObject([
    { title: 'Your L2 audit of Press 1 is due by Sun 8 Nov', at: '2026-11-05T13:00:00.000Z' },
  ]);

  // November's last working days are Wednesday the 25th and Monday the 30th.
  await server.advanceTo('2026-11-24T08:00-05:00');
  expect(await titlesOf(leader, 'reminder')).toEqual([]);
  await server.advanceTo('2026-11-25T08:00-05:00');
  expect(await titlesOf(leader, 'reminder')).toEqual(['Your L3 audit of Press 1 is due by Mon 30 Nov']);
});

test('admins get one digest a morning, with each miss in only one of them', async () => {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant, { layers: ['L1'] });
  await addQuestion(plant);
  await addSchedule(plant, { assigneeIds: [auditor.id] });
  for (const time of ['04T07:59', '04T08:00', '04T15:00', '06T10:00'])
    await tickTwiceAt(`2026-11-${time}-05:00`);

  const path = '/audits?status=missed&from=2026-11-03&to=2026-11-04';
  expect(await noticesOf(plant.admin, 'digest')).toMatchObject([
    { parts: [{ title: '3 audits missed', text: 'L1 Press 1 (3)', path }] },
    { body: '6 audits missed' },
  ]);
  expect(await server.mailTo(plant.admin.email)).toMatchObject([
    { subject: 'Morning digest for Wed 4 Nov: 3 audits missed', text: expect.stringContaining(path) },
    { subject: 'Morning digest for Fri 6 Nov: 6 audits missed' },
  ]);
  expect(await noticesOf(auditor, 'digest')).toEqual([]);
});

test('the digest lists overdue critical and high findings, and is left out while there is nothing to list', async () => {
  const plant = await server.newPlant();
  const checks = ['medium', 'high', 'critical'].map((severity) => ({
    severity,
    text: `A ${severity} check`,
  }));
  await failChecks(plant, checks, { dueDate: '2026-11-04' });
  await server.advanceTo('2026-11-04T08:00-05:00');
  expect(await noticesOf(plant.admin, 'digest')).toEqual([]);

  await server.advanceTo('2026-11-05T08:00-05:00');
  expect(await noticesOf(plant.admin, 'digest')).toMatchObject([
    {
      body: '1 critical finding overdue, 1 high finding overdue',
      parts: [{ text: 'F-3 in Press 1' }, { text: 'F-2 in Press 1' }],
    },
  ]);
});

test('a supervisor with 40 unfinished audits gets one notice and one mail', async () => {
  const plant = await server.newPlant({
    shifts: [{ ...THREE_SHIFTS[0], weekdays: [2] }],
    areas: Array.from({ length: 40 }, (_, index) => ({ name: `Line ${index + 1}` })),
  });
  for (const { id } of plant.areas) await addSchedule(plant, { areaId: id });
  await addQuestion(plant);
  await tickTwiceAt('2026-11-03T12:00-05:00');

  expect(await noticesOf(plant.admin, 'reminder')).toMatchObject([
    { body: 'Still to submit: Line 1, Line 2, Line 3, Line 4, Line 5 and 35 more.' },
  ]);
  expect(await server.mailTo(plant.admin.email)).toMatchObject([
    { subject: '40 of your L1 audits are due by 14:00' },
  ]);
});
