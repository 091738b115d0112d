import { LIMITS } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, signUp, THREE_SHIFTS } from '@/test/server/stories';

const server = serverForTests();

async function scheduledPlant() {
  const plant = await server.newPlant();
  await addQuestion(plant);
  await addSchedule(plant);
  const audits = async () => (await plant.admin.get('/me/audits')).items;
  return { plant, admin: plant.admin, audits };
}

describe('setting up a plant', () => {
  const setup = {
    name: 'Riverside',
    timeZone: 'Asia/Kolkata',
    shifts: THREE_SHIFTS,
    areas: [{ name: 'Press 1' }],
  };

  test('a new account finds time zones by today’s city names', async () => {
    const admin = await signUp(server.url);
    const { items } = await admin.get('/time-zones');

    expect(items).toContainEqual({ id: 'Asia/Kolkata', name: 'India Standard Time' });
    expect(items.map(({ id }: any) => id)).toEqual(expect.arrayContaining(['Europe/Kyiv', 'UTC']));
    expect(await admin.post('/plants', setup)).toMatchObject({
      timeZone: 'Asia/Kolkata',
      utcOffsets: [{ minutes: 330 }],
    });
  });

  test.each([
    [{ areas: [{ name: 'Press 1' }, { name: ' press 1 ' }] }, 'areas', '“press 1” is listed twice'],
    [{ areas: [{ name: '${path}' }, { name: '${path}' }] }, 'areas', '“${path}” is listed twice'],
    [{ shifts: [...THREE_SHIFTS, { ...THREE_SHIFTS[0], name: 'DAY' }] }, 'shifts[3].name', 'Another shift'],
    [{ shifts: [null] }, 'shifts[0]', 'Required'],
    [{ areas: 'Press 1' }, 'areas', 'array'],
    [{ areas: [] }, 'areas', 'at least one area'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone', 'Choose a time zone'],
  ])('%j is refused under its field', async (wrong, field, message) => {
    const admin = await signUp(server.url);
    const { status, body } = await admin.send('POST', '/plants', { ...setup, ...wrong });

    expect(status).toBe(422);
    expect(body.fields[field]).toContain(message);
  });

  test('the admin sees which steps are left, and then the audits that nobody has', async () => {
    const plant = await server.newPlant();
    const readiness = () => plant.admin.get('/plant/readiness');
    expect(await readiness()).toEqual({
      hasQuestions: false,
      hasColleagues: false,
      hasSchedules: false,
      hasAudits: false,
      unassigned: [],
    });

    await addQuestion(plant);
    await server.addPerson(plant);
    const { id } = await addSchedule(plant, { layer: 'L2', assigneeIds: [] });
    expect(await readiness()).toEqual({
      hasQuestions: true,
      hasColleagues: true,
      hasSchedules: true,
      hasAudits: true,
      unassigned: [{ scheduleId: id, layer: 'L2', areaId: plant.areaId, count: 3 }],
    });
  });
});

describe('editing the plant', () => {
  test('a change touches only the settings that it names', async () => {
    const { admin } = await server.newPlant();
    await admin.patch('/plant', { photoSetting: false });
    await admin.patch('/plant', { auditorsMayExcuse: true, trialEndsAt: '2030-01-01T00:00:00.000Z' });

    expect(await admin.patch('/plant', {})).toMatchObject({
      name: 'Riverside plant',
      timeZone: 'America/Detroit',
      photoSetting: false,
      auditorsMayExcuse: true,
      trialEndsAt: '2026-12-03T13:30:00.000Z',
    });
    expect((await admin.send('PATCH', '/plant', { name: ' ' })).body.fields).toEqual({
      name: 'Name your plant',
    });
  });

  test('a new time zone moves the coming audits and leaves the open one', async () => {
    const { admin, audits } = await scheduledPlant();
    const [open, next] = await audits();
    await admin.patch('/plant', { timeZone: 'america/chicago' });

    expect((await audits()).slice(0, 2)).toMatchObject([
      { id: open.id, windowEnd: open.windowEnd },
      { id: next.id, windowStart: '2026-11-03T20:00:00.000Z' },
    ]);
  });
});

describe('shifts', () => {
  test('a shift keeps its weekdays when it is renamed, and has no audits once inactive', async () => {
    const { admin, audits } = await scheduledPlant();
    const shift = await admin.post('/shifts', {
      name: 'Weekend',
      start: '08:00',
      end: '16:00',
      weekdays: [6],
    });
    const keys = async () =>
      (await audits()).filter((a: any) => a.shiftId === shift.id).map((a: any) => a.periodKey);

    await admin.patch(`/shifts/${shift.id}`, { name: 'Saturday' });
    expect(await keys()).toEqual(['2026-11-07#Saturday', '2026-11-14#Saturday']);
    await admin.patch(`/shifts/${shift.id}`, { active: false });
    expect(await keys()).toEqual([]);
  });

  test('a name in use is refused, and so is deactivating the last shift', async () => {
    const { admin, shifts } = await server.newPlant({ shifts: THREE_SHIFTS.slice(0, 2) });
    const [day, swing] = shifts.map(({ id }) => `/shifts/${id}`) as [string, string];
    const taken = { status: 422, body: { fields: { name: 'Another shift has this name' } } };
    expect(await admin.send('POST', '/shifts', THREE_SHIFTS[0])).toMatchObject(taken);
    expect(await admin.send('PATCH', swing, { name: 'day' })).toMatchObject(taken);

    await admin.patch(swing, { active: false });
    expect((await admin.send('PATCH', day, { active: false })).body.fields.active).toContain('last');
    expect((await admin.get('/me')).plant.shifts).toMatchObject([{ active: true }, { active: false }]);
  });
});

describe('areas', () => {
  test('several are added in order, or none if one is there already', async () => {
    const { admin } = await server.newPlant();
    const clash = await admin.send('POST', '/areas', { areas: [{ name: 'Paint' }, { name: 'weld cell' }] });
    expect(clash.body.fields).toEqual({ areas: 'The plant already has an area named “weld cell”' });

    await admin.post('/areas', { areas: [{ name: 'Paint' }, { name: 'Assembly' }] });
    const { areas } = (await admin.get('/me')).plant;
    expect(areas.map(({ name }: any) => name)).toEqual(['Press 1', 'Weld cell', 'Paint', 'Assembly']);
  });

  test('a line that is set up like another gets its questions and schedules, and so its audits', async () => {
    const { plant, admin, audits } = await scheduledPlant();
    const before = await audits();

    const { items } = await admin.post('/areas', { areas: [{ name: 'Press 2' }], likeAreaId: plant.areaId });
    const added = (await audits()).filter(({ areaId }: any) => areaId === items[0].id);
    expect(added).toHaveLength(before.length);
    expect(added[0].questions).toMatchObject([{ id: before[0].questions[0].id, version: 2 }]);

    const likeAreaId = (await server.newPlant()).areaId;
    expect((await admin.send('POST', '/areas', { areas: [{ name: 'Paint' }], likeAreaId })).status).toBe(404);
  });

  test('a new area can join the questions that every area has, and no others', async () => {
    const plant = await server.newPlant();
    const everywhere = (await plant.admin.get('/me')).plant.areas.map(({ id }: any) => id);
    await addQuestion(plant, { areaIds: everywhere });
    await addQuestion(plant, { areaIds: [plant.areaId] });

    const { items } = await plant.admin.post('/areas', { areas: [{ name: 'Paint' }], askPlantWide: true });
    expect((await plant.admin.get('/questions')).items).toMatchObject([
      { version: 2, areaIds: [...everywhere, items[0].id] },
      { version: 1, areaIds: [plant.areaId] },
    ]);
  });

  test('a plant cannot grow past the limit', async () => {
    const { admin } = await server.newPlant();
    const areas = Array.from({ length: LIMITS.areas - 1 }, (_, n) => ({ name: `Line ${n}` }));
    expect((await admin.send('POST', '/areas', { areas })).body.fields.areas).toContain('at most 500');
  });

  test('an owner is an active person of this plant, and a name is the area’s own', async () => {
    const plant = await server.newPlant();
    const change = (body: object) => plant.admin.send('PATCH', `/areas/${plant.areaId}`, body);
    const lead = await server.addPerson(plant);
    const gone = await server.addPerson(plant, { active: false });
    const stranger = (await server.newPlant()).admin;

    expect((await change({ name: 'Press A', ownerUserId: lead.id })).body).toMatchObject({
      name: 'Press A',
      ownerUserId: lead.id,
    });
    expect((await change({ ownerUserId: gone.id })).status).toBe(422);
    expect((await change({ ownerUserId: stranger.id })).status).toBe(404);
    expect((await change({ name: 'WELD CELL' })).body.fields).toEqual({ name: 'Another area has this name' });
  });

  test('an inactive area keeps only its open audit, and gets the rest back when it is active again', async () => {
    const { plant, admin, audits } = await scheduledPlant();
    const ids = async () => (await audits()).map(({ id }: any) => id);
    const before = await ids();

    await admin.patch(`/areas/${plant.areaId}`, { active: false });
    expect(await ids()).toEqual(before.slice(0, 1));
    await admin.patch(`/areas/${plant.areaId}`, { active: true });
    expect(await ids()).toEqual(before);
  });
});
