// The only look-ups that run outside a plant's transaction, and so outside row-level security.
import type { Instant, Invite, Payment, User } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantRow, TickedPlant } from './plantTransaction';
import { prepared, sql } from './sql';
import { USER_COLUMNS } from './userColumns';

export type Account = User & { passwordHash: string };

export async function findAccount(db: Knex, email: string): Promise<Account | undefined> {
  const [account] = await sql<Account>(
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

interface SessionRow {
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

export function allPlants(db: Knex): Promise<TickedPlant[]> {
  return db<TickedPlant>('plants').orderBy('createdAt');
}

export function plantsWithUnmailedNotices(db: Knex): Promise<PlantRow[]> {
  return sql(db, 'select * from plants where id in (select plant_id from notices where mail_pending)');
}

export function findCardPayment(db: Knex, id: string): Promise<Payment | undefined> {
  return db<Payment>('payments').where({ id, method: 'card' }).first();
}

/** Takes the payments that are due a look-up, and puts each one's next off by half its age, for 30 days. */
export function claimLookUps(db: Knex, now: Instant, most: number): Promise<Pick<Payment, 'id'>[]> {
  return sql(
    db,
    `with due as (
       select id from payments where look_up_at <= :now order by at desc limit :most for no key update skip locked)
     update payments set look_up_at = case when at + interval '30 days' > :now
       then cast(:now as timestamptz) + (:now - at) / 2 end
     where id in (select id from due) returning id`,
    { now, most },
  );
}

/** Takes the lock that `lockPlant` takes, on several plants, in an order that cannot deadlock. */
export async function lockPlants(tx: Knex, ids: string[]): Promise<void> {
  await tx('plants').select('id').whereIn('id', ids).orderBy('id').forNoKeyUpdate();
}

/** Whether a plant has any answer, or anyone but this person. */
export async function isInUseBeyond(db: Knex, plantId: string, userId: string): Promise<boolean> {
  const signs = await sql(
    db,
    `select id from users where plant_id = :plantId and id <> :userId and erased_at is null
     union all
     select n.id from areas join audits a on a.area_id = areas.id join answers n on n.audit_id = a.id
     where areas.plant_id = :plantId limit 1`,
    { plantId, userId },
  );
  return signs.length > 0;
}

export interface InviteRow extends Omit<Invite, 'email' | 'status'> {
  /** Null once it has an outcome. */
  email: string | null;
  outcome: 'accepted' | 'revoked' | null;
  plantName: string;
}

export async function findInvite(db: Knex, codeHash: string): Promise<InviteRow | undefined> {
  const [invite] = await sql<InviteRow>(
    db,
    `select *, (select name from plants where id = plant_id) as plant_name
     from invites where code_hash = :codeHash for no key update`,
    { codeHash },
  );
  return invite;
}

interface ResetRow {
  id: string;
  userId: string;
  email: string;
  expiresAt: Instant;
  used: boolean;
}

export async function findReset(db: Knex, codeHash: string): Promise<ResetRow | undefined> {
  const [reset] = await sql<ResetRow>(
    db,
    `select r.*, u.email from password_resets r join users u on u.id = r.user_id
     where r.code_hash = :codeHash and u.active`,
    { codeHash },
  );
  return reset;
}

export interface WaitingMail<Content> {
  id: number;
  /** Null when the person was deactivated, or the invite settled, while it waited. */
  to: string | null;
  content: Content;
  inviteId: string | null;
  resetId: string | null;
  refusals: number;
}

/** New mail goes before retries, and reset codes first of all: someone is watching their inbox. */
export async function nextWaitingMail<Content>(
  db: Knex,
  now: Instant,
): Promise<WaitingMail<Content> | undefined> {
  const [mail] = await sql<WaitingMail<Content>>(
    db,
    `select *, coalesce(
       (select email from users where id = user_id and active),
       (select email from password_resets r join users u on u.id = r.user_id where r.id = reset_id and active),
       (select email from invites where id = invite_id)) as "to"
     from mails where retry_at is null or retry_at <= :now
     order by retry_at nulls first, reset_id is null, id limit 1`,
    { now },
  );
  return mail;
}
