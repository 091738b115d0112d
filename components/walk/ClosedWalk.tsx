import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { UnsentCritical } from '@/components/outbox/UnsentCritical';
import { useSubscribePrompt } from '@/components/subscription/useSubscribePrompt';
import { Button } from '@/components/ui/Button';
import { formatInstant } from '@/components/ui/dates';
import { EmptyState } from '@/components/ui/EmptyState';
import { Clock, Lock, RefreshCw, WifiOff } from '@/components/ui/icons';
import { auditLooks } from '@/components/ui/StatusBadges';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useAppDispatch } from '@/hooks/useStore';
import { api } from '@/store/api/base';
import type { HeldAudit } from '@/store/outbox/types';
import { AnswerList } from './AnswerList';
import type { ClosedReason } from './useClosedReason';
import { useNextWalk } from './useNextWalk';
import { WalkFrame } from './WalkFrame';

interface ClosedWalkProps {
  audit: HeldAudit;
  reason: ClosedReason;
  onWalkAnyway: () => void;
}

const syncWords: Record<HeldAudit['sync'], string> = {
  synced: 'Your answers have reached the server.',
  waiting: 'It is saved on this device, and syncs by itself.',
  refused: 'Some of it could not be sent. Open the banner above to see why.',
};

function useExplanation({ audit, reason, onWalkAnyway }: ClosedWalkProps): ComponentProps<typeof EmptyState> {
  const dispatch = useAppDispatch();
  const time = usePlantTime();
  const { label, href, ...prompt } = useSubscribePrompt();
  const nextWalk = useNextWalk(audit);
  const excused = {
    ...auditLooks.excused,
    title: 'This audit was excused',
    message: audit.excuseReason ?? undefined,
  };
  const explanations: Record<ClosedReason, ComponentProps<typeof EmptyState>> = {
    completed: {
      ...auditLooks.completed,
      title: 'Audit submitted',
      message: syncWords[audit.sync],
      action: nextWalk,
    },
    missed: {
      ...auditLooks.missed,
      title: 'This audit was missed',
      message: 'Its window ended before it was submitted. Any answers and findings are kept.',
    },
    excused,
    excusedForNow: { ...excused, action: { label: 'Walk it anyway', onPress: onWalkAnyway } },
    expired: {
      icon: Lock,
      tone: 'warning',
      ...prompt,
      action: { label, onPress: () => router.dismissTo(href) },
    },
    notOpen: {
      icon: Clock,
      title: 'This audit is not open yet',
      message: `You can start it from ${formatInstant(audit.windowStart, time)}.`,
    },
    notDrawn: {
      icon: WifiOff,
      tone: 'warning',
      title: 'Its questions are not on this device yet',
      message: 'Find a signal once, and you can walk it offline.',
      action: {
        label: 'Retry',
        icon: RefreshCw,
        onPress: () => dispatch(api.util.invalidateTags(['Audit'])),
      },
    },
  };
  return explanations[reason];
}

export function ClosedWalk(props: ClosedWalkProps): ReactElement {
  const { audit } = props;
  const explanation = useExplanation(props);
  return (
    <WalkFrame audit={audit}>
      <UnsentCritical auditId={audit.id} />
      <EmptyState {...explanation}>
        <Button
          variant={explanation.action ? 'secondary' : 'primary'}
          label="Back to Home"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
      {audit.answers.length > 0 && <AnswerList audit={audit} />}
    </WalkFrame>
  );
}
