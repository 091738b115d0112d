import { counted, type ListedAudit } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Ban, CloudUpload, Flag } from '@/components/ui/icons';
import { AuditStatusBadge, LayerChip } from '@/components/ui/StatusBadges';

export function AuditBadges({ audit, withLayer }: { audit: ListedAudit; withLayer?: boolean }): ReactElement {
  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      {withLayer && <LayerChip layer={audit.layer} />}
      {audit.cancelledAt ? (
        <Badge label="Cancelled" icon={Ban} />
      ) : (
        <AuditStatusBadge status={audit.status} />
      )}
      {audit.findingCount > 0 && (
        <Badge label={counted(audit.findingCount, 'finding')} tone="danger" icon={Flag} />
      )}
      {audit.syncedLate && <Badge label="Synced late" icon={CloudUpload} />}
    </View>
  );
}
