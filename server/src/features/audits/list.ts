import {
  type AuditFilters,
  type AuditsQuery,
  earliestPeriodStart,
  field,
  type ListedAudit,
  type Page,
  type User,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { pageOf, type SortKey } from '../../db/paging';
import { areaNameOf, personNameOf } from '../../db/subselects';
import { AUDIT_COLUMNS } from './store';

type Reader = Pick<User, 'id' | 'role'>;

const UNASSIGNED = '(a.assignee_id is null and a.started_by is null)';

const LISTED_COLUMNS = `${AUDIT_COLUMNS}, a.person_id, ${personNameOf('a.person_id')} as person_name,
  ${areaNameOf('a.area_id')} as area_name,
  (select count(*) from findings where audit_id = a.id) as finding_count`;

/** A query for the API's ListedAudits, over `audits a`. */
export function selectAudits(tx: Knex): Knex.QueryBuilder<ListedAudit, ListedAudit[]> {
  return tx('audits as a').select(tx.raw(LISTED_COLUMNS));
}

/** Gives the filters as a function for `.modify()` on a query over `audits a`. An auditor gets only their own. */
export function auditConditions(
  reader: Reader,
  { from, to, layer, area, person, status, unassigned }: AuditFilters,
): (query: Knex.QueryBuilder) => void {
  return (query) => {
    query.whereNull('a.cancelledAt');
    if (reader.role !== 'admin') query.where('a.personId', reader.id);
    if (person) query.where('a.personId', person);
    if (unassigned !== undefined) query.whereRaw(unassigned ? UNASSIGNED : `not ${UNASSIGNED}`);
    if (layer) query.where('a.layer', layer);
    if (area) query.where('a.areaId', area);
    if (status) query.where('a.status', status);
    if (to) query.where('a.periodStart', '<=', to);
    if (from) query.where('a.periodEnd', '>=', from).where('a.periodStart', '>=', earliestPeriodStart(from));
  };
}

const BY_START: SortKey<ListedAudit>[] = [
  { column: 'a.period_start', key: 'periodStart', schema: field.date() },
  { column: 'a.window_start', key: 'windowStart', schema: field.instant() },
  { column: 'a.id', key: 'id', schema: field.id() },
];

export function listAudits(tx: Knex, reader: Reader, query: AuditsQuery): Promise<Page<ListedAudit>> {
  const direction = query.sort === 'oldest' ? 'asc' : 'desc';
  return pageOf(
    selectAudits(tx).modify(auditConditions(reader, query)),
    { direction, keys: BY_START },
    query,
  );
}
