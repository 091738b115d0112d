import {
  defaultDueDate,
  fieldRefusal,
  type Instant,
  isNote,
  judgeValue,
  missingNote,
  type Plant,
  type PlantDate,
  type Question,
  type Refusal,
  valueRefusal,
  wallTime,
} from '@tierwalk/domain';
import type { GivenAnswer } from '../outbox/queue';
import type { HeldAnswer, HeldAudit } from '../outbox/types';

/** An answer as it stands on the screen. */
export interface Draft {
  value: string;
  partNumber: string;
  operatorName: string;
  note: string;
  photoIds: string[];
  /** Null while the default stands, as is `dueDate`. */
  ownerId: string | null;
  dueDate: PlantDate | null;
  /** Null unless it was fixed on the spot. */
  fixedNote: string | null;
  /** The time of its last change, which is the answer's stamp however late it is queued. */
  answeredAt: Instant;
  /** New with each change, so that queueing the same draft twice stores it once. */
  clientId?: string;
  /** The camera or library is open for it. */
  awaitsPhoto?: boolean;
}

/** One question of a walk. */
export interface Step {
  audit: HeldAudit;
  question: Question;
  /** What was last queued for it. */
  answer: HeldAnswer | undefined;
  draft: Draft;
}

export const answerOf = ({ answers }: HeldAudit, questionId: string): HeldAnswer | undefined =>
  answers.find((answer) => answer.questionId === questionId);

/** Part number and operator carry on from the nearest question before that has an answer. */
function startingDraft(audit: HeldAudit, question: Question): Draft {
  const answer = answerOf(audit, question.id);
  const carried = audit.questions
    .slice(0, audit.questions.indexOf(question) + 1)
    .map(({ id }) => answerOf(audit, id))
    .findLast(Boolean);
  return {
    value: answer?.value ?? '',
    partNumber: carried?.partNumber ?? '',
    operatorName: carried?.operatorName ?? '',
    note: answer?.note ?? '',
    photoIds: answer?.photoIds ?? [],
    ownerId: answer?.ownerId ?? null,
    dueDate: answer?.dueDate ?? null,
    fixedNote: answer?.fixedNote ?? null,
    answeredAt: answer?.answeredAt ?? audit.windowStart,
  };
}

export function stepOf(audit: HeldAudit, question: Question, draft = startingDraft(audit, question)): Step {
  return { audit, question, answer: answerOf(audit, question.id), draft };
}

/** A refused answer hides the one before it, but its refusal tells when that one was a fail. */
export const followsFail = ({ answer }: Step): boolean =>
  answer?.refusal ? answer.refusal.code === 'note_required' : answer?.result === 'fail';

/** A fail's own note does not say why the fail is taken back, so it stays with the fail. */
export function withChange(step: Step, change: Partial<Draft>): Draft {
  const { question, answer, draft } = step;
  const next = { ...draft, ...change };
  const result = change.value === undefined ? undefined : judgeValue(question, change.value)?.result;
  if (!result || !followsFail(step) || !answer?.note) return next;
  if (result === 'fail') return { ...next, note: next.note || answer.note };
  return next.note === answer.note ? { ...next, note: '' } : next;
}

/** What keeps the draft from being queued as it is. */
export function problemOf(step: Step): Refusal | null {
  const { question, draft } = step;
  const judged = judgeValue(question, draft.value);
  if (judged) return missingNote(draft, judged.result, followsFail(step) ? 'fail' : undefined);
  return question.answerType === 'number'
    ? valueRefusal(question)
    : fieldRefusal('invalid', 'value', 'Choose an answer');
}

/** Whether a fail was queued for this question. Owner and due date are then the finding's to change. */
export const hasFinding = ({ answer }: Step): boolean =>
  Boolean(answer && !answer.refusal && (answer.result === 'fail' || answer.findingId || answer.dueDate));

export function findingTerms(
  { audit, question, draft }: Step,
  plant: Plant,
): { ownerId: string | null; dueDate: PlantDate } {
  return {
    ownerId: draft.ownerId ?? plant.areas.find(({ id }) => id === audit.areaId)?.ownerUserId ?? null,
    dueDate:
      draft.dueDate ?? defaultDueDate(question.severity, wallTime(plant.utcOffsets, draft.answeredAt).date),
  };
}

/** The answer to queue, if the draft makes one. An unfinished "Fixed on the spot" does not hold back its fail. */
export function answerFrom(step: Step, plant: Plant): GivenAnswer | null {
  const { awaitsPhoto, ownerId, dueDate, fixedNote, ...given } = step.draft;
  const judged = judgeValue(step.question, given.value);
  const fails = judged?.result === 'fail';
  if (!judged || (!fails && problemOf(step))) return null;
  return {
    ...given,
    // A revision repeats them, so that the device still knows its finding after a fail has become a pass.
    ...(hasFinding(step)
      ? { ownerId: step.answer?.ownerId, dueDate: step.answer?.dueDate }
      : fails && findingTerms(step, plant)),
    auditId: step.audit.id,
    questionId: step.question.id,
    value: judged.value,
    fixedNote: fails && isNote(fixedNote) ? fixedNote : null,
  };
}

const TEXTS = ['value', 'partNumber', 'operatorName', 'note', 'fixedNote'] as const;

export function saysTheSame(given: GivenAnswer, answer: HeldAnswer): boolean {
  return (
    TEXTS.every((name) => (given[name] ?? '').trim() === (answer[name] ?? '')) &&
    String(given.photoIds) === String(answer.photoIds)
  );
}
