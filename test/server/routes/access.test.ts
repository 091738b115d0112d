import { randomUUID } from 'node:crypto';
import { isId } from '@tierwalk/domain';
import { routeTable } from '@/server/src/routeTable';
import { serverTakingCards } from '../billing';
import { signUp } from '../stories';
import { EXAMPLES } from './examples';
import type { ExampleRequest } from './examples/types';
import { placesIn, withValue } from './places';
import { newScene, type Scene } from './scene';
import { exampleFor, toWire, transmit } from './wire';

const { server, cards } = serverTakingCards();

/** The writes that an expired plant may still make. Deactivating someone, and nothing else, is tested with people. */
const OPEN_WHEN_EXPIRED = [
  /^POST \/auth\//,
  /^POST \/billing\//,
  /\/(deletion-request|erase)$/,
  // Revoking an invite shuts someone out, as deactivating does.
  /^DELETE \/invites\//,
  // These change a person's own account or inbox, not the plant.
  /^(PATCH \/me|POST \/me\/password|POST \/plants|POST \/devices|POST \/notices\/.*)$/,
  // It stores nothing.
  /^POST \/schedules\/preview$/,
];

/** Where an unknown id is no reason to refuse. */
const LOOSE_IDS = [
  // A filter matches nothing, and a preview stores nothing.
  / query\.|\/preview body\.(?!areaId)/,
  // The device makes these up.
  /clientId|photoIds|afterPhotoId/,
  // A stale reference never costs a walk.
  /drawId|(answers|sync) .*ownerId/,
];

let ours: Scene;
let theirs: Scene;
let tokenWithoutPlant: string | undefined;
beforeAll(async () => {
  [ours, theirs] = [await newScene(server, cards), await newScene(server, cards)];
  tokenWithoutPlant = (await signUp(server.url)).token;
});

const idsIn = ({ id, query, body }: ExampleRequest) =>
  placesIn({ id, query, body }).filter(
    ([place, value]) => typeof value === 'string' && isId(value) && !/password/i.test(place.join()),
  );

/** Every row that a plant has, as text. */
async function rowsOf({ plant }: Scene): Promise<string> {
  const tables: string[] = await server
    .db('information_schema.columns')
    .where({ columnName: 'plant_id' })
    .pluck('table_name');
  const selects = tables.map((table) => `select r::text from ${table} r where plant_id = '${plant.id}'`);
  return JSON.stringify((await server.db.raw(`${selects.join(' union all ')} order by 1`)).rows);
}

test('every route has an example request', () => {
  const routes = routeTable(server.services).map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(Object.keys(EXAMPLES).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(EXAMPLES))('%s', (route, { who }) => {
  const send = async (request: ExampleRequest) => transmit(server.url, await toWire(route, request));

  test(`is open to “${who}”, and to nobody less`, async () => {
    const request = await exampleFor(route, ours);
    const shutOut = [
      { token: undefined, from: ['account', 'auditor', 'admin'], status: 401, code: 'no_session' },
      { token: randomUUID(), from: ['account', 'auditor', 'admin'], status: 401, code: 'no_session' },
      { token: tokenWithoutPlant, from: ['auditor', 'admin'], status: 403, code: 'no_plant' },
      { token: ours.auditor.token, from: ['admin'], status: 403, code: 'admin_only' },
    ];
    for (const { token, status, code } of shutOut.filter(({ from }) => from.includes(who)))
      expect(await send({ ...request, token })).toMatchObject({ status, code });
    expect(await send(request)).toMatchObject({ status: 200, code: undefined });
  });

  test('treats another plant’s ids as unknown, and neither shows nor changes that plant', async () => {
    const theirIds = who === 'public' ? [] : idsIn(await exampleFor(route, theirs));
    const theirRows = await rowsOf(theirs);
    const replies = [];

    for (const [place, theirId] of theirIds) {
      const field = `${route} ${place.join('.')}`;
      const { status, text } = await send(withValue(await exampleFor(route, ours), place, theirId));
      const isLoose = LOOSE_IDS.some((loose) => loose.test(field));
      expect({ field, status }).toEqual({ field, status: isLoose ? 200 : 404 });
      replies.push(text.replaceAll(theirId as string, ''));
    }
    replies.push((await send(await exampleFor(route, ours))).text);

    const idsShown = replies.join().match(/\w{8}(-\w{4}){3}-\w{12}/g) ?? [];
    expect(idsShown.filter((id) => theirRows.includes(id))).toEqual([]);
    expect(await rowsOf(theirs)).toBe(theirRows);
  });

  const staysOpen = route.startsWith('GET ') || OPEN_WHEN_EXPIRED.some((open) => open.test(route));
  test(`is ${staysOpen ? 'open' : 'closed'} to an expired plant`, async () => {
    const request = await exampleFor(route, ours);
    const endTrialAt = (trialEndsAt: string) =>
      server
        .db('plants')
        .where('id', ours.plant.id)
        .update({ trialEndsAt, paidThrough: null, paymentFailedAt: null });
    await endTrialAt(server.now);
    const reply = await send(request).finally(() => endTrialAt(ours.plant.trialEndsAt));
    expect(reply).toMatchObject(staysOpen ? { status: 200 } : { status: 403, code: 'plant_expired' });
  });
});
