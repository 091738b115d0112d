import { useEffect, useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useUnsent } from '@/hooks/useUnsent';

const SLOW_MS = 3000;

/** "Sending 3 answers…", once the server has kept them waiting for a while. */
export function useSlowSending(): string | undefined {
  const { waiting, refused } = useUnsent();
  // What waits behind a refused item is not on its way.
  const isSending = useOnline() && waiting.length > 0 && refused === 0;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSending) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSending]);
  return isSending && isSlow ? `Sending ${waiting[0]}…` : undefined;
}
