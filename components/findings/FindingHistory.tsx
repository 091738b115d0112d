import { describeEvent, type FindingDetail, type FindingEvent, type FindingStatus } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { formatDay, formatInstant } from '@/components/ui/dates';
import {
  Calendar,
  CircleCheck,
  Flag,
  type Icon,
  Pencil,
  RotateCcw,
  Shield,
  User,
} from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { findingTones } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/config/theme';
import { usePlantTime } from '@/hooks/usePlantTime';

export const moveIcons: Record<FindingStatus, Icon> = {
  open: RotateCcw,
  contained: Shield,
  closed: CircleCheck,
};
const changeIcons = { owner: User, due_date: Calendar, corrected: Pencil };

function lookOf({ kind, to }: FindingEvent): { icon: Icon; tone: Tone } {
  if (kind === 'opened') return { icon: Flag, tone: findingTones.open };
  if (kind === 'moved') return { icon: moveIcons[to], tone: findingTones[to] };
  return { icon: changeIcons[kind], tone: 'neutral' };
}

export function FindingHistory({ finding }: { finding: FindingDetail }): ReactElement {
  const time = usePlantTime();
  const wording = { unit: finding.question.unit, formatDate: (day: string) => formatDay(day, time.today) };
  return (
    <Card title="History" aria-label="History">
      {finding.events.map((event) => (
        <View key={event.id} className="flex-row gap-3">
          <IconTile round size={36} {...lookOf(event)} />
          <View className="flex-1">
            <Text variant="strong">{describeEvent(event, wording)}</Text>
            <Text variant="meta">
              {event.byName} · {formatInstant(event.at, time)}
            </Text>
            {event.note ? (
              <Text selectable tone="heading">
                {event.note}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </Card>
  );
}
