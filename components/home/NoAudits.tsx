import { describeDay } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyCard } from '@/components/ui/EmptyState';
import { Calendar } from '@/components/ui/icons';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useIsAdmin } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectHeldAudits } from '@/store/outbox/selectors';

function ForAdmin(): ReactElement {
  return (
    <EmptyCard
      icon={Calendar}
      title="No audits scheduled for you"
      action={{ label: 'Open schedules', onPress: () => router.navigate('/schedules') }}
    />
  );
}

export function NoAudits(): ReactElement {
  const isAdmin = useIsAdmin();
  const { now, wallTimeOf } = usePlantTime();
  const next = useAppSelector(selectHeldAudits).find(
    ({ windowStart, status }) => windowStart > now && status === 'scheduled',
  );
  if (next) {
    const { date, time } = wallTimeOf(next.windowStart);
    return (
      <EmptyCard
        icon={Calendar}
        title="No audits today"
        message={`Your next one opens on ${describeDay(date)} at ${time}.`}
      />
    );
  }
  return isAdmin ? (
    <ForAdmin />
  ) : (
    <EmptyCard icon={Calendar} title="No audits scheduled — ask your admin to add a schedule" />
  );
}
