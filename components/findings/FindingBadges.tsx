import { counted, daysOverdue, type Finding, type PlantDate } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { AlarmClock, Clock } from '@/components/ui/icons';
import { FindingStatusBadge, SeverityBadge } from '@/components/ui/StatusBadges';
import { usePlantTime } from '@/hooks/usePlantTime';

/** The badge of a finding that is due today or overdue. */
export function dueBadgeOf(finding: Finding, today: PlantDate): ReactElement | null {
  if (finding.status === 'closed' || finding.dueDate > today) return null;
  const days = daysOverdue(finding, today);
  return days > 0 ? (
    <Badge label={`Overdue ${counted(days, 'day')}`} tone="danger" icon={AlarmClock} />
  ) : (
    <Badge label="Due today" tone="warning" icon={Clock} />
  );
}

export function FindingBadges({ finding }: { finding: Finding }): ReactElement {
  // By today's date rather than the server's `overdue`, which goes stale in the cache.
  const { today } = usePlantTime();
  return (
    <View className="flex-row flex-wrap gap-2">
      {dueBadgeOf(finding, today)}
      <FindingStatusBadge status={finding.status} />
      <SeverityBadge severity={finding.severity} />
    </View>
  );
}
