import type { AuditRecord, Instant } from '@tierwalk/domain';
import { formatWallTime } from '@/components/ui/dates';
import { usePlantTime } from '@/hooks/usePlantTime';

/** Gives who did something in a record and when, as "Day supervisor · 6 Nov 07:42". Either may be left out. */
export function useSignature({ names }: AuditRecord): (at: Instant | null, userId?: string | null) => string {
  const { today, wallTimeOf } = usePlantTime();
  return (at, userId) =>
    [userId && names[userId], at && formatWallTime(wallTimeOf(at), today)].filter(Boolean).join(' · ');
}
