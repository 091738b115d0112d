import { auditHandoverInput, handoverInput } from '@tierwalk/domain';
import { onePage } from '../../db/paging';
import { route } from '../../http/route';
import { handOverAudit, handOverDates, withdrawHandover } from './handOver';
import { listHandovers } from './queries';

export const handoverRoutes = [
  route({
    method: 'post',
    path: '/audits/:id/handover',
    access: 'admin',
    input: auditHandoverInput,
    handler: handOverAudit,
  }),
  route({
    method: 'post',
    path: '/handovers',
    access: 'admin',
    input: handoverInput,
    handler: handOverDates,
  }),
  route({
    method: 'get',
    path: '/handovers',
    access: 'admin',
    handler: async ({ tx, today }) => onePage(await listHandovers(tx, today)),
  }),
  route({ method: 'delete', path: '/handovers/:id', access: 'admin', handler: withdrawHandover }),
];
