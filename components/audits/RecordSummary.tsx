import { type AuditRecord, recordFacts, type RecordRemark, recordRemarks } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { ArrowLeftRight, Ban, CircleMinus, CloudUpload, type Icon } from '@/components/ui/icons';
import { AuditBadges } from './AuditBadges';
import { RecordActions } from './RecordActions';
import { useSignature } from './useSignature';

const REMARK_ICONS: Record<RecordRemark['kind'], Icon> = {
  cancelled: Ban,
  handed: ArrowLeftRight,
  excused: CircleMinus,
  late: CloudUpload,
};

export function RecordSummary({ record }: { record: AuditRecord }): ReactElement {
  const sign = useSignature(record);
  return (
    <Card>
      <AuditBadges withLayer audit={record} />
      <Facts facts={recordFacts(record, sign)} />
      {recordRemarks(record, sign).map(({ kind, ...words }) => (
        <Callout key={kind} tone="neutral" icon={REMARK_ICONS[kind]} {...words} />
      ))}
      <RecordActions record={record} />
    </Card>
  );
}
