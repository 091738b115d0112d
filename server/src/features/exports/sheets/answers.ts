import {
  type Answer,
  type AuditFilters,
  CHOICE_LABELS,
  describeExpected,
  describeValue,
  findingLabel,
  groupBy,
  type Question,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import { inBatches } from '../../../db/batches';
import { found, sql } from '../../../db/sql';
import { areaNameOf } from '../../../db/subselects';
import { nameOf } from '../../../db/userColumns';
import type { SheetColumn, SheetValue } from '../../../sheets/sheetDownload';
import type { PlantZone } from '../../../time/zone';
import { auditConditions } from '../../audits/list';
import { type Named, QUESTION_COLUMNS } from '../../questions/queries';
import { exceeds } from '../counts';
import { type AuditSlot, OLDEST_FIRST, slotColumns } from './audits';
import { type Sheet, timeColumn } from './sheet';

type Given = Omit<
  Answer,
  'id' | 'clientId' | 'auditId' | 'questionText' | 'photoIds' | 'receivedAt' | 'findingId'
> & {
  photos: number;
  finding: number | null;
};
type AnsweredAudit = AuditSlot & { id: string; answers: Given[] | null };

interface AnswerRow {
  audit: AnsweredAudit;
  answer: Given;
  /** As it was worded then. */
  question: Question;
}

const AUDITS_PER_BATCH = 40;

// A year has half a million answers. So an audit's arrive as one JSON value, and names and wordings are read once.
const ANSWERED_AUDIT = `a.id, a.layer, a.period_key, a.period_start,
  ${areaNameOf('a.area_id')} as area_name,
  (select json_agg(given) from (
    select question_id as "questionId", question_version as "questionVersion", value, result, note,
      part_number as "partNumber", operator_name as "operatorName", cardinality(photo_ids) as photos,
      to_char(answered_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "answeredAt",
      answered_by as "answeredBy",
      case when finding_id is not null then (select number from findings where id = finding_id) end as finding
    from answers where audit_id = a.id and is_current order by answered_at) given) as answers`;

/** A reading is a number, for charts, unless it has more digits than a spreadsheet keeps. */
function valueCell({ answer: { value } }: AnswerRow): SheetValue {
  return /^-?[\d.]{1,15}$/.test(value) ? Number(value) : describeValue({ unit: null }, value);
}

const columns = (zone: PlantZone, names: Map<string, string>): SheetColumn<AnswerRow>[] => [
  ...slotColumns<AnswerRow>(({ audit }) => audit),
  { title: 'Question', width: 60, value: ({ question }) => question.text },
  { title: 'Version', width: 9, value: ({ question }) => question.version },
  { title: 'Category', value: ({ question }) => question.category },
  { title: 'Expected', value: ({ question }) => describeExpected(question) },
  { title: 'Answer', width: 10, value: valueCell },
  { title: 'Result', width: 8, value: ({ answer }) => CHOICE_LABELS[answer.result] },
  timeColumn(zone, 'Answered', ({ answer }) => answer.answeredAt),
  { title: 'Answered by', width: 22, value: ({ answer }) => found(names.get(answer.answeredBy)) },
  { title: 'Note', width: 40, value: ({ answer }) => answer.note },
  { title: 'Part number', value: ({ answer }) => answer.partNumber },
  { title: 'Operator', value: ({ answer }) => answer.operatorName },
  { title: 'Photos', width: 8, value: ({ answer }) => answer.photos },
  { title: 'Finding', width: 10, value: ({ answer }) => answer.finding && findingLabel(answer.finding) },
  { title: 'Audit ID', width: 38, value: ({ audit }) => audit.id },
];

async function* answerRows(tx: Knex.Transaction, audits: Knex.QueryBuilder): AsyncGenerator<AnswerRow[]> {
  const wordings = await sql<Question>(tx, `select ${QUESTION_COLUMNS} from question_versions v`);
  const versionsOf = groupBy(wordings, ({ id }) => id);
  const asked = ({ questionId, questionVersion }: Given): Question =>
    found(versionsOf.get(questionId)?.find(({ version }) => version === questionVersion));

  for await (const batch of inBatches<AnsweredAudit>(tx, audits, AUDITS_PER_BATCH))
    yield batch.flatMap(
      (audit) => audit.answers?.map((answer) => ({ audit, answer, question: asked(answer) })) ?? [],
    );
}

/** The current answers of the audits that the filters choose. */
export const answersSheet: Sheet<AuditFilters, AnswerRow> = {
  exceeds: ({ tx, actor }, filters, limit) => {
    const answers = tx('audits as a').join('answers as n', 'n.auditId', 'a.id').where('n.isCurrent', true);
    return exceeds(tx, answers.modify(auditConditions(actor, filters)), limit);
  },
  read: async ({ tx, actor, zone }, filters) => {
    const people = await sql<Named>(tx, `select id, ${nameOf('users')} as name from users`);
    const audits = tx('audits as a').select(tx.raw(ANSWERED_AUDIT)).modify(auditConditions(actor, filters));
    return {
      columns: columns(zone, new Map(people.map(({ id, name }) => [id, name]))),
      batches: answerRows(tx, audits.orderBy(OLDEST_FIRST)),
    };
  },
};
