import { type AuditRecord, describeTimeTaken, recordLines } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ArrowLeftRight, Ban, CircleMinus, CloudUpload } from '@/components/ui/icons';
import { AuditBadges } from './AuditBadges';
import { Facts } from './Facts';
import { RecordActions } from './RecordActions';
import { useSignature } from './useSignature';

/** Whatever a reader would otherwise have to ask about. */
function Remarks({ record }: { record: AuditRecord }): ReactElement {
  const sign = useSignature(record);
  const { excusedAt, handedAt, handedFrom } = record;
  return (
    <>
      {record.cancelledAt && (
        <Callout
          tone="neutral"
          icon={Ban}
          message="This audit is no longer planned, so it counts as neither done nor missed."
        />
      )}
      {handedAt && (
        <Callout
          tone="neutral"
          icon={ArrowLeftRight}
          title={handedFrom ? `Handed over from ${record.names[handedFrom]}` : 'Handed over'}
          message={`By ${sign(handedAt, record.handedBy)}`}
        />
      )}
      {excusedAt && (
        <Callout
          tone="neutral"
          icon={CircleMinus}
          title={`Excused: ${record.excuseReason}`}
          message={`By ${sign(excusedAt, record.excusedBy)}${record.startedAt ? '. It was started all the same, so the excuse no longer counts.' : ''}`}
        />
      )}
      {record.syncedLate && (
        <Callout
          tone="neutral"
          icon={CloudUpload}
          message="It was submitted inside its window, and reached the server after the window ended."
        />
      )}
    </>
  );
}

export function RecordSummary({ record }: { record: AuditRecord }): ReactElement {
  const sign = useSignature(record);
  const unlessAuditor = (id: string | null): string | null => (id === record.personId ? null : id);
  return (
    <Card>
      <AuditBadges withLayer audit={record} />
      <Facts
        facts={{
          Auditor: record.personName ?? 'Unassigned',
          Answered: record.drawId && `${record.answers.length} of ${recordLines(record).length}`,
          'Window opens': sign(record.windowStart),
          'Window ends': sign(record.windowEnd),
          Started: sign(record.startedAt, unlessAuditor(record.startedBy)),
          Submitted: sign(record.completedAt),
          'Time taken': describeTimeTaken(record),
          'Assigned to': sign(null, unlessAuditor(record.assigneeId)),
        }}
      />
      <Remarks record={record} />
      <RecordActions record={record} />
    </Card>
  );
}
