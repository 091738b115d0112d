import {
  AUDIT_STATUS_LABELS,
  type AuditFilters,
  type ListedAudit,
  secondsTaken,
  shiftNameOf,
} from '@tierwalk/domain';
import { inBatches } from '../../../db/batches';
import { type SheetColumn, yesOrNo } from '../../../sheets/sheetDownload';
import type { PlantZone } from '../../../time/zone';
import { auditConditions, selectAudits } from '../../audits/list';
import { auditsExceed } from '../counts';
import { dateColumn, ROWS_PER_BATCH, type Sheet, timeColumn } from './sheet';

type CountedAudit = ListedAudit & { askedCount: number | null; answerCount: number };
export type AuditSlot = Pick<ListedAudit, 'layer' | 'areaName' | 'periodKey' | 'periodStart'>;

/** Over `audits a`. */
export const OLDEST_FIRST = ['a.periodStart', 'a.windowStart', 'a.id'];

/** Which audit a row belongs to. */
export function slotColumns<Row>(auditOf: (row: Row) => AuditSlot): SheetColumn<Row>[] {
  return [
    dateColumn('Period start', (row) => auditOf(row).periodStart),
    { title: 'Layer', width: 7, value: (row) => auditOf(row).layer },
    { title: 'Area', width: 22, value: (row) => auditOf(row).areaName },
    { title: 'Shift', width: 12, value: (row) => shiftNameOf(auditOf(row)) },
  ];
}

const columns = (zone: PlantZone): SheetColumn<CountedAudit>[] => [
  ...slotColumns<CountedAudit>((audit) => audit),
  { title: 'Status', width: 12, value: ({ status }) => AUDIT_STATUS_LABELS[status] },
  { title: 'Auditor', width: 22, value: ({ personName }) => personName },
  timeColumn(zone, 'Window opens', ({ windowStart }) => windowStart),
  timeColumn(zone, 'Window ends', ({ windowEnd }) => windowEnd),
  timeColumn(zone, 'Started', ({ startedAt }) => startedAt),
  timeColumn(zone, 'Submitted', ({ completedAt }) => completedAt),
  { title: 'Seconds taken', value: secondsTaken },
  { title: 'Questions', width: 11, value: ({ askedCount }) => askedCount },
  { title: 'Answers', width: 11, value: ({ answerCount }) => answerCount },
  { title: 'Findings', width: 11, value: ({ findingCount }) => findingCount },
  { title: 'Synced late', width: 12, value: ({ syncedLate }) => yesOrNo(syncedLate) },
  {
    title: 'Excuse',
    width: 40,
    value: ({ status, excuseReason }) => (status === 'excused' ? excuseReason : null),
  },
  { title: 'Audit ID', width: 38, value: ({ id }) => id },
];

const COUNTS = `(select cardinality(question_ids) from draws where id = a.draw_id) as asked_count,
  (select count(*) from answers where audit_id = a.id and is_current) as answer_count`;

export const auditsSheet: Sheet<AuditFilters, CountedAudit> = {
  exceeds: auditsExceed,
  read: async ({ tx, actor, zone }, filters) => {
    const audits = selectAudits(tx).select(tx.raw(COUNTS)).modify(auditConditions(actor, filters));
    return { columns: columns(zone), batches: inBatches(tx, audits.orderBy(OLDEST_FIRST), ROWS_PER_BATCH) };
  },
};
