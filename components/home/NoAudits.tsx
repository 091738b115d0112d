import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatWeekday } from '@/components/ui/dates';
import { EmptyState } from '@/components/ui/EmptyState';
import { Calendar, ListChecks, Plus } from '@/components/ui/icons';
import { LoadingState } from '@/components/ui/LoadingState';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useUser } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { useHasQuestionsQuery } from '@/store/api/home';
import { selectHeldAudits } from '@/store/outbox/selectors';

function ForAdmin(): ReactElement {
  const { data: hasQuestions, isLoading } = useHasQuestionsQuery();
  if (isLoading) return <LoadingState />;
  return hasQuestions === false ? (
    <EmptyState
      icon={ListChecks}
      title="No audits yet"
      message="Audits draw their checks from the question bank."
      action={{
        label: 'Create your first question',
        icon: Plus,
        onPress: () => router.navigate('/questions/new'),
      }}
    />
  ) : (
    <EmptyState
      icon={Calendar}
      title="No audits scheduled for you"
      action={{ label: 'Open schedules', onPress: () => router.navigate('/schedules') }}
    />
  );
}

export function NoAudits(): ReactElement {
  const { role } = useUser();
  const { now, wallTimeOf } = usePlantTime();
  const next = useAppSelector(selectHeldAudits).find(
    ({ windowStart, status }) => windowStart > now && status === 'scheduled',
  );
  if (next) {
    const { date, time } = wallTimeOf(next.windowStart);
    return (
      <EmptyState
        icon={Calendar}
        title="No audits today"
        message={`Your next one opens on ${formatWeekday(date)} at ${time}.`}
      />
    );
  }
  return role === 'admin' ? (
    <ForAdmin />
  ) : (
    <EmptyState icon={Calendar} title="No audits scheduled — ask your admin to add a schedule" />
  );
}
