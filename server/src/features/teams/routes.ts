import { randomUUID } from 'node:crypto';
import { pageQuery, teamInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { getTeam, listTeams, removeTeam, saveTeam } from './teams';

export const teamRoutes = [
  route({
    method: 'get',
    path: '/teams',
    access: 'member',
    input: pageQuery,
    handler: ({ tx }, page) => listTeams(tx, page),
  }),
  route({
    method: 'post',
    path: '/teams',
    access: 'admin',
    input: teamInput,
    handler: ({ tx }, team) => saveTeam(tx, randomUUID(), team),
  }),
  route({
    method: 'put',
    path: '/teams/:id',
    access: 'admin',
    input: teamInput,
    handler: async ({ tx, id }, team) => saveTeam(tx, (await getTeam(tx, id)).id, team),
  }),
  route({
    method: 'delete',
    path: '/teams/:id',
    access: 'admin',
    handler: ({ tx, id }) => removeTeam(tx, id),
  }),
];
