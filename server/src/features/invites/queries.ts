import { field, type Invite, LIMITS, type Page, type PageQuery } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { type Order, pageOf } from '../../db/paging';
import type { PlantScope } from '../../db/plantTransaction';
import { found } from '../../db/sql';

const STATUS = `case
  when expires_at <= ? then 'expired'
  when code_hash is not null then 'sent'
  when exists (select from mails where invite_id = invites.id and refusals = 0) then 'waiting'
  else 'undelivered' end as status`;

const BY_ADDRESS: Order<Invite> = {
  direction: 'asc',
  keys: [{ column: 'email', key: 'email', schema: field.text(LIMITS.email) }],
};

/** Those neither accepted nor revoked. */
export function openInvites({ tx, now }: PlantScope): Knex.QueryBuilder {
  return tx('invites')
    .select('id', 'plantId', 'email', 'role', 'layers', 'invitedAt', 'expiresAt', tx.raw(STATUS, [now]))
    .whereNull('outcome');
}

export function listInvites(scope: PlantScope, page: PageQuery): Promise<Page<Invite>> {
  return pageOf(openInvites(scope), BY_ADDRESS, page);
}

export async function lockInvite(scope: PlantScope, id: string): Promise<Invite> {
  return found<Invite>(await openInvites(scope).where({ id }).forNoKeyUpdate().first());
}
