import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { object } from 'yup';
import { billingOf, paymentsOf } from '@/test/server/billing';
import { serverForTests } from '@/test/server/harness';
import { readSettings } from '../../runtime/settings';
import { gatewayIn, paymentSettings, pricesIn } from './settings';

const server = serverForTests();

function recordInvoice(flags: string) {
  const env = { ...process.env, DATABASE_URL: server.db.client.config.connection.connectionString };
  const command = ['--import', 'tsx', 'server/src/commands/recordInvoice.ts', ...flags.split(' ')];
  return promisify(execFile)(process.execPath, command, { env });
}

test('the operator records an invoice, once', async () => {
  server.setTime(new Date().toISOString());
  const plant = await server.newPlant();
  const flags = `--admin ${plant.admin.email} --plan yearly --invoice INV-17 --amount 199000 --currency EUR`;

  expect((await recordInvoice(flags)).stdout).toMatch(/^Recorded €1,990.00. Riverside plant is paid through/);
  await expect(recordInvoice(flags)).rejects.toThrow('Invoice INV-17 is already recorded');
  expect(await billingOf(plant)).toMatchObject({ status: 'active', plan: 'yearly' });
  expect(await paymentsOf(plant)).toMatchObject([
    { method: 'invoice', providerRef: 'INV-17', status: 'paid' },
  ]);
});

test('the command names each flag that is missing or wrong', async () => {
  const { stderr } = await recordInvoice('--plan weekly --amount 249.00').catch((error) => error);
  expect(stderr.match(/^--\w+/gm).sort()).toEqual([
    '--admin',
    '--amount',
    '--currency',
    '--invoice',
    '--plan',
  ]);
});

describe('payment settings', () => {
  const PRICES = { CURRENCY: 'EUR', PRICE_MONTHLY: '19900', PRICE_YEARLY: '199000' };
  const GATEWAY = {
    PAYMENT_GATEWAY_URL: 'https://pay.plant.test',
    PAYMENT_GATEWAY_KEY: 'key',
    PAYMENT_WEBHOOK_SECRET: 's'.repeat(32),
  };
  const read = (env: object) => {
    const config = readSettings(object(paymentSettings), env as NodeJS.ProcessEnv);
    return { prices: pricesIn(config), gateway: gatewayIn(config) };
  };

  test('may all be left out', () => expect(read({})).toEqual({}));

  test('give the prices and a gateway', () =>
    expect(read({ ...PRICES, ...GATEWAY })).toMatchObject({
      prices: { yearly: { amountMinor: 199_000, currency: 'EUR' } },
      gateway: expect.anything(),
    }));

  test.each([
    [GATEWAY, 'needs CURRENCY'],
    [{ CURRENCY: 'EUR' }, 'must be set together'],
    [{ ...PRICES, PRICE_MONTHLY: '199.00' }, 'PRICE_MONTHLY must be in the currency’s smallest unit'],
    [{ ...PRICES, CURRENCY: 'Euro' }, 'CURRENCY must be'],
    [{ ...PRICES, ...GATEWAY, PAYMENT_GATEWAY_URL: 'http://pay.plant.test' }, 'must be an https address'],
    [{ ...PRICES, ...GATEWAY, PAYMENT_WEBHOOK_SECRET: '' }, 'must be set together'],
  ])('stop the start when wrong: %j', (env, sentence) => expect(() => read(env)).toThrow(sentence));
});
