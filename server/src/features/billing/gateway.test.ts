import { randomUUID } from 'node:crypto';
import { addTime, DAY, MINUTE } from '@tierwalk/domain';
import express from 'express';
import { DEV_PRICES } from '@/dev/server/paymentStandIn';
import { billingOf, checkOut, paymentsOf, serverTakingCards } from '@/test/server/billing';
import { serveApp } from '@/test/server/serveApp';
import { START } from '@/test/server/stories';
import { httpPaymentGateway, SIGNATURE_HEADER, signatureOf } from '../../adapters/httpPaymentGateway';

const { server, cards } = serverTakingCards();
afterEach(() => Object.assign(server.services, { payments: cards.gateway }));

const ONE_MONTH = { status: 'active', paidThrough: '2027-01-03T13:30:00.000Z' };
const reportOn = (paymentId: string, change: object = {}) =>
  JSON.stringify({ ...DEV_PRICES.monthly, paymentId, status: 'paid', ...change });

async function sendWebhook(body: string, signature: string | null = signatureOf(body, cards.webhookSecret)) {
  const headers: Record<string, string> = signature === null ? {} : { [SIGNATURE_HEADER]: signature };
  return (await fetch(`${server.url}/billing/webhook`, { method: 'POST', headers, body })).status;
}

test('a forged webhook changes nothing', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  const ofAnotherBody = signatureOf(reportOn(id, { status: 'failed' }), cards.webhookSecret);
  for (const signature of [null, '', 'sha256=00', signatureOf(reportOn(id), 'a guess'), ofAnotherBody])
    expect(await sendWebhook(reportOn(id), signature)).toBe(403);

  expect((await billingOf(plant)).status).toBe('trial');
  expect(await paymentsOf(plant)).toMatchObject([{ status: 'pending' }]);
});

test('a signed webhook with the wrong amount, currency or payment changes nothing', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  for (const change of [
    { amountMinor: 1 },
    { currency: 'EUR' },
    { currency: {} },
    { amountMinor: null },
    { status: 'done' },
  ])
    expect(await sendWebhook(reportOn(id, change))).toBe(422);
  expect(await sendWebhook(reportOn(randomUUID()))).toBe(404);

  expect((await billingOf(plant)).status).toBe('trial');
  expect(await paymentsOf(plant)).toMatchObject([{ status: 'pending' }]);
});

test('a payment counts once however often it is reported, and a later failure does not undo it', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  await Promise.all([1, 2, 3, 4].map(() => cards.settle(id, 'paid')));
  server.setTime(addTime(START, 20 * DAY));
  for (const outcome of ['paid', 'failed'] as const) await cards.settle(id, outcome);

  expect(await billingOf(plant)).toMatchObject(ONE_MONTH);
  expect(await paymentsOf(plant)).toMatchObject([{ status: 'paid' }]);
  expect(await server.mailTo(plant.admin.email)).toHaveLength(1);
});

test('two payments that are reported at once buy two periods', async () => {
  const plant = await server.newPlant();
  await Promise.all([await checkOut(plant), await checkOut(plant)].map((id) => cards.settle(id, 'paid')));
  expect((await billingOf(plant)).paidThrough).toBe('2027-02-03T13:30:00.000Z');
});

test('a failure that is reported after a newer payment leaves the plant active', async () => {
  const plant = await server.newPlant();
  const declined = await checkOut(plant);
  await cards.settle(await checkOut(plant), 'paid');
  await cards.settle(declined, 'failed');
  expect(await billingOf(plant)).toMatchObject(ONE_MONTH);
});

test('a second card on the same page turns a failed payment into a paid one', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  for (const outcome of ['failed', 'paid'] as const) await cards.settle(id, outcome);
  expect(await billingOf(plant)).toMatchObject({ ...ONE_MONTH, paymentFailedAt: null });
});

test('a payment whose webhook was lost is found by a look-up', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  await server.advanceTo(addTime(START, MINUTE));
  expect((await billingOf(plant)).status).toBe('trial');

  cards.checkouts.get(id)!.status = 'paid';
  await server.advanceTo(addTime(START, 2 * MINUTE));
  expect(await billingOf(plant)).toMatchObject(ONE_MONTH);
});

test('look-ups stop after 30 days, and a webhook still counts after that', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  await server.advanceTo(addTime(START, 90 * DAY));
  expect(await server.db('payments').where({ id }).first()).toMatchObject({ lookUpAt: null });
  await cards.settle(id, 'paid');
  expect((await billingOf(plant)).status).toBe('active');
});

test.each([
  ['fails', 500, {}],
  ['names a card page that is not https', 200, { providerRef: 'a', url: 'javascript:void 0' }],
])('when the gateway %s, the admin is told and no payment is kept', async (_how, status, reply) => {
  const url = await serveApp(express().use((_request, response) => response.status(status).json(reply)));
  server.services.payments = httpPaymentGateway({ url, key: 'key', webhookSecret: 'secret' });
  const plant = await server.newPlant();
  await expect(checkOut(plant)).rejects.toThrow(/503.*nothing was charged/);
  expect(await paymentsOf(plant)).toEqual([]);
});

test('with no gateway, checkout says so and no webhook is taken', async () => {
  const plant = await server.newPlant();
  const id = await checkOut(plant);
  server.services.payments = undefined;
  await expect(checkOut(plant)).rejects.toThrow('Card payment is not set up');
  expect(await sendWebhook(reportOn(id))).toBe(404);
  expect(await billingOf(plant)).toMatchObject({ status: 'trial', takesCards: false });
});
