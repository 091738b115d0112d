import { LIMITS } from '@tierwalk/domain';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const many = <T>(length: number, item: (place: number) => T) =>
  Array.from({ length }, (_, place) => item(place));
const idAt = (place: number) => UNKNOWN_ID.slice(0, -12) + String(place).padStart(12, '0');

/** Nearly as long as a JSON body may be. */
const endless = (piece: string) => piece.repeat(LIMITS.jsonBytes / 2 / piece.length);

const TYPES = [
  undefined,
  null,
  true,
  false,
  [],
  {},
  [null],
  [[]],
  [{}],
  { length: 1e9 },
  { toString: 1, constructor: 1 },
];
const NUMBERS = [
  0,
  -1,
  0.5,
  50,
  201,
  2 ** 31,
  2 ** 63,
  1e308,
  -1e308,
  5e-324,
  'NaN',
  'Infinity',
  '1e999',
  '0x10',
  '9'.repeat(40),
];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '😀'.repeat(40),
  'İ'.repeat(80),
  '\r\nBcc: x',
  '%',
  '\\',
  "'; --",
  '?',
  ':id',
  '${path}',
  '=1+1',
  '{a,"b}',
  '__proto__',
  'constructor',
];
const DATES = [
  '0000-00-00',
  '0001-01-01',
  '1900-01-01',
  '1970-01-01',
  '2026-02-30',
  '2028-02-29',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const TIMES = [
  '00:00',
  '23:59',
  '24:00',
  '1900-01-01T00:00+14:59',
  '2999-12-31T23:59:59.999999999-14:59',
  '2026-11-03T00:00+19:00',
  '2026-11-03T13:30:60Z',
  '2026-11-03T13:30',
];
const ZONES = ['UTC', 'Pacific/Kiritimati', 'Australia/Lord_Howe', 'Etc/GMT+12', 'Factory', '+05:30'];
const IDS = [UNKNOWN_ID, `{${UNKNOWN_ID}}`, [UNKNOWN_ID, UNKNOWN_ID]];
const LONG_TEXTS = [
  ...[41, 81, 201, 2001, 10_000].map((length) => 'a'.repeat(length)),
  ...['a', '9', ' a', 'a@', '"', '\n,'].map(endless),
  `a@${endless('a.')}!`,
];
const LONG_LISTS = [
  ...[LIMITS.ids, LIMITS.ids + 1, 50_000].map((length) => many(length, idAt)),
  many(LIMITS.areas, (place) => ({ name: `Line ${place}` })),
  many(300_000, () => 0),
  many(300_000, () => ({})),
  Object.fromEntries(many(50_000, (place) => [`key${place}`, 0])),
];

/** By kind, so that each kind is as likely as another. */
export const BAD_VALUES: unknown[][] = [
  TYPES,
  NUMBERS,
  TEXTS,
  DATES,
  TIMES,
  ZONES,
  IDS,
  LONG_TEXTS,
  LONG_LISTS,
];

/** The kind that a valid value belongs to. Its extremes get past validation most often. */
export function valuesLike(valid: unknown): unknown[] {
  if (typeof valid === 'number') return NUMBERS;
  if (typeof valid !== 'string') return TYPES;
  if (/^\d{4}-\d\d-\d\d$/.test(valid)) return DATES;
  if (/\d\d:\d\d/.test(valid)) return TIMES;
  return valid.includes('/') ? ZONES : TEXTS;
}

export const cursorOf = (values: unknown[]) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** What the lists' cursors hold. */
export const CURSORS: unknown[][] = [
  ['2026-11-03', '2026-11-03T11:00:00.000Z', UNKNOWN_ID],
  ['2026-11-03T11:00:00.000Z', UNKNOWN_ID],
  ['2026-11-03', UNKNOWN_ID],
  ['2026-11-03', 1],
  ['Ana', UNKNOWN_ID],
  [1],
];

export const BAD_PATH_IDS = [
  '%',
  '%00',
  '%E0%A4%A',
  '..%2F..',
  'null',
  '1',
  "'",
  UNKNOWN_ID,
  'f'.repeat(9000),
];
export const BAD_QUERIES = [
  '%',
  '%ff=%ff',
  'from=1&from=2',
  'limit[]=1',
  '__proto__=1',
  'cursor=%00',
  'a&'.repeat(3000),
];
export const BAD_JSON = [
  '',
  'null',
  '[]',
  '"a"',
  '1',
  '{',
  '\ufeff{}',
  '{"__proto__":{"a":1}}',
  endless('['),
  endless('{"a":'),
  ' '.repeat(LIMITS.jsonBytes + 1),
];
export const BAD_FIELD_NAMES = [
  'file',
  '',
  '__proto__[a]',
  'id[]',
  'id[4294967294]',
  `options${'[a]'.repeat(3000)}`,
];

export const BAD_HEADERS = Object.entries({
  authorization: ['', 'Bearer', 'Basic YTpi', 'Bearer ÿ', `Bearer ${'a'.repeat(9000)}`],
  'content-type': [
    '',
    ';',
    'application/json; charset=utf-7',
    'multipart/form-data',
    'multipart/mixed; boundary=x',
    'multipart/form-data; boundary=x',
  ],
  'content-encoding': ['gzip', 'br', 'unknown'],
  'accept-encoding': ['gzip;q=x', 'br', '*;q=0'],
  'x-forwarded-for': [',,', 'not an address'],
  'if-none-match': ['*'],
  range: ['bytes=9-1'],
}).flatMap(([name, values]) => values.map((value) => ({ [name]: value })));

const filled = (piece: string) => Buffer.alloc(LIMITS.importBytes - 1, piece);
export const BAD_FILES = [
  Buffer.alloc(0),
  Buffer.alloc(LIMITS.photoBytes + 1),
  ...['\0', 'a', ',', '"', '\n,', ' a'].map(filled),
];
