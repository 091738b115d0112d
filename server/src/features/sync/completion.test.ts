import { addTime, HOUR, MINUTE } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import {
  addBank,
  addQuestion,
  addSchedule,
  answerTo,
  nextAudit,
  START,
  walkItems,
} from '@/test/server/stories';

const server = serverForTests();

async function openAudit(questionCount = 2) {
  const plant = await server.newPlant();
  await addBank(plant, questionCount);
  const schedule = await addSchedule(plant);
  const sync = async (items: unknown[]) => (await plant.admin.post('/sync', { items })).results;
  const statuses = async (items: unknown[]) => (await sync(items)).map(({ status }: any) => status);
  const stored = (id: string) => server.db('audits').where({ id }).first();
  return { plant, admin: plant.admin, schedule, audit: await nextAudit(plant.admin), sync, statuses, stored };
}

test('a whole walk syncs in one request, and sending it again changes nothing', async () => {
  const { audit, sync } = await openAudit();
  const items = walkItems(audit, START, () => 'no');
  const results = await sync(items);

  expect(results.at(-1)).toMatchObject({
    status: 200,
    body: { status: 'completed', completedAt: START, syncedLate: false },
  });
  expect(await sync(items)).toEqual(results);
});

test('a batch takes as many statements for twelve fails as for two', async () => {
  const counts = [];
  for (const size of [2, 12]) {
    const { audit, sync } = await openAudit(size);
    const onQuery = jest.fn();
    server.db.on('query', onQuery);
    await sync(walkItems(audit, START, () => 'no'));
    server.db.off('query', onQuery);
    counts.push(onQuery.mock.calls.length);
  }
  expect(counts[0]).toBeGreaterThan(0);
  expect(counts[1]).toBe(counts[0]);
});

test('a refused item undoes no other, and holds up only the completion', async () => {
  const { admin, audit, statuses } = await openAudit();
  const [first, second, completion] = walkItems(audit, START);

  expect(
    await statuses([{ ...first, value: 'maybe' }, null, { kind: 'answer' }, second, completion]),
  ).toEqual([422, 422, 422, 200, 422]);
  expect(await statuses([first, completion])).toEqual([200, 200]);
  expect((await admin.send('POST', '/sync', { items: Array(201).fill(first) })).status).toBe(413);
});

test('a walk submitted in its window completes a missed audit, as synced late', async () => {
  const { audit, sync, stored } = await openAudit();
  await server.advanceTo(addTime(audit.windowEnd, 30 * HOUR));
  expect((await stored(audit.id)).status).toBe('missed');

  await sync(walkItems(audit, START));
  expect(await stored(audit.id)).toMatchObject({ status: 'completed', completedAt: START, syncedLate: true });
});

test('Submit at the window’s end is too late, but the answers and the finding are kept', async () => {
  const { audit, sync, stored } = await openAudit(1);
  await server.advanceTo(audit.windowEnd);
  const [answer, completion] = await sync(walkItems(audit, audit.windowEnd, () => 'no'));

  expect(answer.body.findingId).toEqual(expect.any(String));
  expect(completion).toMatchObject({ status: 409, body: { code: 'audit_missed' } });
  expect((await sync(walkItems(audit, START).slice(-1)))[0].body.code).toBe('audit_incomplete');
  expect((await stored(audit.id)).status).toBe('missed');
});

test('a completed audit is fixed, though a second device’s fail is kept and opens its finding', async () => {
  const { admin, audit, sync } = await openAudit(1);
  await sync(walkItems(audit, START));
  const later = addTime(START, MINUTE);
  const [pass, fail] = await sync([answerTo(audit, 0, 'yes', later), answerTo(audit, 0, 'no', later)]);

  expect(pass).toMatchObject({ status: 409, body: { code: 'audit_completed' } });
  expect(fail).toMatchObject({ status: 200, body: { findingId: expect.any(String) } });
  expect((await admin.get('/me/audits')).items[0]).toMatchObject({
    status: 'completed',
    answers: [{ value: 'yes' }],
  });
});

