import type { User } from '../api/accounts';
import type { Answer } from '../api/answers';
import type { AuditRecord } from '../api/auditRecords';
import type { Audit } from '../api/audits';
import type { Finding } from '../api/findings';
import type { Question } from '../api/questions';
import { groupBy } from '../collections';
import { describeDate, describeMonth } from '../time/dateWords';
import { timeBetween } from '../time/instants';

export function mayReadAudit(
  user: Pick<User, 'id' | 'role'>,
  { assigneeId, startedBy, completedBy }: Pick<Audit, 'assigneeId' | 'startedBy' | 'completedBy'>,
): boolean {
  return user.role === 'admin' || [assigneeId, startedBy, completedBy].includes(user.id);
}

export function isAnswerTo(answer: Answer, { id, version }: Pick<Question, 'id' | 'version'>): boolean {
  return answer.questionId === id && answer.questionVersion === version;
}

export interface RecordLine {
  /** As it was worded when it was answered. */
  question: Question;
  answer: Answer | undefined;
  revisions: Answer[];
  findings: Finding[];
}

/** A record question by question, in the order asked. */
export function recordLines(record: AuditRecord): RecordLine[] {
  const versionsOf = groupBy([...record.questions, ...record.otherQuestions], ({ id }) => id);
  return Array.from(versionsOf, ([id, versions]) => {
    const own = ({ questionId }: { questionId: string }): boolean => questionId === id;
    const answer = record.answers.find(own);
    return {
      question: versions.find((version) => answer && isAnswerTo(answer, version)) ?? versions[0],
      answer,
      revisions: record.revisions.filter(own),
      findings: record.findings.filter(own),
    };
  });
}

/** The name that an L1 audit's shift had at the time. */
export function shiftNameOf({ layer, periodKey }: Pick<Audit, 'layer' | 'periodKey'>): string | null {
  return layer === 'L1' ? periodKey.slice(periodKey.indexOf('#') + 1) : null;
}

/** "3 Nov 2026 · Day", "Week 45, 2026" or "Nov 2026". */
export function describePeriod({
  layer,
  periodKey,
  periodStart,
}: Pick<Audit, 'layer' | 'periodKey' | 'periodStart'>): string {
  if (layer === 'L2') return `Week ${Number(periodKey.slice(-2))}, ${periodKey.slice(0, 4)}`;
  return layer === 'L3'
    ? describeMonth(periodStart)
    : `${describeDate(periodStart)} · ${shiftNameOf({ layer, periodKey })}`;
}

type Timed = Pick<Audit, 'startedAt' | 'completedAt'>;

/** From the first answer to Submit. Null until it is submitted. */
export function secondsTaken({ startedAt, completedAt }: Timed): number | null {
  return startedAt && completedAt
    ? Math.max(0, Math.round(timeBetween(startedAt, completedAt) / 1000))
    : null;
}

/** "40 s", "6 min", "2 h 5 min". */
export function describeTimeTaken(audit: Timed): string | null {
  const seconds = secondsTaken(audit);
  if (seconds === null) return null;
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
