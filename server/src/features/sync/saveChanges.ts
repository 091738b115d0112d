import { type BatchChanges, unique } from '@tierwalk/domain';
import type { PlantScope } from '../../db/plantTransaction';
import { prepared, recordset, sql } from '../../db/sql';
import { UPDATE_AUDITS } from '../audits/store';
import { recordEvents } from '../findings/events';

// It reads the answers under their names in code, which spares the busiest statement a copy of each.
const INSERT_ANSWERS = `
   insert into answers (id, audit_id, question_id, question_version, value, result, is_current, answered_at, answered_on,
     answered_by, received_at, finding_id, part_number, operator_name, note, photo_ids, fingerprint, layer)
   select given.*, :layers::jsonb ->> "auditId"::text from json_to_recordset(:answers) as given (
     id uuid, "auditId" uuid, "questionId" uuid, "questionVersion" integer, value text, result text, "isCurrent" boolean,
     "answeredAt" timestamptz, "answeredOn" date, "answeredBy" uuid, "receivedAt" timestamptz, "findingId" uuid,
     "partNumber" text, "operatorName" text, note text, "photoIds" uuid[], fingerprint text)`;

const storeWalks = prepared('store_walks', `with stored as (${INSERT_ANSWERS}) ${UPDATE_AUDITS}`);

// The owner is the first who is active of: the one asked for, the area's, the plant's admins.
const openFindings = prepared(
  'open_findings',
  `with numbered as (
     insert into finding_numbers as n (last_number) values (:count)
     on conflict (plant_id) do update set last_number = n.last_number + excluded.last_number
     returning last_number - :count as before)
   insert into findings (id, number, audit_id, answer_id, question_id, question_version, area_id, layer, severity,
     due_date, status, opened_at, opened_on, contained_at, owner_id)
   select f.id, numbered.before + f.ordinality, a.audit_id, a.id, a.question_id, a.question_version, a.area_id, a.layer,
     f.severity, f.due_date, f.status, f.opened_at, f.opened_on, f.contained_at,
     coalesce(
       (select id from users where id = f.owner_id and active),
       (select u.id from areas join users u on u.id = areas.owner_user_id where areas.id = a.area_id and u.active),
       (select id from users where role = 'admin' order by active desc, created_at limit 1))
   from numbered, json_populate_recordset(null::findings, :findings) with ordinality f, lateral (
     select answers.*, (select area_id from audits where id = answers.audit_id)
     from answers where id = f.answer_id limit 1) a`,
);

const CHANGE_FINDINGS = `
  update findings f set answer_id = given.answer_id, status = given.status, contained_at = given.contained_at
  from json_populate_recordset(null::findings, :findings) given where f.id = given.id and f.id = any(:ids)`;

/** Stores a batch's changes with one statement for each kind of change, sent together. */
export async function saveChanges(scope: PlantScope, changes: BatchChanges): Promise<void> {
  const { tx } = scope;
  const { answers, replacedAnswerIds, openedFindings: opened } = changes;
  const audits = [...changes.audits];
  const changed = [...changes.changedFindings];
  const layers = Object.fromEntries(audits.map(({ id, layer }) => [id, layer]));

  if (replacedAnswerIds.length > 0)
    await tx('answers').whereIn('id', replacedAnswerIds).update({ isCurrent: false });
  await Promise.all([
    audits.length > 0 &&
      storeWalks(tx, {
        answers: JSON.stringify(answers),
        layers,
        audits: recordset(audits),
        answeredIds: unique(answers.map(({ auditId }) => auditId)),
      }),
    // Last, because numbering findings holds a lock that the whole plant shares until the commit.
    opened.length > 0 && openFindings(tx, { count: opened.length, findings: recordset(opened) }),
    changed.length > 0 &&
      sql(tx, CHANGE_FINDINGS, { findings: recordset(changed), ids: changed.map(({ id }) => id) }),
    recordEvents(scope, changes.events),
  ]);
}
