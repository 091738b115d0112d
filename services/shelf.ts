import type { ApiError } from './apiError';

export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface ShelfFormat {
  name: string;
  /** An item saved under another version is left as it is, and counted as unreadable. */
  version: number;
}

/** One user's items of one kind. Each has a key of its own, so none grows large and a bad one spoils no other. */
export interface Shelf<Item> {
  /** Resolves once the item is on disk, and rejects with NOT_SAVED. */
  put: (id: string, item: Item) => Promise<void>;
  remove: (...ids: string[]) => Promise<void>;
  ids: () => Promise<string[]>;
  /** Rejects if the storage cannot be listed: a failed read must not pass for an empty shelf. */
  readAll: () => Promise<{ items: Item[]; unreadable: number }>;
  clear: () => Promise<void>;
}

/** What is on the shelf of this name can be fetched again, so it gives way when the disk is full. */
export const READ_CACHE = 'cache';

export const NOT_SAVED: ApiError = {
  status: 0,
  code: 'not_saved',
  message: 'This is not saved, because the device’s storage is full. Free some space and try again.',
};

export function openShelf<Item>(
  { storage, serverUrl }: { storage: KeyValueStorage; serverUrl: string },
  userId: string,
  { name, version }: ShelfFormat,
): Shelf<Item> {
  const prefix = `${serverUrl}|${userId}|${name}|`;

  const keysWhere = async (test: (key: string) => boolean): Promise<string[]> =>
    (await storage.getAllKeys()).filter(test);
  const ownKeys = (): Promise<string[]> => keysWhere((key) => key.startsWith(prefix));

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function read(key: string): Promise<Item[]> {
    const text = await storage.getItem(key);
    if (text === null) return [];
    const saved: { version: number; item: Item } = JSON.parse(text);
    if (saved.version !== version) throw new Error(`Format ${saved.version} is not ${version}.`);
    return [saved.item];
  }

  async function write(key: string, text: string): Promise<void> {
    try {
      await storage.setItem(key, text);
    } catch {
      await removeKeys(await keysWhere((other) => other.split('|')[2] === READ_CACHE));
      await storage.setItem(key, text);
    }
  }

  return {
    put: (id, item) =>
      write(prefix + id, JSON.stringify({ version, item })).catch(() => Promise.reject(NOT_SAVED)),
    remove: (...ids) => removeKeys(ids.map((id) => prefix + id)),
    ids: async () => (await ownKeys()).map((key) => key.slice(prefix.length)),
    clear: async () => removeKeys(await ownKeys()),
    async readAll() {
      const reads = await Promise.allSettled((await ownKeys()).map(read));
      return {
        items: reads.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : [])),
        unreadable: reads.filter(({ status }) => status === 'rejected').length,
      };
    },
  };
}
