import { DEV_PRICES, type PaymentStandIn, startPaymentStandIn } from '@/dev/server/paymentStandIn';
import { serverForTests } from './harness';
import type { TestPlant } from './stories';

export const billingOf = ({ admin }: TestPlant) => admin.get('/billing');
export const paymentsOf = async ({ admin }: TestPlant) => (await admin.get('/billing/payments')).items;
export const checkOut = async ({ admin }: TestPlant, plan = 'monthly'): Promise<string> =>
  (await admin.post('/billing/checkout', { plan })).paymentId;

/** The real server and payment adapter, with the stand-in gateway behind them. */
export function serverTakingCards() {
  const cards = {} as PaymentStandIn;
  const server = serverForTests(async () => {
    Object.assign(cards, await startPaymentStandIn((): string => server.url));
    return { payments: cards.gateway, prices: DEV_PRICES };
  });
  afterAll(() => cards.close());
  return { server, cards };
}
