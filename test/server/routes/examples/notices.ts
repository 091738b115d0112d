import { DEV_PRICES } from '@/dev/server/paymentStandIn';
import { SIGNATURE_HEADER, signatureOf } from '@/server/src/adapters/httpPaymentGateway';
import { checkOut } from '../../billing';
import { aFinding, newName, type Scene } from '../scene';
import { type Examples, forAccounts, forAdmins, forAuditors, forPublic } from './types';

async function aNoticeId(scene: Scene): Promise<string> {
  await aFinding(scene);
  return (await scene.auditor.get('/notices?limit=1')).items[0].id;
}

export const noticeExamples: Examples = {
  'GET /notices': forAuditors(() => ({ query: { unread: true, limit: 1 } })),
  'GET /notices/unread': forAuditors(),
  'POST /notices/read': forAuditors(async (scene) => ({ body: { upToId: await aNoticeId(scene) } })),
  'POST /notices/:id/read': forAuditors(async (scene) => ({ id: await aNoticeId(scene) })),
  'POST /devices': forAccounts(() => ({ body: { deviceId: newName() } })),
};

export const billingExamples: Examples = {
  'GET /billing': forAuditors(),
  'GET /billing/payments': forAdmins(() => ({ query: { limit: 1 } })),
  'POST /billing/checkout': forAdmins(() => ({ body: { plan: 'yearly' } })),
  'POST /billing/webhook': forPublic(async ({ plant, cards }) => ({
    body: { ...DEV_PRICES.monthly, paymentId: await checkOut(plant), status: 'failed' },
    sign: (body) => ({ [SIGNATURE_HEADER]: signatureOf(body, cards.webhookSecret) }),
  })),
};
