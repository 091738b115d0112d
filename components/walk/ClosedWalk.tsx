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
import { useExpired } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { api } from '@/store/api/base';
import type { HeldAudit } from '@/store/outbox/types';
import { AnswerList } from './AnswerList';
import { useNextWalk } from './useNextWalk';
import { WalkFrame } from './WalkFrame';

type Reason = 'completed' | 'missed' | 'excused' | 'excusedForNow' | 'expired' | 'notOpen' | 'notDrawn';

/** Why the audit cannot be walked now, or null if it can. */
export function useClosedReason(audit: HeldAudit): Reason | null {
  const expired = useExpired();
  const hasOpened = useAppSelector(({ device }) => device.now >= audit.windowStart);
  const hasEnded = useAppSelector(({ device }) => device.now >= audit.windowEnd);
  const hasChosen = useAppSelector(({ walks }) =>
    Object.values(walks[audit.id]?.drafts ?? {}).some(({ value }) => value),
  );
  if (audit.status === 'completed') return 'completed';
  if (expired && !audit.startedAt && !hasChosen) return 'expired';
  if (audit.status === 'missed') return 'missed';
  const isDrawn = audit.questions.length > 0;
  if (audit.status === 'excused') return hasOpened && !hasEnded && isDrawn ? 'excusedForNow' : 'excused';
  if (!hasOpened) return 'notOpen';
  return isDrawn ? null : 'notDrawn';
}

interface ClosedWalkProps {
  audit: HeldAudit;
  reason: Reason;
  onWalkAnyway: () => void;
}

const syncWords: Record<HeldAudit['sync'], string> = {
  synced: 'Your answers have reached the server.',
  waiting: 'It is saved on this device, and syncs by itself.',
  refused: 'Some of it could not be sent. Open the banner above to see why.',
};

function useNotice({ audit, reason, onWalkAnyway }: ClosedWalkProps): ComponentProps<typeof EmptyState> {
  const dispatch = useAppDispatch();
  const time = usePlantTime();
  const { label, href, ...prompt } = useSubscribePrompt();
  const nextWalk = useNextWalk(audit);
  const excused = {
    ...auditLooks.excused,
    title: 'This audit was excused',
    message: audit.excuseReason ?? undefined,
  };
  const notices: Record<Reason, ComponentProps<typeof EmptyState>> = {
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
  return notices[reason];
}

export function ClosedWalk(props: ClosedWalkProps): ReactElement {
  const { audit } = props;
  const notice = useNotice(props);
  return (
    <WalkFrame audit={audit}>
      <UnsentCritical auditId={audit.id} />
      <EmptyState {...notice}>
        <Button
          variant={notice.action ? 'secondary' : 'primary'}
          label="Back to Home"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
      {audit.answers.length > 0 && <AnswerList audit={audit} />}
    </WalkFrame>
  );
}
