import * as yup from 'yup';
import { field } from './fields';

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export type UploadState = 'pending' | 'uploaded' | 'failed';

export interface StoredPhoto {
  id: string;
  blobKey: string;
}

/** The device makes the id, so that an answer can name a photo that has not arrived yet. */
export const photoInput = yup.object({ id: field.id(), takenAt: field.instant() });
export type PhotoInput = yup.InferType<typeof photoInput>;

export const photoQuery = yup.object({ size: field.choice(PHOTO_SIZES).default('full') });
