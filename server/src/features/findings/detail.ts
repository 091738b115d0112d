import { type Answer, type FindingDetail, mayReadAudit, type NamedEvent } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { found, sql } from '../../db/sql';
import { personNameOf } from '../../db/subselects';
import type { ActorScope } from '../../http/route';
import { ANSWER_COLUMNS } from '../audits/queries';
import { loadAnsweredVersions } from '../questions/queries';
import { loadFinding } from './queries';
import { loadRechecks } from './rechecks';

const ownerIn = (column: string): string =>
  `case when e.kind = 'owner' then ${personNameOf(`${column}::uuid`)} end`;

/** The events of some findings, in the order in which they were recorded. */
export function loadHistory(tx: Knex, findingIds: readonly string[]): Promise<NamedEvent[]> {
  return sql(
    tx,
    `select e.id, e.finding_id, e.kind, e."from", e."to", e.old_value, e.new_value, e.note, e.by_user_id, e.at,
       ${personNameOf('e.by_user_id')} as by_name, ${ownerIn('e.old_value')} as old_name, ${ownerIn('e.new_value')} as new_name
     from finding_events e where e.finding_id = any(:findingIds) order by e.position`,
    { findingIds },
  );
}

async function loadRecheck(tx: Knex, id: string): Promise<FindingDetail['recheck']> {
  const [recheck] = await loadRechecks(tx, [id]);
  if (!recheck) return null;
  const [number = null] = await tx('findings').where('id', recheck.failedFindingId).pluck('number');
  return { ...recheck, failedFindingNumber: number };
}

export async function loadFindingDetail(
  scope: Pick<ActorScope, 'tx' | 'today' | 'actor'>,
  id: string,
): Promise<FindingDetail> {
  const { tx, actor } = scope;
  const finding = await loadFinding(scope, id);
  const [question] = await loadAnsweredVersions(tx, [finding]);
  const [answer] = await sql<Answer>(tx, `select ${ANSWER_COLUMNS} from answers where id = :id`, {
    id: finding.answerId,
  });
  const audit = await tx('audits')
    .where('id', finding.auditId)
    .first('assigneeId', 'startedBy', 'completedBy');
  return {
    ...finding,
    question: found(question),
    answer: found(answer),
    events: await loadHistory(tx, [id]),
    recheck: await loadRecheck(tx, id),
    auditReadable: mayReadAudit(actor, audit),
  };
}
