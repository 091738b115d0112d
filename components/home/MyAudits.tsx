import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useAreaName } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { queueExcuse } from '@/store/outbox/queue';
import type { HeldAudit } from '@/store/outbox/types';
import { AuditCard } from './AuditCard';
import { ExcuseSheet } from './ExcuseSheet';

const AT_A_TIME = 20;

export function MyAudits({ auditIds }: { auditIds: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState(AT_A_TIME);
  const [excusing, setExcusing] = useState<HeldAudit>();
  const area = useAreaName(excusing?.areaId);
  return (
    <>
      {auditIds.slice(0, shown).map((id, place) => (
        <AuditCard key={id} auditId={id} isNext={place === 0} onExcuse={setExcusing} />
      ))}
      {auditIds.length > shown && (
        <Button
          variant="secondary"
          label={`Show more (${auditIds.length - shown})`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
      {excusing && (
        <ExcuseSheet
          auditName={`${excusing.layer} audit of ${area}`}
          onExcuse={(reason) => dispatch(queueExcuse(excusing.id, reason))}
          onClose={() => setExcusing(undefined)}
        />
      )}
    </>
  );
}
