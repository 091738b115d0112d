import { LAYERS, type QuestionFilters } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { namedOptions, plainOptions } from '@/components/ui/options';
import { Pills } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { SelectField } from '@/components/ui/SelectField';
import { useActiveAreas } from '@/hooks/useSession';

interface BankFiltersProps {
  filters: QuestionFilters;
  onChange: (change: Partial<Record<keyof QuestionFilters, string | null>>) => void;
}

const views = [
  { value: 'all', label: 'All' },
  ...plainOptions(LAYERS),
  { value: 'inactive', label: 'Inactive' },
];

export function BankFilters({ filters, onChange }: BankFiltersProps): ReactElement {
  const areas = [{ value: '', label: 'All areas' }, ...namedOptions(useActiveAreas())];
  return (
    <View className="gap-2 md:flex-row md:items-center md:gap-4">
      <View className="flex-row gap-2 md:flex-1">
        <SearchField
          label="Search questions"
          className="flex-[3]"
          value={filters.q ?? ''}
          onChange={(q) => onChange({ q })}
        />
        <SelectField
          hideLabel
          label="Area"
          className="flex-[2]"
          options={areas}
          value={filters.area ?? ''}
          onChange={(area) => onChange({ area })}
        />
      </View>
      <Pills
        label="Show"
        options={views}
        value={filters.active === false ? 'inactive' : (filters.layer ?? 'all')}
        onChange={(view) =>
          onChange({
            layer: LAYERS.find((layer) => layer === view),
            active: view === 'inactive' ? 'false' : null,
          })
        }
      />
    </View>
  );
}