test('a device is judged against the draw that it holds', async () => {
  const { plant, admin, audit, statuses } = await openAudit();
  await addQuestion(plant, { text: 'Added while the tablet was offline' });
  expect((await nextAudit(admin)).questions).toHaveLength(3);

  expect(await statuses(walkItems(audit, START))).toEqual([200, 200, 200]);
  expect((await admin.get('/me/audits')).items[0]).toMatchObject({
    drawId: audit.drawId,
    questions: audit.questions,
  });
});

test('a client that names no draw is judged against the one that its answers fit', async () => {
  const { plant, admin, audit, statuses } = await openAudit();
  await admin.put(`/questions/${audit.questions[1]!.id}`, { ...audit.questions[1], active: false });
  await addQuestion(plant, { text: 'Added in its place' });

  expect(await statuses(walkItems({ ...audit, drawId: null }, START))).toEqual([200, 200, 200]);
  expect((await admin.get(`/audits/${audit.id}`)).questions).toEqual(audit.questions);
});

test('a second device’s fail opens a new finding when the corrected one has been closed', async () => {
  const { admin, audit, sync } = await openAudit(1);
  const [{ body: misread }] = await sync([
    answerTo(audit, 0, 'no', START),
    answerTo(audit, 0, 'yes', START, { note: 'I misread the tag' }),
    { kind: 'completion', auditId: audit.id, answeredAt: START },
  ]);
  await admin.post(`/findings/${misread.findingId}/transition`, { to: 'closed', note: 'Nothing was wrong' });

  const { findingId } = await admin.post('/answers', answerTo(audit, 0, 'no', addTime(START, MINUTE)));
  expect(await admin.get(`/findings/${findingId}`)).toMatchObject({ number: 2, status: 'open' });
});

test('an audit cancelled while a tablet held it counts once it is walked', async () => {
  const { admin, schedule, sync, stored } = await openAudit();
  const swing = (await admin.get('/me/audits')).items[1];
  await admin.put(`/schedules/${schedule.id}`, { ...schedule, active: false });
  expect((await stored(swing.id)).cancelledAt).toBe(START);

  await server.advanceTo(addTime(swing.windowEnd, HOUR));
  await sync(walkItems(swing, swing.windowStart));
  expect(await stored(swing.id)).toMatchObject({ status: 'completed', cancelledAt: null });
});

test('work inside the window as it was issued is accepted after the shift has moved', async () => {
  const { admin, schedule, statuses, stored } = await openAudit(1);
  const swing = (await admin.get('/me/audits')).items[1];
  await server.db('shifts').where({ id: swing.shiftId }).update({ start: '18:00' });
  await admin.put(`/schedules/${schedule.id}`, schedule);
  expect((await stored(swing.id)).windowStart).toBe(addTime(swing.windowStart, 4 * HOUR));

  await server.advanceTo(addTime(swing.windowStart, HOUR));
  expect(await statuses(walkItems(swing, server.now))).toEqual([200, 200]);
});

test('after expiry an audit begun before it may finish, and later ones are blocked, then cancelled', async () => {
  const { plant, admin, sync, statuses, stored } = await openAudit();
  await server.advanceTo(addTime(plant.trialEndsAt, -MINUTE));
  const begun = await nextAudit(admin);
  const first = answerTo(begun, 0, 'yes', server.now);
  await server.advanceTo(addTime(plant.trialEndsAt, MINUTE));
  expect(await statuses([first, ...walkItems(begun, server.now).slice(1)])).toEqual([200, 200, 200]);

  await server.advanceTo(begun.windowEnd);
  const blocked = await nextAudit(admin);
  expect((await sync(walkItems(blocked, server.now)))[0]).toMatchObject({
    status: 403,
    body: { code: 'plant_expired' },
  });
  await server.advanceTo(blocked.windowEnd);
  expect(await stored(blocked.id)).toMatchObject({ status: 'scheduled', cancelledAt: blocked.windowEnd });
});
