import { randomBytes } from 'node:crypto';
import { type Instant, type Me, Refusal, type Session, type User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findSession } from '../../db/acrossPlants';
import { inPlant, type PlantRow } from '../../db/plantTransaction';
import { hashSecret } from '../../http/authenticate';
import { describePlant } from '../plants/queries';

export async function describeMe(db: Knex, user: User, plant: PlantRow | null, now: Instant): Promise<Me> {
  return { user, plant: plant ? await inPlant(db, plant, now, describePlant) : null };
}

export async function issueToken(db: Knex, userId: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({ tokenHash: hashSecret(token), userId, lastUsedAt: now });
  return token;
}

export async function describeSession(db: Knex, token: string, now: Instant): Promise<Session> {
  const session = await findSession(db, hashSecret(token));
  if (!session) throw new Refusal('no_session');
  return { token, ...(await describeMe(db, session.user, session.plant, now)) };
}
