import {
  field,
  type Finding,
  type FindingCounts,
  type FindingFilters,
  type FindingsQuery,
  type Page,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import * as yup from 'yup';
import { type Order, pageOf, type SortKey } from '../../db/paging';
import type { PlantScope } from '../../db/plantTransaction';
import { found } from '../../db/sql';
import { areaNameOf, personNameOf, questionTextOf } from '../../db/subselects';
import { findingConditions, OVERDUE, UNCLOSED } from './filters';

type Scope = Pick<PlantScope, 'tx' | 'today'>;

const FINDING_COLUMNS = `
  f.id, f.plant_id, f.number, f.audit_id, f.answer_id, f.question_id, f.question_version, f.area_id, f.layer,
  f.severity, f.owner_id, f.due_date, f.status, f.opened_at, f.opened_on, f.contained_at, f.closed_at, f.cause,
  f.after_photo_id, ${OVERDUE} as overdue, ${personNameOf('f.owner_id')} as owner_name,
  ${areaNameOf('f.area_id')} as area_name,
  ${questionTextOf('f')} as question_text,
  (select concat_ws(' ', (select value from answers where id = f.answer_id), unit) from question_versions
    where question_id = f.question_id and version = f.question_version and answer_type = 'number') as reading`;

/** A query for the API's Findings, over `findings f`. */
export function selectFindings({ tx, today }: Scope): Knex.QueryBuilder<Finding, Finding[]> {
  return tx('findings as f').select(tx.raw(FINDING_COLUMNS, [today]));
}

export async function loadFinding(scope: Scope, id: string): Promise<Finding> {
  const [finding] = await selectFindings(scope).where('f.id', id);
  return found(finding);
}

const NUMBER: SortKey<Finding> = {
  column: 'f.number',
  key: 'number',
  schema: yup
    .number()
    .integer()
    .min(1)
    .max(2 ** 31 - 1),
};
const ORDERS: Record<FindingsQuery['sort'], Order<Finding>> = {
  newest: {
    direction: 'desc',
    keys: [{ column: 'f.opened_on', key: 'openedOn', schema: field.date() }, NUMBER],
  },
  due: { direction: 'asc', keys: [{ column: 'f.due_date', key: 'dueDate', schema: field.date() }, NUMBER] },
};

/** SQL that is always true, and lets PostgreSQL use the partial index on that date. */
const anyDate = (column: string): string => `${column} > '-infinity'`;

export async function listFindings(scope: Scope, query: FindingsQuery): Promise<Page<Finding>> {
  const conditions = await findingConditions(scope, query);
  const order = ORDERS[query.sort];
  return pageOf(
    selectFindings(scope)
      .modify(conditions)
      .whereRaw(anyDate(found(order.keys[0]).column)),
    order,
    query,
  );
}

/** Counts only unclosed findings, which stay few however long the plant's history is. */
export async function countFindings(
  scope: Scope,
  filters: FindingFilters,
  userId: string,
): Promise<FindingCounts> {
  const { tx, today } = scope;
  const counts = `count(*) as unclosed, count(*) filter (where f.owner_id = ?) as mine,
    count(*) filter (where ${OVERDUE}) as overdue`;
  return tx('findings as f')
    .whereRaw(UNCLOSED)
    .modify(await findingConditions(scope, filters))
    .first(tx.raw(counts, [userId, today]));
}
