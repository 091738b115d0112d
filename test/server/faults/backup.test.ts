import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { apiClient } from '../client';
import { type Deployment, newDeployment } from '../deployment';
import { eventually } from '../eventually';
import { jpeg, uploadPhoto } from '../photos';
import { addQuestion, addSchedule, answerTo, newLogin, newPlant, nextAudit } from '../stories';

jest.setTimeout(180_000);

let lost: Deployment;
let rebuilt: Deployment;
beforeAll(async () => ([lost, rebuilt] = await Promise.all([newDeployment(), newDeployment()])));
afterAll(() => Promise.all([lost.remove(), rebuilt.remove()]));

/** Runs, word for word, the manual's block of commands that starts with this one. */
function followManual(command: string, { settings }: Deployment) {
  const manual = readFileSync(path.join(__dirname, '../../../docs/running.md'), 'utf8');
  const [commands] = new RegExp(`^${command} [^\`]+`, 'm').exec(manual)!;
  return promisify(exec)(`set -e\n${commands}`, { cwd: lost.folder, env: { ...process.env, ...settings } });
}

test('a backup made and restored as the manual says holds every audit and photo, and work goes on', async () => {
  const first = await lost.start();
  const [plant, neighbour] = [await newPlant(first.url), await newPlant(first.url)];
  await addQuestion(plant);
  for (const layer of ['L2', 'L3']) await addSchedule(plant, { layer });
  const audit = await nextAudit(plant.admin, 'L3');
  const answeredAt = new Date().toISOString();
  const photoId = (await uploadPhoto(plant.admin, await jpeg())).body.id;
  const { findingId } = await plant.admin.post(
    '/answers',
    answerTo(audit, 0, 'no', answeredAt, { photoIds: [photoId] }),
  );
  await plant.admin.post(`/audits/${audit.id}/complete`, { answeredAt });
  const records = [
    `/audits/${audit.id}`,
    `/findings/${findingId}`,
    `/photos/${photoId}`,
    `/photos/${photoId}?size=thumb`,
  ];
  const before = await Promise.all(records.map((record) => plant.admin.get(record)));

  await followManual('pg_dump', lost);
  await first.stop('SIGKILL');
  await followManual('pg_restore', rebuilt);
  const { url } = await rebuilt.start();

  const { email, password } = plant.admin;
  const admin = apiClient(url, (await apiClient(url).post('/auth/sign-in', { email, password })).token);
  expect(await Promise.all(records.map((record) => admin.get(record)))).toEqual(before);
  for (const record of records)
    expect((await apiClient(url, neighbour.admin.token).send('GET', record)).status).toBe(404);

  const next = await admin.post('/answers', answerTo(await nextAudit(admin, 'L2'), 0, 'no', answeredAt));
  expect((await admin.get(`/findings/${next.findingId}`)).number).toBe(2);
  const invite = await admin.post('/invites', { email: newLogin().email, role: 'auditor', layers: [] });
  await eventually(() => expect(rebuilt.smtp.received.map(({ to }) => to)).toContain(invite.email));
});
