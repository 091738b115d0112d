import { serverForTests } from '@/test/server/harness';
import { importFile, sample } from '@/test/server/imports';
import { addQuestion, addSchedule, nextAudit } from '@/test/server/stories';

const server = serverForTests();

async function newBank(setup?: object) {
  const plant = await server.newPlant(setup);
  return {
    plant,
    send: async (content: string | Buffer, options?: object) =>
      (await importFile(plant.admin, content, options)).body,
    bank: async () => (await plant.admin.get('/questions')).items,
  };
}

test('an import fills the bank in the file’s order, and a waiting schedule gets its audits', async () => {
  const { plant, send, bank } = await newBank();
  await addSchedule(plant);
  expect(await send(sample('clean.csv'), { flip: [2], skip: [6] })).toEqual({
    created: 4,
    updated: 0,
    unchanged: 0,
  });
  expect((await bank()).map(({ expected }: any) => expected)).toEqual(['no', 'no', 'pass', null]);
  expect((await nextAudit(plant.admin)).questions).toHaveLength(4);
});

test('one faulty row stops the whole import until it is left out', async () => {
  const { send, bank } = await newBank();
  expect((await send(sample('with-mistakes.csv'))).message).toContain('Row 3: Min is above Max');
  expect(await bank()).toEqual([]);
  expect(await send(sample('with-mistakes.csv'), { skip: [3, 4] })).toMatchObject({ created: 1 });
});

test('importing again makes a version only where something changed, and keeps what was added since', async () => {
  const { plant, send, bank } = await newBank();
  await send(sample('clean.csv'));
  const [first] = await bank();
  await plant.admin.put(`/questions/${first.id}`, {
    ...first,
    guidance: 'Look at the tag.',
    areaIds: [plant.areaId],
  });

  expect(await send(sample('saved-by-excel.csv'))).toEqual({ created: 0, updated: 0, unchanged: 5 });
  expect(await send(sample('clean.csv').toString().replace('6.5', '7'))).toEqual({
    created: 0,
    updated: 1,
    unchanged: 4,
  });
  expect((await bank()).map(({ version }: any) => version)).toEqual([2, 1, 1, 2, 1]);
});

test('a list imported for a second area is then asked in both', async () => {
  const { plant, send, bank } = await newBank();
  for (const { id } of plant.areas) await send('Guards are on', { defaults: { areaIds: [id] } });
  expect(await bank()).toMatchObject([{ areaIds: plant.areas.map(({ id }) => id) }]);
});

test('the same words with other limits in another area stay two questions', async () => {
  const { send, bank } = await newBank();
  await send('Question,Area,Max\nAir pressure,Press 1,6\nAir pressure,weld cell,8');
  expect(await send('Question,Area,Max\nAir pressure,Weld cell,9\nAir pressure,Press 1,6')).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect(await bank()).toMatchObject([{ max: 6 }, { max: 9 }]);
});

test.each(['csv', 'xlsx'])('the bank’s own %s export imports back unchanged', async (format) => {
  const { plant, send } = await newBank({ areas: [{ name: 'Press 1, north; A' }, { name: '=Weld' }] });
  await plant.admin.post('/starter-questions');
  await addQuestion(plant, { text: '=HYPERLINK("x")\nsecond  line', guidance: '- one\r\n- two' });
  await addQuestion(plant, {
    text: '1. Numbered, "quoted"',
    active: false,
    alwaysAsk: true,
    alwaysAskUntil: '2027-01-02',
    reference: '007',
  });
  await addQuestion(plant, { text: 'Total', answerType: 'number', min: -9.995, max: 1.234, unit: '°C' });
  await addQuestion(plant, { text: '???' });
  await addQuestion(plant);
  await addQuestion(plant);
  expect(await send(await plant.admin.get(`/exports/questions.${format}`))).toEqual({
    created: 0,
    updated: 0,
    unchanged: 36,
  });
});

test('an export, edited in a spreadsheet, rewords and empties the same question', async () => {
  const { plant, send, bank } = await newBank();
  const { id } = await addQuestion(plant, { text: '=Old words', guidance: 'Look closely' });
  const exported = (await plant.admin.get('/exports/questions.csv')).toString();
  expect(exported).toContain(`"'=Old words"`);
  await send(exported.replace('Old words', 'New words').replace('Look closely', ''));
  expect(await bank()).toMatchObject([{ id, version: 2, text: '=New words', guidance: null }]);
});

test('one plant’s export starts another plant’s bank, and leaves the first alone', async () => {
  const [ours, theirs] = [await newBank(), await newBank()];
  await ours.plant.admin.post('/starter-questions');
  expect(await theirs.send(await ours.plant.admin.get('/exports/questions.xlsx'))).toMatchObject({
    created: 30,
  });
  const content = ({ id, plantId, areaIds, ...question }: any) => question;
  expect((await theirs.bank()).map(content)).toEqual((await ours.bank()).map(content));
});
