import { hash, randomUUID } from 'node:crypto';
import {
  accessEndsAt,
  byId,
  type Draw,
  type JudgedQuestion,
  noChanges,
  type StoredAnswer,
  type StoredFinding,
  type SyncBatch,
  type SyncItem,
  toInstant,
  unique,
  versionKey,
} from '@tierwalk/domain';
import { camelKeys } from '../../db/names';
import { found, lookUp, prepared } from '../../db/sql';
import type { ActorScope } from '../../http/route';
import { ANSWER_COLUMNS } from '../audits/queries';
import { lockAudits } from '../audits/store';

type OfAudit<Row> = Row & { auditId: string };

const ofAudits = (table: string, lock?: string): string => lookUp(table, 'audit_id', ':auditIds', lock);

const loadRecords = prepared<Record<'draws' | 'answers' | 'findings' | 'questions', object[]>>(
  'sync_records',
  `select
     (select coalesce(json_agg(d), '[]') from (
        select id, audit_id, question_ids, versions from ${ofAudits('draws')} draws
        order by position) d) as draws,
     (select coalesce(json_agg(a), '[]') from (
        select ${ANSWER_COLUMNS}, answered_on, is_current, fingerprint
        from (${ofAudits('answers')} union all
          select * from ${lookUp('answers', 'id', ':clientIds')} reused where audit_id <> all(:auditIds)) answers
        order by answered_at) a) as answers,
     (select coalesce(json_agg(f), '[]') from (
        select id, audit_id, question_id, answer_id, severity, owner_id, due_date, status, opened_at, opened_on, contained_at
        from ${ofAudits('findings', 'for no key update')} findings order by number) f) as findings,
     (select coalesce(json_agg(v), '[]') from (
        select question_id as id, version, text, answer_type, expected, min, max, allow_na, severity
        from ${lookUp('question_versions', 'question_id', ':questionIds')} versions
        where version = any(:versions)) v) as questions`,
);

/** Locks the audits that some items name and reads all that they are judged against, in two statements. */
export async function loadBatch(
  { tx, actor, plant, zone, now }: ActorScope,
  items: readonly SyncItem[],
): Promise<SyncBatch> {
  const auditIds = unique(items.map(({ auditId }) => auditId));
  const given = items.filter((item) => item.kind === 'answer');
  const [audits, [row]] = await Promise.all([
    lockAudits(tx, auditIds),
    // A statement of its own, so that it sees what the lock's last holder wrote.
    loadRecords(tx, {
      auditIds,
      clientIds: unique(given.map(({ clientId }) => clientId)),
      questionIds: unique(given.map(({ questionId }) => questionId)),
      versions: unique(given.map(({ questionVersion }) => questionVersion)),
    }),
  ]);
  const records = found(row);
  const draws = records.draws.map(camelKeys<OfAudit<Draw>>);
  const findings = records.findings.map(camelKeys<OfAudit<StoredFinding>>);
  const questions = records.questions.map(camelKeys<JudgedQuestion>);
  const answers = records.answers.map(camelKeys<StoredAnswer>).map((answer) => ({
    ...answer,
    answeredAt: toInstant(answer.answeredAt),
    receivedAt: toInstant(answer.receivedAt),
  }));

  const ledgers = audits.map((audit) => {
    const own = ({ auditId }: { auditId: string }): boolean => auditId === audit.id;
    return [
      audit.id,
      { audit, draws: draws.filter(own), answers: answers.filter(own), findings: findings.filter(own) },
    ] as const;
  });
  return {
    actor,
    now,
    accessEndsAt: accessEndsAt(plant),
    auditorsMayExcuse: plant.auditorsMayExcuse,
    ledgers: new Map(ledgers),
    questions: new Map(questions.map((question) => [versionKey(question.id, question.version), question])),
    answers: byId(answers),
    changes: noChanges(),
    dateAt: (instant) => zone.wallTimeAt(instant).date,
    newId: randomUUID,
    digest: (text) => hash('sha1', text, 'base64url'),
  };
}
