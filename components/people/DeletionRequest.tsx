import { counted, daysBetween, deletionDeadline, type PlantDate, type User } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { formatDay } from '@/components/ui/dates';
import { UserX } from '@/components/ui/icons';
import { usePlantTime } from '@/hooks/usePlantTime';

export function useDeletionDeadline({ deletionRequestedAt }: User): PlantDate | null {
  const { wallTimeOf } = usePlantTime();
  return deletionRequestedAt && deletionDeadline(wallTimeOf(deletionRequestedAt).date);
}

function timeLeft(days: number): string {
  if (days === 0) return 'today';
  return `${counted(Math.abs(days), 'day')} ${days < 0 ? 'overdue' : 'left'}`;
}

/** Tells an admin of a request and its deadline. Shows nothing for someone who has made none. */
export function DeletionRequest({
  person,
  onReview,
}: {
  person: User;
  onReview?: () => void;
}): ReactElement | null {
  const { today } = usePlantTime();
  const deadline = useDeletionDeadline(person);
  if (!deadline) return null;
  return (
    <Callout
      icon={UserX}
      tone={deadline < today ? 'danger' : 'warning'}
      title={`${person.displayName} asked for their data to be deleted`}
      message={`Confirm by ${formatDay(deadline, today)} · ${timeLeft(daysBetween(today, deadline))}`}
    >
      {onReview && (
        <Button variant="secondary" label="Review request" onPress={onReview} className="self-start" />
      )}
    </Callout>
  );
}
