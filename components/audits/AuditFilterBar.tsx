import { AUDIT_STATUS_LABELS, monthOf, type PlantDate, weekOf } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterButton } from '@/components/filters/FilterButton';
import { layerChoice, signsOf } from '@/components/filters/filters';
import { FilterSigns } from '@/components/filters/FilterSigns';
import { DateRangePicker, type RangePreset } from '@/components/ui/DateRangePicker';
import { lastDays, lastMonth } from '@/components/ui/dates';
import { namedOptions, optionsOf, personOptions } from '@/components/ui/options';
import { Pills } from '@/components/ui/Pills';
import { SwitchField } from '@/components/ui/SwitchField';
import { usePeople } from '@/hooks/usePeople';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useIsAdmin, usePlant } from '@/hooks/useSession';
import { type AuditFiltering, next14Days } from './useAuditFilters';

const statuses = [{ value: '', label: 'All' }, ...optionsOf(AUDIT_STATUS_LABELS)];

const presets = (today: PlantDate): RangePreset[] => [
  { label: 'Today', from: today, to: today },
  { label: 'This week', ...weekOf(today) },
  { label: 'Next 14 days', ...next14Days(today) },
  { label: 'Last 30 days', ...lastDays(30, today) },
  { label: 'This month', ...monthOf(today) },
  { label: 'Last month', ...lastMonth(today) },
];

export function AuditFilterBar({ values, filters, change, clear }: AuditFiltering): ReactElement {
  const { today } = usePlantTime();
  const { areas } = usePlant();
  const { people } = usePeople();
  const isAdmin = useIsAdmin();
  const ownChoices = [layerChoice, { name: 'area', label: 'Area', options: namedOptions(areas) }];
  const choices = [...ownChoices, { name: 'person', label: 'Person', options: personOptions(people) }];
  const unassigned = values.unassigned ? [{ label: 'Unassigned', removal: { unassigned: '' } }] : [];
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <DateRangePicker
          value={filters}
          today={today}
          presets={presets(today)}
          onChange={({ from, to }) => change({ from, to })}
        />
        <FilterButton
          title="Filter audits"
          choices={isAdmin ? choices : ownChoices}
          values={values}
          onChange={change}
          onClear={clear}
        >
          {isAdmin && (
            <SwitchField
              label="Unassigned only"
              value={Boolean(values.unassigned)}
              onChange={(on) => change({ unassigned: on ? 'true' : '' })}
            />
          )}
        </FilterButton>
      </View>
      <Pills
        label="Status"
        options={statuses}
        value={values.status ?? ''}
        onChange={(status) => change({ status })}
      />
      <FilterSigns signs={[...signsOf(choices, values), ...unassigned]} onChange={change} />
    </>
  );
}
