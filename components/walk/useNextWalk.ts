import { isInside, isUnfinished } from '@tierwalk/domain';
import { router } from 'expo-router';
import { todaysAudits } from '@/components/home/todaysAudits';
import type { Action } from '@/components/ui/Button';
import { Play } from '@/components/ui/icons';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAreaName, useExpired, usePlant } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectHeldAudits } from '@/store/outbox/selectors';
import type { HeldAudit } from '@/store/outbox/types';

/** Leads someone with many lines straight on to the next one of their round. */
export function useNextWalk({ layer }: HeldAudit): Action | undefined {
  const time = usePlantTime();
  const expired = useExpired();
  const next = todaysAudits(useAppSelector(selectHeldAudits), usePlant(), time).find(
    (audit) => audit.layer === layer && isUnfinished(audit.status) && isInside(audit, time.now),
  );
  const area = useAreaName(next?.areaId);
  if (!next || expired) return undefined;
  return { label: `Walk ${area}`, icon: Play, onPress: () => router.replace(`/walk/${next.id}`) };
}
