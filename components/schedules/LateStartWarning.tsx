import { activeOnly, isPastWorkingDays, type Layer } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { TriangleAlert } from '@/components/ui/icons';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlant } from '@/hooks/useSession';
import { useClosuresQuery } from '@/store/api/closures';

const PERIODS = { L2: { period: 'week', next: 'Monday' }, L3: { period: 'month', next: 'the 1st' } };

/** A schedule starts with the current week or month. `areaIds` are those in which one is about to start. */
export function LateStartWarning({
  layer,
  areaIds,
}: {
  layer: Layer;
  areaIds: string[];
}): ReactElement | null {
  const { today } = usePlantTime();
  const calendar = { shifts: activeOnly(usePlant().shifts), closures: useClosuresQuery().data ?? [] };
  if (layer === 'L1' || !areaIds.some((id) => isPastWorkingDays(calendar, id, layer, today))) return null;
  const { period, next } = PERIODS[layer];
  return (
    <Callout
      tone="warning"
      icon={TriangleAlert}
      title={`No working day is left this ${period}`}
      message={`This ${period}’s ${layer} audit would still be due. So that it is not missed, walk it, excuse it under Audits, or schedule ${layer} on ${next}.`}
    />
  );
}
