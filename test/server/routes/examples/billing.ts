import { DEV_PRICES } from '@/dev/server/paymentStandIn';
import { SIGNATURE_HEADER, signatureOf } from '@/server/src/adapters/httpPaymentGateway';
import { checkOut } from '../../billing';
import { type Examples, forAdmins, forAuditors, forPublic } from './types';

export const billingExamples: Examples = {
  'GET /billing': forAuditors(),
  'GET /billing/payments': forAdmins(() => ({ query: { limit: 1 } })),
  'POST /billing/checkout': forAdmins(() => ({ body: { plan: 'yearly' } })),
  'POST /billing/webhook': forPublic(async ({ plant, cards }) => ({
    body: { ...DEV_PRICES.monthly, paymentId: await checkOut(plant), status: 'failed' },
    sign: (body) => ({ [SIGNATURE_HEADER]: signatureOf(body, cards.webhookSecret) }),
  })),
};
