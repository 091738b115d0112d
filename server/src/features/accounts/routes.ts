import {
  acceptInviteInput,
  changePasswordInput,
  forgotPasswordInput,
  inviteCodeInput,
  profileInput,
  resetPasswordInput,
  signInInput,
  signUpInput,
} from '@tierwalk/domain';
import { type Route, route } from '../../http/route';
import type { Services } from '../../services';
import { acceptInvite, previewInvite } from '../invites/acceptInvite';
import { updateUser } from '../users/queries';
import { changePassword, requestReset, resetPassword } from './newPassword';
import { describeMe } from './sessions';
import { signIn, signUp } from './signIn';
import { createThrottles } from './throttles';

export function accountRoutes(services: Services): Route[] {
  const throttles = createThrottles(services.db);
  return [
    route({
      method: 'post',
      path: '/auth/sign-up',
      access: 'public',
      input: signUpInput,
      handler: (context, input) => signUp(context, throttles, input),
    }),
    route({
      method: 'post',
      path: '/auth/sign-in',
      access: 'public',
      input: signInInput,
      handler: (context, input) => signIn(context, throttles, input),
    }),
    route({
      method: 'post',
      path: '/auth/preview-invite',
      access: 'public',
      input: inviteCodeInput,
      handler: (context, { code }) => previewInvite(context, throttles, code),
    }),
    route({
      method: 'post',
      path: '/auth/accept-invite',
      access: 'public',
      input: acceptInviteInput,
      handler: (context, input) => acceptInvite(context, throttles, input),
    }),
    route({
      method: 'post',
      path: '/auth/forgot-password',
      access: 'public',
      input: forgotPasswordInput,
      handler: (context, { email }) => requestReset(context, throttles, email),
    }),
    route({
      method: 'post',
      path: '/auth/reset-password',
      access: 'public',
      input: resetPasswordInput,
      handler: (context, input) => resetPassword(context, throttles, input),
    }),
    route({
      method: 'post',
      path: '/auth/sign-out',
      access: 'account',
      handler: async ({ db, tokenHash }) => {
        await db('sessions').where({ tokenHash }).delete();
      },
    }),
    route({
      method: 'get',
      path: '/me',
      access: 'account',
      handler: ({ db, actor, plant, now }) => describeMe(db, actor, plant, now),
    }),
    route({
      method: 'patch',
      path: '/me',
      access: 'account',
      input: profileInput,
      handler: ({ db, actor }, profile) => updateUser(db, actor.id, profile),
    }),
    route({
      method: 'post',
      path: '/me/password',
      access: 'account',
      input: changePasswordInput,
      handler: (context, input) => changePassword(context, throttles, input),
    }),
  ];
}
