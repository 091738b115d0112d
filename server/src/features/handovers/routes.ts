import { auditHandoverInput, handoverInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { handOverAudit, handOverDates } from './handOver';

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
];
