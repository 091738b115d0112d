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

export type QueuedPhoto = TakenPhoto & Upload;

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
        byId[id] = { id, takenAt, subject, uploadState: 'pending' };
    },
    uploadEnded({ byId }, { payload: { id, ...upload } }: PayloadAction<Upload & { id: string }>) {
      const photo = byId[id];
      if (photo) byId[id] = { id, takenAt: photo.takenAt, subject: photo.subject, ...upload };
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

/** A failed photo waits behind the others, so it holds none of them up. */
export function selectNextPhoto(state: RootState): QueuedPhoto | undefined {
  const unsent = selectUnsentPhotos(state);
  return (
    unsent.find(({ uploadState }) => uploadState === 'pending') ??
    unsent.find(({ retryAt }) => retryAt && retryAt <= state.device.now)
  );
}
