// The only look-ups that run outside a plant's transaction, and so outside row-level security.
import type { Instant, User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantRow } from './plantTransaction';
import { prepared, sql } from './sql';
import { USER_COLUMNS } from './userColumns';

export async function findAccount(
  db: Knex,
  email: string,
): Promise<(User & { passwordHash: string }) | undefined> {
  const [account] = await sql<User & { passwordHash: string }>(
    db,
    `select ${USER_COLUMNS}, password_hash from users where lower(email) = lower(:email)`,
    { email },
  );
  return account;
}

const sessionByToken = prepared<User & Omit<PlantRow, 'id'> & { lastUsedAt: Instant }>(
  'session_by_token',
  `select ${USER_COLUMNS}, s.last_used_at, p.name, p.time_zone, p.plan, p.photo_setting, p.auditors_may_excuse,
     p.created_at, p.planning_due_at, p.trial_ends_at, p.paid_through, p.payment_failed_at
   from sessions s join users on users.id = s.user_id left join plants p on p.id = users.plant_id
   where s.token_hash = :tokenHash and users.active`,
);

export interface SessionRow {
  user: User;
  plant: PlantRow | null;
  lastUsedAt: Instant;
}

export async function findSession(db: Knex, tokenHash: string): Promise<SessionRow | undefined> {
  const [row] = await sessionByToken(db, { tokenHash });
  if (!row) return undefined;
  const { name, timeZone, plan, photoSetting, auditorsMayExcuse, createdAt, planningDueAt, ...rest } = row;
  const { trialEndsAt, paidThrough, paymentFailedAt, lastUsedAt, ...user } = rest;
  const settings = { name, timeZone, photoSetting, auditorsMayExcuse, createdAt, planningDueAt };
  const subscription = { plan, trialEndsAt, paidThrough, paymentFailedAt };
  return {
    user,
    plant: user.plantId ? { id: user.plantId, ...settings, ...subscription } : null,
    lastUsedAt,
  };
}

export function findPlant(db: Knex, id: string): Promise<PlantRow | undefined> {
  return db<PlantRow>('plants').where({ id }).first();
}

export function allPlants(db: Knex): Promise<PlantRow[]> {
  return db<PlantRow>('plants').orderBy('createdAt');
}
