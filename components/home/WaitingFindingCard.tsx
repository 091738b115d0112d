import { dotted } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SyncBadge } from '@/components/outbox/SyncBadge';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/components/ui/dates';
import { FindingStatusBadge, SeverityBadge } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import type { WaitingFinding } from '@/store/outbox/waitingFindings';

export function WaitingFindingCard({ finding }: { finding: WaitingFinding }): ReactElement {
  const { today } = usePlantTime();
  const { nameOf } = usePeople();
  return (
    <Card aria-label={`Unsent finding: ${finding.questionText}`}>
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          <SyncBadge sync={finding.refused ? 'refused' : 'waiting'} />
          <FindingStatusBadge status={finding.status} />
          <SeverityBadge severity={finding.severity} />
        </View>
        <Text variant="cardTitle">{finding.questionText}</Text>
        <Text variant="meta">
          {dotted(finding.areaName, nameOf(finding.ownerId), `due ${formatDay(finding.dueDate, today)}`)}
        </Text>
      </View>
    </Card>
  );
}
