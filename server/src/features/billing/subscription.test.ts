import { addTime, DAY } from '@tierwalk/domain';
import { DEV_PRICES } from '@/dev/server/paymentStandIn';
import { billingOf, checkOut, paymentsOf, serverTakingCards } from '@/test/server/billing';
import { addQuestion, addSchedule, answerTo, nextAudit, START } from '@/test/server/stories';

const { server, cards } = serverTakingCards();
const day = (days: number) => addTime(START, days * DAY);

test('a trial counts down from 30 days, and then the plant is expired', async () => {
  const plant = await server.newPlant();
  expect(await billingOf(plant)).toMatchObject({
    status: 'trial',
    plan: null,
    trialDaysLeft: 30,
    paidThrough: null,
    graceEndsAt: null,
    prices: DEV_PRICES,
    takesCards: true,
  });
  server.setTime(day(29.9));
  expect(await billingOf(plant)).toMatchObject({ status: 'trial', trialDaysLeft: 1 });
  server.setTime(day(30));
  expect(await billingOf(plant)).toMatchObject({ status: 'expired', trialDaysLeft: 0 });
});

test('each payment buys one period, and paying early keeps the days that are left', async () => {
  const plant = await server.newPlant();
  const first = await checkOut(plant);
  expect((await billingOf(plant)).status).toBe('trial');
  await cards.settle(first, 'paid');
  await cards.settle(await checkOut(plant, 'yearly'), 'paid');

  expect(await billingOf(plant)).toMatchObject({
    status: 'active',
    plan: 'yearly',
    paidThrough: '2028-01-03T13:30:00.000Z',
  });
  expect(await paymentsOf(plant)).toMatchObject([
    { ...DEV_PRICES.yearly, status: 'paid', periodStart: '2027-01-03T13:30:00.000Z' },
    { ...DEV_PRICES.monthly, status: 'paid', periodStart: day(30), id: first },
  ]);
});

test('a month bought on the 31st ends on the last day of a shorter one', async () => {
  const plant = await server.newPlant();
  await server.advanceTo('2027-01-31T21:00-05:00');
  await cards.settle(await checkOut(plant), 'paid');
  expect(Date.parse((await billingOf(plant)).paidThrough)).toBe(Date.parse('2027-02-28T21:00-05:00'));
});

test('a failed payment gives 7 days of grace, which further failures neither extend nor bring back', async () => {
  const plant = await server.newPlant();
  for (const days of [28, 34]) {
    server.setTime(day(days));
    await cards.settle(await checkOut(plant), 'failed');
    expect(await billingOf(plant)).toMatchObject({ status: 'past_due', graceEndsAt: day(35) });
  }
  server.setTime(day(35));
  await cards.settle(await checkOut(plant), 'failed');
  expect(await billingOf(plant)).toMatchObject({ status: 'expired', graceEndsAt: null });
});

test('a declined card neither shortens a trial nor revives an expired one', async () => {
  const [early, late] = [await server.newPlant(), await server.newPlant()];
  await cards.settle(await checkOut(early), 'failed');
  expect(await billingOf(early)).toMatchObject({ status: 'past_due', graceEndsAt: day(30) });

  await server.advanceTo(day(31));
  await cards.settle(await checkOut(late), 'failed');
  expect((await billingOf(late)).status).toBe('expired');
});

test('admins are mailed 7 days and 1 day before the trial and each period end, and a lapse has its grace', async () => {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  for (const days of [22.9, 23, 24, 29, 29.5]) await server.advanceTo(day(days));
  await cards.settle(await checkOut(plant), 'paid');
  for (const days of [53, 54, 60, 61]) await server.advanceTo(day(days));

  const mails = await server.mailTo(plant.admin.email);
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Your trial ends in 7 days',
    'Your trial ends in 1 day',
    'Payment of $249.00 received',
    'Your subscription ends in 7 days',
    'Your subscription ends in 1 day',
  ]);
  expect(mails[0]!.text).toMatch(/Thu 3 Dec 2026 at 08:30.*\/app\/subscription/s);
  expect(await server.mailTo(auditor.email)).toEqual([]);
  expect(await billingOf(plant)).toMatchObject({ status: 'past_due', graceEndsAt: day(68) });
});

test('paying revives an expired plant, and the audits that were blocked meanwhile are not missed', async () => {
  const plant = await server.newPlant();
  server.setTime(day(29.99));
  await addQuestion(plant);
  await addSchedule(plant);
  const paymentId = await checkOut(plant);

  // No job and no request runs before the webhook.
  server.setTime(day(33));
  await cards.settle(paymentId, 'paid');

  expect(await billingOf(plant)).toMatchObject({ status: 'active', paidThrough: day(64) });
  const ended = await server.db('audits').where({ plantId: plant.id }).where('windowEnd', '<=', server.now);
  expect(ended).toMatchObject(Array(9).fill({ status: 'scheduled', cancelledAt: expect.any(String) }));
  const answer = answerTo(await nextAudit(plant.admin), 0, 'yes', server.now);
  expect(await plant.admin.post('/answers', answer)).toMatchObject({ result: 'pass' });
});

test('only an admin pays or sees payments, and only for a known plan', async () => {
  const plant = await server.newPlant();
  const auditor = await server.addPerson(plant);
  expect((await auditor.send('POST', '/billing/checkout', { plan: 'monthly' })).status).toBe(403);
  expect((await auditor.send('GET', '/billing/payments')).status).toBe(403);
  expect(
    (await plant.admin.send('POST', '/billing/checkout', { plan: 'weekly' })).body.fields,
  ).toHaveProperty('plan');
  expect(await paymentsOf(plant)).toEqual([]);
});
