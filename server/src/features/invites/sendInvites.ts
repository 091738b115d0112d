import {
  type AccessInput,
  addTime,
  DAY,
  fieldRefusal,
  type Invite,
  INVITE_DAYS,
  type InvitedList,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';
import type { MemberContext } from '../../http/route';
import type { MailContent } from '../mail/layout';
import { queueMail } from '../mail/queueMail';
import { openInvites } from './queries';

function inviteMail(plantName: string, { role }: AccessInput): MailContent {
  return {
    subject: `Join ${plantName} on Tierwalk`,
    paragraphs: [
      `${plantName} runs its layered process audits in Tierwalk, and has invited you to join as an ${role}.`,
    ],
    action: { label: 'Accept the invite', path: '/auth/accept-invite' },
    footnote: `The invite works once, for ${INVITE_DAYS} days. If you did not expect it, ignore this mail.`,
  };
}

/** Inviting an address again renews its invite, and the earlier code stops working. */
export async function sendInvites(
  context: MemberContext,
  emails: string[],
  { role, layers }: AccessInput,
): Promise<InvitedList> {
  const { tx, plant, now } = context;
  const members = await sql<{ email: string }>(
    tx,
    `select given as email from unnest(:emails::text[]) given where lower(given) in (select lower(email) from users)`,
    { emails },
  );
  const alreadyMembers = members.map(({ email }) => email);
  const saved = await sql<{ id: string }>(
    tx,
    `insert into invites (email, role, layers, invited_at, expires_at)
     select given, :role, :layers, :now, :expiresAt from unnest(:emails::text[]) given
     where given <> all(:alreadyMembers) order by lower(given)
     on conflict (plant_id, lower(email)) do update set role = excluded.role, layers = excluded.layers,
       invited_at = excluded.invited_at, expires_at = excluded.expires_at, code_hash = null
     returning id`,
    { emails, alreadyMembers, role, layers, now, expiresAt: addTime(now, INVITE_DAYS * DAY) },
  );
  const ids = saved.map(({ id }) => id);

  const content = inviteMail(plant.name, { role, layers });
  await tx('mails').whereIn('inviteId', ids).delete();
  await queueMail(
    context,
    ids.map((inviteId) => ({ inviteId, content })),
  );
  context.sendMailSoon();
  return { items: await openInvites(context).whereIn('id', ids).orderBy('email'), alreadyMembers };
}

export async function sendInvite(
  context: MemberContext,
  input: AccessInput & { email: string },
): Promise<Invite> {
  const { items } = await sendInvites(context, [input.email], input);
  if (!items[0]) throw fieldRefusal('already_member', 'email');
  return items[0];
}

/** Ends invites, forgets their addresses and takes back mail that has not gone yet. */
export async function settleInvites(tx: Knex, ids: string[], outcome: 'accepted' | 'revoked'): Promise<void> {
  await tx('invites').whereIn('id', ids).whereNull('outcome').update({ outcome, email: null });
  await tx('mails').whereIn('inviteId', ids).delete();
}
