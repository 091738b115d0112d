import { serverForTests } from '@/test/server/harness';
import { addQuestion, addSchedule, answerTo, nextAudit } from '@/test/server/stories';

const server = serverForTests();
const textsOf = ({ items }: any) => items.map(({ text }: any) => text);

test('the bank is filtered by layer, area, state and words, a page at a time', async () => {
  const plant = await server.newPlant();
  await addQuestion(plant, { text: 'Guards are on', layers: ['L1'], category: 'Safety' });
  await addQuestion(plant, { text: '100% checked', layers: ['L2'], areaIds: [plant.areas[1]!.id] });
  await addQuestion(plant, { text: 'Floor is dry', active: false });
  const list = async (query: string) => textsOf(await plant.admin.get(`/questions?${query}`));

  expect(await list('layer=L2&active=true')).toEqual(['100% checked']);
  expect(await list(`area=${plant.areaId}`)).toEqual(['Guards are on', 'Floor is dry']);
  expect(await list('q=SAFETY+guard')).toEqual(['Guards are on']);
  expect(await list('q=%25')).toEqual(['100% checked']);
  const first = await plant.admin.get('/questions?limit=2');
  expect(first.total).toBe(3);
  expect(await list(`cursor=${first.next}`)).toEqual(['Floor is dry']);
});

test('an edit makes the next version, and a walk in progress keeps the one before', async () => {
  const plant = await server.newPlant();
  const question = await addQuestion(plant, { text: 'Old words' });
  await addSchedule(plant);
  await plant.admin.post('/answers', answerTo(await nextAudit(plant.admin), 0, 'yes', server.now));

  expect(await plant.admin.put(`/questions/${question.id}`, { ...question, text: 'New words' })).toEqual({
    ...question,
    text: 'New words',
    version: 2,
  });
  expect((await nextAudit(plant.admin)).questions).toMatchObject([{ text: 'Old words', version: 1 }]);
  expect((await plant.admin.get(`/questions/${question.id}/versions`)).items).toMatchObject([
    { version: 2, text: 'New words', createdByName: 'Quality manager' },
    { version: 1, text: 'Old words' },
  ]);
});

test('of two edits of one version, the second gets 409', async () => {
  const plant = await server.newPlant();
  const question = await addQuestion(plant);
  const replies = await Promise.all(
    ['Mine', 'Theirs'].map((text) =>
      plant.admin.send('PUT', `/questions/${question.id}`, { ...question, text }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await plant.admin.get(`/questions/${question.id}`)).version).toBe(2);
});

test('an edit keeps the details that it leaves out, and clears those that it empties', async () => {
  const plant = await server.newPlant();
  const details = { guidance: 'Read the dial.', allowNa: true, unit: 'bar' };
  const { guidance, allowNa, unit, ...rest } = await addQuestion(plant, {
    ...details,
    answerType: 'number',
    min: 5,
    category: 'Machine',
  });
  expect(await plant.admin.put(`/questions/${rest.id}`, { ...rest, category: '' })).toMatchObject({
    ...details,
    category: null,
  });
});

test.each([
  [{ text: '  ' }, { text: 'Write the question' }],
  [{ answerType: 'number', min: 28, max: 22 }, { min: 'Min is above Max' }],
  [{ layers: [] }, { layers: 'Choose at least one layer' }],
  [{ version: undefined }, { version: 'Required' }],
])('an edit with %j is refused under its field', async (change, fields) => {
  const plant = await server.newPlant();
  const question = await addQuestion(plant);
  expect(
    await plant.admin.send('PUT', `/questions/${question.id}`, { ...question, ...change }),
  ).toMatchObject({ status: 422, body: { fields } });
});

test('many questions change at once, and only those that differ get a version', async () => {
  const plant = await server.newPlant();
  const ids = [(await addQuestion(plant, { layers: ['L1'] })).id, (await addQuestion(plant)).id];
  const change = async (body: object) =>
    (await plant.admin.send('PATCH', '/questions', { ids, ...body })).body;

  expect((await change({ mode: 'remove', layers: ['L1'] })).fields.layers).toContain('left with no layers');
  expect(await change({ mode: 'add', layers: ['L2'] })).toMatchObject({ updated: 1, unchanged: 1 });
  await change({ areaIds: [plant.areaId], active: false });
  expect((await plant.admin.get('/questions')).items).toMatchObject([
    { version: 3, layers: ['L1', 'L2'], areaIds: [plant.areaId], active: false },
    { version: 2, layers: ['L1', 'L2', 'L3'], areaIds: [plant.areaId], active: false },
  ]);
  const foreign = await addQuestion(await server.newPlant());
  expect((await change({ ids: [...ids, foreign.id], active: true })).code).toBe('not_found');
});

test('the starter set is added in part, then whole, and never twice, even once reworded', async () => {
  const { admin } = await server.newPlant();
  const offer = await admin.get('/starter-questions');
  expect(offer.items.filter(({ guidance, reactionPlan }: any) => guidance && reactionPlan)).toHaveLength(30);

  await admin.post('/starter-questions', { texts: textsOf(offer).slice(0, 2) });
  const [first] = (await admin.get('/questions')).items;
  await admin.put(`/questions/${first.id}`, { ...first, text: 'Is the operator trained?' });
  expect(await admin.post('/starter-questions')).toMatchObject({ created: 28, unchanged: 2 });
  expect(await admin.post('/starter-questions')).toMatchObject({ created: 0, unchanged: 30 });
});
