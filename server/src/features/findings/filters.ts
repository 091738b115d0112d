import { type FindingFilters, findingNumberIn } from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../db/plantTransaction';
import { found, sql } from '../../db/sql';
import { LATEST_VERSIONS } from '../questions/queries';

/** SQL over `findings f`. `OVERDUE` binds today's date. */
export const UNCLOSED = `f.status <> 'closed'`;
export const OVERDUE = `(${UNCLOSED} and f.due_date < ?)`;

/**
 * Over `findings f`: its fail is still the audit's answer. Such findings are the current fails, one for one,
 * and far fewer to read than the answers.
 */
export const FAIL_STANDS = 'not exists (select from answers where id = f.answer_id and not is_current)';

type Condition = (query: Knex.QueryBuilder) => void;

// Ids are looked up first, in the small tables, so that PostgreSQL knows how rare a match is when it picks an index.
async function matching(tx: Knex, search: string): Promise<Condition> {
  const [ids] = await sql<Record<'questions' | 'areas' | 'owners', string[]>>(
    tx,
    `select array(select distinct question_id from question_versions where text ilike all(:words)) as questions,
       array(select id from areas where name ilike all(:words)) as areas,
       array(select id from users where display_name ilike all(:words)) as owners`,
    { words: search.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`) },
  );
  return (query) =>
    query.whereRaw(
      '(f.number = :number or f.question_id = any(:questions) or f.area_id = any(:areas) or f.owner_id = any(:owners))',
      { ...found(ids), number: findingNumberIn(search) },
    );
}

/** What the `category` filter can be set to. */
export async function listCategories(tx: Knex): Promise<string[]> {
  const rows = await sql<{ category: string }>(
    tx,
    `select distinct v.category from ${LATEST_VERSIONS} where v.category is not null order by 1`,
  );
  return rows.map(({ category }) => category);
}

async function inCategory(tx: Knex, category: string): Promise<Condition> {
  const questions = await sql<{ id: string }>(
    tx,
    `select q.id from ${LATEST_VERSIONS} where v.category = :category`,
    { category },
  );
  return (query) => query.whereRaw('f.question_id = any(?)', [questions.map(({ id }) => id)]);
}

/** Gives the filters as a function for `.modify()` on a query over `findings f`. */
export async function findingConditions(
  { tx, today }: Pick<PlantScope, 'tx' | 'today'>,
  filters: FindingFilters,
): Promise<Condition> {
  const { status, overdue, from, to, q, category, severity, layer, cause } = filters;
  const equal = {
    ownerId: filters.owner,
    areaId: filters.area,
    questionId: filters.question,
    severity,
    layer,
    cause,
  };
  const searched = q ? await matching(tx, q) : undefined;
  const categorised = category ? await inCategory(tx, category) : undefined;
  return (query) => {
    for (const [column, value] of Object.entries(equal)) if (value) query.where(`f.${column}`, value);
    if (status === 'unclosed') query.whereRaw(UNCLOSED);
    else if (status && status !== 'all') query.where('f.status', status);
    if (overdue !== undefined) query.whereRaw(overdue ? OVERDUE : `not ${OVERDUE}`, [today]);
    if (filters.standing) query.whereRaw(FAIL_STANDS);
    if (from) query.where('f.openedOn', '>=', from);
    if (to) query.where('f.openedOn', '<=', to);
    searched?.(query);
    categorised?.(query);
  };
}
