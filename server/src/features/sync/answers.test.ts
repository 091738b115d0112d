import { randomUUID } from 'node:crypto';
import { addTime, HOUR, MINUTE } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { answerTo, giveAudit, nextAudit, START } from '@/test/server/stories';

const server = serverForTests();

async function openAudit(question: object = {}) {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  const { schedule, audit } = await giveAudit(plant, { auditor, wording: question });
  const answer = (value: string, details: object = {}) =>
    auditor.send('POST', '/answers', answerTo(audit, 0, value, server.now, details));
  const stored = (table: string) => server.db(table).where({ plantId: plant.id });
  return { plant, auditor, schedule, audit, answer, stored };
}

test('a fail opens one finding for the area’s owner, due by its severity, and tells them', async () => {
  const { plant, auditor, answer, stored } = await openAudit();
  const { body } = await answer('no', { note: 'Tag is missing.', operatorName: 'Rosa Vega' });

  expect(body).toMatchObject({ result: 'fail', answeredAt: START, answeredBy: auditor.id });
  expect(await stored('findings')).toMatchObject([
    { id: body.findingId, number: 1, status: 'open', ownerId: plant.admin.id, dueDate: '2026-11-06' },
  ]);
  expect(await stored('finding_events')).toMatchObject([
    { kind: 'opened', from: null, to: 'open', note: 'Tag is missing.' },
  ]);
  const notices = await stored('notices');
  expect(notices).toMatchObject([{ kind: 'failed', userId: plant.admin.id, findingId: body.findingId }]);
  expect(JSON.stringify(notices)).not.toContain('Rosa');
  expect(await nextAudit(auditor)).toMatchObject({ status: 'in_progress', answers: [body] });
});

test('a retry gets the first reply, even when both are in flight, and another body under that id is refused', async () => {
  const { auditor, audit, stored } = await openAudit();
  const item = answerTo(audit, 0, 'no', START);
  const replies = await Promise.all([1, 2, 3, 4].map(() => auditor.post('/answers', item)));

  expect(new Set(replies.map((reply) => reply.findingId)).size).toBe(1);
  expect(await auditor.post('/answers', item)).toEqual(replies[0]);
  expect([(await stored('answers')).length, (await stored('findings')).length]).toEqual([1, 1]);
  expect(await auditor.send('POST', '/answers', { ...item, value: 'yes' })).toMatchObject({
    status: 409,
    body: { code: 'id_reused' },
  });
});

test('taking back a fail needs a note, keeps the finding, and tells its owner', async () => {
  const { auditor, answer, stored } = await openAudit();
  const fail = await answer('no');
  expect(await answer('yes')).toMatchObject({ status: 422, body: { message: 'Note required' } });
  const pass = await answer('yes', { note: 'Tapped the wrong tile.' });

  expect(pass.body.findingId).toBe(fail.body.findingId);
  expect((await nextAudit(auditor)).answers).toEqual([pass.body]);
  expect(await stored('findings')).toMatchObject([{ status: 'open' }]);
  expect(await stored('finding_events').where({ kind: 'corrected' })).toMatchObject([
    { oldValue: 'no', newValue: 'yes' },
  ]);
  expect(await stored('notices').where({ kind: 'corrected' })).toHaveLength(1);
});

test('revisions share a finding until a pass turns to a fail after it was closed', async () => {
  const { answer, stored } = await openAudit();
  const first = (await answer('no')).body.findingId;
  await answer('yes', { note: 'Tag was found.' });
  expect((await answer('no')).body.findingId).toBe(first);

  await stored('findings').update({ status: 'closed' });
  expect((await answer('no', { note: 'A better note.' })).body.findingId).toBe(first);
  await answer('yes', { note: 'Tag is back.' });
  expect((await answer('no')).body.findingId).not.toBe(first);
  expect(await stored('findings').orderBy('number').pluck('number')).toEqual([1, 2]);
});

