import {
  changedFields,
  dayEnd,
  dayStart,
  groupBy,
  layersOf,
  type Question,
  QUESTION_LABELS,
  type QuestionVersion,
  type ReportQuery,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../../db/plantTransaction';
import { exportedCell } from '../../questions/exportBank';
import { type PlantNames, QUESTION_COLUMNS, VERSION_COLUMNS } from '../../questions/queries';

export interface QuestionChange extends QuestionVersion {
  /** A line for each thing that this version changed. */
  changes: string[];
}

/** A query for the versions `v` written in the range, of questions that are or just were in its layers. */
export function versionsWritten({ tx, zone }: PlantScope, query: ReportQuery): Knex.QueryBuilder {
  return tx('question_versions as v')
    .where('v.createdAt', '>=', dayStart(zone, query.from))
    .where('v.createdAt', '<', dayEnd(zone, query.to))
    .whereRaw(
      `v.layers || (select layers from question_versions where question_id = v.question_id and version = v.version - 1)
         && ?`,
      [[...layersOf(query)]],
    );
}

function describeChanges(before: Question | undefined, after: Question, names: PlantNames): string[] {
  if (!before) return ['New question'];
  const changes = changedFields(before, after).map((field) => {
    if (field === 'text') return `Reworded from “${before.text}”`;
    const [was, is] = [before, after].map(
      (version) => String(exportedCell(version, field, names) ?? '') || 'none',
    );
    return `${QUESTION_LABELS[field]}: ${is} (was ${was})`;
  });
  return changes.length > 0 ? changes : ['Saved with no change'];
}

export async function loadQuestionChanges(scope: PlantScope, query: ReportQuery): Promise<QuestionChange[]> {
  const { tx } = scope;
  const versions: QuestionVersion[] = await versionsWritten(scope, query)
    .join('questions as q', 'q.id', 'v.questionId')
    .select(tx.raw(VERSION_COLUMNS))
    .orderBy(['v.createdAt', 'q.position', 'v.version']);
  const replaced: Question[] = await tx('question_versions as v')
    .select(tx.raw(QUESTION_COLUMNS))
    .whereIn(
      ['v.questionId', 'v.version'],
      versionsWritten(scope, query).select(tx.raw('v.question_id, v.version - 1')),
    );
  const replacedOf = groupBy(replaced, ({ id }) => id);
  // Old versions may name areas and teams that are no longer active.
  const names = { areas: await tx('areas').orderBy('position'), teams: await tx('teams').orderBy('name') };
  return versions.map((after) => {
    const before = replacedOf.get(after.id)?.find(({ version }) => version === after.version - 1);
    return { ...after, changes: describeChanges(before, after, names) };
  });
}
