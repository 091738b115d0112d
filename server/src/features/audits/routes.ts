import { auditsQuery, eraseOperatorInput, myAuditsQuery } from '@tierwalk/domain';
import { route } from '../../http/route';
import { listAudits } from './list';
import { listMyAudits } from './myAudits';
import { loadAuditRecord } from './record';

/** SQL for a name whatever its letter case and spacing, since each auditor types it anew. */
const spelling = (name: string): string => `lower(regexp_replace(${name}, '\\s+', ' ', 'g'))`;

export const auditRoutes = [
  route({ method: 'get', path: '/me/audits', access: 'member', input: myAuditsQuery, handler: listMyAudits }),
  route({
    method: 'get',
    path: '/audits',
    access: 'member',
    input: auditsQuery,
    handler: ({ tx, actor }, query) => listAudits(tx, actor, query),
  }),
  route({
    method: 'get',
    path: '/audits/:id',
    access: 'member',
    snapshot: true,
    handler: (context) => loadAuditRecord(context, context.id),
  }),
  route({
    method: 'post',
    path: '/operators/erase',
    access: 'admin',
    openWhenExpired: true,
    input: eraseOperatorInput,
    handler: async ({ tx }, { operatorName }) => ({
      erased: await tx('answers')
        .whereRaw(`${spelling('operator_name')} = ${spelling('?')}`, [operatorName])
        .update({ operatorName: null }),
    }),
  }),
];
