import { route } from '../../http/route';

export const healthRoutes = [
  route({
    method: 'get',
    path: '/health',
    access: 'public',
    handler: async ({ db }) => {
      await db.raw('select 1');
      return { ok: true };
    },
  }),
];
