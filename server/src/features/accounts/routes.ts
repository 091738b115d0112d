import { fieldRefusal, LAYERS, Refusal, signInInput, signUpInput, type User } from '@tierwalk/domain';
import { findAccount } from '../../db/acrossPlants';
import { found, onDuplicate } from '../../db/sql';
import { USER_COLUMNS } from '../../db/userColumns';
import { type Route, route } from '../../http/route';
import type { Services } from '../../services';
import { hashPassword, isPassword } from './passwords';
import { describeMe, startSession } from './sessions';

export function accountRoutes(_services: Services): Route[] {
  return [
    route({
      method: 'post',
      path: '/auth/sign-up',
      access: 'public',
      input: signUpInput,
      handler: async ({ db, now }, { password, ...person }) => {
        const [user]: User[] = await db('users')
          .insert({
            ...person,
            passwordHash: await hashPassword(password),
            role: 'admin',
            layers: LAYERS,
            createdAt: now,
          })
          .returning(db.raw(USER_COLUMNS))
          .catch(onDuplicate(fieldRefusal('email_taken', 'email')));
        return startSession(db, found(user), now);
      },
    }),
    route({
      method: 'post',
      path: '/auth/sign-in',
      access: 'public',
      input: signInInput,
      handler: async ({ db, now }, { email, password }) => {
        const account = await findAccount(db, email);
        const matches = await isPassword(password, account?.passwordHash);
        if (!account?.active || !matches) throw new Refusal('wrong_password');
        const { passwordHash, ...user } = account;
        return startSession(db, user, now);
      },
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
  ];
}
