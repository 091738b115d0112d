import { dotted, isInside, isUnfinished, mayExcuseOwn } from '@tierwalk/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SyncBadge } from '@/components/outbox/SyncBadge';
import { useSubscribePrompt } from '@/components/subscription/useSubscribePrompt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CircleMinus, Lock } from '@/components/ui/icons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { AuditStatusBadge, LayerChip } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/theme';
import { useConfirm } from '@/hooks/useConfirm';
import { useHeldAudit } from '@/hooks/useHeldAudit';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAreaName, useExpired, usePlant, useUser } from '@/hooks/useSession';
import type { HeldAudit } from '@/store/outbox/types';
import { headlineOf, progressOf, windowOf } from './wording';

function BlockedStart(): ReactElement {
  const confirm = useConfirm();
  const { title, message, label, href } = useSubscribePrompt();
  const explain = async (): Promise<void> => {
    if (await confirm({ title, message, confirmLabel: label, cancelLabel: 'Not now' })) router.navigate(href);
  };
  return <Button variant="secondary" icon={Lock} label="Start" onPress={explain} />;
}

function AuditAction({ audit, isNext }: { audit: HeldAudit; isNext: boolean }): ReactElement | null {
  const { now } = usePlantTime();
  const expired = useExpired();
  const openWalk = (): void => router.navigate(`/walk/${audit.id}`);
  if (audit.status === 'excused') return <Button variant="secondary" label="Open" onPress={openWalk} />;
  if (!isUnfinished(audit.status) || !isInside(audit, now) || audit.questions.length === 0) return null;
  if (expired && !audit.startedAt) return <BlockedStart />;
  return (
    <Button
      variant={isNext || audit.startedAt ? 'primary' : 'secondary'}
      label={audit.startedAt ? 'Continue' : 'Start'}
      onPress={openWalk}
    />
  );
}

interface AuditCardProps {
  auditId: string;
  /** The one to walk first. */
  isNext: boolean;
  onExcuse: (audit: HeldAudit) => void;
}

export const AuditCard = memo(function AuditCard({
  auditId,
  isNext,
  onExcuse,
}: AuditCardProps): ReactElement | null {
  const audit = useHeldAudit(auditId);
  const area = useAreaName(audit?.areaId);
  const user = useUser();
  const plant = usePlant();
  const time = usePlantTime();
  const expired = useExpired();
  if (!audit) return null;
  return (
    <Card aria-label={`${audit.layer} ${area}, ${windowOf(audit, time)}`}>
      <View className="flex-row items-center gap-2">
        <LayerChip layer={audit.layer} />
        <Text variant="cardTitle" className="flex-1">
          {area}
        </Text>
        <AuditStatusBadge status={audit.status} />
      </View>
      {audit.status === 'in_progress' && (
        <ProgressBar label="Answered" value={audit.answers.length} max={audit.questions.length} />
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{headlineOf(audit, time)}</Text>
          <Text variant="meta">{dotted(windowOf(audit, time), progressOf(audit))}</Text>
        </View>
        <AuditAction audit={audit} isNext={isNext} />
      </View>
      <SyncBadge sync={audit.sync} />
      {audit.status === 'scheduled' && audit.questions.length === 0 && isInside(audit, time.now) && (
        <Text variant="meta">Its questions are not on this device yet. Connect to get them.</Text>
      )}
      {audit.status === 'scheduled' && !expired && mayExcuseOwn(user, audit, plant) && (
        <Touchable
          onPress={() => onExcuse(audit)}
          className="-mx-4 -mb-4 min-h-12 flex-row items-center gap-2 rounded-b-2xl border-t border-divider px-4"
        >
          <CircleMinus size={16} color={colors.secondary} />
          <Text variant="label" tone="secondary" className="flex-1">
            Line not running?
          </Text>
          <Text variant="strong" tone="brand">
            Excuse
          </Text>
        </Touchable>
      )}
    </Card>
  );
});
