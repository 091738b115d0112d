import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and calls the `callback` of the latest render. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => void latest.current(...args), []);
}
