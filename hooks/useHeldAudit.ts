import { statusAt } from '@tierwalk/domain';
import { useMemo } from 'react';
import { selectHeldAudit } from '@/store/outbox/selectors';
import type { HeldAudit } from '@/store/outbox/types';
import { useShownSelector } from './useShownSelector';
import { useAppSelector } from './useStore';

/** One of my audits as this device knows it. It reads as missed from its window's end. */
export function useHeldAudit(auditId: string): HeldAudit | undefined {
  const audit = useShownSelector((state) => selectHeldAudit(state, auditId));
  const status = useAppSelector(({ device }) => audit && statusAt(audit, device.now));
  return useMemo(() => audit && status && { ...audit, status }, [audit, status]);
}
