import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { newCertificate } from '@/test/server/certificate';
import { apiClient } from '@/test/server/client';
import { type Deployment, newDeployment } from '@/test/server/deployment';
import { eventually } from '@/test/server/eventually';
import { addQuestion, addSchedule, newLogin, newPlant, nextAudit, walkItems } from '@/test/server/stories';
import { MIGRATIONS } from './db/migrations';

jest.setTimeout(180_000);

let site: Deployment;
beforeEach(async () => (site = await newDeployment()));
afterEach(() => site.remove());

const anInvite = () => ({ email: newLogin().email, role: 'auditor', layers: ['L1'] });
const mailReaches = (email: string) =>
  eventually(() => expect(site.smtp.received.map(({ to }) => to)).toContain(email));

/** Holds a lock, so that the server is in the middle of some work for as long as the test needs. */
function whileHeldUpBy(lock: string, begin: () => unknown, meanwhile: () => Promise<unknown>) {
  return site.db.transaction(async (tx) => {
    await tx.raw(lock);
    await begin();
    await eventually(async () => {
      const waiting = await tx('pg_locks').whereRaw(
        'not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
      );
      expect(waiting).not.toEqual([]);
    });
    await meanwhile();
  });
}

test('two processes that start together on an empty database migrate it once and serve one plant', async () => {
  const [first, second] = await Promise.all([site.start(), site.start()]);
  expect(await site.db('knex_migrations').orderBy('id').pluck('name')).toEqual(Object.keys(MIGRATIONS));

  const plant = await newPlant(first.url);
  expect((await apiClient(second.url, plant.admin.token).get('/me')).plant.id).toBe(plant.id);
});

test('with an ordinary database owner, audits are walked and plants stay apart', async () => {
  const { url } = await site.start();
  const [plant, neighbour] = await Promise.all([newPlant(url), newPlant(url)]);
  await addQuestion(plant);
  await addSchedule(plant, { layer: 'L3' });
  const audit = await nextAudit(plant.admin, 'L3');

  await plant.admin.post('/sync', { items: walkItems(audit, new Date().toISOString(), () => 'no') });

  expect((await plant.admin.get(`/audits/${audit.id}`)).status).toBe('completed');
  expect((await plant.admin.get('/findings')).items).toHaveLength(1);
  expect((await neighbour.admin.get('/findings')).items).toEqual([]);
});

test('SIGTERM lets a request in flight finish, takes no new one, and ends cleanly', async () => {
  const server = await site.start();
  const plant = await newPlant(server.url);
  let saved, exitCode;

  await whileHeldUpBy(
    'lock table questions in share mode',
    () => void (saved = addQuestion(plant)),
    async () => {
      exitCode = server.stop('SIGTERM');
      await eventually(() => expect(plant.admin.get('/health')).rejects.toThrow('fetch failed'));
    },
  );

  expect(await saved).toMatchObject({ version: 1 });
  expect(await exitCode).toBe(0);
});

test('requests and jobs carry on after the database goes away in the middle of a job', async () => {
  const server = await site.start();
  const { admin } = await newPlant(server.url);
  const [before, after] = [anInvite(), anInvite()];

  // The mail job starts by waiting for its turn.
  await whileHeldUpBy(
    "select pg_advisory_xact_lock(hashtext('tierwalk mail'))",
    () => admin.post('/invites', before),
    async () => {
      await site.db.raw(`alter role ${site.name} nologin`);
      await site.db.raw('select pg_terminate_backend(pid) from pg_stat_activity where usename = ?', [
        site.name,
      ]);
      await eventually(() => expect(server.output()).toContain('the jobs wait for the database'));
      expect((await admin.send('GET', '/health')).status).toBe(500);
    },
  );
  await site.db.raw(`alter role ${site.name} login`);

  await eventually(() => admin.get('/health'));
  await admin.post('/invites', after);
  await mailReaches(after.email);
  await mailReaches(before.email);
});

test('with a certificate the server speaks HTTPS alone', async () => {
  const certificate = newCertificate(site.folder);
  const { url } = await site.start({ ...certificate, HOST: '127.0.0.1' });

  const trusting = { ca: readFileSync(certificate.TLS_CERT_FILE), agent: false };
  const [reply] = await once(https.get(`${url.replace('http', 'https')}/health`, trusting), 'response');

  expect(reply.resume().statusCode).toBe(200);
  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});

test('a start that cannot succeed ends with a sentence that names the setting', async () => {
  const { port } = new URL(site.smtp.url);
  await expect(site.start({ PORT: port })).rejects.toThrow(/^Exit code 1: Port \d+ is in use.* PORT .*\.\n$/);
  await expect(
    site.start({ DATABASE_URL: site.settings.DATABASE_URL.replace(/\w+$/, '$&_missing') }),
  ).rejects.toThrow(/^Exit code 1: The database in DATABASE_URL .* does not exist\.\n$/);
});
