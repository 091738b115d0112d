import { hash } from 'node:crypto';
import { DAY, type Instant, MINUTE, Refusal, timeBetween } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findSession } from '../db/acrossPlants';
import type { AccountContext } from './route';

export const SESSION_IDLE_LIMIT = 30 * DAY;
/** Noting every use would add a write to every request. */
const USE_NOTED_EVERY = 10 * MINUTE;

/** How tokens and codes are stored. They are random, so a fast hash is enough. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export async function authenticate(
  db: Knex,
  authorization: string | undefined,
  now: Instant,
): Promise<Pick<AccountContext, 'actor' | 'plant' | 'tokenHash'>> {
  const token = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new Refusal('no_session');
  const tokenHash = hashSecret(token);
  const session = await findSession(db, tokenHash);
  if (!session) throw new Refusal('no_session');

  const idle = timeBetween(session.lastUsedAt, now);
  if (idle > SESSION_IDLE_LIMIT) throw new Refusal('no_session');
  if (idle > USE_NOTED_EVERY) await db('sessions').where({ tokenHash }).update({ lastUsedAt: now });
  return { actor: session.user, plant: session.plant, tokenHash };
}
