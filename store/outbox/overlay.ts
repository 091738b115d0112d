import { type Audit, isInside, type WalkableAudit } from '@tierwalk/domain';
import {
  type AnswerEntry,
  type HeldAnswer,
  type HeldAudit,
  isAnswerEntry,
  type OutboxEntry,
  type PinnedAudit,
} from './types';

/** The latest answer to each question, as the server will judge it. */
export function currentAnswers(answers: HeldAnswer[]): HeldAnswer[] {
  const current = new Map<string, HeldAnswer>();
  for (const answer of answers) {
    const other = current.get(answer.questionId);
    if (!other || answer.id === other.id || answer.answeredAt >= other.answeredAt)
      current.set(answer.questionId, answer);
  }
  return [...current.values()];
}

export const hasRefusedAnswer = (entries: readonly OutboxEntry[]): boolean =>
  entries.some((entry) => entry.refusal && isAnswerEntry(entry));

function unsentAnswer({
  item: { kind, drawId, ...given },
  question,
  result,
  refusal,
}: AnswerEntry): HeldAnswer {
  return {
    ...given,
    id: given.clientId,
    questionText: question.text,
    result,
    partNumber: given.partNumber ?? null,
    operatorName: given.operatorName ?? null,
    note: given.note ?? null,
    photoIds: given.photoIds ?? [],
    findingId: null,
    unsent: true,
    refusal,
  };
}

/** An audit only moves on through these stages, which tells which of two copies is the newer. */
function stageOf({ status, startedAt }: Audit): number {
  if (status === 'completed') return 3;
  if (startedAt) return 2;
  return status === 'excused' ? 1 : 0;
}

function withPinned(listed: WalkableAudit, pinned: PinnedAudit): PinnedAudit {
  return {
    ...(stageOf(pinned) > stageOf(listed) ? pinned : listed),
    ...(pinned.drawId
      ? { drawId: pinned.drawId, questions: pinned.questions }
      : { drawId: listed.drawId, questions: listed.questions }),
    answers: [...listed.answers, ...pinned.answers],
  };
}

/** What the server will make of the audit once it has these answers and entries. */
function progressOf(audit: PinnedAudit, entries: readonly OutboxEntry[]): Partial<Audit> {
  if (audit.status === 'completed') return {};
  const inTime = audit.answers.find(({ answeredAt, refusal }) => !refusal && isInside(audit, answeredAt));
  const startedAt = audit.startedAt ?? inTime?.answeredAt ?? null;
  // An answer may have been refused, or discarded, since Submit.
  const isWhole = audit.answers.length === audit.questions.length && !hasRefusedAnswer(entries);
  for (const { item, refusal } of entries) {
    if (item.kind === 'completion' && !refusal && isWhole)
      return { status: 'completed', startedAt, completedAt: item.answeredAt };
    if (item.kind === 'excuse' && !refusal && !startedAt)
      return { status: 'excused', excusedAt: item.excusedAt ?? null, excuseReason: item.reason };
  }
  return startedAt && audit.status !== 'missed' ? { status: 'in_progress', startedAt } : { startedAt };
}

/** Lays this device's work over the server's copy. Either that copy or the pinned one may be missing. */
export function overlay(
  listed: WalkableAudit | undefined,
  pinned: PinnedAudit | undefined,
  entries: readonly OutboxEntry[] = [],
): HeldAudit | undefined {
  const known = listed && pinned ? withPinned(listed, pinned) : (listed ?? pinned);
  if (!known) return undefined;
  // Another device may have answered from another draw.
  const answers = currentAnswers([
    ...known.answers,
    ...entries.filter(isAnswerEntry).map(unsentAnswer),
  ]).filter(({ questionId }) => known.questions.some(({ id }) => id === questionId));
  const audit = { ...known, answers };
  const unsent = entries.some(({ refusal }) => refusal) ? 'refused' : 'waiting';
  return { ...audit, ...progressOf(audit, entries), sync: entries.length > 0 ? unsent : 'synced' };
}
