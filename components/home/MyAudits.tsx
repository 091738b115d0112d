import { type ReactElement, useState } from 'react';
import { ExcuseSheet } from '@/components/audits/ExcuseSheet';
import { useAreaName } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { queueExcuse } from '@/store/outbox/queue';
import type { HeldAudit } from '@/store/outbox/types';
import { AuditCard } from './AuditCard';
import { FirstFew } from './FirstFew';

export function MyAudits({ auditIds }: { auditIds: string[] }): ReactElement {
  const dispatch = useAppDispatch();
  const [excusing, setExcusing] = useState<HeldAudit>();
  const area = useAreaName(excusing?.areaId);
  return (
    <>
      <FirstFew>
        {auditIds.map((id, place) => (
          <AuditCard key={id} auditId={id} isNext={place === 0} onExcuse={setExcusing} />
        ))}
      </FirstFew>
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
