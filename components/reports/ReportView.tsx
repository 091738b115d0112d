import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Query, QueryView } from '@/components/ui/QueryView';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

interface ReportViewProps<Data> {
  result: Query<Data>;
  className?: string;
  children: (data: Data) => ReactNode;
}

/** The figures of the filters before these stay while the new ones load, faded, so that the page does not jump. */
export function ReportView<Data>({ result, className = '', children }: ReportViewProps<Data>): ReactElement {
  useRefetchOnFocus(result);
  const outdated = result.currentData === undefined;
  return (
    <QueryView query={result}>
      {(data) => (
        <View
          aria-busy={outdated}
          className={`gap-3 md:gap-4 ${className}`}
          style={{ opacity: outdated ? 0.4 : 1 }}
        >
          {children(data)}
        </View>
      )}
    </QueryView>
  );
}
