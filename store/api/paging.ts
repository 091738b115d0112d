import type { Page } from '@tierwalk/domain';
import type { ApiError } from '@/services/apiError';
import type { HttpRequest } from '@/services/http';

const PAGE_SIZE = 50;

export type Cursor = string | null;

type Outcome<Data> = { data: Data; error?: undefined } | { error: ApiError; data?: undefined };
type Send = (call: HttpRequest) => Outcome<unknown> | PromiseLike<Outcome<unknown>>;

interface PagedEndpoint {
  infiniteQueryOptions: { initialPageParam: Cursor; getNextPageParam: (last: Page<unknown>) => Cursor };
  query: (page: { queryArg: object | void; pageParam: Cursor }) => HttpRequest;
}

/** For `build.infiniteQuery`: a list that loads as it scrolls. The query's argument holds its filters. */
export function paged(url: string): PagedEndpoint {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { limit: PAGE_SIZE, ...(queryArg ?? {}), cursor: pageParam },
    }),
  };
}

export async function fetchAllPages<Item>(
  send: Send,
  url: string,
  filters: object | void,
): Promise<Outcome<Item[]>> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const { data, error }: Outcome<unknown> = await send({ url, params: { ...(filters ?? {}), cursor } });
    if (error) return { error };
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return { data: items };
}

interface WholeListEndpoint<Item> {
  queryFn: (filters: object | void, api: unknown, options: unknown, send: Send) => Promise<Outcome<Item[]>>;
}

/** For `build.query`: the whole of a small list. The query's argument holds its filters. */
export function allPages<Item>(url: string): WholeListEndpoint<Item> {
  return { queryFn: (filters, _api, _options, send) => fetchAllPages<Item>(send, url, filters) };
}
