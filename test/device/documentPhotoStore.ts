import { File, Paths } from 'expo-file-system';
import type { Call, Replies } from './replies';

/** The stand-in for the server's photo store. It reads the form as React Native sends it, and copies its file to the document folder. */
export const documentPhotoStore: Replies = {
  'POST /photos': ({ body }: Call) => {
    const part = (name: string) =>
      body.getParts().find(({ fieldName }: { fieldName: string }) => fieldName === name);
    const id = part('id').string;
    const blobKey = `stored-${id}.jpg`;
    const stored = new File(Paths.document, blobKey);
    if (!stored.exists) new File(part('file').uri).copy(stored);
    return { id, blobKey };
  },
};
