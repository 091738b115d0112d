// These name their rows in full, because taking over an account runs them outside a plant's transaction.
import type { Instant, User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { settleInvites } from '../invites/sendInvites';
import { updateUser } from './queries';

/** Ends every way in for a person, and everything on its way to them. */
export async function shutOut(tx: Knex, userId: string): Promise<void> {
  await tx('users').where({ id: userId }).update({ active: false });
  await tx('notices').where({ userId, mailPending: true }).update({ mailPending: false });
  for (const table of ['sessions', 'password_resets', 'mails', 'team_members'])
    await tx(table).where({ userId }).delete();
}

/** Erases all that identifies a person. Their row stays, nameless, for the records that refer to it. */
export async function eraseAccount(tx: Knex, { id, plantId, email }: User, now: Instant): Promise<User> {
  await shutOut(tx, id);
  await tx('notices').where({ userId: id }).delete();
  await tx('invites').where({ plantId }).whereRaw('lower(email) = lower(?)', [email]).delete();
  return updateUser(tx, id, { displayName: null, email: null, passwordHash: null, erasedAt: now });
}

/** Keeps anyone from joining a plant that its last person has left. */
export async function abandonPlant(tx: Knex, plantId: string): Promise<void> {
  await settleInvites(tx, await tx('invites').where({ plantId }).pluck('id'), 'revoked');
}
