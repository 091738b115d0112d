import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX } from '@/components/ui/icons';
import { LoadingState } from '@/components/ui/LoadingState';
import { type Query, QueryView } from '@/components/ui/QueryView';
import { goBack } from '@/hooks/goBack';

interface RoutedItemProps<Item> {
  query: Query<Item[]>;
  title: string;
  children: (item: Item) => ReactElement;
}

/** Finds the person or team that the route names, and stands in for its screen until then. */
export function RoutedItem<Item extends { id: string }>({
  query,
  title,
  children,
}: RoutedItemProps<Item>): ReactElement {
  const { id } = useLocalSearchParams();
  const frame = (state: ReactElement): ReactElement => (
    <DetailScreen close narrow title={title} fallback="/people">
      {state}
    </DetailScreen>
  );
  const missing = (
    <EmptyState
      icon={SearchX}
      title={`${title} not found`}
      action={{ label: 'Back to People & teams', onPress: () => goBack('/people') }}
    />
  );
  return (
    <QueryView query={query} frame={frame}>
      {(items) => {
        const item = items.find((candidate) => candidate.id === id);
        return item ? children(item) : frame(query.isFetching ? <LoadingState /> : missing);
      }}
    </QueryView>
  );
}
