import { randomUUID } from 'node:crypto';
import { byId, LAYERS, type Question, type WalkableAudit } from '@tierwalk/domain';
import { type ApiClient, apiClient, type Reply } from '../client';
import { type Deployment, newDeployment } from '../deployment';
import { eventually } from '../eventually';
import { jpeg, uploadPhoto } from '../photos';
import type { ServerProcess } from '../processes';
import { type Person, walkItems } from '../stories';
import { busyPlant, QUESTIONS } from './busyPlant';
import { type DatabaseProxy, startDatabaseProxy } from './databaseProxy';

const CLIENTS = 50;
const AUDITS = CLIENTS * LAYERS.length;
const ITEMS_PER_REQUEST = 2;

jest.setTimeout(300_000);

let site: Deployment;
let proxy: DatabaseProxy;
let servers: ServerProcess[];
beforeAll(async () => {
  site = await newDeployment();
  proxy = await startDatabaseProxy(site.settings.DATABASE_URL);
  servers = await Promise.all([1, 2].map(() => site.start({ DATABASE_URL: proxy.url })));
});
afterAll(async () => {
  await site.remove();
  proxy.close();
});

let turn = 0;
const setbacks = { serverErrors: 0, noReplies: 0 };

/** Sends as a device behind a load balancer would: to each process in turn, until one gives a verdict. */
function insist({ token }: Person, send: (client: ApiClient) => Promise<Reply>): Promise<Reply> {
  return eventually(async () => {
    const reply = await send(apiClient(servers[turn++ % servers.length]!.url, token)).catch(() => undefined);
    if (reply && reply.status < 500) return reply;
    setbacks[reply ? 'serverErrors' : 'noReplies']++;
    throw new Error('No process has answered.');
  });
}

test('a killed process and cut database connections lose no confirmed work, double none, and need no help', async () => {
  const [doomed, survivor] = servers as [ServerProcess, ServerProcess];
  const { plant, engineer, alerting, walkers, now } = await busyPlant(survivor.url, site.db, CLIENTS, () =>
    new Date().toISOString(),
  );
  const photo = await jpeg(64, 48);
  const confirmed: any[] = [];

  const healthOf = async ({ url }: ServerProcess) => (await apiClient(url).send('GET', '/health')).status;
  const bothSay = (status: number) =>
    eventually(async () => expect(await Promise.all(servers.map(healthOf))).toEqual([status, status]));
  // By how many answers have been confirmed.
  const faultAt: Record<number, () => unknown> = {
    50: () => proxy.cut(),
    150: () => proxy.outage(() => bothSay(500)),
    250: () => proxy.cutAfterCommits(20),
    400: () => doomed.stop('SIGKILL'),
    550: () => proxy.cut(),
  };
  const faults: unknown[] = [];

  async function walk(auditor: Person, audit: WalkableAudit) {
    const photoId = randomUUID();
    const items = walkItems(audit, now, ({ id }: Question) => (id === alerting.id ? 'no' : undefined));
    Object.assign(items[0]!, { photoIds: [photoId] });
    while (items.length > 0) {
      const batch = { items: items.splice(0, ITEMS_PER_REQUEST) };
      const { body } = await insist(auditor, ({ send }) => send('POST', '/sync', batch));
      expect(body.results).toMatchObject(batch.items.map(() => ({ status: 200 })));
      for (const { body: answer } of body.results)
        if (answer.clientId) faults.push(faultAt[confirmed.push(answer)]?.());
    }
    expect((await insist(auditor, (client) => uploadPhoto(client, photo, { id: photoId }))).status).toBe(200);
  }

  await Promise.all(
    walkers.map(async ({ auditor, audits }) => {
      for (const audit of audits) await walk(auditor, audit);
    }),
  );
  await Promise.all(faults);
  expect(Math.min(setbacks.serverErrors, setbacks.noReplies)).toBeGreaterThan(0);

  const stored = await site.db('answers').select('id', 'value', 'answeredAt', 'answeredBy', 'findingId');
  const promised = byId(confirmed);
  expect(stored).toHaveLength(AUDITS * QUESTIONS);
  for (const answer of stored) expect(promised.get(answer.id)).toMatchObject(answer);
  for (const id of confirmed.flatMap(({ photoIds }) => photoIds))
    expect((await insist(plant.admin, ({ send }) => send('GET', `/photos/${id}`))).status).toBe(200);

  const openAudits = site.db('audits').where('windowStart', '<=', now).where('windowEnd', '>', now);
  expect(await openAudits.pluck('status')).toEqual(Array(AUDITS).fill('completed'));
  const numbers = Array.from({ length: AUDITS }, (_, place) => place + 1);
  expect(await site.db('findings').orderBy('number').pluck('number')).toEqual(numbers);
  expect(await site.db('finding_events')).toHaveLength(AUDITS);
  const findingIds = await site.db('findings').orderBy('id').pluck('id');
  for (const { id: userId } of [plant.admin, engineer]) {
    const alerts = site.db('notices').where({ userId, kind: 'failed' });
    expect(await alerts.orderBy('findingId').pluck('finding_id')).toEqual(findingIds);
  }

  // A reset code goes ahead of the alerts that wait, and only a job can send it.
  await plant.admin.post('/auth/forgot-password', { email: walkers[0]!.auditor.email });
  await eventually(() =>
    expect(site.smtp.received.map(({ subject }) => subject)).toContain('Reset your Tierwalk password'),
  );
  expect(await survivor.stop()).toBe(0);
});
