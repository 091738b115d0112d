import { LAYERS } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, nextAudit } from '@/test/server/stories';

const server = serverForTests();

async function staffedPlant() {
  const plant = await server.newPlant();
  await addQuestion(plant);
  const [day, swing, night] = plant.shifts.map(({ id }) => id);
  const supervisor = await server.addPerson(plant, { displayName: 'Night supervisor', layers: ['L1'] });
  const basic = {
    layer: 'L1',
    areaId: plant.areaId,
    assigneeIds: [plant.admin.id],
    questionCount: 5,
    active: true,
  };
  const byShift = {
    shiftIds: [day, night],
    shiftAssignees: [{ shiftId: night, assigneeIds: [supervisor.id] }],
  };
  const listed = async () => (await plant.admin.get('/schedules')).items;
  return { plant, admin: plant.admin, supervisor, day, swing, night, basic, byShift, listed };
}

test('an assignee must be active and hold the layer', async () => {
  const { plant, admin, supervisor, night, basic } = await staffedPlant();
  const gone = await server.addPerson(plant, { displayName: 'Former lead', active: false });
  const save = (change: object) => admin.send('POST', '/schedules', { ...basic, ...change });

  expect(await save({ layer: 'L2', assigneeIds: [supervisor.id] })).toMatchObject({
    status: 422,
    body: { fields: { assigneeIds: 'Night supervisor does not hold L2. Choose someone else.' } },
  });
  expect((await save({ shiftAssignees: [{ shiftId: night, assigneeIds: [gone.id] }] })).body.fields).toEqual({
    'shiftAssignees[0].assigneeIds': 'Former lead has been deactivated. Choose someone else.',
  });
});

test('shift settings belong to L1, and to this plant’s shifts', async () => {
  const { admin, day, basic } = await staffedPlant();
  const foreign = (await server.newPlant()).shifts[0]!.id;
  const listFor = (shiftId?: string) => ({ shiftId, assigneeIds: [admin.id] });
  const refusal = async (change: object) => {
    const { status, body } = await admin.send('POST', '/schedules', { ...basic, ...change });
    return [status, ...Object.keys(body.fields)];
  };

  expect(await refusal({ layer: 'L2', shiftIds: [day] })).toEqual([422, 'shiftIds']);
  expect(await refusal({ layer: 'L3', shiftAssignees: [listFor(day)] })).toEqual([422, 'shiftAssignees']);
  expect(await refusal({ shiftAssignees: [listFor(day), listFor(day)] })).toEqual([422, 'shiftAssignees']);
  expect(await refusal({ shiftAssignees: [null] })).toEqual([422, 'shiftAssignees[0]']);
  expect(await refusal({ shiftIds: [foreign] })).toEqual([404, 'shiftIds']);
  expect(await refusal({ shiftAssignees: [listFor(foreign)] })).toEqual([404, 'shiftAssignees']);
});

test('a layer and area have one schedule, which cannot be moved', async () => {
  const { plant, admin, basic } = await staffedPlant();
  const { id } = await addSchedule(plant);

  expect((await admin.send('POST', '/schedules', basic)).body.code).toBe('schedule_exists');
  for (const move of [{ layer: 'L2' }, { areaId: plant.areas[1]!.id }]) {
    const { status, body } = await admin.send('PUT', `/schedules/${id}`, { ...basic, ...move });
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(move)]);
  }
});

test('a save that leaves out the shift settings keeps them, and one that clears them clears them', async () => {
  const { plant, admin, basic, byShift, listed } = await staffedPlant();
  const path = `/schedules/${(await addSchedule(plant, byShift)).id}`;

  expect(await admin.put(path, basic)).toMatchObject({ ...byShift, questionCount: 5 });
  await admin.put(path, (await listed())[0]);
  expect(await listed()).toMatchObject([byShift]);
  await admin.put(path, { ...basic, shiftIds: null, shiftAssignees: [] });
  expect(await listed()).toMatchObject([{ shiftIds: null, shiftAssignees: [] }]);
});

