import { judgeValue } from '@tierwalk/domain';
import type { AppThunk, RootState } from '../createStore';
import { selectHeldAudit } from '../outbox/selectors';
import type { Step } from './draft';
import { dropDraft, forgetWalk } from './saved';
import { isAtCamera, type Walk } from './slice';
import { queueDraft, selectStep } from './thunks';

/** A refused answer may be corrected at any time, so its draft is left to its author. */
function leftBehind(state: RootState, { auditId, drafts }: Walk): Step | undefined {
  return Object.keys(drafts)
    .map((questionId) => selectStep(state, auditId, questionId))
    .find((step) => step && !step.answer?.refusal);
}

/** A walk whose audit has been completed or whose window has ended, whatever screen is open. */
export function selectEndedWalk(state: RootState): Walk | undefined {
  return Object.values(state.walks).find((walk) => {
    const audit = selectHeldAudit(state, walk.auditId);
    const hasEnded = audit && (audit.status === 'completed' || state.device.now >= audit.windowEnd);
    if (!hasEnded || isAtCamera(walk)) return false;
    return Object.keys(walk.drafts).length === 0 || leftBehind(state, walk);
  });
}

/** Queues one draft of an ended walk, or forgets the walk once it has none. */
export const settleEndedWalk = (): AppThunk => async (dispatch, getState) => {
  const walk = selectEndedWalk(getState());
  if (!walk) return;
  const step = leftBehind(getState(), walk);
  if (!step) return dispatch(forgetWalk(walk.auditId));

  const { audit, question, draft } = step;
  // A completed audit takes nothing more, except a fail.
  if (audit.status !== 'completed' || judgeValue(question, draft.value)?.result === 'fail')
    await dispatch(queueDraft(audit.id, question.id));
  if (getState().walks[audit.id]?.drafts[question.id] === draft) dispatch(dropDraft(audit.id, question.id));
};
