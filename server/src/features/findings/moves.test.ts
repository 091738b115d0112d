import { randomUUID } from 'node:crypto';
import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';

const sendMailSoon = jest.fn();
const server = serverForTests(() => ({ sendMailSoon }));
const note = 'Bin moved to the quality cage.';

async function openFinding() {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  const owner = await server.addPerson(plant, { displayName: 'Press lead' });
  await addQuestion(plant);
  await addSchedule(plant, { assigneeIds: [auditor.id] });
  const fail = answerTo(await nextAudit(auditor), 0, 'no', START, {
    ownerId: owner.id,
    partNumber: '48213-B',
  });
  const path = `/findings/${(await auditor.post('/answers', fail)).findingId}`;
  const move = (person: typeof owner, body: object) =>
    person.send('POST', `${path}/transition`, { note, ...body });
  return { plant, admin: plant.admin, auditor, owner, path, move };
}

test('everyone reads a finding with its question, answer and history, but not its audit', async () => {
  const { auditor, owner, path } = await openFinding();

  expect(await owner.get(path)).toMatchObject({
    number: 1,
    areaName: 'Press 1',
    ownerName: 'Press lead',
    question: { text: 'Is the first-off part signed?', expected: 'yes' },
    answer: { value: 'no', partNumber: '48213-B' },
    events: [{ kind: 'opened', from: null, to: 'open', byName: 'Day supervisor' }],
    auditReadable: false,
  });
  expect(await auditor.get(path)).toMatchObject({ auditReadable: true });
  expect(await (await server.newPlant()).admin.send('GET', path)).toMatchObject({ status: 404 });
});

test('a missing, empty or short note blocks a move', async () => {
  const { owner, path, move } = await openFinding();

  for (const short of [undefined, null, '', '  ok    '])
    expect(await move(owner, { to: 'contained', note: short })).toMatchObject({
      status: 422,
      body: { message: 'Note required', fields: { note: 'Note required' } },
    });
  expect(await owner.get(path)).toMatchObject({ status: 'open', events: [{ kind: 'opened' }] });
});

test('anyone contains, the owner closes with a cause and a photo, and only an admin reopens', async () => {
  const { admin, auditor, owner, move } = await openFinding();
  const closing = { cause: 'method', afterPhotoId: randomUUID() };

  expect((await move(auditor, { to: 'contained' })).body).toMatchObject({
    status: 'contained',
    containedAt: START,
  });
  expect(await move(admin, { to: 'open' })).toMatchObject({ status: 409 });
  expect(await move(auditor, { to: 'closed' })).toMatchObject({ status: 403 });
  expect((await move(owner, { to: 'closed', ...closing })).body).toMatchObject({
    closedAt: START,
    ...closing,
  });
  expect(await move(admin, { to: 'contained' })).toMatchObject({ status: 409 });
  expect(await move(owner, { to: 'open' })).toMatchObject({ status: 403 });
  expect((await move(admin, { to: 'open' })).body).toMatchObject({
    status: 'open',
    closedAt: null,
    cause: null,
    events: [
      { to: 'open' },
      { from: 'open', to: 'contained', note, byUserId: auditor.id },
      { from: 'contained', to: 'closed', byUserId: owner.id },
      { from: 'closed', to: 'open', byUserId: admin.id },
    ],
  });
});

test('a double tap moves once, and a move from a stale state is refused', async () => {
  const { owner, path, move } = await openFinding();
  const taps = await Promise.all([1, 2, 3].map(() => move(owner, { to: 'contained' })));

  expect(taps.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await move(owner, { from: 'open', to: 'closed' })).toMatchObject({ status: 409 });
  expect((await owner.get(path)).events).toHaveLength(2);
});

test('a new owner and due date go into the history, and the new owner is told', async () => {
  const { plant, auditor, owner, path } = await openFinding();
  const change = { ownerId: auditor.id, dueDate: '2026-11-20' };
  expect(await auditor.send('PATCH', path, change)).toMatchObject({ status: 403 });
  sendMailSoon.mockClear();

  const changed = await owner.patch(path, change);
  expect(changed).toMatchObject(change);
  expect(changed.events.slice(1)).toMatchObject([
    { kind: 'due_date', oldValue: '2026-11-06', newValue: '2026-11-20' },
    { kind: 'owner', oldName: 'Press lead', newName: 'Day supervisor' },
  ]);
  expect((await auditor.patch(path, changed)).events).toEqual(changed.events);
  expect(await server.db('notices').where({ plantId: plant.id, kind: 'assigned' })).toMatchObject([
    { userId: auditor.id },
  ]);
  expect(sendMailSoon).toHaveBeenCalledTimes(1);
});

test('a finding is not given to someone who left or is of another plant, nor changed once closed', async () => {
  const { plant, admin, path, move } = await openFinding();
  const leaver = await server.addPerson(plant, { active: false });
  const stranger = (await server.newPlant()).admin;

  expect(await admin.send('PATCH', path, { ownerId: leaver.id })).toMatchObject({ status: 422 });
  expect(await admin.send('PATCH', path, { ownerId: stranger.id })).toMatchObject({ status: 404 });
  await move(admin, { to: 'closed' });
  expect(await admin.send('PATCH', path, { dueDate: '2026-12-01' })).toMatchObject({ status: 409 });
});

test('a reopened finding whose owner has left goes to its area’s owner', async () => {
  const { admin, owner, move } = await openFinding();
  await move(owner, { to: 'closed' });
  await server.db('users').where({ id: owner.id }).update({ active: false });

  expect((await move(admin, { to: 'open' })).body).toMatchObject({ status: 'open', ownerId: admin.id });
});

test('an expired plant reads its findings and cannot change them', async () => {
  const { owner, path, move } = await openFinding();
  await server.advanceTo('2026-12-04T13:30:00Z');

  expect(await owner.get(path)).toMatchObject({ overdue: true });
  expect(await move(owner, { to: 'contained' })).toMatchObject({
    status: 403,
    body: { code: 'plant_expired' },
  });
});
