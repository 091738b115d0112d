import { type Answer, type AuditRecord, isAnswerTo, mayReadAudit, Refusal } from '@tierwalk/domain';
import type { Knex } from 'knex';
import { found, sql } from '../../db/sql';
import { nameOf } from '../../db/userColumns';
import type { ActorScope } from '../../http/route';
import { selectFindings } from '../findings/queries';
import { loadAnsweredVersions } from '../questions/queries';
import { selectAudits } from './list';
import { ANSWER_COLUMNS, withQuestionsAndAnswers } from './queries';

async function loadNames(tx: Knex, ids: (string | null)[]): Promise<Record<string, string>> {
  const people = await sql<{ id: string; name: string }>(
    tx,
    `select id, ${nameOf('users')} as name from users where id = any(:ids)`,
    { ids },
  );
  return Object.fromEntries(people.map(({ id, name }) => [id, name]));
}

/** All that was recorded of one audit, for its auditor or an admin. */
export async function loadAuditRecord(
  scope: Pick<ActorScope, 'tx' | 'today' | 'actor'>,
  id: string,
): Promise<AuditRecord> {
  const { tx, actor } = scope;
  const listed = await selectAudits(tx).where('a.id', id);
  if (!mayReadAudit(actor, found(listed[0]))) throw new Refusal('not_your_audit');

  const audit = found((await withQuestionsAndAnswers(tx, listed))[0]);
  const revisions = await sql<Answer>(
    tx,
    `select ${ANSWER_COLUMNS} from answers where audit_id = :id and not is_current order by answered_at`,
    { id },
  );
  const given = [...audit.answers, ...revisions];
  const offDraw = given.filter((answer) => !audit.questions.some((question) => isAnswerTo(answer, question)));
  const { assigneeId, startedBy, completedBy, excusedBy, handedBy, handedFrom } = audit;
  const named = [assigneeId, startedBy, completedBy, excusedBy, handedBy, handedFrom];
  return {
    ...audit,
    revisions,
    otherQuestions: await loadAnsweredVersions(tx, offDraw),
    findings: await selectFindings(scope).where('f.auditId', id).orderBy('f.number'),
    names: await loadNames(tx, [...named, ...given.map(({ answeredBy }) => answeredBy)]),
  };
}
