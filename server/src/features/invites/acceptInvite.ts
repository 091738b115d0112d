import {
  type AcceptInviteInput,
  fieldRefusal,
  type Instant,
  type InvitePreview,
  Refusal,
  type Session,
  type User,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findAccount, findInvite, type InviteRow, isInUseBeyond, lockPlants } from '../../db/acrossPlants';
import type { PublicContext } from '../../http/route';
import { hashCode } from '../accounts/codes';
import { hashPassword } from '../accounts/passwords';
import { describeSession, issueToken } from '../accounts/sessions';
import { createAccount } from '../accounts/signIn';
import { guess, type Throttles } from '../accounts/throttles';
import { abandonPlant, eraseAccount } from '../users/shutOut';
import { settleInvites } from './sendInvites';

type OpenInvite = InviteRow & { email: string };

function requireOpen(invite: InviteRow | undefined, now: Instant): OpenInvite {
  if (!invite) throw fieldRefusal('invite_unknown', 'code');
  const { email, outcome, expiresAt } = invite;
  if (email === null) throw fieldRefusal(outcome === 'accepted' ? 'invite_used' : 'invite_revoked', 'code');
  if (expiresAt <= now) throw fieldRefusal('invite_expired', 'code');
  return { ...invite, email };
}

async function inviteFor(
  { db, ip, now }: PublicContext,
  throttle: Throttles,
  code: string,
): Promise<OpenInvite> {
  const wrongCodes = throttle('wrongCodesFromAddress', ip, now);
  return requireOpen(await guess([wrongCodes], () => findInvite(db, hashCode(code))), now);
}

export async function previewInvite(
  context: PublicContext,
  throttle: Throttles,
  code: string,
): Promise<InvitePreview> {
  const { email, plantName, role, layers } = await inviteFor(context, throttle, code);
  return { email, plantName, role, layers };
}

/** Anyone can sign up under any address. A mailed code proves whose it is, so an unused account gives way. */
async function takeOver(tx: Knex, account: User, now: Instant): Promise<void> {
  if (account.plantId) {
    if (await isInUseBeyond(tx, account.plantId, account.id)) throw new Refusal('in_another_plant');
    await abandonPlant(tx, account.plantId);
  }
  await eraseAccount(tx, account, now);
}

export async function acceptInvite(
  context: PublicContext,
  throttle: Throttles,
  { code, displayName, password }: AcceptInviteInput,
): Promise<Session> {
  const { db, now } = context;
  const { plantId, email } = await inviteFor(context, throttle, code);
  const passwordHash = await hashPassword(password);

  const token = await db.transaction(async (tx) => {
    const account = await findAccount(tx, email);
    await lockPlants(tx, [plantId, account?.plantId ?? plantId]);
    // Read again under the lock: it may have been accepted or revoked since.
    const { id, role, layers } = requireOpen(await findInvite(tx, hashCode(code)), now);
    await settleInvites(tx, [id], 'accepted');
    if (account) await takeOver(tx, account, now);
    const user = await createAccount(tx, { plantId, email, displayName, passwordHash, role, layers }, now);
    return issueToken(tx, user.id, now);
  });
  return describeSession(db, token, now);
}
