import { addTime } from '@tierwalk/domain';
import { SESSION_IDLE_LIMIT } from '../http/authenticate';
import type { Services } from '../services';

export async function pruneSessions({ db, clock }: Services): Promise<void> {
  await db('sessions').where('lastUsedAt', '<', addTime(clock.now(), -SESSION_IDLE_LIMIT)).delete();
}
