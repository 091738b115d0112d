import type { Answer } from '../api/answers';
import type { AuditRecord } from '../api/auditRecords';
import type { Instant } from '../time/instants';
import { dotted } from '../words';
import { describeTimeTaken, recordLines } from './auditRecords';

/** Gives who did something and when, as "Day supervisor · 6 Nov 07:42". Either may be left out. */
export type Sign = (at: Instant | null, userId?: string | null) => string;

export function signerOf({ names }: AuditRecord, formatTime: (at: Instant) => string): Sign {
  return (at, userId) => dotted(userId && names[userId], at && formatTime(at));
}

/** By their labels. Those that do not apply are empty. */
export function recordFacts(record: AuditRecord, sign: Sign): Record<string, string | null> {
  const unlessAuditor = (id: string | null): string | null => (id === record.personId ? null : id);
  return {
    Auditor: record.personName ?? 'Unassigned',
    Answered: record.drawId && `${record.answers.length} of ${recordLines(record).length}`,
    'Window opens': sign(record.windowStart),
    'Window ends': sign(record.windowEnd),
    Started: sign(record.startedAt, unlessAuditor(record.startedBy)),
    Submitted: sign(record.completedAt),
    'Time taken': describeTimeTaken(record),
    'Assigned to': sign(null, unlessAuditor(record.assigneeId)),
  };
}

export interface RecordRemark {
  kind: 'cancelled' | 'handed' | 'excused' | 'late';
  title?: string;
  message: string;
}

/** Whatever a reader would otherwise have to ask about. */
export function recordRemarks(record: AuditRecord, sign: Sign): RecordRemark[] {
  const { excusedAt, handedAt, handedFrom } = record;
  const remarks: RecordRemark[] = [];
  if (record.cancelledAt) {
    const message = 'This audit is no longer planned, so it counts as neither done nor missed.';
    remarks.push({ kind: 'cancelled', message });
  }
  if (handedAt) {
    const title = handedFrom ? `Handed over from ${record.names[handedFrom]}` : 'Handed over';
    remarks.push({ kind: 'handed', title, message: `By ${sign(handedAt, record.handedBy)}` });
  }
  if (excusedAt) {
    const voided = record.startedAt ? '. It was started all the same, so the excuse no longer counts.' : '';
    const message = `By ${sign(excusedAt, record.excusedBy)}${voided}`;
    remarks.push({ kind: 'excused', title: `Excused: ${record.excuseReason}`, message });
  }
  if (record.syncedLate) {
    const message = 'It was submitted inside its window, and reached the server after the window ended.';
    remarks.push({ kind: 'late', message });
  }
  return remarks;
}

/** Why an answer is on record though it is not the current one. */
export function describeRevision(revision: Answer, current: Answer | undefined): string {
  return current && revision.answeredAt <= current.answeredAt
    ? 'Before it was corrected'
    : 'Sent after Submit';
}
