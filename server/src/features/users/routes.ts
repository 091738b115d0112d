import { pageQuery, successorInput, userChangeInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { changeUser } from './changeUser';
import { eraseUser, requestDeletion, withdrawDeletionRequest } from './deletion';
import { listUsers, workloadOf } from './queries';

export const userRoutes = [
  route({ method: 'get', path: '/users', access: 'member', input: pageQuery, handler: listUsers }),
  route({
    method: 'get',
    path: '/users/:id/workload',
    access: 'admin',
    handler: ({ tx, id }) => workloadOf(tx, id),
  }),
  route({
    method: 'patch',
    path: '/users/:id',
    access: 'admin',
    openWhenExpired: true,
    input: userChangeInput,
    handler: changeUser,
  }),
  route({
    method: 'post',
    path: '/users/:id/erase',
    access: 'admin',
    openWhenExpired: true,
    input: successorInput,
    handler: eraseUser,
  }),
  route({ method: 'post', path: '/me/deletion-request', access: 'account', handler: requestDeletion }),
  route({
    method: 'delete',
    path: '/me/deletion-request',
    access: 'member',
    openWhenExpired: true,
    handler: withdrawDeletionRequest,
  }),
];
