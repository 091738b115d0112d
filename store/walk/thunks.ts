import type { AppThunk, RootState } from '../createStore';
import { queueAnswer } from '../outbox/queue';
import { selectHeldAudit } from '../outbox/selectors';
import { selectPlant } from '../session/selectors';
import { answerFrom, type Draft, problemOf, saysTheSame, type Step, stepOf, withChange } from './draft';
import { changeWalk, dropDraft } from './saved';

export function selectStep(state: RootState, auditId: string, questionId: string): Step | undefined {
  const audit = selectHeldAudit(state, auditId);
  const question = audit?.questions.find(({ id }) => id === questionId);
  return audit && question && stepOf(audit, question, state.walks[auditId]?.drafts[questionId]);
}

/** Resolves once the draft is on disk. */
export const editDraft =
  (auditId: string, questionId: string, change: Partial<Draft>): AppThunk =>
  async (dispatch, getState, { clock, newId }) => {
    const step = selectStep(getState(), auditId, questionId);
    if (!step) return;
    const { audit, question, answer } = step;
    const now = clock.now();
    // The check was made in time, even if its photo arrives, or its refused answer is mended, after the window.
    const keepsStamp = now >= audit.windowEnd && (answer?.refusal || step.draft.awaitsPhoto);
    const answeredAt = keepsStamp ? step.draft.answeredAt : now;
    const draft = { ...withChange(step, change), answeredAt, clientId: newId() };
    const place = audit.questions.indexOf(question);
    await dispatch(
      changeWalk(auditId, ({ drafts }) => ({ place, drafts: { ...drafts, [questionId]: draft } })),
    );
  };

/** Queues what a draft changes, and rejects if that cannot be saved. An unfinished draft is kept. */
export const queueDraft =
  (auditId: string, questionId: string): AppThunk =>
  async (dispatch, getState) => {
    const savedDraft = (): Draft | undefined => getState().walks[auditId]?.drafts[questionId];
    const step = savedDraft() && selectStep(getState(), auditId, questionId);
    const given = step && answerFrom(step, selectPlant(getState()));
    if (!step || !given) return;
    const { answer } = step;
    if (!answer || answer.refusal || !saysTheSame(given, answer)) await dispatch(queueAnswer(given));
    // What was typed during a slow write is a new draft.
    if (!problemOf(step) && savedDraft() === step.draft) dispatch(dropDraft(auditId, questionId));
  };

export const queueDrafts =
  (auditId: string): AppThunk =>
  async (dispatch, getState) => {
    for (const questionId of Object.keys(getState().walks[auditId]?.drafts ?? {}))
      await dispatch(queueDraft(auditId, questionId));
  };
