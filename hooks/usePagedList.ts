import type { Page } from '@tierwalk/domain';
import { useMemo } from 'react';
import { type Refetchable, useRefetchOnFocus } from './useRefetchOnFocus';

interface PagedQuery<Item> extends Refetchable {
  data?: { pages: Page<Item>[] };
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedList<Item> {
  query: PagedQuery<Item>;
  items: Item[];
  loadingMore: boolean;
  onEndReached: () => void;
}

/** Turns an infinite query into a DataList's props. */
export function usePagedList<Item>(query: PagedQuery<Item>): PagedList<Item> {
  useRefetchOnFocus(query);
  const pages = query.data?.pages;
  return {
    query,
    items: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    loadingMore: query.isFetchingNextPage,
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
    },
  };
}
