import { type Invite, inviteInput, inviteListInput, pageQuery, readAddressList } from '@tierwalk/domain';
import { route } from '../../http/route';
import { listInvites, lockInvite } from './queries';
import { sendInvite, sendInvites, settleInvites } from './sendInvites';

export const inviteRoutes = [
  route({ method: 'get', path: '/invites', access: 'admin', input: pageQuery, handler: listInvites }),
  route({ method: 'post', path: '/invites', access: 'admin', input: inviteInput, handler: sendInvite }),
  route({
    method: 'post',
    path: '/invites/list',
    access: 'admin',
    input: inviteListInput,
    handler: (context, { emails, ...access }) =>
      sendInvites(context, readAddressList(emails).addresses, access),
  }),
  route({
    method: 'post',
    path: '/invites/:id/resend',
    access: 'admin',
    handler: async (context) => sendInvite(context, await lockInvite(context, context.id)),
  }),
  route({
    method: 'delete',
    path: '/invites/:id',
    access: 'admin',
    openWhenExpired: true,
    handler: async (context): Promise<Invite> => {
      const invite = await lockInvite(context, context.id);
      await settleInvites(context.tx, [invite.id], 'revoked');
      return { ...invite, status: 'revoked' };
    },
  }),
];
