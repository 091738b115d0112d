import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@tierwalk/domain';
import type { PhotoStore } from '../features/photos/photoStore';

/** Keeps photos as files, in a folder that several server processes may share. */
export function photoFolder(folder: string): PhotoStore {
  const pathOf = (blobKey: string, size: PhotoSize): string => join(folder, `${blobKey}.${size}.jpg`);
  return {
    async save(blobKey, sizes) {
      await mkdir(dirname(pathOf(blobKey, 'full')), { recursive: true });
      try {
        // Flushed, because the device deletes its copy once it has the reply.
        for (const size of PHOTO_SIZES) await writeFile(pathOf(blobKey, size), sizes[size], { flush: true });
      } catch (error) {
        await Promise.all(PHOTO_SIZES.map((size) => rm(pathOf(blobKey, size), { force: true })));
        throw error;
      }
    },
    read: (blobKey, size) =>
      readFile(pathOf(blobKey, size)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
  };
}
