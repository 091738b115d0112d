// The protocol is described in docs/payments.md.
import { createHmac, timingSafeEqual } from 'node:crypto';
import { field, LIMITS, parseInput, PAYMENT_STATUSES, Refusal } from '@tierwalk/domain';
import { number, object, string } from 'yup';
import type { PaymentGateway } from '../features/billing/paymentGateway';
import { isEncryptedOrLocal, setting } from '../runtime/settings';

export const SIGNATURE_HEADER = 'tierwalk-signature';
const TIMEOUT = 10_000;

export interface GatewayAccess {
  url: string;
  key: string;
  webhookSecret: string;
}

const startedCheckout = object({
  providerRef: field.text(LIMITS.paymentRef).required(),
  url: setting('The card page must be https', (url) => isEncryptedOrLocal(new URL(url))).required(),
});

const paymentReport = object({
  paymentId: field.id().required(),
  status: field.choice(PAYMENT_STATUSES).required(),
  amountMinor: number().integer().required(),
  currency: string().required(),
});

export function signatureOf(body: Buffer | string, secret: string): string {
  return `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
}

function jsonOf(response: Response): Promise<unknown> {
  if (!response.ok) throw new Error(`The payment gateway answered ${response.status}.`);
  return response.json();
}

export function httpPaymentGateway({ url, key, webhookSecret }: GatewayAccess): PaymentGateway {
  const call = (path: string, init?: RequestInit): Promise<Response> =>
    fetch(url.replace(/\/$/, '') + path, {
      ...init,
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    });

  return {
    async startCheckout(request) {
      const response = await call('/checkouts', { method: 'POST', body: JSON.stringify(request) });
      return parseInput(startedCheckout, await jsonOf(response));
    },

    async lookUp(paymentId) {
      const response = await call(`/checkouts/${paymentId}`);
      return response.status === 404 ? null : parseInput(paymentReport, await jsonOf(response));
    },

    readWebhook(body, headers) {
      const given = Buffer.from(String(headers[SIGNATURE_HEADER]));
      const expected = Buffer.from(signatureOf(body, webhookSecret));
      if (given.length !== expected.length || !timingSafeEqual(given, expected))
        throw new Refusal('bad_signature');
      return parseInput(paymentReport, JSON.parse(body.toString() || '{}'));
    },
  };
}
