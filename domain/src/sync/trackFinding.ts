import type { AnswerInput } from '../api/answers';
import type { FindingEvent } from '../api/findings';
import { defaultDueDate } from '../rules/findings';
import type { AuditLedger, JudgedQuestion, StoredAnswer, StoredFinding, SyncBatch } from './batch';

interface Revision {
  input: AnswerInput;
  question: JudgedQuestion;
  answer: StoredAnswer;
  /** The answer that was current when this one arrived. */
  previous: StoredAnswer | undefined;
}

function logEvent(
  batch: SyncBatch,
  finding: StoredFinding,
  answer: StoredAnswer,
  event: Partial<FindingEvent> & Pick<FindingEvent, 'kind'>,
): void {
  batch.changes.events.push({
    id: batch.newId(),
    findingId: finding.id,
    from: finding.status,
    to: finding.status,
    oldValue: null,
    newValue: null,
    note: answer.note ?? 'The check failed.',
    byUserId: answer.answeredBy,
    at: answer.answeredAt,
    ...event,
  });
}

function openFinding(
  batch: SyncBatch,
  ledger: AuditLedger,
  { input, question, answer }: Revision,
): StoredFinding {
  const finding: StoredFinding = {
    id: batch.newId(),
    questionId: question.id,
    answerId: answer.id,
    severity: question.severity,
    ownerId: input.ownerId ?? null,
    dueDate: input.dueDate ?? defaultDueDate(question.severity, answer.answeredOn),
    status: 'open',
    openedAt: answer.answeredAt,
    openedOn: answer.answeredOn,
    containedAt: null,
  };
  ledger.findings.push(finding);
  batch.changes.openedFindings.push(finding);
  logEvent(batch, finding, answer, { kind: 'opened', from: null });
  return finding;
}

function reviseFinding(
  batch: SyncBatch,
  finding: StoredFinding,
  { answer, previous }: Revision,
): StoredFinding {
  if (!previous || !answer.isCurrent) return finding;
  if (previous.value !== answer.value && (previous.result === 'fail' || answer.result === 'fail')) {
    logEvent(batch, finding, answer, { kind: 'corrected', oldValue: previous.value, newValue: answer.value });
  }
  // The finding shows the latest fail, which may bring a photo or a better note.
  if (answer.result === 'fail')
    batch.changes.changedFindings.add(Object.assign(finding, { answerId: answer.id }));
  return finding;
}

/** Gives the id of the finding that an answer belongs to. Revisions share one, unless a check fails anew after it closed. */
export function trackFinding(batch: SyncBatch, ledger: AuditLedger, revision: Revision): string | null {
  const { input, answer, previous } = revision;
  const existing = ledger.findings.findLast(({ questionId }) => questionId === answer.questionId);
  if (answer.result !== 'fail') return existing ? reviseFinding(batch, existing, revision).id : null;

  const followsPass = previous && previous.result !== 'fail' && answer.answeredAt >= previous.answeredAt;
  const failsAnew = existing?.status === 'closed' && followsPass;
  const finding =
    existing && !failsAnew ? reviseFinding(batch, existing, revision) : openFinding(batch, ledger, revision);
  if (input.fixedNote && finding.status === 'open') {
    logEvent(batch, finding, answer, { kind: 'moved', to: 'contained', note: input.fixedNote });
    finding.status = 'contained';
    finding.containedAt ??= answer.answeredAt;
    batch.changes.changedFindings.add(finding);
  }
  return finding.id;
}
