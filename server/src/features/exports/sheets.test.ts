import { addTime, DAY, LIMITS, MINUTE } from '@tierwalk/domain';
import { serverForTests } from '@/test/server/harness';
import { readCsv, readXlsx } from '@/test/server/readFiles';
import { addQuestion, addSchedule, answerTo, nextAudit, START, walkItems } from '@/test/server/stories';

const server = serverForTests();
const SHEETS = ['findings', 'audits', 'answers'].flatMap((kind) => [`${kind}.csv`, `${kind}.xlsx`]);

afterEach(() => jest.restoreAllMocks());

/** The admin fails a check at the press, and an auditor the same check in the weld cell. */
async function twoFails() {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  await addQuestion(plant);
  await addSchedule(plant);
  await addSchedule(plant, { areaId: plant.areas[1].id, assigneeIds: [auditor.id] });
  for (const person of [plant.admin, auditor])
    await person.post('/sync', { items: walkItems(await nextAudit(person), START, () => 'no') });
  return { plant, auditor };
}

const areasIn = async (person, file: string) =>
  readCsv(await person.get(`/exports/${file}`))
    .map((row) => row.Area)
    .sort();

test('an export has the rows that its screen shows, to the same person with the same filters', async () => {
  const { plant, auditor } = await twoFails();
  const stranger = (await server.newPlant()).admin;

  expect(await areasIn(plant.admin, 'answers.csv')).toEqual(['Press 1', 'Weld cell']);
  expect(await areasIn(plant.admin, `answers.csv?area=${plant.areaId}`)).toEqual(['Press 1']);
  expect(await areasIn(plant.admin, 'answers.csv?from=2026-11-04')).toEqual([]);
  expect(await areasIn(plant.admin, 'findings.csv?q=weld&status=unclosed')).toEqual(['Weld cell']);
  expect(await areasIn(auditor, 'findings.csv')).toEqual(['Press 1', 'Weld cell']);
  expect(await areasIn(auditor, 'audits.csv?status=completed')).toEqual(['Weld cell']);
  expect(await areasIn(auditor, 'answers.csv')).toEqual(['Weld cell']);
  expect(await areasIn(auditor, `answers.csv?person=${plant.admin.id}`)).toEqual([]);
  for (const kind of ['findings', 'audits', 'answers'])
    expect(await areasIn(stranger, `${kind}.csv`)).toEqual([]);
});

test('times are plant time, readings are numbers, and users’ text never becomes a formula', async () => {
  const plant = await server.newPlant({ areas: [{ name: '@Oven' }] });
  const question = await addQuestion(plant, {
    text: '+Chiller',
    answerType: 'number',
    min: -10,
    max: 5,
    unit: '°C',
  });
  await addSchedule(plant);
  const audit = await nextAudit(plant.admin);
  const note = '=1+1, "cold"\n太冷';
  await plant.admin.post('/answers', answerTo(audit, 0, '3', addTime(START, -MINUTE)));
  await plant.admin.post('/answers', answerTo(audit, 0, '-20,5', START, { note, partNumber: '00123' }));
  await plant.admin.put(`/questions/${question.id}`, { ...question, text: 'Reworded' });

  expect(readCsv(await plant.admin.get('/exports/answers.csv'))).toMatchObject([
    {
      Area: "'@Oven",
      Shift: 'Day',
      Question: "'+Chiller",
      Answer: '-20.5',
      Result: 'Fail',
      Note: `'${note}`,
      Finding: 'F-1',
      'Answered (plant time)': '2026-11-03 08:30',
    },
  ]);
  expect(await readXlsx(await plant.admin.get('/exports/answers.xlsx'))).toMatchObject([
    {
      Question: '+Chiller',
      Answer: -20.5,
      Note: note,
      'Part number': '00123',
      'Period start': new Date('2026-11-03'),
    },
  ]);
});

test('a workbook past its limit is refused with the way out, and that way works', async () => {
  const { plant } = await twoFails();
  jest.replaceProperty(LIMITS, 'workbookRows', 1);

  for (const kind of ['findings', 'audits', 'answers']) {
    expect(await plant.admin.send('GET', `/exports/${kind}.xlsx`)).toMatchObject({
      status: 422,
      body: {
        code: 'export_too_large',
        message: expect.stringMatching(/at most 1 .*shorter range, or export CSV/),
      },
    });
  }
  expect(await areasIn(plant.admin, 'answers.csv')).toHaveLength(2);
  expect(await readXlsx(await plant.admin.get(`/exports/answers.xlsx?area=${plant.areaId}`))).toHaveLength(1);
});

test('a wrong filter is refused by its name', async () => {
  const { admin } = await server.newPlant();
  for (const file of [...SHEETS, 'evidence.pdf']) {
    const { status, body } = await admin.send('GET', `/exports/${file}?from=2026-11-03&to=2026-11-01`);
    expect([status, Object.keys(body.fields)]).toEqual([422, ['to']]);
  }
});

test('an expired plant takes everything with it, all at once', async () => {
  const { plant } = await twoFails();
  const [audit] = (await plant.admin.get('/audits?status=completed')).items;
  await server.advanceTo(addTime(START, 31 * DAY));
  expect((await plant.admin.get('/me')).plant.subscriptionStatus).toBe('expired');

  const paths = [...SHEETS, ...SHEETS, 'evidence.pdf'].map((file) => `/exports/${file}`);
  const replies = await Promise.all(
    [...paths, `/audits/${audit.id}/record.pdf`].map((path) => plant.admin.send('GET', path)),
  );
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
  expect(replies[0].headers.get('content-disposition')).toMatch(/^attachment.*findings-2026-12-04\.csv/);
});
