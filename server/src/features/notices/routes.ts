import { deviceInput, noticesQuery, readAllInput } from '@tierwalk/domain';
import { route } from '../../http/route';
import { countUnread, listNotices, markAllRead, markRead } from './inbox';

export const noticeRoutes = [
  route({ method: 'get', path: '/notices', access: 'member', input: noticesQuery, handler: listNotices }),
  route({ method: 'get', path: '/notices/unread', access: 'member', handler: countUnread }),
  route({
    method: 'post',
    path: '/notices/read',
    access: 'member',
    openWhenExpired: true,
    input: readAllInput,
    handler: markAllRead,
  }),
  route({
    method: 'post',
    path: '/notices/:id/read',
    access: 'member',
    openWhenExpired: true,
    handler: markRead,
  }),

  // A registration belongs to a session, so it ends with it: at sign-out, deactivation or erasure.
  // After a sign-out that never reached the server, the tablet's next user takes it over.
  route({
    method: 'post',
    path: '/devices',
    access: 'account',
    input: deviceInput,
    handler: async ({ db, tokenHash, now }, { deviceId }) => {
      await db('devices').where({ tokenHash }).whereNot({ id: deviceId }).delete();
      await db('devices').insert({ id: deviceId, tokenHash, registeredAt: now }).onConflict('id').merge();
      return { deviceId, registeredAt: now };
    },
  }),
];
