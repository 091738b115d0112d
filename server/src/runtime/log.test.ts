import { eventually } from '@/test/server/eventually';
import { serverForTests } from '@/test/server/harness';
import { serveApp } from '@/test/server/serveApp';
import { newPlant } from '@/test/server/stories';
import { createApp } from '../app';
import { createLog } from './log';

const server = serverForTests();

let lines: any[];
const log = createLog('info', { write: (line) => lines.push(JSON.parse(line)) });
beforeEach(() => (lines = []));

test('a request is logged by its id and route, with nothing that a person typed or holds', async () => {
  const { admin } = await newPlant(await serveApp(createApp({ ...server.services, log })));
  await admin.send('GET', '/Dana');
  const { headers } = await admin.send('GET', '/findings?q=Dana');

  const entry = { reqId: headers.get('x-request-id'), method: 'GET', route: '/findings', status: 200 };
  await eventually(() => expect(lines.at(-1)).toMatchObject(entry));
  for (const secret of [admin.token, admin.email, admin.password, 'Dana', '127.0.0.1'])
    expect(JSON.stringify(lines)).not.toContain(secret);
});

test.each([
  ['23505', 'insert into throttles (key) values (:name), (:name)'],
  ['22P02', 'select cast(:name as uuid)'],
])('database error %s is logged without the value that caused it', async (code, statement) => {
  await server.db.raw(statement, { name: 'Dana' }).catch((err) => log.error({ err }, 'failed'));
  expect(lines[0].err).toMatchObject({ type: 'DatabaseError', code });
  expect(JSON.stringify(lines)).not.toContain('Dana');
});

test('an error that quotes an e-mail address is logged without it, but with where it arose', () => {
  log.error({ err: new Error('550 <dana@plant.test>: no such mailbox') }, 'failed');
  expect(lines[0].err.message).toBe('550 <…>: no such mailbox');
  expect(lines[0].err.stack[0]).toContain('log.test.ts');
  expect(JSON.stringify(lines)).not.toContain('dana');
});
