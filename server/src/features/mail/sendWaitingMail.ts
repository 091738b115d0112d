import { addTime, type Instant, MINUTE } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { nextWaitingMail, type WaitingMail } from '../../db/acrossPlants';
import type { Services } from '../../services';
import { hashCode, newCode } from '../accounts/codes';
import { layOut, type MailContent } from './layout';
import { MailRefused } from './mailer';

type Waiting = WaitingMail<MailContent>;

/** The waits double from a minute, so the last try comes after about a day and a half. */
const MAX_TRIES = 12;

async function backOff(tx: Knex, { id, refusals }: Waiting, now: Instant): Promise<void> {
  const mail = tx('mails').where({ id });
  if (refusals + 1 >= MAX_TRIES) await mail.delete();
  else await mail.update({ refusals: refusals + 1, retryAt: addTime(now, 2 ** refusals * MINUTE) });
}

/** A server that hangs on one address looks as if it were down, so the next run starts with another mail. */
async function moveToBack(tx: Knex, { id }: Waiting, now: Instant): Promise<void> {
  await tx('mails').where({ id }).update({ retryAt: now });
}

async function storeCode(tx: Knex, { inviteId, resetId }: Waiting, code: string): Promise<void> {
  await tx(inviteId ? 'invites' : 'password_resets')
    .where({ id: inviteId ?? resetId })
    .update({ codeHash: hashCode(code) });
}

/** Says whether to go on to another. No row is locked while SMTP is at work, so no request waits for it. */
async function sendNext(tx: Knex, services: Services): Promise<boolean> {
  const { mailer, appUrl, clock, log } = services;
  await tx.raw(`select pg_advisory_xact_lock(hashtext('tierwalk mail'))`);
  const mail = await nextWaitingMail<MailContent>(tx, clock.now());
  if (!mail) return false;

  // Made only now, so that the mail is the one place where a code ever stands in the clear.
  const code = mail.inviteId || mail.resetId ? newCode() : undefined;
  try {
    if (mail.to) await mailer.send({ to: mail.to, ...layOut(mail.content, appUrl, code) });
  } catch (error) {
    log.warn({ err: error, mailId: mail.id }, 'mail not sent');
    const refused = error instanceof MailRefused;
    await (refused ? backOff : moveToBack)(tx, mail, clock.now());
    return refused;
  }
  if (code) await storeCode(tx, mail, code);
  await tx('mails').where({ id: mail.id }).delete();
  return true;
}

/**
 * Sends what waits, with processes taking turns. A refused mail steps aside for a while.
 * When the mail server is down everything waits for the next tick.
 */
export async function sendWaitingMail(services: Services): Promise<void> {
  let more = true;
  while (more) more = await services.db.transaction((tx) => sendNext(tx, services));
}
