import { useExpired } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import type { HeldAudit } from '@/store/outbox/types';

export type ClosedReason =
  'completed' | 'missed' | 'excused' | 'excusedForNow' | 'expired' | 'notOpen' | 'notDrawn';

/** Why the audit cannot be walked now, or null if it can. */
export function useClosedReason(audit: HeldAudit): ClosedReason | null {
  const expired = useExpired();
  const hasOpened = useAppSelector(({ device }) => device.now >= audit.windowStart);
  const hasEnded = useAppSelector(({ device }) => device.now >= audit.windowEnd);
  const hasChosen = useAppSelector(({ walks }) =>
    Object.values(walks[audit.id]?.drafts ?? {}).some(({ value }) => value),
  );
  if (audit.status === 'completed') return 'completed';
  if (expired && !audit.startedAt && !hasChosen) return 'expired';
  if (audit.status === 'missed') return 'missed';
  const isDrawn = audit.questions.length > 0;
  if (audit.status === 'excused') return hasOpened && !hasEnded && isDrawn ? 'excusedForNow' : 'excused';
  if (!hasOpened) return 'notOpen';
  return isDrawn ? null : 'notDrawn';
}
