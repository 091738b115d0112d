import type { ReactElement } from 'react';
import { DetailScreen, type DetailScreenProps } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchX } from '@/components/ui/icons';
import { goBack } from '@/hooks/goBack';

/** In place of an editor whose link names a shift or area that the plant does not have. */
export function MissingScreen(screen: Pick<DetailScreenProps, 'title' | 'fallback'>): ReactElement {
  return (
    <DetailScreen close narrow {...screen}>
      <EmptyState
        icon={SearchX}
        title="This is not in your plant"
        message="The link may be old, or cut short."
        action={{ label: 'Go back', onPress: () => goBack(screen.fallback) }}
      />
    </DetailScreen>
  );
}
