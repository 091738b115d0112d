import { Refusal } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { DetailScreen, type DetailScreenProps } from '@/components/ui/DetailScreen';
import { ErrorState } from '@/components/ui/ErrorState';

/** In place of an editor whose link names a shift or area that the plant does not have. */
export function MissingScreen(screen: Pick<DetailScreenProps, 'title' | 'fallback'>): ReactElement {
  return (
    <DetailScreen close narrow {...screen}>
      <ErrorState error={new Refusal('not_found').body} />
    </DetailScreen>
  );
}
