import { randomBytes, randomUUID } from 'node:crypto';
import { field, parseInput, type Prices } from '@tierwalk/domain';
import express from 'express';
import { object } from 'yup';
import {
  type GatewayAccess,
  httpPaymentGateway,
  SIGNATURE_HEADER,
  signatureOf,
} from '../../server/src/adapters/httpPaymentGateway';
import { found } from '../../server/src/db/sql';
import type {
  CheckoutRequest,
  PaymentGateway,
  PaymentReport,
} from '../../server/src/features/billing/paymentGateway';
import { cardPage } from './cardPage';
import { listeningPort } from './ports';

export const DEV_PRICES: Prices = {
  monthly: { amountMinor: 24_900, currency: 'USD' },
  yearly: { amountMinor: 249_000, currency: 'USD' },
};

export const outcomeInput = object({ outcome: field.choice(['paid', 'failed'] as const).required() });

export interface PaymentStandIn extends GatewayAccess {
  /** The real adapter, pointed at this gateway. */
  gateway: PaymentGateway;
  checkouts: Map<string, CheckoutRequest & PaymentReport>;
  /** Sends the outcome's webhook, as often as it is asked to, and resolves once the server has taken it. */
  settle(paymentId: string, outcome: 'paid' | 'failed'): Promise<PaymentReport>;
  close(): void;
}

const reportOf = ({ paymentId, status, amountMinor, currency }: PaymentReport): PaymentReport => ({
  paymentId,
  status,
  amountMinor,
  currency,
});

/** A gateway on a free loopback port that speaks the protocol of docs/payments.md and moves no money. */
export async function startPaymentStandIn(serverUrl: () => string): Promise<PaymentStandIn> {
  const [key, webhookSecret] = [randomUUID(), randomUUID()];
  const checkouts: PaymentStandIn['checkouts'] = new Map();
  const app = express();
  const listener = app.listen(0, '127.0.0.1');
  const url = `http://127.0.0.1:${await listeningPort(listener)}`;

  const settle: PaymentStandIn['settle'] = async (paymentId, status) => {
    const checkout = found(checkouts.get(paymentId));
    if (checkout.status !== 'paid') checkout.status = status;
    const body = JSON.stringify(reportOf({ ...checkout, status }));
    const headers = {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: signatureOf(body, webhookSecret),
    };
    const reply = await fetch(`${serverUrl()}/billing/webhook`, { method: 'POST', headers, body });
    if (!reply.ok) throw new Error(`The webhook was answered with ${reply.status}.`);
    return reportOf(checkout);
  };

  app.use(express.json(), express.urlencoded());
  app.param('id', (_request, response, next, id) => (checkouts.has(id) ? next() : response.sendStatus(404)));
  app.use('/checkouts', ({ headers }, response, next) =>
    headers.authorization === `Bearer ${key}` ? next() : response.sendStatus(401),
  );
  app.post('/checkouts', (request, response) => {
    const checkout: CheckoutRequest = request.body;
    checkouts.set(checkout.paymentId, { ...checkout, status: 'pending' });
    response.json({
      providerRef: `test_${randomBytes(6).toString('hex')}`,
      url: `${url}/card/${checkout.paymentId}`,
    });
  });
  app.get('/checkouts/:id', ({ params }, response) =>
    response.json(reportOf(found(checkouts.get(params.id)))),
  );
  app.get('/card/:id', ({ params }, response) => response.send(cardPage(found(checkouts.get(params.id)))));
  app.post('/card/:id', async ({ params, body }, response) => {
    await settle(params.id, parseInput(outcomeInput, body).outcome);
    response.redirect(303, `/card/${params.id}`);
  });

  return {
    gateway: httpPaymentGateway({ url, key, webhookSecret }),
    url,
    key,
    webhookSecret,
    checkouts,
    settle,
    close: () => listener.close().closeAllConnections(),
  };
}
