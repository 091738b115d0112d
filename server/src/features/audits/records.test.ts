import { addTime, describePeriod, describeTimeTaken, MINUTE, recordLines } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { addSchedule, answerTo, giveAudit, nextAudit, START } from '@/test/server/stories';

const server = serverForTests();

async function scheduledPlant() {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  return { plant, admin: plant.admin, auditor, ...(await giveAudit(plant, { auditor })) };
}

test('an admin filters all audits, and an auditor lists only their own', async () => {
  const { plant, admin, auditor } = await scheduledPlant();
  const weldCell = plant.areas[1]!.id;
  await addSchedule(plant, { layer: 'L2', areaId: weldCell });
  await addSchedule(plant, { layer: 'L3' });
  await server.advanceTo('2026-11-03T20:00:00Z');
  const periods = async (query: string, person = admin) =>
    (await person.get(`/audits?from=2026-11-03&to=2026-11-03&${query}`)).items.map(describePeriod);
  const shifts = ['3 Nov 2026 · Night', '3 Nov 2026 · Swing', '3 Nov 2026 · Day'];

  expect(await periods('')).toEqual([...shifts, 'Week 45, 2026', 'Nov 2026']);
  expect(await periods('layer=L3')).toEqual(['Nov 2026']);
  expect(await periods(`area=${weldCell}`)).toEqual(['Week 45, 2026']);
  expect(await periods('status=missed')).toEqual(['3 Nov 2026 · Day']);
  expect(await periods(`person=${auditor.id}&sort=oldest`)).toEqual(shifts.toReversed());
  expect(await periods('', auditor)).toEqual(shifts);
  expect(await periods(`person=${admin.id}`, auditor)).toEqual([]);

  const { next } = await admin.get('/audits?to=2026-11-03&limit=3');
  expect(await periods(`cursor=${next}`)).toEqual(['Week 45, 2026', 'Nov 2026']);
  await server.db('audits').where({ plantId: plant.id, layer: 'L3' }).update({ assigneeId: null });
  expect(await periods('unassigned=true')).toEqual(['Nov 2026']);
});

test('a record keeps the wording answered, the correction, the finding, the time taken and the late sync', async () => {
  const { admin, auditor, question, audit } = await scheduledPlant();
  await admin.put(`/questions/${question.id}`, {
    ...question,
    text: 'Is the first-off part signed and dated?',
  });
  await server.advanceTo('2026-11-04T13:30:00Z');
  const submitted = addTime(START, 6 * MINUTE);
  await auditor.post('/sync', {
    items: [
      answerTo(audit, 0, 'no', START),
      answerTo(audit, 0, 'yes', addTime(START, MINUTE), { note: 'It was on the back.' }),
      { kind: 'completion', auditId: audit.id, drawId: audit.drawId, answeredAt: submitted },
    ],
  });

  const record = await admin.get(`/audits/${audit.id}`);
  expect(record).toMatchObject({
    status: 'completed',
    syncedLate: true,
    personName: 'Day supervisor',
    findingCount: 1,
  });
  expect(record.names).toEqual({ [auditor.id]: 'Day supervisor' });
  expect(describeTimeTaken(record)).toBe('6 min');
  expect(recordLines(record)).toMatchObject([
    {
      question: { version: 1, text: question.text },
      answer: { value: 'yes', questionText: question.text },
      revisions: [{ value: 'no' }],
      findings: [{ number: 1 }],
    },
  ]);
});

test('an answer from a device that held another draw shows with its own wording', async () => {
  const { admin, auditor, question, audit } = await scheduledPlant();
  await admin.put(`/questions/${question.id}`, {
    ...question,
    text: 'Is the first-off part signed and dated?',
  });
  await auditor.post('/answers', answerTo(await nextAudit(auditor), 0, 'yes', START));
  await auditor.post('/answers', answerTo(audit, 0, 'no', START));

  expect(recordLines(await auditor.get(`/audits/${audit.id}`))).toMatchObject([
    { question: { text: question.text }, answer: { value: 'no' } },
  ]);
});

test('another auditor gets 403 for a record, and another plant 404', async () => {
  const { plant, audit } = await scheduledPlant();
  const path = `/audits/${audit.id}`;

  expect(await (await server.addPerson(plant)).send('GET', path)).toMatchObject({ status: 403 });
  expect(await (await server.newPlant()).admin.send('GET', path)).toMatchObject({ status: 404 });
});

test('an admin erases an operator’s name however it was typed, in their own plant only', async () => {
  const ours = await scheduledPlant();
  const theirs = await scheduledPlant();
  for (const { auditor, audit } of [ours, theirs])
    for (const operatorName of ['Rosa Vega', 'rosa  VEGA', 'Rosa Vegas'])
      await auditor.post('/answers', answerTo(audit, 0, 'no', START, { operatorName }));
  const namesIn = ({ plant }: typeof ours) =>
    server.db('answers').where({ plantId: plant.id }).whereNotNull('operatorName').pluck('operator_name');
  const erase = { operatorName: 'Rosa Vega' };

  expect(await ours.auditor.send('POST', '/operators/erase', erase)).toMatchObject({ status: 403 });
  expect(await ours.admin.post('/operators/erase', erase)).toEqual({ erased: 2 });
  expect(await namesIn(ours)).toEqual(['Rosa Vegas']);
  expect(await namesIn(theirs)).toHaveLength(3);
});
