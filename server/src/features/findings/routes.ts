import { findingFilters, findingsQuery, moveInput, reassignInput } from '@tierwalk/domain';
import { onePage } from '../../db/paging';
import { route } from '../../http/route';
import { moveFinding, reassignFinding } from './changes';
import { loadFindingDetail } from './detail';
import { listCategories } from './filters';
import { countFindings, listFindings } from './queries';

export const findingRoutes = [
  route({ method: 'get', path: '/findings', access: 'member', input: findingsQuery, handler: listFindings }),
  route({
    method: 'get',
    path: '/findings/counts',
    access: 'member',
    input: findingFilters,
    handler: (context, filters) => countFindings(context, filters, context.actor.id),
  }),
  route({
    method: 'get',
    path: '/findings/categories',
    access: 'member',
    handler: async ({ tx }) => onePage(await listCategories(tx)),
  }),
  route({
    method: 'get',
    path: '/findings/:id',
    access: 'member',
    snapshot: true,
    handler: (context) => loadFindingDetail(context, context.id),
  }),
  route({
    method: 'patch',
    path: '/findings/:id',
    access: 'member',
    input: reassignInput,
    handler: async (context, input) => {
      await reassignFinding(context, context.id, input);
      return loadFindingDetail(context, context.id);
    },
  }),
  route({
    method: 'post',
    path: '/findings/:id/transition',
    access: 'member',
    input: moveInput,
    handler: async (context, move) => {
      await moveFinding(context, context.id, move);
      return loadFindingDetail(context, context.id);
    },
  }),
];
