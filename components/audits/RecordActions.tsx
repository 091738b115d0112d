import { type AuditRecord, isInside, isUnfinished, mayExcuse } from '@tierwalk/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CircleMinus, Play } from '@/components/ui/icons';
import { useHeldAudit } from '@/hooks/useHeldAudit';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useExpired, usePlant, useUser } from '@/hooks/useSession';
import { useExcuseAuditMutation } from '@/store/api/auditRecords';
import { ExcuseSheet } from './ExcuseSheet';
import { HandOverButton } from './HandOverButton';

function ExcuseButton({ record: { id, layer, areaName } }: { record: AuditRecord }): ReactElement {
  const [open, setOpen] = useState(false);
  const [excuse] = useExcuseAuditMutation();
  return (
    <>
      <Button
        variant="secondary"
        icon={CircleMinus}
        label="Excuse"
        className="flex-1"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ExcuseSheet
          auditName={`${layer} audit of ${areaName}`}
          onExcuse={(reason) => excuse({ id, reason }).unwrap()}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function RecordActions({ record }: { record: AuditRecord }): ReactElement {
  const { now } = usePlantTime();
  const expired = useExpired();
  // The device holds only the user's own audits, and knows of answers that the server has not yet had.
  const own = useHeldAudit(record.id);
  const excusable = mayExcuse(useUser(), record, usePlant());
  const untouched = record.status === 'scheduled' && !record.cancelledAt && !own?.startedAt;
  return (
    <>
      {own && isUnfinished(own.status) && isInside(own, now) && (
        <Button
          icon={Play}
          label={own.startedAt ? 'Continue audit' : 'Start audit'}
          onPress={() => router.navigate(`/walk/${record.id}`)}
        />
      )}
      {untouched && excusable && !expired && (
        <View className="flex-row gap-2">
          <ExcuseButton record={record} />
          <HandOverButton audit={record} className="flex-1" />
        </View>
      )}
    </>
  );
}
