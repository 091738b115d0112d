import {
  AUDIT_STATUS_LABELS,
  FINDING_STATUS_LABELS,
  SEVERITY_LABELS,
  type AuditStatus,
  type FindingStatus,
  type Layer,
  type Severity,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/config/theme';
import { Badge } from './Badge';
import { Calendar, CalendarX, CircleCheck, CircleMinus, Play, type Icon } from './icons';
import { Text } from './Text';

export const auditLooks: Record<AuditStatus, { tone: Tone; icon: Icon }> = {
  scheduled: { tone: 'neutral', icon: Calendar },
  in_progress: { tone: 'warning', icon: Play },
  completed: { tone: 'success', icon: CircleCheck },
  missed: { tone: 'danger', icon: CalendarX },
  excused: { tone: 'neutral', icon: CircleMinus },
};

export const findingTones: Record<FindingStatus, Tone> = {
  open: 'info',
  contained: 'warning',
  closed: 'success',
};

export function AuditStatusBadge({ status }: { status: AuditStatus }): ReactElement {
  return <Badge label={AUDIT_STATUS_LABELS[status]} {...auditLooks[status]} />;
}

export function FindingStatusBadge({ status }: { status: FindingStatus }): ReactElement {
  return <Badge label={FINDING_STATUS_LABELS[status]} tone={findingTones[status]} />;
}

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  return <Badge label={SEVERITY_LABELS[severity]} tone={severity === 'critical' ? 'danger' : 'neutral'} />;
}

export function LayerChip({ layer }: { layer: Layer }): ReactElement {
  return (
    <View className="flex-row items-center">
      <View className="rounded-lg border border-brand bg-brand px-2.5 py-1">
        <Text variant="meta" weight="semibold" tone="inverse">
          {layer}
        </Text>
      </View>
    </View>
  );
}
