import type { PhotoSize } from '@tierwalk/domain';

/** Where photos' JPEG bytes are kept. */
export interface PhotoStore {
  /** Stores every size, or fails and leaves none. */
  save: (blobKey: string, sizes: Record<PhotoSize, Buffer>) => Promise<void>;
  /** Null when the store holds no such photo. */
  read: (blobKey: string, size: PhotoSize) => Promise<Buffer | null>;
}
