import { strFromU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import { serverForTests } from '@/test/server/harness';
import { previewFile, sample } from '@/test/server/imports';
import type { TestPlant } from '@/test/server/stories';
import expected from './fixtures/expected.json';

const server = serverForTests();
let plant: TestPlant;
beforeAll(async () => {
  plant = await server.newPlant();
});

const preview = (content: string | Uint8Array, options?: object) =>
  previewFile(plant.admin, content, options);
const rowsOf = async (content: string | Uint8Array, options?: object): Promise<any[]> =>
  (await preview(content, options)).body.rows;
const read = async (content: string | Uint8Array, options?: object) =>
  (await rowsOf(content, options)).map(({ line, question, problems: [problem] }) =>
    problem ? { line, problem } : question,
  );

/** The paper form, with these rows in place of its own. */
function workbookOf(rows: string) {
  const parts = unzipSync(sample('paper-form.xlsx'));
  const xml = strFromU8(parts['xl/worksheets/sheet1.xml']!).replace(
    /<sheetData>.*<\/sheetData>/s,
    `<sheetData>${rows}</sheetData>`,
  );
  return Buffer.from(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': Buffer.from(xml) }, { level: 1 }));
}
const textCell = (address: string, text: string) =>
  `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;

test.each(Object.entries(expected))(
  '%s gives its expected questions, and nothing is stored',
  async (name, questions) => {
    expect(await read(sample(name), { name })).toMatchObject(questions);
    expect((await plant.admin.get('/questions')).items).toEqual([]);
  },
);

const clean = sample('clean.csv').toString();
test.each([
  ['old Mac line ends', clean.replaceAll('\n', '\r')],
  ['a title and an empty row above', `Questions\n\n${clean}`],
  ['a code fence', `\`\`\`csv\n${clean}\`\`\`\n`],
  ['a totals row', `${clean}Total,,,-19.5,-11.5,,,\n`],
  ['its header repeated', clean.replace('Clamp', `${clean.split('\n')[0]}\nClamp`)],
  ['exponents and a typographic minus', clean.replace('5.5', '5.5E+00').replace('-25', '−25')],
  ['invisible characters', clean.replace('part signed', 'part\u00A0signed\u200B\0')],
  ['keywords typed otherwise', clean.replace('number', ' ＮＵＭＢＥＲ. ').replace('L1 L2 L3', 'Layers 1-3')],
])('the clean sample with %s reads the same', async (_, content) => {
  expect(await read(content)).toEqual(await read(clean));
});

test.each([
  [
    'a list in which every line has a comma',
    'Is it clean, dry?\nIs it tagged, sealed?',
    ['Is it clean, dry?', 'Is it tagged, sealed?'],
  ],
  [
    'a line that begins with a quotation',
    '"Red" bin is locked\n1.5 bar is shown',
    ['"Red" bin is locked', '1.5 bar is shown'],
  ],
  [
    'a numbered list from a word processor',
    '1.\tGuards are on\n2.\tBins are tagged\nFloor is dry',
    ['Guards are on', 'Bins are tagged', 'Floor is dry'],
  ],
  [
    'cells without a header',
    'A1\tSafety\tGuards are in place\nA2\tSafety\tExits are clear',
    ['Guards are in place', 'Exits are clear'],
  ],
  ['numbers under "Item"', 'Item\tDescription\n1\tGuards are on', ['Guards are on']],
])('pasting %s keeps each question whole', async (_, content, texts) => {
  expect((await read(content, { name: 'pasted.txt' })).map(({ text }) => text)).toEqual(texts);
});

test('ticks under L1, L2 and L3 give the layers', async () => {
  expect(await read('Question,L1,L2,L3\nGuards are on,x,,✓\nFloor is dry,,X,-')).toMatchObject([
    { layers: ['L1', 'L3'] },
    { layers: ['L2'] },
  ]);
});

test('a number that reads two ways waits for the admin to choose the decimal mark', async () => {
  const file = 'Question;Max\nSpeed;1,234\nGap size;1.234\nLoad;1.234,5\nPlay;0,125';
  expect((await preview(file)).body.asksDecimalMark).toBe(true);
  expect(await read(file)).toMatchObject([
    { problem: expect.stringContaining('"1,234" could mean 1234 or 1.234') },
    { problem: expect.stringContaining('"1.234" could mean 1234 or 1.234') },
    { max: 1234.5 },
    { max: 0.125 },
  ]);
  const maxes = async (decimalMark: string) => (await read(file, { decimalMark })).map(({ max }) => max);
  expect(await maxes('point')).toEqual([1234, 1.234, 1234.5, 0.125]);
  expect(await maxes('comma')).toEqual([1.234, 1234, 1234.5, 0.125]);
});

test('a workbook’s questions are found behind its cover sheet, and its numbers are exact', async () => {
  const file = await writeWorkbook([
    { sheet: 'Cover', data: [['Layered process audit, revision C']] },
    {
      sheet: 'Checks',
      data: [
        ['Question', 'Min'],
        ['Pin diameter', 9.995],
      ],
    },
  ])
    .toArrayBuffer()
    .then((bytes) => Buffer.from(bytes));
  expect((await preview(file)).body).toMatchObject({
    sheet: 'Checks',
    rows: [{ question: { min: 9.995 }, problems: [] }],
  });
  expect((await preview(file, { sheet: 'Cover' })).body.sheet).toBe('Cover');
});

