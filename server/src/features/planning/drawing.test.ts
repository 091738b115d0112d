import type { WalkableAudit } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { addBank, addQuestion, addSchedule, answerTo, nextAudit, walkItems } from '@/test/server/stories';

const server = serverForTests();

async function scheduled(bankSize: number, questionCount: number, layer = 'L1') {
  const plant = await server.newPlant();
  await addBank(plant, bankSize);
  const schedule = await addSchedule(plant, { questionCount, layer });
  const myAudits = async (): Promise<WalkableAudit[]> => (await plant.admin.get('/me/audits')).items;
  return { plant, admin: plant.admin, schedule, myAudits };
}

test.each([
  ['L1', 30, 6],
  ['L2', 15, 3],
])('%s audits of five questions cover a bank of %i in %i audits', async (layer, bankSize, audits) => {
  const { admin } = await scheduled(bankSize, 5, layer);
  const asked = new Set<string>();
  for (let walked = 0; walked < audits; walked++) {
    const audit = await nextAudit(admin, layer);
    for (const { id } of audit.questions) asked.add(id);
    await admin.post('/sync', { items: walkItems(audit, server.now) });
    await server.advanceTo(audit.windowEnd);
  }
  expect(asked.size).toBe(bankSize);
});

test('audits are drawn a day ahead, from active questions of their layer and area', async () => {
  const { plant, myAudits } = await scheduled(2, 12);
  for (const other of [{ active: false }, { layers: ['L2'] }, { areaIds: [plant.areas[1]!.id] }])
    await addQuestion(plant, other);
  expect((await myAudits()).slice(0, 6).map(({ questions }) => questions.length)).toEqual([2, 2, 2, 2, 0, 0]);
});

test('a bank edit redraws unstarted audits and leaves a walk in progress alone', async () => {
  const { admin, myAudits } = await scheduled(2, 2);
  const walking = await nextAudit(admin);
  await admin.post('/answers', answerTo(walking, 0, 'yes', server.now));
  const edited = await admin.put(`/questions/${walking.questions[1]!.id}`, {
    ...walking.questions[1],
    text: 'Reworded',
  });

  const [first, second] = await myAudits();
  expect(first).toMatchObject({ drawId: walking.drawId, questions: walking.questions });
  expect(second!.questions).toContainEqual(edited);
});

test('an edit that does not concern an audit keeps its draw', async () => {
  const { plant, admin, schedule, myAudits } = await scheduled(10, 2);
  const before = await myAudits();
  await addQuestion(plant, { layers: ['L3'] });
  expect(await myAudits()).toEqual(before);

  await admin.put(`/schedules/${schedule.id}`, { ...schedule, questionCount: 3 });
  const [open, next] = await myAudits();
  expect([open!.drawId, next!.questions.length]).toEqual([before[0]!.drawId, 3]);
});
