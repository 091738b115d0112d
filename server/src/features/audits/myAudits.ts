import {
  type Audit,
  dayEnd,
  dayStart,
  field,
  type MyAuditsQuery,
  type Page,
  type WalkableAudit,
} from '@tierwalk/domain';
import { type Order, pageOf } from '../../db/paging';
import type { ActorScope } from '../../http/route';
import { withQuestionsAndAnswers } from './queries';
import { AUDIT_COLUMNS } from './store';

const BY_WINDOW: Order<Audit> = {
  direction: 'asc',
  keys: [
    { column: 'a.window_start', key: 'windowStart', schema: field.instant() },
    { column: 'a.id', key: 'id', schema: field.id() },
  ],
};

/** What a device holds for its user: their audits from today on, unless other dates are asked for. */
export async function listMyAudits(
  { tx, actor, zone, today }: ActorScope,
  { from, to, ...paging }: MyAuditsQuery,
): Promise<Page<WalkableAudit>> {
  const mine = tx('audits as a')
    .select(tx.raw(AUDIT_COLUMNS))
    // Whoever began a walk keeps it, even if the audit was given to another while they were offline.
    .whereRaw('? in (a.assignee_id, a.started_by)', [actor.id])
    .whereNull('a.cancelledAt')
    .where('a.windowEnd', '>', dayStart(zone, from ?? today));
  if (to) mine.where('a.windowStart', '<', dayEnd(zone, to));
  const { items, next } = await pageOf(mine, BY_WINDOW, paging);
  return { items: await withQuestionsAndAnswers(tx, items), next };
}
