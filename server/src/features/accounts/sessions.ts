import { randomBytes } from 'node:crypto';
import type { Instant, Me, Session, User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { findPlant } from '../../db/acrossPlants';
import { inPlant, type PlantRow } from '../../db/plantTransaction';
import { hashSecret } from '../../http/authenticate';
import { describePlant } from '../plants/queries';

export async function describeMe(
  db: Knex,
  user: User,
  plant: PlantRow | null | undefined,
  now: Instant,
): Promise<Me> {
  return { user, plant: plant ? await inPlant(db, plant, now, describePlant) : null };
}

export async function issueToken(db: Knex, userId: string, now: Instant): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({ tokenHash: hashSecret(token), userId, lastUsedAt: now });
  return token;
}

export async function startSession(db: Knex, user: User, now: Instant): Promise<Session> {
  const plant = user.plantId ? await findPlant(db, user.plantId) : null;
  return { token: await issueToken(db, user.id, now), ...(await describeMe(db, user, plant, now)) };
}
