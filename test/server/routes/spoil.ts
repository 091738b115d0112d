import type { Chance } from '@/dev/demo/chance';
import * as bad from './badValues';
import type { ExampleRequest } from './examples/types';
import { placesIn, withValue } from './places';
import { toWire, type Wire } from './wire';

/** Cuts bytes short, or overwrites a few. */
function damaged(bytes: Buffer, chance: Chance): Buffer {
  const anywhere = () => Math.floor(chance.between(0, bytes.length));
  if (chance.happens(0.3)) return bytes.subarray(0, anywhere());
  const copy = Buffer.from(bytes);
  for (let count = chance.pick([1, 2, 20]); count > 0; count--) copy[anywhere()] = chance.between(0, 256);
  return copy;
}

function withBadValue<T>(valid: T, chance: Chance): T {
  const [place, value] = chance.pick(placesIn(valid));
  const values = chance.happens(0.4) ? bad.valuesLike(value) : chance.pick(bad.BAD_VALUES);
  return withValue(valid, place, values[Math.floor(chance.between(0, values.length))]);
}

/** A valid request with one thing wrong in it. */
export async function spoil(route: string, valid: ExampleRequest, chance: Chance): Promise<Wire> {
  const { id, query, body, file } = valid;
  const wire = await toWire(route, valid);
  const changed = (change: ExampleRequest) => toWire(route, { ...valid, ...change });
  const badCursor = () => bad.cursorOf(withBadValue(chance.pick(bad.CURSORS), chance));

  if (body && chance.happens(0.7)) return changed({ body: withBadValue(body, chance) });
  if (query && chance.happens(0.5)) return changed({ query: withBadValue(query, chance) });
  if (query && 'limit' in query && chance.happens(0.7))
    return changed({ query: { ...query, cursor: badCursor() } });

  const ways = [
    () => ({ ...wire, headers: { ...wire.headers, ...chance.pick(bad.BAD_HEADERS) } }),
    () => ({ ...wire, path: `${wire.path}&${chance.pick(bad.BAD_QUERIES)}` }),
    () => ({ ...wire, body: Buffer.from(chance.pick(bad.BAD_JSON)) }),
    body && (() => ({ ...wire, body: damaged(wire.body, chance) })),
    id && (() => changed({ id: chance.pick(bad.BAD_PATH_IDS) })),
    file && (() => changed({ file: damaged(file, chance) })),
    file && (() => changed({ file: chance.pick(bad.BAD_FILES) })),
    file && (() => changed({ body: { [chance.pick(bad.BAD_FIELD_NAMES)]: '1' } })),
  ];
  return chance.pick(ways.filter((way) => typeof way === 'function'))();
}
