import type { AuditFilters, FindingFilters } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { ActorScope } from '../../http/route';
import { auditConditions } from '../audits/list';
import { findingConditions } from '../findings/filters';

/** Counts no further than just past `limit`, so that a refusal is quick however much was asked for. */
export async function exceeds(tx: Knex, rows: Knex.QueryBuilder, limit: number): Promise<boolean> {
  return Boolean(await rows.offset(limit).first(tx.raw('1')));
}

export async function findingsExceed(
  scope: ActorScope,
  filters: FindingFilters,
  limit: number,
): Promise<boolean> {
  return exceeds(scope.tx, scope.tx('findings as f').modify(await findingConditions(scope, filters)), limit);
}

export function auditsExceed(
  { tx, actor }: ActorScope,
  filters: AuditFilters,
  limit: number,
): Promise<boolean> {
  return exceeds(tx, tx('audits as a').modify(auditConditions(actor, filters)), limit);
}
