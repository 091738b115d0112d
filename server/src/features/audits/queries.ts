import {
  type Answer,
  type Audit,
  groupBy,
  isUnfinished,
  type KnownFinding,
  type Question,
  type WalkableAudit,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { sql } from '../../db/sql';
import { questionTextOf } from '../../db/subselects';
import { QUESTION_COLUMNS } from '../questions/queries';

/** SQL for the API's Answer, from `answers`. */
export const ANSWER_COLUMNS = `
  answers.id, answers.id as client_id, answers.audit_id, answers.question_id, answers.question_version,
  ${questionTextOf('answers')} as question_text,
  answers.value, answers.result, answers.part_number, answers.operator_name, answers.note, answers.photo_ids,
  answers.answered_at, answers.answered_by, answers.received_at, answers.finding_id`;

/** Adds to each audit the questions of its draw, their current answers and their unclosed findings. */
export async function withQuestionsAndAnswers<A extends Audit>(
  tx: Knex,
  audits: readonly A[],
): Promise<(A & WalkableAudit)[]> {
  const drawn = audits.filter(({ drawId }) => drawId);
  const [questions, answers, findings] = await Promise.all([
    sql<Question & { auditId: string }>(
      tx,
      `select d.audit_id, ${QUESTION_COLUMNS}
     from draws d, unnest(d.question_ids, d.versions) with ordinality as asked (question_id, version, place)
     join question_versions v using (question_id, version)
     where d.id = any(:drawIds) order by asked.place`,
      { drawIds: drawn.map(({ drawId }) => drawId) },
    ),
    sql<Answer>(
      tx,
      `select ${ANSWER_COLUMNS} from answers where audit_id = any(:auditIds) and is_current order by answered_at`,
      { auditIds: drawn.map(({ id }) => id) },
    ),
    sql<KnownFinding & { askedIn: string }>(
      tx,
      `select d.audit_id as asked_in, f.id, f.number, f.audit_id, f.question_id, f.status, f.owner_id, f.due_date
     from draws d join audits a on a.id = d.audit_id
     join findings f on f.area_id = a.area_id and f.question_id = any(d.question_ids) and f.status <> 'closed'
     where d.id = any(:drawIds) order by f.number`,
      { drawIds: drawn.filter(({ status }) => isUnfinished(status)).map(({ drawId }) => drawId) },
    ),
  ]);
  const findingsOf = groupBy(findings, ({ askedIn }) => askedIn);
  const questionsOf = groupBy(questions, ({ auditId }) => auditId);
  const answersOf = groupBy(answers, ({ auditId }) => auditId);
  return audits.map((audit) => ({
    ...audit,
    questions: questionsOf.get(audit.id)?.map(({ auditId, ...question }) => question) ?? [],
    answers: answersOf.get(audit.id) ?? [],
    unclosedFindings: findingsOf.get(audit.id)?.map(({ askedIn, ...finding }) => finding) ?? [],
  }));
}
