import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { AuditStatusBadge, LayerChip } from '@/components/ui/StatusBadges';
import { useHeldAudit } from '@/hooks/useHeldAudit';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAreaName } from '@/hooks/useSession';
import { FirstFew } from './FirstFew';
import { windowOf } from './wording';

const PastAudit = memo(function PastAudit({ auditId }: { auditId: string }): ReactElement | null {
  const audit = useHeldAudit(auditId);
  const area = useAreaName(audit?.areaId);
  const time = usePlantTime();
  if (!audit) return null;
  // An excused audit can still be walked, should the line start after all.
  const screen = audit.status === 'excused' ? 'walk' : 'audits';
  return (
    <ListRow
      leading={<LayerChip layer={audit.layer} />}
      title={area}
      meta={windowOf(audit, time)}
      trailing={<AuditStatusBadge status={audit.status} />}
      chevron={false}
      onPress={() => router.navigate(`/${screen}/${auditId}`)}
    />
  );
});

/** Today's audits that need nothing more, a row each. */
export function PastAudits({ auditIds }: { auditIds: string[] }): ReactElement | null {
  if (auditIds.length === 0) return null;
  return (
    <Card title="Earlier audits">
      <View>
        <FirstFew>
          {auditIds.map((id) => (
            <PastAudit key={id} auditId={id} />
          ))}
        </FirstFew>
      </View>
    </Card>
  );
}
