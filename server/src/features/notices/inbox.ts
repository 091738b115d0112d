import type { Notice, NoticesQuery, Page, ReadAllInput } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { NEWEST_FIRST, pageOf, type Positioned } from '../../db/paging';
import { found } from '../../db/sql';
import type { ActorScope, MemberContext } from '../../http/route';

const COLUMNS = ['id', 'position', 'kind', 'title', 'body', 'findingId', 'auditId', 'parts', 'at', 'readAt'];

const mine = ({ tx, actor }: ActorScope): Knex.QueryBuilder => tx('notices').where({ userId: actor.id });
const unreadOf = (scope: ActorScope): Knex.QueryBuilder => mine(scope).whereNull('readAt');

export function listNotices(scope: ActorScope, query: NoticesQuery): Promise<Page<Notice>> {
  const notices = query.unread ? unreadOf(scope) : mine(scope);
  return pageOf<Notice & Positioned>(notices.select(COLUMNS), NEWEST_FIRST, query);
}

export function countUnread(scope: ActorScope): Promise<{ count: number }> {
  return unreadOf(scope).count().first();
}

export async function markRead(context: MemberContext): Promise<Notice> {
  const { id, now } = context;
  await unreadOf(context).where({ id }).update({ readAt: now });
  return found(await mine(context).where({ id }).first(COLUMNS));
}

export async function markAllRead(scope: ActorScope, { upToId }: ReadAllInput): Promise<{ count: number }> {
  // Locked in the order in which mailing locks them.
  const seen = unreadOf(scope).select('id').orderBy('position').forNoKeyUpdate();
  if (upToId) {
    const { position } = found<Positioned>(await mine(scope).where({ id: upToId }).first('position'));
    seen.where('position', '<=', position);
  }
  await mine(scope).whereIn('id', seen).update({ readAt: scope.now });
  return countUnread(scope);
}
