import { Directory, File, Paths } from 'expo-file-system';
import { createStore, del, get, set } from 'idb-keyval';
import { Platform } from 'react-native';
import type { PhotoFiles } from './appServices';

/** In the documents folder, which the system never empties. Its path can change with an update, so it is never saved. */
function phoneFiles(): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, 'photos');
  const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);
  const uriOf = async (id: string): Promise<string | null> => (fileOf(id).exists ? fileOf(id).uri : null);
  return {
    uriOf,
    async keep(id, uri) {
      folder().create({ idempotent: true });
      new File(uri).move(fileOf(id));
    },
    async formPartOf(id) {
      const uri = await uriOf(id);
      // React Native's fetch takes a file by its uri. `expo/fetch` would not: it takes the File itself.
      return uri ? ({ uri, name: `${id}.jpg`, type: 'image/jpeg' } as unknown as Blob) : null;
    },
    async remove(id) {
      if (fileOf(id).exists) fileOf(id).delete();
    },
  };
}

/** A picked photo's `blob:` address ends with the page, so its bytes go into IndexedDB. */
function browserFiles(): PhotoFiles {
  const store = createStore('tierwalk', 'photos');
  const addresses = new Map<string, string>();
  const blobOf = async (id: string): Promise<Blob | null> => (await get<Blob>(id, store)) ?? null;
  return {
    formPartOf: blobOf,
    async keep(id, uri) {
      await set(id, await (await fetch(uri)).blob(), store);
      addresses.set(id, uri);
    },
    async uriOf(id) {
      const blob = await blobOf(id);
      if (blob && !addresses.has(id)) addresses.set(id, URL.createObjectURL(blob));
      return addresses.get(id) ?? null;
    },
    async remove(id) {
      await del(id, store);
      URL.revokeObjectURL(addresses.get(id) ?? '');
      addresses.delete(id);
    },
  };
}

export const openPhotoFiles = Platform.OS === 'web' ? browserFiles : phoneFiles;
