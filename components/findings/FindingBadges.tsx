import { daysOverdue, type Finding } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FindingStatusBadge, OverdueBadge, SeverityBadge } from '@/components/ui/StatusBadges';
import { usePlantTime } from '@/hooks/usePlantTime';

export function FindingBadges({ finding }: { finding: Finding }): ReactElement {
  // By today's date rather than the server's `overdue`, which goes stale in the cache.
  const { today } = usePlantTime();
  return (
    <View className="flex-row flex-wrap gap-2">
      <OverdueBadge days={daysOverdue(finding, today)} />
      <FindingStatusBadge status={finding.status} />
      <SeverityBadge severity={finding.severity} />
    </View>
  );
}
