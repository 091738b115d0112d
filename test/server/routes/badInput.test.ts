// For a longer run: BAD_INPUT_SEEDS=50 npx jest --selectProjects server --testPathPattern badInput
import { hash } from 'node:crypto';
import { seededChance } from '@/dev/demo/chance';
import { serverTakingCards } from '../billing';
import { cursorOf, UNKNOWN_ID } from './badValues';
import { EXAMPLES } from './examples';
import { newScene } from './scene';
import { spoil } from './spoil';
import { exampleFor, toWire, transmit, type Wire } from './wire';

const { server, cards } = serverTakingCards();
const SEEDS = Array.from({ length: Number(process.env.BAD_INPUT_SEEDS ?? 1) }, (_, place) => place + 1);
/** Node answers a longer request line itself, and hangs up. */
const LONGEST_PATH = 15_000;

jest.setTimeout(180_000);
// A throttle would answer before the input is looked at.
beforeEach(() => server.db('throttles').delete());

const chanceFor = (...name: unknown[]) => seededChance(parseInt(hash('sha1', name.join()).slice(0, 7), 16));
const excerpt = ({ path, headers, body }: Wire) =>
  [path, JSON.stringify(headers), body.toString('utf8', 0, 900)].map((text) => text.slice(0, 900));

describe.each(SEEDS)('seed %i', (seed) => {
  test.each(Object.keys(EXAMPLES))(
    '%s takes bad input or refuses it with a code, and never fails or hangs',
    async (route) => {
      const scene = await newScene(server, cards);
      const chance = chanceFor(seed, route);
      let valid = await exampleFor(route, scene);
      const faults = [];

      for (let left = (valid.body ?? valid.query) ? 30 : 6; left > 0; left--) {
        const wire = await spoil(route, valid, chance);
        const { status, code } = await transmit(server.url, {
          ...wire,
          path: wire.path.slice(0, LONGEST_PATH),
        }).catch((error) => ({ status: Infinity, code: String(error) }));
        if (status >= 500 || (status >= 400 && !code)) faults.push({ status, code, sent: excerpt(wire) });
        // A write that was taken has used up what it acted on.
        if (status === 200 && wire.method !== 'GET') valid = await exampleFor(route, scene);
      }
      expect(faults).toEqual([]);
    },
  );
});

test.each([
  [
    'a cursor with an offset that no zone has',
    'GET /me/audits',
    422,
    { query: { cursor: cursorOf(['2026-11-03T00:00+19:00', UNKNOWN_ID]) } },
  ],
  [
    '200,000 columns to import',
    'POST /imports/questions',
    422,
    { body: { options: { columns: Array(200_000).fill(0) } } },
  ],
  ['a form field named as the end of a huge list', 'POST /photos', 400, { body: { 'id[4294967294]': '1' } }],
  ['an object of 1,000 fields', 'POST /auth/sign-in', 400, { body: { ...Array(1000).fill(0) } }],
])('%s is refused', async (_input, route, status, change) => {
  const valid = await exampleFor(route, await newScene(server, cards));
  expect(await transmit(server.url, await toWire(route, { ...valid, ...change }))).toMatchObject({ status });
});
