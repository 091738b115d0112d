import { dotted, type Finding, findingLabel, findingTitle } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { openFinding } from '@/components/navigation/links';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/components/ui/dates';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { FindingBadges } from './FindingBadges';

export function FindingCard({ finding, hideOwner }: { finding: Finding; hideOwner?: boolean }): ReactElement {
  const { today, wallTimeOf } = usePlantTime();
  const when = finding.closedAt
    ? `closed ${formatDay(wallTimeOf(finding.closedAt).date, today)}`
    : `due ${formatDay(finding.dueDate, today)}`;
  return (
    <Card onPress={() => openFinding(finding.id)}>
      <FindingBadges finding={finding} />
      <Text variant="cardTitle" weight="semibold" numberOfLines={3}>
        {findingTitle(finding)}
      </Text>
      <Text variant="meta">
        {dotted(findingLabel(finding.number), finding.areaName, !hideOwner && finding.ownerName, when)}
      </Text>
    </Card>
  );
}
