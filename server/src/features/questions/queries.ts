import type { Answer, Question, QuestionPage, QuestionsQuery, QuestionVersion } from '@tierwalk/domain';
import type { Knex } from 'knex';
import * as yup from 'yup';
import { type Order, pageOf } from '../../db/paging';
import { found, sql } from '../../db/sql';
import { personNameOf } from '../../db/subselects';

/** SQL for the API's Question, from `question_versions v`. */
export const QUESTION_COLUMNS = `
  v.question_id as id, v.plant_id, v.version, v.text, v.answer_type, v.expected, v.min, v.max, v.unit, v.severity,
  v.alert_team_ids, v.area_ids, v.layers, v.active, v.category, v.guidance, v.reaction_plan, v.allow_na,
  v.always_ask, v.always_ask_until, v.reference`;

/** The same for the API's QuestionVersion. */
export const VERSION_COLUMNS = `${QUESTION_COLUMNS}, v.created_at, ${personNameOf('v.created_by')} as created_by_name`;

/** SQL for each question `q` at its latest version `v`. */
export const LATEST_VERSIONS =
  'questions q join question_versions v on v.question_id = q.id and v.version = q.version';

type Placed = Question & { position: number };

const AS_WRITTEN: Order<Placed> = {
  direction: 'asc',
  keys: [
    {
      column: 'q.position',
      key: 'position',
      schema: yup.number().integer().min(0).max(Number.MAX_SAFE_INTEGER),
    },
  ],
};

const latest = (tx: Knex): Knex.QueryBuilder => tx.fromRaw(LATEST_VERSIONS);

export async function listQuestions(
  tx: Knex,
  { layer, area, active, q, ...paging }: QuestionsQuery,
): Promise<QuestionPage> {
  const matching = latest(tx);
  if (layer) matching.whereRaw('? = any(v.layers)', [layer]);
  if (area) matching.whereRaw('? = any(v.area_ids)', [area]);
  if (active !== undefined) matching.where('v.active', active);
  for (const word of q?.split(/\s+/) ?? [])
    matching.whereRaw(`strpos(lower(concat_ws(' ', v.text, v.category, v.reference)), lower(?)) > 0`, [word]);

  const [{ total }] = await matching.clone().count({ total: '*' });
  const { items, next } = await pageOf(
    matching.select(tx.raw(QUESTION_COLUMNS), 'q.position'),
    AS_WRITTEN,
    paging,
  );
  return { items: items.map(({ position, ...question }) => question), next, total };
}

/** The whole bank, or the questions with these ids, in the order of writing. */
export async function loadQuestions(tx: Knex, ids?: string[]): Promise<Question[]> {
  const questions = latest(tx).select(tx.raw(QUESTION_COLUMNS)).orderBy('q.position');
  return ids ? questions.whereRaw('q.id = any(?)', [ids]) : questions;
}

export async function loadQuestion(tx: Knex, id: string): Promise<Question> {
  const [question] = await loadQuestions(tx, [id]);
  return found(question);
}

export async function loadVersions(tx: Knex, id: string): Promise<QuestionVersion[]> {
  const versions = await sql<QuestionVersion>(
    tx,
    `select ${VERSION_COLUMNS} from question_versions v where v.question_id = :id order by v.version desc`,
    { id },
  );
  found(versions[0]);
  return versions;
}

/** Questions as they were worded for some answers. */
export async function loadAnsweredVersions(
  tx: Knex,
  answers: readonly Pick<Answer, 'questionId' | 'questionVersion'>[],
): Promise<Question[]> {
  if (answers.length === 0) return [];
  const versions = answers.map(({ questionId, questionVersion }) => [questionId, questionVersion]);
  return tx('question_versions as v')
    .select(tx.raw(QUESTION_COLUMNS))
    .whereIn(['v.questionId', 'v.version'], versions);
}

export interface Named {
  id: string;
  name: string;
}

/** The active areas and teams, which spreadsheets call by name. */
export interface PlantNames {
  areas: Named[];
  teams: Named[];
}

export async function loadPlantNames(tx: Knex): Promise<PlantNames> {
  return {
    areas: await tx('areas').select('id', 'name').where({ active: true }).orderBy('position'),
    teams: await tx('teams').select('id', 'name').where({ active: true }).orderBy('name'),
  };
}
