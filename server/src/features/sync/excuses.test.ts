import { addTime, HOUR } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { answerTo, giveAudit, START } from '@/test/server/stories';

const server = serverForTests();
const reason = 'Line not running';

async function openAudit(layer = 'L1') {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  const { audit } = await giveAudit(plant, { auditor, layer });
  const letAuditorsExcuse = () => plant.admin.patch('/plant', { auditorsMayExcuse: true });
  const stored = () => plant.admin.get(`/audits/${audit.id}`);
  return { plant, auditor, audit, path: `/audits/${audit.id}/excuse`, letAuditorsExcuse, stored };
}

test('an excused audit records who and when, and is not missed when its window ends', async () => {
  const { plant, audit, path, stored } = await openAudit();
  expect((await plant.admin.send('POST', path, { reason: ' ' })).body.fields).toHaveProperty('reason');
  await plant.admin.post(path, { reason });
  await server.advanceTo(audit.windowEnd);

  expect(await stored()).toMatchObject({
    status: 'excused',
    excusedBy: plant.admin.id,
    excusedAt: START,
    excuseReason: reason,
  });
});

test('an admin cannot excuse a started audit, nor date an excuse back over a miss', async () => {
  const started = await openAudit();
  await started.auditor.post('/answers', answerTo(started.audit, 0, 'yes', START));
  expect((await started.plant.admin.send('POST', started.path, { reason })).body.code).toBe('audit_started');

  const missed = await openAudit();
  server.setTime(missed.audit.windowEnd);
  expect((await missed.plant.admin.send('POST', missed.path, { reason, excusedAt: START })).body.code).toBe(
    'audit_ended',
  );
});

test('auditors excuse only their own L1 audits, and only where the plant allows it', async () => {
  const weekly = await openAudit('L2');
  await weekly.letAuditorsExcuse();
  expect((await weekly.auditor.send('POST', weekly.path, { reason })).status).toBe(403);

  const { plant, auditor, path, letAuditorsExcuse } = await openAudit();
  expect((await auditor.send('POST', path, { reason })).status).toBe(403);
  await letAuditorsExcuse();
  expect((await (await server.addPerson(plant)).send('POST', path, { reason })).status).toBe(403);
  expect((await auditor.post(path, { reason })).status).toBe('excused');
});

test('an excuse given offline inside the window counts when it arrives after it', async () => {
  const { auditor, audit, letAuditorsExcuse, stored } = await openAudit();
  await letAuditorsExcuse();
  await server.advanceTo(addTime(audit.windowEnd, HOUR));
  await auditor.post('/sync', { items: [{ kind: 'excuse', auditId: audit.id, reason, excusedAt: START }] });

  expect(await stored()).toMatchObject({ status: 'excused', excusedAt: START });
});

test('an answer in the window voids the excuse, and a retry of both does not bring it back', async () => {
  const { auditor, audit, letAuditorsExcuse, stored } = await openAudit();
  await letAuditorsExcuse();
  const items = [
    { kind: 'excuse', auditId: audit.id, reason, excusedAt: START },
    answerTo(audit, 0, 'yes', START),
  ];
  await auditor.post('/sync', { items });

  expect((await auditor.post('/sync', { items })).results).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect((await stored()).status).toBe('in_progress');
});
