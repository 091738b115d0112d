import { counted, statusAt } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { CalendarX, CircleCheck } from '@/components/ui/icons';
import { usePlantTime } from '@/hooks/usePlantTime';
import type { HeldAudit } from '@/store/outbox/types';

const title = 'Nothing left to walk today';

/** Once today's audits are all over. It is good news only if none was missed. */
export function NothingLeft({ audits }: { audits: HeldAudit[] }): ReactElement {
  const { now } = usePlantTime();
  const missed = audits.filter((audit) => statusAt(audit, now) === 'missed').length;
  return missed > 0 ? (
    <Callout tone="warning" icon={CalendarX} title={title} message={`${counted(missed, 'audit')} missed.`} />
  ) : (
    <Callout tone="success" icon={CircleCheck} title={title} />
  );
}
