import { addTime, DAY, HOUR, MINUTE } from '@tierwalk/domain';
import { apiClient } from '@/test/server/client';
import { serverForTests } from '@/test/server/harness';
import { tablesHolding } from '@/test/server/searchDatabase';
import { newLogin, signUp, START } from '@/test/server/stories';

const server = serverForTests();
beforeEach(() => server.db('throttles').delete());

const auth = (action: string, body: object) => apiClient(server.url).send('POST', `/auth/${action}`, body);
const signIn = (login: { email: string; password: string }) => auth('sign-in', login);
const mistype = (email: string) => signIn({ email, password: newLogin().password });

async function resetCodeFor(email: string) {
  await auth('forgot-password', { email });
  return server.codeMailedTo(email);
}

test('an address is trimmed, and is the same in any letter case', async () => {
  const { email, password, token } = await signUp(server.url);
  const respelled = { email: ` ${email.toUpperCase()} `, password };

  expect((await signIn(respelled)).body).toMatchObject({
    user: { email, layers: ['L1', 'L2', 'L3'] },
    plant: null,
  });
  expect((await auth('sign-up', { ...respelled, displayName: 'Again' })).body.code).toBe('email_taken');
  for (const secret of [password, token!]) expect(await tablesHolding(server.db, secret)).toEqual([]);
});

test('a session ends on sign-out, and after 30 days unused', async () => {
  const [leaving, idle] = [await signUp(server.url), await signUp(server.url)];
  await leaving.post('/auth/sign-out');
  expect((await leaving.send('GET', '/me')).status).toBe(401);

  const statuses = [];
  for (const day of [29, 58, 89]) {
    server.setTime(addTime(START, day * DAY));
    statuses.push((await idle.send('GET', '/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('sign-in and reset answer alike, throttles included, whether or not an address has an account', async () => {
  const repliesFor = async (email: string) => {
    const replies = [];
    for (let n = 0; n < 11; n++) replies.push(await mistype(email));
    for (let n = 0; n < 6; n++) replies.push(await auth('forgot-password', { email }));
    return replies.map(({ status, body }) => ({ status, body }));
  };
  const { email } = await signUp(server.url);
  const replies = await repliesFor(email);

  expect(replies.map(({ status }) => status)).toEqual([
    ...Array(10).fill(401),
    429,
    ...Array(5).fill(204),
    429,
  ]);
  expect(await repliesFor(newLogin().email)).toEqual(replies);
  expect(await server.mailTo(email)).toHaveLength(5);
});

test('ten wrong passwords lock that account alone, for as long as Retry-After says', async () => {
  const [locked, colleague] = [await signUp(server.url), await signUp(server.url)];
  for (let n = 0; n < 10; n++) await mistype(locked.email.toUpperCase());
  server.setTime(addTime(START, 5 * MINUTE));
  const { status, headers, body } = await signIn(locked);

  expect([status, headers.get('retry-after')]).toEqual([429, '600']);
  expect(body.message).toBe('Too many tries. Wait 10 minutes and try again.');
  expect((await signIn(colleague)).status).toBe(200);
  server.setTime(addTime(START, 15 * MINUTE));
  expect((await signIn(locked)).status).toBe(200);
});

test('right passwords are never throttled, even many at once', async () => {
  const person = await signUp(server.url);
  const replies = await Promise.all(Array.from({ length: 25 }, () => signIn(person)));
  expect(replies.map(({ status }) => status)).toEqual(Array(25).fill(200));
});

test('wrong invite and reset codes are throttled together', async () => {
  for (let n = 0; n < 100; n++) expect((await auth('preview-invite', { code: `C${n}` })).status).toBe(422);
  expect((await auth('reset-password', { ...newLogin(), code: 'C' })).status).toBe(429);
});

test('a reset sets the password, lifts a lock, and ends every session and every other code', async () => {
  const person = await signUp(server.url);
  const { email } = person;
  const { password } = newLogin();
  for (let n = 0; n < 10; n++) await mistype(email);
  const [code, later] = [await resetCodeFor(email), await resetCodeFor(email)];
  expect(await tablesHolding(server.db, code)).toEqual([]);
  const { token } = (await auth('reset-password', { code, password })).body;

  expect((await apiClient(server.url, token).get('/me')).user.id).toBe(person.id);
  expect((await person.send('GET', '/me')).status).toBe(401);
  expect((await signIn(person)).status).toBe(401);
  expect((await signIn({ email, password })).status).toBe(200);
  for (const spent of [code, later])
    expect((await auth('reset-password', { code: spent, password })).body.fields.code).toMatch(
      /already been used.*ask for a new code/,
    );
});

test('a reset code lasts an hour, and works once even when sent twice at once', async () => {
  const { email, password } = await signUp(server.url);
  const late = await resetCodeFor(email);
  server.setTime(addTime(START, HOUR));
  expect((await auth('reset-password', { code: late, password })).body.message).toBe(
    'This code has expired. Ask for a new one.',
  );

  const code = await resetCodeFor(email);
  const replies = await Promise.all([1, 2].map(() => auth('reset-password', { code, password })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('changing my password needs the current one, and signs out my other devices', async () => {
  const person = await signUp(server.url);
  const otherDevice = apiClient(server.url, (await signIn(person)).body.token);
  const { password } = newLogin();
  expect(await person.send('POST', '/me/password', { currentPassword: password, password })).toMatchObject({
    status: 422,
    body: { fields: { currentPassword: 'This is not your current password' } },
  });

  await person.post('/me/password', { currentPassword: person.password, password });
  expect((await person.send('GET', '/me')).status).toBe(200);
  expect((await otherDevice.send('GET', '/me')).status).toBe(401);
  expect((await signIn({ email: person.email, password })).status).toBe(200);
});

test('my profile takes my name and notifications, and nothing else', async () => {
  const auditor = await server.addPerson(await server.newPlant());
  const change = { displayName: 'Ana Ruiz', notifications: false };
  expect(await auditor.patch('/me', { ...change, role: 'admin' })).toMatchObject({
    ...change,
    role: 'auditor',
  });
  expect(await auditor.patch('/me', {})).toMatchObject(change);
  expect((await auditor.send('PATCH', '/me', { displayName: ' ' })).body.fields).toEqual({
    displayName: 'Enter your name',
  });
});
