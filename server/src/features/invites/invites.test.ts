import { addTime, DAY } from '@tierwalk/domain';
import { apiClient } from '@/test/server/client';
import { serverForTests } from '@/test/server/harness';
import { codeIn } from '@/test/server/invitePerson';
import { tablesHolding } from '@/test/server/searchDatabase';
import {
  addQuestion,
  addSchedule,
  answerTo,
  newLogin,
  nextAudit,
  signUp,
  START,
  type TestPlant,
} from '@/test/server/stories';

const server = serverForTests();
const ACCESS = { role: 'auditor', layers: ['L1'] };

async function invite({ admin }: TestPlant, email = newLogin().email) {
  const { id } = await admin.post('/invites', { email, ...ACCESS });
  return { id, email, code: await server.codeMailedTo(email) };
}

const accept = (code: string, password: string = newLogin().password) =>
  apiClient(server.url).send('POST', '/auth/accept-invite', { code, displayName: 'Ana Ruiz', password });

test('an invited person joins with the role and layers given, and can sign in again', async () => {
  const plant = await server.newPlant();
  const { email, password } = newLogin();
  const { code } = await invite(plant, email);
  const [mail] = await server.mailTo(email);
  const anyone = apiClient(server.url);

  expect(mail!.subject).toBe('Join Riverside plant on Tierwalk');
  expect(mail!.html).toContain(`href="https://tierwalk.test/app/auth/accept-invite?code=${code}"`);
  expect(await tablesHolding(server.db, code)).toEqual([]);
  expect((await plant.admin.get('/invites')).items).toMatchObject([{ email, status: 'sent' }]);
  expect(await anyone.post('/auth/preview-invite', { code })).toEqual({
    email,
    plantName: plant.name,
    ...ACCESS,
  });

  expect((await accept(code, password)).body).toMatchObject({
    user: { email, ...ACCESS },
    plant: { id: plant.id },
  });
  expect((await anyone.post('/auth/sign-in', { email, password })).user.displayName).toBe('Ana Ruiz');
  expect((await plant.admin.get('/invites')).items).toEqual([]);
});

test.each([
  ['in lower case, with spaces', (code: string) => ` ${code.toLowerCase().replaceAll('-', ' ')}`],
  ['as the whole link', (code: string) => `https://tierwalk.test/app/auth/accept-invite?code=${code}`],
])('a code can be given %s', async (_how, typed) => {
  const { code } = await invite(await server.newPlant());
  expect((await accept(typed(code))).status).toBe(200);
});

test('a used, expired, revoked or mistyped code gets a message that says what to do', async () => {
  const plant = await server.newPlant();
  const [used, expired, revoked] = [await invite(plant), await invite(plant), await invite(plant)];
  await plant.admin.delete(`/invites/${revoked.id}`);
  server.setTime(addTime(START, 7 * DAY - 1));
  expect((await accept(used.code)).status).toBe(200);
  server.setTime(addTime(START, 7 * DAY));
  const advice = async (code: string) => (await accept(code)).body.fields.code;

  expect(await advice(used.code)).toMatch(/already been used\. Sign in/);
  expect(await advice(expired.code)).toMatch(/expired\. Ask your admin/);
  expect(await advice(revoked.code)).toMatch(/revoked\. Ask your admin/);
  expect(await advice('ABCD')).toMatch(/not valid\. Use the one in your newest invite/);
});

test('a code accepted twice at once makes one account', async () => {
  const { code } = await invite(await server.newPlant());
  const replies = await Promise.all([accept(code), accept(code)]);
  expect(replies.map(({ status, body }) => body.code ?? status).sort()).toEqual([200, 'invite_used']);
});

test('sending an expired invite again gives it a new week and a new code', async () => {
  const plant = await server.newPlant();
  const { id, email, code } = await invite(plant);
  server.setTime(addTime(START, 8 * DAY));
  expect((await plant.admin.get('/invites')).items).toMatchObject([{ status: 'expired' }]);

  expect(await plant.admin.post(`/invites/${id}/resend`)).toMatchObject({
    id,
    expiresAt: addTime(START, 15 * DAY),
  });
  expect((await accept(code)).body.code).toBe('invite_unknown');
  expect((await accept(codeIn((await server.mailTo(email))[1]))).status).toBe(200);
});

test('a pasted list invites each new person once, and names those who are already in', async () => {
  const { admin } = await server.newPlant();
  const [first, second] = [newLogin().email, newLogin().email];
  const emails = `"Ruiz, Ana" <${first}>; ${second}\n${first.toUpperCase()}, ${admin.email}`;
  const { items, alreadyMembers } = await admin.post('/invites/list', { emails, ...ACCESS });

  expect(items.map(({ email }: any) => email).sort()).toEqual([first, second].sort());
  expect(alreadyMembers).toEqual([admin.email]);
  expect(await server.mailTo(first)).toHaveLength(1);
  expect(await admin.send('POST', '/invites', { email: admin.email.toUpperCase(), ...ACCESS })).toMatchObject(
    {
      status: 409,
      body: { fields: { email: expect.stringContaining('already in your plant') } },
    },
  );
});

test('a list with a broken address invites nobody, and names it', async () => {
  const { admin } = await server.newPlant();
  const { body } = await admin.send('POST', '/invites/list', {
    emails: 'ana@plant.test, bo.plant.test',
    ...ACCESS,
  });
  expect(body.fields).toEqual({ emails: '“bo.plant.test” is not an e-mail address' });
  expect((await admin.get('/invites')).items).toEqual([]);
});

describe('accepting an invite to an address that has an account', () => {
  test('takes over one with no plant, and ends its sessions and its password', async () => {
    const earlier = await signUp(server.url);
    const { code } = await invite(await server.newPlant(), earlier.email);

    expect((await accept(code)).body.user).toMatchObject({ email: earlier.email, role: 'auditor' });
    expect((await earlier.send('GET', '/me')).status).toBe(401);
    expect((await earlier.send('POST', '/auth/sign-in', earlier)).status).toBe(401);
  });

  test('takes over one that is alone in a plant with no answers, which nobody can then join', async () => {
    const trial = await server.newPlant();
    const intoTrial = await invite(trial);
    const plant = await server.newPlant();

    expect((await accept((await invite(plant, trial.admin.email)).code)).body.plant.id).toBe(plant.id);
    expect((await trial.admin.send('GET', '/me')).status).toBe(401);
    expect((await accept(intoTrial.code)).body.code).toBe('invite_revoked');
  });

  test('leaves one alone whose plant has other people, or answers', async () => {
    const [withPeople, withAnswers, plant] = [
      await server.newPlant(),
      await server.newPlant(),
      await server.newPlant(),
    ];
    await server.addPerson(withPeople);
    await addQuestion(withAnswers);
    await addSchedule(withAnswers);
    await withAnswers.admin.post('/answers', answerTo(await nextAudit(withAnswers.admin), 0, 'yes', START));

    for (const { admin, id } of [withPeople, withAnswers]) {
      expect((await accept((await invite(plant, admin.email)).code)).body.code).toBe('in_another_plant');
      expect((await admin.get('/me')).plant.id).toBe(id);
    }
    expect((await plant.admin.get('/invites')).items).toHaveLength(2);
  });
});
