import { type Audit, type Plant, wallTime } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { formatWeekday } from '@/components/ui/dates';
import { DetailScreen, type DetailScreenProps } from '@/components/ui/DetailScreen';
import { useAreaName, usePlant } from '@/hooks/useSession';

function deadlineOf({ shiftId, windowEnd, periodEnd }: Audit, { shifts, utcOffsets }: Plant): string {
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) return `Until ${formatWeekday(periodEnd)}`;
  const name = /shift/i.test(shift.name) ? shift.name : `${shift.name} shift`;
  return `${name} · until ${wallTime(utcOffsets, windowEnd).time}`;
}

type WalkFrameProps = { audit: Audit } & Pick<
  DetailScreenProps,
  'right' | 'footer' | 'onBack' | 'scrollRef' | 'children'
>;

export function WalkFrame({ audit, ...screen }: WalkFrameProps): ReactElement {
  const plant = usePlant();
  const areaName = useAreaName(audit.areaId);
  return (
    <DetailScreen
      close
      narrow
      ground="floor"
      fallback="/"
      title={`${areaName} · ${audit.layer}`}
      subtitle={deadlineOf(audit, plant)}
      {...screen}
    />
  );
}
