import { READ_CACHE } from '@/services/shelf';
import type { AppDispatch } from './createStore';
import { defineShelf } from './shelves';

/** Raise the version when a kept reply changes shape. The outbox has a version of its own. */
export const cacheShelf = defineShelf<{ endpointName: string; value: unknown }>({
  name: READ_CACHE,
  version: 1,
});

interface KeptEndpoint {
  keepUnusedDataFor: number;
  onQueryStarted: (
    arg: void,
    query: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: unknown }> },
  ) => Promise<void>;
}

/** For a query without an argument: its latest reply is kept on disk. */
export function keptOffline(endpointName: string): KeptEndpoint {
  return {
    keepUnusedDataFor: Infinity,
    async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
      try {
        const shelf = dispatch(cacheShelf);
        const { data: value } = await queryFulfilled;
        if (shelf.isCurrent()) await shelf.put(endpointName, { endpointName, value });
      } catch {
        // The query shows its own failure, and a reply that the disk has no room for is still in memory.
      }
    },
  };
}
