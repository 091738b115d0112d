// A plant's history, made through the API with all that can happen to an audit or a finding.
import {
  addDays,
  addTime,
  CAUSES,
  DAY,
  HOUR,
  LAYERS,
  SEVERITIES,
  type WalkableAudit,
} from '@tierwalk/domain';
import { type Chance, seededChance } from '@/dev/demo/chance';
import type { TestServer } from '../harness';
import { addQuestion, addSchedule, answerTo, type Person, type TestPlant } from '../stories';

/** It crosses a month's end, and a year that has a week 53. */
export const HISTORY = { from: '2026-12-03', to: '2027-01-12' };

async function setUp(server: TestServer, chance: Chance) {
  const plant = await server.newPlant({
    shifts: [
      { name: 'Day', start: '06:00', end: '18:00' },
      { name: 'Night', start: '18:00', end: '06:00', weekdays: [1, 2, 3, 4, 5] },
    ],
    areas: [{ name: 'Press 1' }, { name: 'Weld cell' }, { name: 'Paint line' }],
  });
  await server
    .db('plants')
    .where('id', plant.id)
    .update({ paidThrough: addTime(server.now, 365 * DAY) });
  const auditor = await server.addPerson(plant);
  for (let place = 0; place < 7; place++) {
    const category = chance.pick(['Safety', 'Method', null]);
    await addQuestion(plant, {
      text: `Is guard ${place} in place?`,
      severity: chance.pick(SEVERITIES),
      category,
      allowNa: true,
    });
  }
  for (const { id: areaId } of plant.areas.slice(0, 2)) {
    for (const layer of LAYERS) {
      const assigneeIds = [plant.admin.id, auditor.id];
      await addSchedule(plant, { layer, areaId, assigneeIds, questionCount: chance.pick([3, 5, 6]) });
    }
  }
  await addSchedule(plant, { layer: 'L2', areaId: plant.areas[2]!.id, assigneeIds: [] });
  const from = addDays(HISTORY.from, Math.floor(chance.between(5, 30)));
  await plant.admin.post('/closures', {
    from,
    to: addDays(from, 2),
    reason: 'Retooling',
    areaIds: [plant.areaId],
  });
  return { plant, auditor };
}

/** Some walks correct an answer, and some stop before Submit. */
function randomWalk(audit: WalkableAudit, start: string, chance: Chance) {
  const pace = chance.pick([1000, 2500, 20_000]);
  const items: object[] = [];
  // Layers are a millisecond apart, so that the answers in one area have one order.
  const stamp = () => addTime(start, items.length * pace + LAYERS.indexOf(audit.layer));
  const value = () =>
    chance.happens(audit.layer === 'L1' ? 0.1 : 0.3) ? 'no' : chance.happens(0.1) ? 'na' : 'yes';
  audit.questions.forEach((_, place) => {
    do items.push(answerTo(audit, place, value(), stamp(), { note: 'Seen at the line' }));
    while (chance.happens(0.15));
  });
  if (chance.happens(0.85)) items.push({ kind: 'completion', auditId: audit.id, answeredAt: stamp() });
  return items;
}

/** Walks, excuses or leaves each of someone's open audits. Gives the work that their device still holds. */
async function work(server: TestServer, plant: TestPlant, person: Person, chance: Chance) {
  const date = server.now.slice(0, 10);
  const { items: audits } = await person.get(`/me/audits?from=${addDays(date, -1)}&to=${date}`);
  const held: object[] = [];
  const slotOf = ({ layer, areaId }: WalkableAudit) =>
    layer + plant.areas.findIndex(({ id }) => id === areaId);
  const open = audits.filter(
    ({ status, windowStart }) => status === 'scheduled' && windowStart <= server.now,
  );
  for (const audit of open.sort((a, b) => slotOf(a).localeCompare(slotOf(b)))) {
    if (chance.happens(audit.layer === 'L1' ? 0.1 : 0.6)) continue;
    const items = randomWalk(audit, server.now, chance);
    if (chance.happens(0.15)) await plant.admin.post(`/audits/${audit.id}/excuse`, { reason: 'Line down' });
    else if (chance.happens(0.2)) held.push(...items);
    else await person.post('/sync', { items });
  }
  return held;
}

async function moveFindings({ admin }: TestPlant, chance: Chance) {
  const moves = { open: ['contained', 'closed'], contained: ['closed'], closed: ['open'] };
  for (const { id, status } of (await admin.get('/findings')).items) {
    if (!chance.happens(status === 'closed' ? 0.01 : 0.15)) continue;
    await admin.post(`/findings/${id}/transition`, {
      to: chance.pick(moves[status]),
      note: 'Dealt with at the line',
      cause: chance.pick([...CAUSES, null]),
      recheckCount: chance.pick([0, 1, 3]),
    });
  }
}

/**
 * The seed fixes what people do; which questions they are asked is the server's own draw.
 * The clock is left on about the history's last date.
 */
export async function randomHistory(server: TestServer, seed: number) {
  const chance = seededChance(seed);
  server.setTime(`${HISTORY.from}T14:10:00Z`);
  const { plant, auditor } = await setUp(server, chance);
  const held = new Map<Person, object[]>();
  while (server.now < HISTORY.to) {
    for (const person of [plant.admin, auditor]) {
      const items = held.get(person) ?? [];
      if (items.length > 0) await person.post('/sync', { items });
      held.set(person, await work(server, plant, person, chance));
    }
    server.setTime(addTime(server.now, chance.pick([9, 14, 24, 31, 60]) * HOUR));
    await moveFindings(plant, chance);
  }
  return { plant, auditor };
}
