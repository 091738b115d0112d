import type { AnswerInput } from '../api/answers';
import { type IssuedAudit, issuesOf } from '../planning/reconcile';
import { fieldRefusal, Refusal } from '../refusals';
import { judgeValue, missingNote, valueRefusal } from '../rules/results';
import { earlier, type Instant, later, toInstant } from '../time/instants';
import { isTooEarly, placeStamp, statusAt } from '../time/windows';
import {
  type AuditLedger,
  changeAudit,
  type Draw,
  ownLedger,
  refuseIfExpired,
  type StoredAnswer,
  type SyncBatch,
  versionKey,
} from './batch';
import { trackFinding } from './trackFinding';

function fingerprintOf(batch: SyncBatch, input: AnswerInput): string {
  const parts = [
    batch.actor.id,
    input.auditId,
    input.questionId,
    input.questionVersion,
    input.value,
    toInstant(input.answeredAt),
    input.photoIds,
    input.partNumber,
    input.operatorName,
    input.note,
    input.ownerId,
    input.dueDate,
    input.fixedNote,
  ];
  // No stored text holds a NUL, and a part that is missing joins as an empty one does.
  return batch.digest(parts.join('\0'));
}

type Asked = Pick<AnswerInput, 'questionId' | 'questionVersion'>;

function asksAll({ questionIds, versions }: Draw, asked: readonly Asked[]): boolean {
  return asked.every(
    ({ questionId, questionVersion }) => versions[questionIds.indexOf(questionId)] === questionVersion,
  );
}

/** The draw that the device holds: the one it names, else the audit's own, else the newest that fits its answers. */
function heldDraw({ audit, draws, answers }: AuditLedger, input: AnswerInput): Draw | undefined {
  const asking = draws.filter((draw) => asksAll(draw, [input]));
  return (
    asking.find(({ id }) => id === input.drawId) ??
    asking.find(({ id }) => id === audit.drawId) ??
    asking.findLast((draw) => asksAll(draw, answers)) ??
    asking.at(-1)
  );
}

/** A device that names no draw may show only with a later answer that it holds an earlier one. */
function revealsDraw({ audit, answers }: AuditLedger, input: AnswerInput, draw: Draw): boolean {
  return !input.drawId && draw.id !== audit.drawId && asksAll(draw, answers);
}

/** An answer inside the window starts the audit, which fixes its draw and voids an excuse. */
function begun(audit: IssuedAudit, draw: Draw, at: Instant, { actor, now }: SyncBatch): Partial<IssuedAudit> {
  if (audit.startedAt) return { startedAt: earlier(audit.startedAt, at) };
  const status = statusAt({ ...audit, status: 'in_progress' }, now);
  return {
    status,
    startedAt: at,
    startedBy: actor.id,
    drawId: draw.id,
    cancelledAt: status === 'missed' ? audit.cancelledAt : null,
  };
}

export function recordAnswer(batch: SyncBatch, input: AnswerInput): StoredAnswer {
  const fingerprint = fingerprintOf(batch, input);
  const replayed = batch.answers.get(input.clientId);
  if (replayed?.fingerprint === fingerprint) return replayed;
  if (replayed) throw fieldRefusal('id_reused', 'clientId');

  const ledger = ownLedger(batch, input.auditId);
  const { audit } = ledger;
  const windows = issuesOf(audit);
  const { at, window } = placeStamp(toInstant(input.answeredAt), batch.now, windows);
  refuseIfExpired(batch, audit.startedAt ?? later(at, (window ?? audit).windowStart));
  if (windows.every((issued) => isTooEarly(issued, batch.now))) throw new Refusal('audit_not_open');

  const draw = heldDraw(ledger, input);
  const question = batch.questions.get(versionKey(input.questionId, input.questionVersion));
  if (!draw || !question) {
    const isKnown =
      question ?? ledger.draws.some(({ questionIds }) => questionIds.includes(input.questionId));
    throw fieldRefusal(isKnown ? 'question_not_drawn' : 'not_found', 'questionId');
  }
  const judged = judgeValue(question, input.value);
  if (!judged) throw valueRefusal(question);

  // A completed audit is fixed, but a failed check is never turned away.
  const completed = audit.status === 'completed';
  if (completed && judged.result !== 'fail') throw new Refusal('audit_completed');
  const previous = ledger.answers.find(
    ({ questionId, isCurrent }) => isCurrent && questionId === question.id,
  );
  const isCurrent = !completed && (!previous || at >= previous.answeredAt);
  const replaced = isCurrent ? previous : undefined;
  const refusal = missingNote(input, judged.result, replaced?.result);
  if (refusal) throw refusal;

  const answer: StoredAnswer = {
    id: input.clientId,
    clientId: input.clientId,
    auditId: audit.id,
    questionId: question.id,
    questionVersion: question.version,
    questionText: question.text,
    value: judged.value,
    result: judged.result,
    partNumber: input.partNumber || null,
    operatorName: input.operatorName || null,
    note: input.note || null,
    photoIds: input.photoIds ?? [],
    answeredAt: at,
    answeredOn: batch.dateAt(at),
    answeredBy: batch.actor.id,
    receivedAt: batch.now,
    findingId: null,
    isCurrent,
    fingerprint,
  };
  answer.findingId = trackFinding(batch, ledger, { input, question, answer, previous });

  if (replaced) {
    replaced.isCurrent = false;
    batch.changes.replacedAnswerIds.push(replaced.id);
  }
  ledger.answers.push(answer);
  batch.answers.set(answer.id, answer);
  batch.changes.answers.push(answer);
  // The audit is stored with any answer, even one that changes nothing in it, so that planning learns of the answer.
  batch.changes.audits.add(audit);
  if (window && !completed) {
    if (revealsDraw(ledger, input, draw)) changeAudit(batch, audit, { drawId: draw.id });
    changeAudit(batch, audit, begun(audit, draw, at, batch));
  }
  return answer;
}
