import {
  addTime,
  answerInput,
  type AnswerInput,
  judgeValue,
  later,
  parseInput,
  Refusal,
  valueRefusal,
} from '@tierwalk/domain';
import type { AppServices } from '@/services/appServices';
import type { AppThunk } from '../createStore';
import { changeOutbox } from './saved';
import { selectEntries, selectHeldAudit } from './selectors';
import type { OutboxChange } from './slice';
import { type AnswerEntry, type HeldAudit, isAnswerEntry, type OutboxEntry } from './types';

interface Work extends Pick<AppServices, 'newId'> {
  audit: HeldAudit;
  entries: OutboxEntry[];
  now: string;
  /** For the next entry. */
  order: number;
}

/** Any work on an audit pins it first. */
const workOn = (auditId: string, plan: (work: Work) => OutboxChange | null): AppThunk =>
  changeOutbox((state, { clock, newId }) => {
    const audit = selectHeldAudit(state, auditId);
    if (!audit) throw new Refusal('not_found');
    const entries = state.outbox.entries[auditId] ?? [];
    const now = clock.now();
    const order = Math.max(Date.parse(now), (entries.at(-1)?.order ?? 0) + 1);
    const change = plan({ audit, entries, now, order, newId });
    const pinned = state.outbox.pinned[auditId];
    if (pinned?.drawId) return change;
    // An audit that was excused before its draw is pinned without one.
    const { sync, ...copy } = audit;
    return {
      ...change,
      pin: [pinned ? { ...pinned, drawId: audit.drawId, questions: audit.questions } : copy],
    };
  });

/** From now on no refresh changes this audit's questions, and it outlasts the read cache. */
export const pinDraw = (auditId: string): AppThunk => workOn(auditId, () => null);

type Stamp = 'clientId' | 'answeredAt';
export type GivenAnswer = Omit<AnswerInput, Stamp | 'questionVersion' | 'drawId'> &
  Partial<Pick<AnswerInput, Stamp>>;

function answerEntry(given: GivenAnswer, { audit, now, order, newId }: Work): AnswerEntry {
  const question = audit.questions.find(({ id }) => id === given.questionId);
  if (!question) throw new Refusal('question_not_drawn');
  const judged = judgeValue(question, given.value);
  if (!judged) throw valueRefusal(question);

  const previous = audit.answers.find(({ questionId }) => questionId === question.id);
  const stamp = given.answeredAt ?? now;
  const answer = parseInput(answerInput, {
    ...given,
    clientId: given.clientId ?? newId(),
    value: judged.value,
    questionVersion: question.version,
    drawId: audit.drawId,
    // The latest stamp counts, and the clock may have been corrected backwards since the answer before.
    answeredAt: previous ? later(stamp, addTime(previous.answeredAt, 1)) : stamp,
  });
  return {
    id: answer.clientId,
    order,
    item: { kind: 'answer', ...answer },
    question: { text: question.text, severity: question.severity, unit: question.unit },
    result: judged.result,
    revises: previous !== undefined,
  };
}

/** Resolves once the answer is on disk. It takes the place of a refused answer to the same question. */
export const queueAnswer = (given: GivenAnswer): AppThunk =>
  workOn(given.auditId, (work) => {
    if ([...work.audit.answers, ...work.entries].some(({ id }) => id === given.clientId)) return null;
    const corrected = work.entries
      .filter(isAnswerEntry)
      .filter(({ item, refusal }) => refusal && item.questionId === given.questionId);
    return { put: [answerEntry(given, work)], remove: corrected };
  });

/** An audit has one completion or excuse at a time: one that waits stands, and one that was refused gives way. */
function single(entry: OutboxEntry, entries: OutboxEntry[]): OutboxChange | null {
  const earlier = entries.filter(({ item }) => item.kind === entry.item.kind);
  return earlier.some(({ refusal }) => !refusal) ? null : { put: [entry], remove: earlier };
}

export const queueCompletion = (auditId: string): AppThunk =>
  workOn(auditId, ({ audit: { drawId }, entries, now, order, newId }) =>
    single({ id: newId(), order, item: { kind: 'completion', auditId, drawId, answeredAt: now } }, entries),
  );

export const queueExcuse = (auditId: string, reason: string): AppThunk =>
  workOn(auditId, ({ entries, now, order, newId }) =>
    single({ id: newId(), order, item: { kind: 'excuse', auditId, reason, excusedAt: now } }, entries),
  );

const onRefused = (ids: string[], plan: (refused: OutboxEntry[]) => OutboxChange): AppThunk =>
  changeOutbox((state) =>
    plan(selectEntries(state).filter(({ id, refusal }) => refusal && ids.includes(id))),
  );

export const retryRefused = (...ids: string[]): AppThunk =>
  onRefused(ids, (refused) => ({ put: refused.map((entry) => ({ ...entry, refusal: undefined })) }));

/** An entry that still waits cannot be discarded. */
export const discardRefused = (...ids: string[]): AppThunk =>
  onRefused(ids, (refused) => ({ remove: refused }));
