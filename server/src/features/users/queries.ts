import { field, LIMITS, type Page, type PageQuery, type User, type Workload } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { type Order, pageOf } from '../../db/paging';
import { requireIds } from '../../db/references';
import { found, sql } from '../../db/sql';
import { nameOf, USER_COLUMNS } from '../../db/userColumns';
import type { ActorScope } from '../../http/route';

type UserColumns = Omit<User, 'displayName'> & Record<'displayName' | 'passwordHash', string | null>;

const BY_NAME: Order<User> = {
  direction: 'asc',
  keys: [
    { column: nameOf('users'), key: 'displayName', schema: field.text(LIMITS.name) },
    { column: 'users.id', key: 'id', schema: field.id() },
  ],
};

/** Everyone who is or was in the plant. Addresses and deletion requests are for admins, and for oneself. */
export async function listUsers({ tx, actor }: ActorScope, page: PageQuery): Promise<Page<User>> {
  const { items, next } = await pageOf(tx('users').select(tx.raw(USER_COLUMNS)), BY_NAME, page);
  const asSeen = (user: User): User =>
    actor.role === 'admin' || user.id === actor.id
      ? user
      : { ...user, email: null, deletionRequestedAt: null };
  return { items: items.map(asSeen), next };
}

export async function getUser(tx: Knex, id: string): Promise<User> {
  const [user] = await sql<User>(tx, `select ${USER_COLUMNS} from users where id = :id`, { id });
  return found(user);
}

/** The people that a field of the input names. An id that is nobody in this plant is refused under that field. */
export async function findPeople(tx: Knex, field: string, ids: readonly string[]): Promise<User[]> {
  await requireIds(tx, 'users', field, ids);
  return sql(tx, `select ${USER_COLUMNS} from users where id = any(:ids)`, { ids });
}

export async function findPerson(tx: Knex, field: string, id: string): Promise<User> {
  return found((await findPeople(tx, field, [id]))[0]);
}

/** Sets the columns that are given. Nothing is ever written to someone who was erased. */
export async function updateUser(tx: Knex, id: string, change: Partial<UserColumns>): Promise<User> {
  if (Object.values(change).some((value) => value !== undefined))
    await tx('users').where({ id, erasedAt: null }).update(change);
  return getUser(tx, id);
}

/** The longest-serving first. */
export function activeAdminIds(tx: Knex): Promise<string[]> {
  return tx('users').where({ role: 'admin', active: true }).orderBy(['createdAt', 'id']).pluck('id');
}

export async function workloadOf(tx: Knex, id: string): Promise<Workload> {
  const [workload] = await sql<Workload>(
    tx,
    `select
       (select count(*) from areas where owner_user_id = users.id and active) as areas,
       (select count(*) from findings where owner_id = users.id and status <> 'closed') as findings,
       assigned.*
     from users, lateral (
       select count(*) filter (where status = 'scheduled') as audits,
         count(*) filter (where status = 'in_progress') as audits_in_progress
       from audits
       where assignee_id = users.id and status in ('scheduled', 'in_progress') and cancelled_at is null) assigned
     where users.id = :id`,
    { id },
  );
  return found(workload);
}
