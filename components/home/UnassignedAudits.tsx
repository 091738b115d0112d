import { byId, counted, sumOf } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { scheduleHref } from '@/components/schedules/plans';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LayerChip } from '@/components/ui/StatusBadges';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { usePlant } from '@/hooks/useSession';
import { useReadinessQuery } from '@/store/api/plant';

const MOST_SHOWN = 3;

/** For an admin's Home. It takes no room while every audit has someone. */
export function UnassignedAudits(): ReactElement | null {
  const query = useReadinessQuery();
  useRefetchOnFocus(query);
  const unassigned = query.data?.unassigned ?? [];
  const areas = byId(usePlant().areas);
  const total = sumOf(unassigned, ({ count }) => count);
  if (total === 0) return null;
  return (
    <Card stripe="warning" title={`${counted(total, 'audit has', 'audits have')} no assignee`}>
      <View>
        {unassigned.slice(0, MOST_SHOWN).map((schedule) => (
          <ListRow
            key={schedule.scheduleId}
            leading={<LayerChip layer={schedule.layer} />}
            title={areas.get(schedule.areaId)?.name ?? ''}
            meta={`Choose who walks ${counted(schedule.count, 'audit')}`}
            onPress={() => router.push(scheduleHref(schedule))}
          />
        ))}
        {unassigned.length > MOST_SHOWN && (
          <ListRow
            title={counted(unassigned.length - MOST_SHOWN, 'more schedule')}
            onPress={() => router.push('/schedules')}
          />
        )}
      </View>
    </Card>
  );
}