test('limits under a two-row header are read, and percentages as they are shown', async () => {
  const file = await writeWorkbook([
    ['Question', 'Limits', null],
    [null, 'Min', 'Max'],
    ['Coolant strength', { value: 0.07, format: '0%' }, { value: 8.5, format: '0.0\\%' }],
  ]).toArrayBuffer();
  const coolant = [{ text: 'Coolant strength', min: 7, max: 8.5 }];
  expect(await read(Buffer.from(file))).toMatchObject(coolant);
  expect(await read('Question,Limits,\n,Min,Max\nCoolant strength,7%,8.5 %')).toMatchObject(coolant);
});

test.each([
  ['Expected', '5.5–6.5', { min: 5.5, max: 6.5, unit: null }],
  ['Expected', '5,5 bar - 6,5 bar', { min: 5.5, max: 6.5, unit: 'bar' }],
  ['Range', '-25 to -18 °C', { min: -25, max: -18, unit: '°C' }],
  ['Limits', '0.3 ± 0.1mm', { min: 0.2, max: 0.4, unit: 'mm' }],
  ['Min / Max', '≤ 40%', { min: null, max: 40, unit: '%' }],
  ['Min', '22-28', { min: 22, max: 28 }],
  ['Min', '1e-3', { min: 0.001, max: null }],
])('under %s, "%s" gives a number question its limits', async (title, cell, limits) => {
  expect(await read(`Question\t${title}\nClamp pressure\t${cell}`)).toMatchObject([
    { answerType: 'number', ...limits },
  ]);
});

test('a column headed Line names areas, unless it only numbers the rows', async () => {
  expect(await read('Line,Question\nPress 1,Guards are on')).toMatchObject([{ areaIds: [plant.areaId] }]);
  expect(await read('Line,Question\n1,Guards are on')).toEqual(await read('Question\nGuards are on'));
});

test('the admin corrects the columns and sets the defaults', async () => {
  const defaults = { answerType: 'pass_fail', layers: ['L2'], areaIds: [plant.areaId] };
  expect(
    await read('Question,Weight\nGuards are on,major', { columns: ['text', 'severity'], defaults }),
  ).toMatchObject([{ ...defaults, expected: 'pass', severity: 'high' }]);
});

test.each([
  ['Question,Areas\nGuards are on,Press 1; Paint', '"Paint" is not an area of this plant'],
  ['Question,Category\nIs it clean, dry?,Method', 'more cells than the header'],
  ['Question,Areas\nGuards are on,/', '"/" is not an area'],
  ['Question,Range\nFreezer,< 5', '"< 5" is not a range'],
  ['Question,Range\nSpindle speed,1.200-1.500', 'could mean 1200 or 1.200'],
  ['Question,Min\nFreezer,(25)', '"(25)" is not a number'],
  ['Question,Severity\n,high', 'text is missing'],
  ['Question,Type,Min\nGuards are on,yes/no,3', 'go only with the answer type Number'],
  ['Question,Always ask until\nGuards are on,01/02/2027', 'YYYY-MM-DD'],
  ['Question\n¿EstÃ¡ limpio?', 'garbled'],
  [`Question\n${'long '.repeat(101)}`, 'Question: Use at most 500 characters'],
  ['Question\nGuards are on\nguards  are ON', 'Duplicate of row 2'],
])('a row’s problem names its cause (%#)', async (content, problem) => {
  expect((await read(content)).at(-1).problem).toContain(problem);
});

test('a spreadsheet error does not pass for an open bound', async () => {
  const header = `<row r="1">${textCell('A1', 'Question')}${textCell('B1', 'Min')}${textCell('C1', 'Max')}</row>`;
  const row = `<row r="2">${textCell('A2', 'Torque')}<c r="B2" t="e"><v>#REF!</v></c><c r="C2"><v>28</v></c></row>`;
  expect((await read(workbookOf(header + row)))[0].problem).toContain('"#REF!" is not a number');
});

function withSizesUnderstated(zip: Buffer) {
  for (const [signature, offset] of [
    ['PK\x03\x04', 22],
    ['PK\x01\x02', 24],
  ] as const)
    for (let at = zip.indexOf(signature); at >= 0; at = zip.indexOf(signature, at + 1))
      zip.writeUInt32LE(100, at + offset);
  return zip;
}

test.each([
  ['in a Windows code page', () => Buffer.from(clean, 'latin1'), 422, 'CSV UTF-8'],
  ['in UTF-16', () => Buffer.from(`\uFEFF${clean}`, 'utf16le'), 422, 'encoding'],
  ['that is empty', () => '', 422, 'No questions were found'],
  [
    'with an open quotation',
    () => 'Question,Severity\n"Guards,high\nFloor,low',
    422,
    'Line 2 has a quotation mark',
  ],
  ['cut short', () => sample('paper-form.xlsx').subarray(0, 2000), 422, 'damaged'],
  ['over 5 MB', () => 'x'.repeat(5 * 1024 * 1024 + 1), 413, 'over 5 MB'],
  ['of 5,001 rows', () => `Question\n${'Guards are on\n'.repeat(5001)}`, 413, 'more than 5,000 rows'],
  [
    'that unpacks to far more than it declares',
    () => withSizesUnderstated(workbookOf(' '.repeat(45e6))),
    413,
    'unpacked',
  ],
  [
    'with a value in its last cell',
    () => workbookOf(`<row r="1048576">${textCell('XFD1048576', 'x')}</row>`),
    413,
    'unpacked',
  ],
])('a file %s is refused with the cause', async (_, content, status, cause) => {
  expect(await preview(content())).toMatchObject({
    status,
    body: { fields: { file: expect.stringContaining(cause) } },
  });
});

test.each(['{', '[]', '{"constructor":1,"flip":"all"}'])('options of %s are refused', async (options) => {
  const form = new FormData();
  form.set('options', options);
  form.set('file', new Blob([clean]), 'clean.csv');
  expect((await plant.admin.send('POST', '/imports/questions/preview', form)).status).toBe(422);
});
