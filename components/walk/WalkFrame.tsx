import { type Audit, describeDay, type Plant, wallTime } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { useSlowSending } from '@/components/outbox/useSlowSending';
import { shiftTitle } from '@/components/plant/wording';
import { DetailScreen, type DetailScreenProps } from '@/components/ui/DetailScreen';
import { useAreaName, usePlant } from '@/hooks/useSession';

function deadlineOf({ shiftId, windowEnd, periodEnd }: Audit, { shifts, utcOffsets }: Plant): string {
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) return `Until ${describeDay(periodEnd)}`;
  return `${shiftTitle(shift)} · until ${wallTime(utcOffsets, windowEnd).time}`;
}

/** Slow sending is told here, where it moves no tile. */
function Subtitle({ deadline }: { deadline: string }): string {
  return useSlowSending() ?? deadline;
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
      subtitle={<Subtitle deadline={deadlineOf(audit, plant)} />}
      {...screen}
    />
  );
}
