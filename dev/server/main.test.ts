import express from 'express';
import { replyWithRefusal } from '@/server/src/http/errors';
import { route } from '@/server/src/http/route';
import { systemClock } from '@/server/src/time/clock';
import { type DevServer, startDevServer } from '@/test/server/devServer';
import { eventually } from '@/test/server/eventually';
import { DEV_ENTRY, freePort, startProcess } from '@/test/server/processes';
import { serveApp } from '@/test/server/serveApp';
import { addQuestion, addSchedule, nextAudit, START } from '@/test/server/stories';
import { devGate } from './gate';

let server: DevServer;
beforeAll(async () => (server = await startDevServer()), 120_000);
afterAll(() => server.stop());

test('the dev clock replies once the work due by then is done', async () => {
  await server.put('/dev/clock', { now: START });
  const plant = await server.newPlant();
  await addQuestion(plant);
  await addSchedule(plant);
  const { id, windowEnd } = await nextAudit(plant.admin);

  await server.put('/dev/clock', { now: windowEnd });

  expect(await server.db('audits').where({ id }).first()).toMatchObject({ status: 'missed' });
});

test('the dev clock goes back too, and runs on from there', async () => {
  const { now } = await server.put('/dev/clock', { now: '2024-02-29T12:00:00+02:00' });
  expect(now).toMatch(/^2024-02-29T10:/);
  await eventually(async () => expect((await server.now()) > now).toBe(true));
});

test('the dev clock names a time that it cannot read', async () => {
  const { status, body } = await server.send('PUT', '/dev/clock', { now: 'tomorrow' });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['now']]);
});

test('Expo’s page may read replies and their headers, and a page from elsewhere may not', async () => {
  const from = async (Origin: string) =>
    (await fetch(`${server.url}/health`, { headers: { Origin } })).headers;

  const expo = await from('http://localhost:8081');
  expect(expo.get('access-control-allow-origin')).toBe('http://localhost:8081');
  expect(expo.get('access-control-expose-headers')).toBe('Tierwalk-Time,Retry-After,Content-Disposition');
  expect((await from('https://elsewhere.test')).get('access-control-allow-origin')).toBeNull();
});

test('dev routes answer on loopback alone', async () => {
  const ping = route({ method: 'get', path: '/dev/ping', access: 'public', handler: async () => ({}) });
  const app = express().use(devGate({ clock: systemClock } as any, [ping]), replyWithRefusal);

  expect((await fetch(`${await serveApp(app)}/dev/ping`)).status).toBe(200);
  expect((await fetch(`${await serveApp(app, '192.0.2.5')}/dev/ping`)).status).toBe(404);
});

test('without PostgreSQL the start says what to set', async () => {
  const DATABASE_URL = `postgres://nobody@127.0.0.1:${await freePort()}/tierwalk`;
  await expect(startProcess(DEV_ENTRY, { DATABASE_URL })).rejects.toThrow(
    /^Exit code 1: PostgreSQL could not be reached .* set DATABASE_URL .*\n$/,
  );
});
