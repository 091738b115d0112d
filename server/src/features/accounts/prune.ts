import { addTime, DAY } from '@tierwalk/domain';
import { SESSION_IDLE_LIMIT } from '../../http/authenticate';
import type { Services } from '../../services';

/** Until then an old code is told from a mistyped one, and an expired invite can be sent again. */
const KEPT_AFTER_EXPIRY = 60 * DAY;

export async function pruneCodes({ db, clock }: Services): Promise<void> {
  const expiredBy = addTime(clock.now(), -KEPT_AFTER_EXPIRY);
  for (const table of ['invites', 'password_resets'])
    await db(table).where('expiresAt', '<', expiredBy).delete();
}

export async function pruneSessions({ db, clock }: Services): Promise<void> {
  await db('sessions').where('lastUsedAt', '<', addTime(clock.now(), -SESSION_IDLE_LIMIT)).delete();
}
