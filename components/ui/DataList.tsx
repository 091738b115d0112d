import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
import { LoadingState } from './LoadingState';
import { QueryPending, shownData, StaleNotice, type Query } from './QueryView';
import { type Column, TableHead, TableRow } from './Table';
import { usePage, type PageProps } from './usePage';

interface DataListProps<Item> extends PageProps {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** An item on a phone, and at every width when there are no columns. */
  renderCard: (item: Item) => ReactElement;
  columns?: readonly Column<Item>[];
  onPressRow?: (item: Item) => void;
  /** A 48 px control before each of the table's rows. */
  rowLeading?: (item: Item) => ReactNode;
  /** Gives the list its loading, error and offline states, and pull to refresh. */
  query?: Query<unknown>;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onEndReached?: () => void;
  loadingMore?: boolean;
}

/** A whole scrolling page, so it takes the place of a Screen: cards on a phone, a table from a tablet up. */
export function DataList<Item>({
  items = [],
  keyOf,
  renderCard,
  columns,
  onPressRow,
  rowLeading,
  query,
  header,
  footer,
  empty,
  onEndReached,
  loadingMore,
  ...page
}: DataListProps<Item>): ReactElement {
  const { isPhone } = useWidth();
  const scroller = usePage({ onRefresh: query?.refetch, ...page });
  const pending = query && shownData(query) === undefined;
  const rows = pending ? [] : items;
  const table = isPhone ? undefined : columns;
  return (
    <FlatList
      {...scroller}
      data={rows}
      keyExtractor={keyOf}
      initialNumToRender={15}
      onEndReached={rows.length > 0 && !loadingMore ? () => onEndReached?.() : undefined}
      onEndReachedThreshold={1}
      renderItem={({ item, index }) =>
        table ? (
          <TableRow
            item={item}
            columns={table}
            last={index === rows.length - 1}
            leading={rowLeading?.(item)}
            onPress={onPressRow}
          />
        ) : (
          <View className={index > 0 ? 'pt-3' : ''}>{renderCard(item)}</View>
        )
      }
      ListHeaderComponent={
        <View className="gap-3 md:gap-4">
          {header}
          {query && !pending && <StaleNotice query={query} />}
          <View>
            {table && rows.length > 0 && <TableHead columns={table} indent={Boolean(rowLeading)} />}
          </View>
        </View>
      }
      ListEmptyComponent={<View>{pending ? <QueryPending query={query} /> : empty}</View>}
      ListFooterComponent={
        <View>
          {loadingMore && <LoadingState label="Loading more…" />}
          {footer ? <View className="gap-3 pt-4">{footer}</View> : null}
        </View>
      }
    />
  );
}
