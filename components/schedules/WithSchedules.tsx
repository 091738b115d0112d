import type { ListedSchedule } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { QueryPending } from '@/components/ui/QueryView';
import { offlineApi } from '@/store/api/offline';
import { useSchedulesQuery } from '@/store/api/schedules';

interface WithSchedulesProps {
  title: string;
  children: (schedules: ListedSchedule[]) => ReactElement;
}

/** Opens an editor once the schedules and people are fresh. A form begun from the cache would save old values back. */
export function WithSchedules({ title, children }: WithSchedulesProps): ReactElement {
  const schedules = useSchedulesQuery();
  const people = offlineApi.usePeopleQuery();
  const [cached] = useState(() => [schedules, people].map((query) => query.fulfilledTimeStamp));
  const awaited = [schedules, people].find((query, index) => query.fulfilledTimeStamp === cached[index]);
  if (schedules.data && !awaited) return children(schedules.data);
  return (
    <DetailScreen close narrow title={title} fallback="/schedules">
      <QueryPending query={{ ...awaited, refetch: () => [schedules.refetch(), people.refetch()] }} />
    </DetailScreen>
  );
}