test('an older revision that arrives last does not become current, but its fail is not lost', async () => {
  const { auditor, answer } = await openAudit();
  await answer('yes');
  const late = await answer('no', { answeredAt: addTime(START, -MINUTE) });

  expect(late.body.findingId).toEqual(expect.any(String));
  expect((await nextAudit(auditor)).answers).toMatchObject([{ value: 'yes' }]);
});

test('“Fixed on the spot” opens the finding and contains it', async () => {
  const { answer, stored } = await openAudit();
  expect(await answer('no', { fixedNote: 'ok' })).toMatchObject({
    status: 422,
    body: { fields: { fixedNote: 'Note required' } },
  });
  await answer('no', { fixedNote: 'Setter signed the tag.' });

  expect(await stored('findings')).toMatchObject([{ status: 'contained', containedAt: START }]);
  expect(await stored('finding_events').orderBy('position')).toMatchObject([
    { to: 'open' },
    { from: 'open', to: 'contained', note: 'Setter signed the tag.' },
  ]);
});

test('N/A needs its question’s leave and a reason, and opens no finding', async () => {
  expect((await (await openAudit()).answer('na', { note: 'No part is running.' })).status).toBe(422);
  const { answer } = await openAudit({ allowNa: true });
  expect((await answer('na')).body.message).toBe('Note required');
  expect((await answer('N/A', { note: 'No part is running.' })).body).toMatchObject({
    result: 'na',
    findingId: null,
  });
});

test('the server judges a number as it was typed', async () => {
  const { answer } = await openAudit({ answerType: 'number', min: 9.5, max: 10.5 });
  expect((await answer('1,.2')).body.fields).toHaveProperty('value');
  expect((await answer('10.50')).body).toMatchObject({ value: '10.50', result: 'pass' });
  expect((await answer('10,9')).body).toMatchObject({ value: '10.9', result: 'fail' });
});

test('a stale owner falls back to the area’s owner, then to an admin, and a past due date is kept', async () => {
  const first = await openAudit();
  const lead = await server.addPerson(first.plant);
  const left = await server.addPerson(first.plant, { active: false });
  await first.stored('areas').update({ ownerUserId: lead.id });
  await first.answer('no', { ownerId: left.id, dueDate: '2026-11-01' });
  expect(await first.stored('findings')).toMatchObject([{ ownerId: lead.id, dueDate: '2026-11-01' }]);

  const second = await openAudit();
  await second
    .stored('areas')
    .update({ ownerUserId: (await server.addPerson(second.plant, { active: false })).id });
  await second.answer('no', { ownerId: lead.id });
  expect(await second.stored('findings')).toMatchObject([{ ownerId: second.plant.admin.id }]);
});

test('a stamp well in the future counts as received, and one just before the window as its start', async () => {
  const { audit, answer } = await openAudit();
  expect((await answer('yes', { answeredAt: addTime(audit.windowStart, -4 * MINUTE) })).body.answeredAt).toBe(
    audit.windowStart,
  );
  expect((await answer('yes', { answeredAt: addTime(START, 3 * HOUR) })).body.answeredAt).toBe(START);
  expect((await answer('yes', { answeredAt: '2026-11-03T08:32:00-05:00' })).body.answeredAt).toBe(
    addTime(START, 2 * MINUTE),
  );
});

test('an audit takes answers only once it opens, from those it was issued to, to questions it drew', async () => {
  const { plant, auditor, schedule, audit, answer } = await openAudit();
  const swing = (await auditor.get('/me/audits')).items[1];
  expect((await auditor.send('POST', '/answers', answerTo(swing, 0, 'yes', START))).body.code).toBe(
    'audit_not_open',
  );
  expect((await plant.admin.send('POST', '/answers', answerTo(audit, 0, 'yes', START))).status).toBe(403);
  expect((await answer('yes', { questionId: randomUUID() })).body.code).toBe('not_found');
  expect((await answer('yes', { questionVersion: 2 })).body.code).toBe('question_not_drawn');

  await plant.admin.put(`/schedules/${schedule.id}`, { ...schedule, assigneeIds: [plant.admin.id] });
  expect((await answer('no')).body).toMatchObject({ answeredBy: auditor.id });
  expect((await nextAudit(auditor)).id).toBe(audit.id);
});