test('scheduling in bulk fills the empty pairs, and replaces the others only when asked', async () => {
  const { plant, admin, listed } = await staffedPlant();
  const { id } = await addSchedule(plant, { questionCount: 12 });
  const bulk = {
    areaIds: plant.areas.map((area) => area.id),
    layers: LAYERS.map((layer) => ({ layer, assigneeIds: [admin.id], questionCount: 5 })),
  };
  const first = async () => (await listed()).find((schedule: any) => schedule.id === id);

  expect((await admin.post('/schedules/bulk', bulk)).items).toHaveLength(5);
  expect((await admin.post('/schedules/bulk', bulk)).items).toHaveLength(0);
  expect(await first()).toMatchObject({ questionCount: 12 });

  await admin.post('/schedules/bulk', { ...bulk, replaceExisting: true });
  expect(await listed()).toHaveLength(6);
  expect(await first()).toMatchObject({ questionCount: 5 });
});

test('a rotation scheduled in bulk shares each week’s areas among its people', async () => {
  const { plant, admin } = await staffedPlant();
  const manager = await server.addPerson(plant);
  const areaIds = plant.areas.map(({ id }) => id);
  await admin.post('/schedules/bulk', {
    areaIds,
    layers: [{ layer: 'L2', assigneeIds: [admin.id, manager.id], questionCount: 5 }],
  });

  expect((await admin.get('/me/audits?to=2026-11-03')).items).toMatchObject([{ areaId: areaIds[0] }]);
  expect((await manager.get('/me/audits?to=2026-11-03')).items).toMatchObject([{ areaId: areaIds[1] }]);
});

test('one wrong layer, or an inactive area, stops the whole bulk save', async () => {
  const { plant, admin, supervisor, listed } = await staffedPlant();
  const layers = ['L1', 'L2'].map((layer) => ({ layer, assigneeIds: [supervisor.id], questionCount: 5 }));
  const refused = async () =>
    (await admin.send('POST', '/schedules/bulk', { areaIds: [plant.areaId], layers })).body.fields;

  expect(Object.keys(await refused())).toEqual(['layers[1].assigneeIds']);
  await admin.patch(`/areas/${plant.areaId}`, { active: false });
  expect(await refused()).toEqual({ areaIds: 'Press 1 is inactive. Make it active first.' });
  expect(await listed()).toEqual([]);
});

test('the list warns of what keeps a schedule from working', async () => {
  const plant = await server.newPlant();
  const [day, swing] = plant.shifts.map(({ id }) => id);
  const warnings = async () => (await plant.admin.get('/schedules')).items[0].warnings;
  await addSchedule(plant, {
    questionCount: 1,
    assigneeIds: [],
    shiftIds: [day, swing],
    shiftAssignees: [{ shiftId: day, assigneeIds: [plant.admin.id] }],
  });
  expect(await warnings()).toEqual(['no_questions', 'nobody_eligible']);

  await plant.admin.patch(`/shifts/${swing}`, { active: false });
  await addQuestion(plant, { alwaysAsk: true, alwaysAskUntil: '2026-11-03' });
  expect(await warnings()).toEqual([]);
  await addQuestion(plant, { text: 'Are the guards shut?' });
  expect(await warnings()).toEqual(['crowded_out']);

  server.setTime('2026-11-04T13:30Z');
  await plant.admin.patch(`/shifts/${day}`, { active: false });
  expect(await warnings()).toEqual(['no_shifts']);
});

test('the preview stores nothing and says just what saving then does, hand-overs included', async () => {
  const { plant, admin, supervisor, basic, byShift, listed } = await staffedPlant();
  const second = await server.addPerson(plant);
  const stored = () =>
    server
      .db('audits')
      .where({ plantId: plant.id, cancelledAt: null })
      .where('windowEnd', '>', server.now)
      .orderBy('windowStart')
      .select('periodKey', 'periodStart', 'periodEnd', 'shiftId', 'assigneeId');

  const draft = { ...basic, ...byShift, assigneeIds: [admin.id, second.id] };
  const preview = await admin.post('/schedules/preview', draft);
  expect(await listed()).toEqual([]);
  const { id } = await admin.post('/schedules', draft);
  expect(preview.audits).toHaveLength(30);
  expect(preview.audits).toEqual(await stored());

  server.setTime('2026-11-04T13:30Z');
  await admin.post(`/audits/${(await nextAudit(second)).id}/handover`, { toUserId: supervisor.id });
  const edit = { ...draft, shiftIds: null, assigneeIds: [second.id, admin.id] };
  const { audits } = await admin.post('/schedules/preview', edit);
  await admin.put(`/schedules/${id}`, edit);
  expect(audits[0].assigneeId).toBe(supervisor.id);
  expect(audits).toEqual(await stored());
});
