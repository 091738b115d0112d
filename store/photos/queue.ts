import { addTime, MINUTE, Refusal, type StoredPhoto } from '@tierwalk/domain';
import { isApiError, isRefused, UNREACHABLE } from '@/services/apiError';
import { NOT_SAVED } from '@/services/shelf';
import type { AppThunk } from '../createStore';
import { request } from '../request';
import { defineShelf, type Restorer } from '../shelves';
import {
  photoDropped,
  photosQueued,
  preparingChanged,
  selectNextPhoto,
  type TakenPhoto,
  uploadEnded,
} from './slice';

const photoShelf = defineShelf<TakenPhoto>({ name: 'photos', version: 1 });

/** A refusal can pass by itself: an expired plant takes a photo once its answer has arrived. */
const RETRY_REFUSED_AFTER = 10 * MINUTE;
const FILE_GONE = 'This photo’s file is no longer on this device. Its answer is sent without it.';
const NOT_A_PHOTO = 'That file could not be read as a photo. Choose another.';

export const restorePhotos: Restorer = () => async (dispatch, getState) => {
  const shelf = dispatch(photoShelf);
  const { items, unreadable } = await shelf.readAll();
  if (shelf.isCurrent()) dispatch(photosQueued(items.filter(({ id }) => !getState().photos.byId[id])));
  return unreadable;
};

/** Resizes a picked photo and keeps it for upload. Gives its id once it is on disk. */
export const queuePhoto =
  (pickedUri: string, subject: string): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { photoPicker, photoFiles, clock, newId }) => {
    const shelf = dispatch(photoShelf);
    const photo = { id: newId(), takenAt: clock.now(), subject };
    dispatch(preparingChanged(1));
    try {
      const uri = await photoPicker
        .shrink(pickedUri)
        .catch(() => Promise.reject(new Refusal('photo_broken', { message: NOT_A_PHOTO })));
      await photoFiles.keep(photo.id, uri).catch(() => Promise.reject(NOT_SAVED));
      await shelf.put(photo.id, photo);
      if (shelf.isCurrent()) dispatch(photosQueued([photo]));
      return photo.id;
    } catch (error) {
      await Promise.allSettled([photoFiles.remove(photo.id)]);
      throw error;
    } finally {
      if (shelf.isCurrent()) dispatch(preparingChanged(-1));
    }
  };

/** A photo that stays listed is only sent again, which the server takes as a replay. */
const removeFromDevice =
  (id: string): AppThunk =>
  (dispatch, _getState, { photoFiles }) =>
    dispatch(photoShelf)
      .remove(id)
      .then(() => photoFiles.remove(id))
      .catch(() => undefined);

export const discardPhoto =
  (id: string): AppThunk =>
  (dispatch) => {
    dispatch(photoDropped(id));
    return dispatch(removeFromDevice(id));
  };

const post =
  ({ id, takenAt }: TakenPhoto, file: Blob): AppThunk =>
  async (dispatch) => {
    const body = new FormData();
    body.append('id', id);
    body.append('takenAt', takenAt);
    body.append('file', file);
    const stored = await dispatch(request<StoredPhoto | null>({ url: '/photos', method: 'POST', body }));
    if (stored?.id !== id) throw UNREACHABLE;
  };

/** Uploads one photo. It rejects when the next try should wait for a backoff. */
export const sendPhoto =
  (): AppThunk =>
  async (dispatch, getState, { photoFiles }) => {
    const photo = selectNextPhoto(getState());
    if (!photo) return;
    const { id } = photo;
    const fail = (problem: string, retryIn?: number): void => {
      const retryAt = retryIn === undefined ? undefined : addTime(getState().device.now, retryIn);
      dispatch(uploadEnded({ id, uploadState: 'failed', problem, retryAt }));
    };

    const { isCurrent } = dispatch(photoShelf);
    const file = await photoFiles.formPartOf(id);
    if (!isCurrent()) return;
    if (!file) return fail(FILE_GONE);
    try {
      await dispatch(post(photo, file));
    } catch (error) {
      if (isRefused(error)) return fail(error.message, RETRY_REFUSED_AFTER);
      if (isApiError(error) && error.status >= 500) fail(error.message, 0);
      else dispatch(uploadEnded({ id, uploadState: 'pending' }));
      throw error;
    }
    dispatch(uploadEnded({ id, uploadState: 'uploaded' }));
    await dispatch(removeFromDevice(id));
  };
