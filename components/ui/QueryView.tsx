import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { failureOf } from './failure';
import { LoadingState } from './LoadingState';
import { Text } from './Text';

/** The part of an RTK Query result that the kit reads. */
export interface Query<Data> {
  data?: Data;
  currentData?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

/** After a failure, `data` may belong to the filters before these, and must not pass for their result. */
export function shownData<Data>(query: Query<Data>): Data | undefined {
  return query.error && 'currentData' in query ? query.currentData : query.data;
}

/** Stands in for a query's data while there is none. */
export function QueryPending({ query }: { query: Query<unknown> }): ReactElement {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

/** Says that what is on screen could not be brought up to date. */
export function StaleNotice({ query }: { query: Query<unknown> }): ReactElement | null {
  if (!query.error) return null;
  const { code, message } = failureOf(query.error);
  return (
    <View
      role="status"
      className="flex-row items-center rounded-xl border border-warning-line bg-warning-fill pl-3"
    >
      <Text variant="label" tone="warning" className="flex-1 py-2">
        {code === 'unreachable' ? 'No connection.' : message} This may be out of date.
      </Text>
      <Button variant="ghost" label="Retry" busy={query.isFetching} onPress={query.refetch} />
    </View>
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** Wraps the loading and error states, where the children bring their own screen. */
  frame?: (state: ReactElement) => ReactElement;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, frame, children }: QueryViewProps<Data>): ReactElement {
  const data = shownData(query);
  if (data === undefined) {
    const state = <QueryPending query={query} />;
    return frame ? frame(state) : state;
  }
  return (
    <>
      {!frame && <StaleNotice query={query} />}
      {children(data)}
    </>
  );
}
