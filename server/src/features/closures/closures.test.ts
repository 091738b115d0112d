import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule } from '@/test/server/stories';

const server = serverForTests();
const shutdown = { from: '2026-11-09', to: '2026-11-15', reason: 'Die change' };

async function scheduledPlant() {
  const plant = await server.newPlant();
  await addQuestion(plant);
  for (const { id: areaId } of plant.areas)
    for (const layer of ['L1', 'L2']) await addSchedule(plant, { layer, areaId });
  const starting = async (from: string, to = from) => {
    const { items } = await plant.admin.get(`/me/audits?from=${from}&to=${to}`);
    return items.filter(({ periodStart }: any) => periodStart >= from);
  };
  return { plant, admin: plant.admin, starting };
}

test('closing an area for a week takes its audits away, and removing the closure brings them back', async () => {
  const { plant, admin, starting } = await scheduledPlant();
  const before = await starting(shutdown.from, shutdown.to);
  const closure = await admin.post('/closures', { ...shutdown, areaIds: [plant.areaId] });

  expect(before).toHaveLength(44);
  expect(await admin.get('/closures')).toEqual({ items: [closure], next: null });
  expect(await starting(shutdown.from, shutdown.to)).toEqual(
    before.filter(({ areaId }: any) => areaId !== plant.areaId),
  );

  await admin.delete(`/closures/${closure.id}`);
  expect(await starting(shutdown.from, shutdown.to)).toEqual(before);
  expect((await admin.send('DELETE', `/closures/${closure.id}`)).status).toBe(404);
});

test('closing the plant today leaves the shift that is under way', async () => {
  const { admin, starting } = await scheduledPlant();
  await admin.post('/closures', { from: '2026-11-03', to: '2026-11-03', reason: 'Power cut' });

  expect(await starting('2026-11-03')).toMatchObject([
    { periodKey: '2026-11-03#Day' },
    { periodKey: '2026-11-03#Day' },
  ]);
});

test('closures are listed latest first, a page at a time', async () => {
  const { admin } = await server.newPlant();
  const first = await admin.post('/closures', shutdown);
  const last = await admin.post('/closures', { from: '2026-12-24', to: '2027-01-01', reason: 'Holidays' });
  const { items, next } = await admin.get('/closures?limit=1');

  expect(items).toEqual([last]);
  expect(await admin.get(`/closures?limit=1&cursor=${next}`)).toEqual({ items: [first], next: null });
});

test('a closure needs a reason, dates in order and this plant’s areas', async () => {
  const { admin } = await server.newPlant();
  const other = await server.newPlant();
  const close = (change: object) => admin.send('POST', '/closures', { ...shutdown, ...change });

  expect((await close({ to: '2026-11-08', reason: ' ' })).body.fields).toEqual({
    to: 'The end is before the start',
    reason: 'Give a reason',
  });
  expect((await close({ areaIds: [other.areaId] })).status).toBe(404);
});
