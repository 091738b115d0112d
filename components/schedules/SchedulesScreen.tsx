import { activeOnly, type Area, groupBy, type Layer, LAYERS, layerTitle } from '@tierwalk/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DataList } from '@/components/ui/DataList';
import { EmptyState } from '@/components/ui/EmptyState';
import { gridKeys } from '@/components/ui/gridKeys';
import { ArrowLeftRight, CalendarRange, Plus, SearchX } from '@/components/ui/icons';
import { matchNamed } from '@/components/ui/options';
import { PageHeader } from '@/components/ui/PageHeader';
import { SearchField } from '@/components/ui/SearchField';
import { usePeople } from '@/hooks/usePeople';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { anyText, useRouteFilters } from '@/hooks/useRouteFilters';
import { useActiveAreas, usePlant } from '@/hooks/useSession';
import { useWidth } from '@/hooks/useWidth';
import { useSchedulesQuery } from '@/store/api/schedules';
import { auditorOptions } from './plans';
import { ScheduleCell, type ScheduleCellProps } from './ScheduleCell';

const SEARCHABLE_FROM = 10;

function Actions(): ReactElement {
  const { isPhone } = useWidth();
  return (
    <>
      {usePeople().people.length > 1 && (
        <Button
          variant="secondary"
          icon={isPhone ? undefined : ArrowLeftRight}
          label="Hand over"
          onPress={() => router.push('/schedules/hand-over')}
        />
      )}
      <Button
        icon={isPhone ? undefined : Plus}
        label="Schedule several areas"
        onPress={() => router.push('/schedules/several')}
      />
    </>
  );
}

export function SchedulesScreen(): ReactElement {
  const plant = usePlant();
  const { people } = usePeople();
  const { filters, setFilters, clearFilters } = useRouteFilters({ q: anyText });
  const query = useSchedulesQuery();
  useRefetchOnFocus(query);

  const areas = useActiveAreas();
  const found = matchNamed(areas, filters.q ?? '');
  const byArea = groupBy(query.data ?? [], ({ areaId }) => areaId);
  const scheduled = areas.flatMap(({ id }) => activeOnly(byArea.get(id) ?? [])).length;
  const cellOf = (area: Area, layer: Layer): ScheduleCellProps => ({
    area,
    row: found.indexOf(area),
    layer,
    schedule: byArea.get(area.id)?.find((schedule) => schedule.layer === layer),
    shifts: activeOnly(plant.shifts),
    auditors: auditorOptions(people, layer),
  });

  return (
    <View className="flex-1" {...gridKeys}>
      <DataList
        query={query}
        items={found}
        keyOf={({ id }) => id}
        header={
          <>
            <PageHeader
              icon={CalendarRange}
              title="Schedules"
              subtitle={
                query.data &&
                `${scheduled} of ${areas.length * LAYERS.length} area and layer pairs are scheduled`
              }
              actions={<Actions />}
            />
            {(areas.length >= SEARCHABLE_FROM || filters.q !== undefined) && (
              <SearchField label="Search areas" value={filters.q ?? ''} onChange={(q) => setFilters({ q })} />
            )}
          </>
        }
        columns={[
          { title: 'Area', flex: 0.75, render: ({ name }) => name },
          ...LAYERS.map((layer) => ({
            title: layerTitle(layer),
            render: (area: Area) => <ScheduleCell {...cellOf(area, layer)} />,
          })),
        ]}
        renderCard={(area) => (
          <Card title={area.name}>
            <View className="-mb-3">
              {LAYERS.map((layer) => (
                <ScheduleCell key={layer} asRow {...cellOf(area, layer)} />
              ))}
            </View>
          </Card>
        )}
        empty={
          <EmptyState
            icon={SearchX}
            title="No area has that name"
            action={{ label: 'Show all areas', onPress: clearFilters }}
          />
        }
      />
    </View>
  );
}
