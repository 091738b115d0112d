import { LIMITS } from '@tierwalk/domain';
import type { AppThunk } from '../createStore';
import { discardPhoto, queuePhoto } from '../photos/queue';
import type { Step } from './draft';
import { editDraft, selectStep } from './thunks';

export const photoRoom = ({ draft }: Step): number => LIMITS.photosPerAnswer - draft.photoIds.length;

/** It reads the draft anew, which may have changed while the camera was open. */
export const attachPhoto =
  ({ audit, question }: Step, id: string): AppThunk =>
  (dispatch, getState) => {
    const before = selectStep(getState(), audit.id, question.id)?.draft.photoIds ?? [];
    return dispatch(editDraft(audit.id, question.id, { photoIds: [...before, id] }));
  };

export const detachPhoto =
  ({ audit, question, answer, draft }: Step, id: string): AppThunk =>
  async (dispatch) => {
    await dispatch(
      editDraft(audit.id, question.id, { photoIds: draft.photoIds.filter((other) => other !== id) }),
    );
    // A queued answer stays on record with its photos, so those still upload.
    if (!answer?.photoIds.includes(id)) await dispatch(discardPhoto(id));
  };

/** The question whose camera was open when the system ended the app. Ask as the app starts. */
export const findInterruptedStep = (): AppThunk<Step | undefined> => (_dispatch, getState) =>
  Object.values(getState().walks)
    .flatMap(({ auditId, drafts }) => Object.keys(drafts).map((id) => selectStep(getState(), auditId, id)))
    .find((step) => step?.draft.awaitsPhoto);

export const recoverPhotos =
  (): AppThunk =>
  async (dispatch, _getState, { photoPicker }) => {
    const step = dispatch(findInterruptedStep());
    if (!step) return;
    try {
      for (const uri of (await photoPicker.recover()).slice(0, photoRoom(step)))
        await dispatch(attachPhoto(step, await dispatch(queuePhoto(uri, step.question.text))));
    } finally {
      await dispatch(editDraft(step.audit.id, step.question.id, { awaitsPhoto: false }));
    }
  };
