import { addTime, DAY, MINUTE } from '@tierwalk/domain';
import { pino } from 'pino';
import { serverForTests } from '@/test/server/harness';
import {
  addQuestion,
  addSchedule,
  answerTo,
  newLogin,
  nextAudit,
  START,
  type TestPlant,
} from '@/test/server/stories';
import { connectionOptions } from '../../adapters/smtpMailer';
import type { Mailer } from './mailer';
import { sendWaitingMail } from './sendWaitingMail';

const server = serverForTests();
beforeEach(() => server.db('mails').delete());

const invite = ({ admin }: TestPlant) =>
  admin.post('/invites', { email: newLogin().email, role: 'auditor', layers: [] });
const arrivals = ({ email }: { email: string }) =>
  server.smtp.received.filter(({ to }) => to === email).length;

test('with SMTP down an answer still succeeds, and waiting mail arrives with the first tick after it is back', async () => {
  const plant = await server.newPlant();
  await server.mailTo((await invite(plant)).email);
  await addQuestion(plant);
  await addSchedule(plant);
  await server.smtp.goDown();
  const fail = answerTo(await nextAudit(plant.admin), 0, 'no', START);
  expect((await plant.admin.post('/answers', fail)).findingId).toEqual(expect.any(String));
  const invited = await invite(plant);
  for (let minutes = 1; minutes <= 13; minutes++) await server.advanceTo(addTime(START, minutes * MINUTE));
  expect(arrivals(invited)).toBe(0);
  expect((await plant.admin.get('/invites')).items).toContainEqual({ ...invited, status: 'waiting' });

  await server.smtp.comeBack();
  await server.advanceTo(server.now);
  expect(arrivals(invited)).toBe(1);
});

test('a refused address holds up no other, is tried again after a wait, and stays out of the log', async () => {
  const plant = await server.newPlant();
  const [bad, good] = [await invite(plant), await invite(plant)];
  server.smtp.refused.add(bad.email);
  const lines: string[] = [];
  await sendWaitingMail({ ...server.services, log: pino({}, { write: (line) => lines.push(line) }) });

  expect([arrivals(bad), arrivals(good)]).toEqual([0, 1]);
  expect((await plant.admin.get('/invites')).items).toContainEqual({ ...bad, status: 'undelivered' });
  expect(lines).toEqual([expect.stringContaining('refused a mail (550)')]);
  expect(lines[0]).not.toContain(bad.email);

  server.smtp.refused.clear();
  await server.advanceTo(START);
  expect(arrivals(bad)).toBe(0);
  await server.advanceTo(addTime(START, MINUTE));
  expect(arrivals(bad)).toBe(1);
});

test('a mail on which the server times out holds up the others for one run only', async () => {
  const plant = await server.newPlant();
  const [stuck, other] = [await invite(plant), await invite(plant)];
  const mailer: Mailer = {
    send: (mail) =>
      mail.to === stuck.email ? Promise.reject(new Error('Timeout')) : server.smtp.mailer.send(mail),
  };
  await sendWaitingMail({ ...server.services, mailer });
  await sendWaitingMail({ ...server.services, mailer });
  expect([arrivals(stuck), arrivals(other)]).toEqual([0, 1]);
});

test('a mail that is refused twelve times is given up', async () => {
  server.smtp.refused.add((await invite(await server.newPlant())).email);
  for (let day = 1; day <= 12; day++) {
    expect(await server.db('mails')).toHaveLength(1);
    server.setTime(addTime(START, day * DAY));
    await sendWaitingMail(server.services);
  }
  expect(await server.db('mails')).toEqual([]);
});

test('several senders at once send each mail once, and none for a revoked invite', async () => {
  const plant = await server.newPlant();
  const invites = await Promise.all([1, 2, 3, 4].map(() => invite(plant)));
  await plant.admin.delete(`/invites/${invites[0].id}`);
  await Promise.all([1, 2, 3].map(() => sendWaitingMail(server.services)));
  expect(invites.map(arrivals)).toEqual([0, 1, 1, 1]);
});

test('users’ text stays text in a mail', async () => {
  const plant = await server.newPlant({ name: 'A & B <b>Forge</b>\r\nHall 2' });
  const [mail] = await server.mailTo((await invite(plant)).email);

  expect(mail!.subject).toBe('Join A & B <b>Forge</b> Hall 2 on Tierwalk');
  expect(mail!.text).toContain('A & B <b>Forge</b>');
  expect(mail!.html).toContain('A &#38; B &#60;b&#62;Forge');
  expect(mail!.html).not.toContain('<b>');
});

test.each([
  ['smtp://mail.plant.test', { port: 587, secure: false, requireTLS: true, ignoreTLS: false }],
  ['smtp://127.0.0.1.plant.test:25', { requireTLS: true }],
  ['smtps://a%40b:p%3Aw@mail.plant.test', { port: 465, secure: true, auth: { user: 'a@b', pass: 'p:w' } }],
  ['smtp://localhost:25', { requireTLS: false }],
  ['smtp://[::1]:25', { host: '::1', requireTLS: false }],
])('TLS is required unless the host is local: %s', (url, options) => {
  expect(connectionOptions(url)).toMatchObject(options);
});
