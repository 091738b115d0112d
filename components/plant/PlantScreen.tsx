import { activeOnly, counted, zoneCity } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Factory } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SwitchField } from '@/components/ui/SwitchField';
import { usePlantTime } from '@/hooks/usePlantTime';
import { usePlant } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { offlineApi } from '@/store/api/offline';
import { useUpdatePlantMutation } from '@/store/api/plant';
import { AreasCard } from './AreasCard';
import { ClosuresCard } from './ClosuresCard';
import { InactiveBadge, ListCard } from './ListCard';
import { describeWeekdays } from './wording';

function DetailsCard(): ReactElement {
  const { name, timeZone, auditorsMayExcuse } = usePlant();
  const { now, wallTimeOf } = usePlantTime();
  const [updatePlant, { isLoading }] = useUpdatePlantMutation();
  const toast = useToast();
  return (
    <Card>
      <ListRow
        divider={false}
        icon={Factory}
        title={name}
        meta={`${zoneCity(timeZone)} time, now ${wallTimeOf(now).time}`}
        onPress={() => router.push('/plant/edit')}
      />
      <SwitchField
        label="Auditors may excuse L1 audits"
        hint="Their own, with a reason, when the line is not running. Reports shows how many."
        className="border-t border-divider pt-3"
        value={auditorsMayExcuse}
        disabled={isLoading}
        onChange={(value) => updatePlant({ auditorsMayExcuse: value }).unwrap().catch(toast.error)}
      />
    </Card>
  );
}

function ShiftsCard(): ReactElement {
  return (
    <ListCard title="Shifts" addLabel="Add shift" addHref="/plant/shifts/new">
      {usePlant().shifts.map(({ id, name, start, end, weekdays, active }) => (
        <ListRow
          key={id}
          title={name}
          meta={`${start}–${end} · ${describeWeekdays(weekdays)}`}
          trailing={!active && <InactiveBadge />}
          onPress={() => router.push(`/plant/shifts/${id}`)}
        />
      ))}
    </ListCard>
  );
}

export function PlantScreen(): ReactElement {
  const { shifts, areas } = usePlant();
  const { refetch } = offlineApi.useMeQuery();
  return (
    <Screen onRefresh={refetch}>
      <PageHeader
        icon={Factory}
        title="Plant"
        subtitle={`${counted(activeOnly(shifts).length, 'shift')} and ${counted(activeOnly(areas).length, 'area')}`}
      />
      <View className="gap-3 md:flex-row md:items-start md:gap-4">
        <View className="gap-3 md:flex-1 md:gap-4">
          <DetailsCard />
          <ShiftsCard />
          <ClosuresCard />
        </View>
        <View className="md:flex-1">
          <AreasCard />
        </View>
      </View>
    </Screen>
  );
}
