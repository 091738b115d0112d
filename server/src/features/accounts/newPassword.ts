import {
  addTime,
  type ChangePasswordInput,
  fieldRefusal,
  HOUR,
  type ResetPasswordInput,
  type Session,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findAccount, findReset } from '../../db/acrossPlants';
import type { AccountContext, PublicContext } from '../../http/route';
import type { MailContent } from '../mail/layout';
import { queueMail } from '../mail/queueMail';
import { hashCode } from './codes';
import { hashPassword } from './passwords';
import { describeSession, issueToken } from './sessions';
import { checkPassword } from './signIn';
import { guess, type Throttles } from './throttles';

const RESET_MAIL: MailContent = {
  subject: 'Reset your Tierwalk password',
  paragraphs: ['Someone asked to reset the password of your Tierwalk account.'],
  action: { label: 'Choose a new password', path: '/auth/reset-password' },
  footnote: 'It works once, for an hour. If you did not ask, ignore this mail: your password stays as it is.',
};

/** Answers the same whether or not the address has an account. */
export async function requestReset(
  context: PublicContext,
  throttle: Throttles,
  email: string,
): Promise<void> {
  const { db, now, ip } = context;
  await throttle('resetMailsFromAddress', ip, now).count();
  await throttle('resetMailsForAccount', email, now).count();
  await db.transaction(async (tx) => {
    const account = await findAccount(tx, email);
    if (!account?.active) return;
    const userId = account.id;
    const [reset] = await tx('password_resets').insert({ userId, expiresAt: addTime(now, HOUR) }, 'id');
    await queueMail({ tx }, [{ resetId: reset.id, content: RESET_MAIL }]);
  });
  context.sendMailSoon();
}

/** Also spends every reset code, and ends every session but the one that is kept. */
async function setPassword(
  tx: Knex,
  userId: string,
  passwordHash: string,
  keptTokenHash = '',
): Promise<string[]> {
  await tx('users').where({ id: userId, active: true }).update({ passwordHash });
  await tx('sessions').where({ userId }).whereNot({ tokenHash: keptTokenHash }).delete();
  const spent = await tx('password_resets').where({ userId, used: false }).update({ used: true }, 'id');
  return spent.map(({ id }) => id);
}

export async function resetPassword(
  { db, now, ip }: PublicContext,
  throttle: Throttles,
  { code, password }: ResetPasswordInput,
): Promise<Session> {
  const reset = await guess([throttle('wrongCodesFromAddress', ip, now)], () =>
    findReset(db, hashCode(code)),
  );
  if (!reset) throw fieldRefusal('reset_unknown', 'code');
  if (reset.used) throw fieldRefusal('reset_used', 'code');
  if (reset.expiresAt <= now) throw fieldRefusal('reset_expired', 'code');

  const passwordHash = await hashPassword(password);
  const token = await db.transaction(async (tx) => {
    const spentIds = await setPassword(tx, reset.userId, passwordHash);
    // Another request with the same code got there first.
    if (!spentIds.includes(reset.id)) throw fieldRefusal('reset_used', 'code');
    return issueToken(tx, reset.userId, now);
  });
  await throttle('wrongPasswordsForAccount', reset.email, now).clear();
  return describeSession(db, token, now);
}

export async function changePassword(
  context: AccountContext,
  throttle: Throttles,
  { currentPassword, password }: ChangePasswordInput,
): Promise<void> {
  const { db, actor, tokenHash } = context;
  if (!(await checkPassword(context, throttle, { email: actor.email ?? '', password: currentPassword })))
    throw fieldRefusal('invalid', 'currentPassword', 'This is not your current password');
  const passwordHash = await hashPassword(password);
  await db.transaction((tx) => setPassword(tx, actor.id, passwordHash, tokenHash));
}
