import {
  answerInput,
  completionInput,
  excuseInput,
  parseSyncItems,
  syncInput,
  type SyncReply,
} from '@tierwalk/domain';
import { route } from '../../http/route';
import { syncItem, syncItems } from './syncItems';

const fromDevice = { method: 'post', access: 'member', openWhenExpired: true, skipsCatchUp: true } as const;

export const syncRoutes = [
  route({
    ...fromDevice,
    path: '/sync',
    input: syncInput,
    handler: async (context, { items }): Promise<SyncReply> => ({
      results: await syncItems(context, parseSyncItems(items)),
    }),
  }),
  route({
    ...fromDevice,
    path: '/answers',
    input: answerInput,
    handler: (context, answer) => syncItem(context, { kind: 'answer', ...answer }),
  }),
  route({
    ...fromDevice,
    path: '/audits/:id/complete',
    input: completionInput,
    handler: (context, completion) =>
      syncItem(context, { kind: 'completion', auditId: context.id, ...completion }),
  }),
  route({
    ...fromDevice,
    path: '/audits/:id/excuse',
    input: excuseInput,
    handler: (context, excuse) => syncItem(context, { kind: 'excuse', auditId: context.id, ...excuse }),
  }),
];
