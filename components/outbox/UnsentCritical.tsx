import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Callout } from '@/components/ui/Callout';
import { BellOff } from '@/components/ui/icons';
import { useAppSelector } from '@/hooks/useStore';
import { selectWaitingFindings } from '@/store/outbox/waitingFindings';

/** An auditor who takes the alert for sent would walk away from a critical fail. */
export function UnsentCritical({ auditId }: { auditId?: string }): ReactElement | null {
  const checks = useAppSelector(
    (state) =>
      selectWaitingFindings(state)
        .filter(
          (finding) => finding.severity === 'critical' && finding.auditId === (auditId ?? finding.auditId),
        )
        .map(({ questionText }) => questionText),
    shallowEqual,
  );
  if (checks.length === 0) return null;
  const what =
    checks.length === 1 ? `The critical fail of “${checks[0]}” is` : `${checks.length} critical fails are`;
  return (
    <Callout
      alert
      tone="danger"
      icon={BellOff}
      title="Nobody has been alerted yet"
      message={`${what} still on this device. Tell the area’s owner in person.`}
    />
  );
}
