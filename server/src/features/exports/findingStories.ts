import {
  type Answer,
  type Finding,
  groupBy,
  type NamedEvent,
  type Question,
  type Recheck,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../db/plantTransaction';
import { loadHistory } from '../findings/detail';
import { selectFindings } from '../findings/queries';
import { loadRechecks } from '../findings/rechecks';
import { LATEST_VERSIONS } from '../questions/queries';

export interface AnsweredFinding
  extends
    Finding,
    Pick<Question, 'expected' | 'min' | 'max' | 'unit'>,
    Pick<Answer, 'value' | 'note' | 'partNumber' | 'operatorName' | 'photoIds'> {
  /** The one that its question has today, as in the Pareto. */
  category: string | null;
}

/** A finding from its fail to whether the fix held. */
export interface FindingStory extends AnsweredFinding {
  events: NamedEvent[];
  recheck: Recheck | undefined;
}

/** A query over `findings f`, oldest first. */
export function selectAnsweredFindings(scope: PlantScope): Knex.QueryBuilder {
  const details = `n.value, n.note, n.part_number, n.operator_name, n.photo_ids, w.expected, w.min, w.max, w.unit,
    (select v.category from ${LATEST_VERSIONS} where q.id = f.question_id) as category`;
  return selectFindings(scope)
    .join('answers as n', 'n.id', 'f.answerId')
    .join('question_versions as w', { 'w.questionId': 'f.questionId', 'w.version': 'f.questionVersion' })
    .select(scope.tx.raw(details))
    .orderBy(['f.openedOn', 'f.number']);
}

export async function withStories(tx: Knex, findings: readonly AnsweredFinding[]): Promise<FindingStory[]> {
  const ids = findings.map(({ id }) => id);
  const eventsOf = groupBy(await loadHistory(tx, ids), ({ findingId }) => findingId);
  const rechecksOf = groupBy(await loadRechecks(tx, ids), ({ findingId }) => findingId);
  return findings.map((finding) => ({
    ...finding,
    events: eventsOf.get(finding.id) ?? [],
    recheck: rechecksOf.get(finding.id)?.[0],
  }));
}
