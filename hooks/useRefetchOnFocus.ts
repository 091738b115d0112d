import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

export interface Refetchable {
  refetch: () => unknown;
  isUninitialized?: boolean;
}

/** Screens stay mounted under one another. This shows what others changed when the user comes back to one. */
export function useRefetchOnFocus(query: Refetchable): void {
  const latest = useRef(query);
  const wasLeft = useRef(false);
  useEffect(() => {
    latest.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current && !latest.current.isUninitialized) latest.current.refetch();
      return () => {
        wasLeft.current = true;
      };
    }, []),
  );
}
