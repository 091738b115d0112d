import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant, UploadState } from '@tierwalk/domain';
import type { RootState } from '../createStore';

export interface TakenPhoto {
  id: string;
  takenAt: Instant;
  /** What it is a photo of, for the list of unsent work. */
  subject: string;
}

interface Upload {
  uploadState: UploadState;
  problem?: string;
  /** When a failed photo is tried again. Never, if its file is gone. */
  retryAt?: Instant;
}

export type QueuedPhoto = TakenPhoto & Upload & { tries: number };

interface PhotosState {
  byId: Record<string, QueuedPhoto>;
  /** How many photos are being resized, and so belong to no answer yet. */
  preparing: number;
}

const initialState: PhotosState = { byId: {}, preparing: 0 };

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    preparingChanged(state, { payload: by }: PayloadAction<1 | -1>) {
      state.preparing += by;
    },
    photosQueued({ byId }, { payload: photos }: PayloadAction<TakenPhoto[]>) {
      for (const { id, takenAt, subject } of photos)
        byId[id] = { id, takenAt, subject, uploadState: 'pending', tries: 0 };
    },
    uploadEnded({ byId }, { payload: { id, ...upload } }: PayloadAction<Upload & { id: string }>) {
      const photo = byId[id];
      if (photo)
        byId[id] = { id, takenAt: photo.takenAt, subject: photo.subject, tries: photo.tries + 1, ...upload };
    },
    photoDropped({ byId }, { payload: id }: PayloadAction<string>) {
      Reflect.deleteProperty(byId, id);
    },
  },
});

export const { preparingChanged, photosQueued, uploadEnded, photoDropped } = photosSlice.actions;

/** Oldest first. */
export const selectUnsentPhotos = createSelector([(state: RootState) => state.photos.byId], (byId) =>
  Object.values(byId)
    .filter(({ uploadState }) => uploadState !== 'uploaded')
    .sort((a, b) => a.takenAt.localeCompare(b.takenAt)),
);

export const countPhotos = (state: RootState, wanted: UploadState): number =>
  selectUnsentPhotos(state).filter(({ uploadState }) => uploadState === wanted).length;

/** A photo has been tried, and has not got through. */
export const selectPhotosStalled = (state: RootState): boolean =>
  selectUnsentPhotos(state).some(({ uploadState, tries }) => uploadState === 'pending' && tries > 0);

/** The one tried least goes next, so a photo that never gets through holds no other up. */
export function selectNextPhoto(state: RootState): QueuedPhoto | undefined {
  return selectUnsentPhotos(state)
    .filter(
      ({ uploadState, retryAt }) => uploadState === 'pending' || (retryAt && retryAt <= state.device.now),
    )
    .sort((a, b) => a.tries - b.tries)[0];
}
