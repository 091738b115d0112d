import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStableCallback } from './useStableCallback';

export interface Refetchable {
  refetch: () => unknown;
  isUninitialized?: boolean;
}

/** Screens stay mounted under one another. This shows what others changed when the user comes back to one. */
export function useRefetchOnFocus(query: Refetchable): void {
  const refetch = useStableCallback(() => {
    if (!query.isUninitialized) query.refetch();
  });
  const wasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current) refetch();
      return () => {
        wasLeft.current = true;
      };
    }, [refetch]),
  );
}
